import { isGoalComplete } from '../../../domain/goal/isGoalComplete';
import type { SavingsGoal } from '../../../domain/goal/SavingsGoal';
import { ActiveGoalCard } from './ActiveGoalCard';
import { CompletedGoalCard } from './CompletedGoalCard';
import { GoalInvitationCard } from './GoalInvitationCard';
import type { GoalOverlay } from './GoalOverlay';

interface GoalCardProps {
  goal: SavingsGoal | null;
  onOpen: (overlay: GoalOverlay) => void;
}

export function GoalCard({ goal, onOpen }: GoalCardProps) {
  if (!goal) {
    return <GoalInvitationCard onCreateGoal={() => onOpen('create')} />;
  }
  if (isGoalComplete(goal)) {
    return (
      <CompletedGoalCard goal={goal} onCreateGoal={() => onOpen('create')} />
    );
  }
  return (
    <ActiveGoalCard
      goal={goal}
      onAddContribution={() => onOpen('addContribution')}
      onShowContributions={() => onOpen('contributions')}
    />
  );
}
