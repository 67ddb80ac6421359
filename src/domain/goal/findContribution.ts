import type { GoalContribution, SavingsGoal } from './SavingsGoal';

export function findContribution(
  goal: SavingsGoal,
  calculationId: string,
): GoalContribution | undefined {
  return goal.contributions.find(
    contribution => contribution.calculationId === calculationId,
  );
}
