import { getGoalProgress } from './getGoalProgress';
import type { SavingsGoal } from './SavingsGoal';

/** The goal's totals in a new currency, as the user entered them. */
export interface GoalAmounts {
  targetAmount: number;
  savedAmount: number;
}

/** Scales each contribution so that the contributions add up to `savedAmount`. */
export function changeGoalCurrency(
  goal: SavingsGoal,
  currency: string,
  { targetAmount, savedAmount }: GoalAmounts,
): SavingsGoal {
  const scale = savedAmount / getGoalProgress(goal).savedAmount;
  const contributions = goal.contributions
    .map(contribution => ({
      ...contribution,
      amount: contribution.amount * scale,
    }))
    .filter(({ amount }) => amount > 0);
  return { ...goal, currency, targetAmount, contributions };
}
