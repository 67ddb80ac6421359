import { REWARDS } from '../data/findReward';
import { useFormatter } from '../i18n/useFormatter';
import { Card } from '../ui/Card';
import { Illustration } from '../ui/Illustration';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function NewRewardCards({ rewardIds }: { rewardIds: string[] }) {
  const { t, language } = useFormatter();
  return REWARDS.filter(({ id }) => rewardIds.includes(id)).map(reward => (
    <Card key={reward.id} tone="warning" accessible>
      <Row>
        <Illustration name={reward.illustration} size={44} />
        <Stack flex={1} gap="none">
          <Text variant="caption" color="warning">
            {t('rewards.newBadge')}
          </Text>
          <Text variant="heading">{reward.title[language]}</Text>
        </Stack>
      </Row>
    </Card>
  ));
}
