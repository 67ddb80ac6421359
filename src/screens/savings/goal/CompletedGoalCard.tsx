import { useWorkTimeText } from '../../../components/goal/useWorkTimeText';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { useFormatter } from '../../../i18n/useFormatter';
import { Button } from '../../../ui/Button';
import { HeroCard } from '../../../ui/HeroCard';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { Celebration } from './Celebration';

interface CompletedGoalCardProps {
  goal: SavingsGoal;
  onCreateGoal: () => void;
}

export function CompletedGoalCard({
  goal,
  onCreateGoal,
}: CompletedGoalCardProps) {
  const { t, formatMoney } = useFormatter();
  const title = t(`savings.goal.completed.${goal.kind}`);
  const amountText = formatMoney(goal.targetAmount, goal.currency);
  const workTimeText = useWorkTimeText(goal.targetAmount, goal.currency);
  useAnnouncement(title);

  return (
    <HeroCard gap="lg">
      <Stack gap="xs">
        <Celebration />
        <Text
          role="heading"
          aria-level={2}
          variant="title"
          color="heroAccent"
          align="center"
        >
          {title}
        </Text>
        <Text variant="heading" color="onHero" align="center">
          {goal.name}
        </Text>
        <Text color="onHeroSecondary" align="center">
          {workTimeText ? `${amountText} · ${workTimeText}` : amountText}
        </Text>
      </Stack>
      <Button
        variant="hero"
        label={t('savings.goal.createNext')}
        onPress={onCreateGoal}
      />
    </HeroCard>
  );
}
