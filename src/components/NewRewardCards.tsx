import { findReward } from '../data/rewardItems';
import { useFormatter } from '../i18n/useFormatter';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SpringIn } from '../ui/SpringIn';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RewardBurst } from './reward/RewardBurst';

const STAGGER_MS = 150;

interface NewRewardCardsProps {
  rewardIds: string[];
  /** The delay before the first card appears. */
  delayMs?: number;
}

/** Celebrates the rewards that an action has just unlocked: each card springs in, then its picture. */
export function NewRewardCards({
  rewardIds,
  delayMs = 0,
}: NewRewardCardsProps) {
  const { t, language } = useFormatter();
  const rewards = rewardIds.flatMap(id => findReward(id) ?? []);

  return rewards.map(({ id, title, illustration, condition }, index) => (
    <SpringIn
      key={id}
      initialScale={0.9}
      delayMs={delayMs + index * STAGGER_MS}
    >
      <Card accessible tone="warning" padding="sm">
        <Row>
          <SpringIn delayMs={delayMs + (index + 1) * STAGGER_MS}>
            <RewardBurst illustration={illustration} />
          </SpringIn>
          <Stack flex={1} gap="none">
            <Text variant="captionStrong" color="warning">
              {t('rewards.newBadge')}
            </Text>
            <Text variant="heading">{title[language]}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`rewards.condition.${condition.type}`, {
                count: condition.threshold,
              })}
            </Text>
          </Stack>
        </Row>
      </Card>
    </SpringIn>
  ));
}
