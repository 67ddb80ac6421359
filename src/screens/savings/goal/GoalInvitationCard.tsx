import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { HeroCard } from '../../../ui/HeroCard';
import { Illustration } from '../../../ui/Illustration';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';

export function GoalInvitationCard({
  onCreateGoal,
}: {
  onCreateGoal: () => void;
}) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Row justify="between">
        <Text
          role="heading"
          aria-level={2}
          variant="numericValue"
          color="onHero"
        >
          {t('savings.invitation.title')}
        </Text>
        <Illustration name="bullseye" size={52} />
      </Row>
      <Text color="onHeroSecondary">{t('savings.invitation.message')}</Text>
      <Button
        variant="hero"
        label={t('savings.goal.create')}
        onPress={onCreateGoal}
      />
    </HeroCard>
  );
}
