import { roundToFractionDigits } from '../amount/roundToFractionDigits';
import { getGoalProgress } from './getGoalProgress';
import type { GoalContribution, SavingsGoal } from './SavingsGoal';

/** The goal's totals in a new currency, as the user entered them. */
export interface GoalAmounts {
  targetAmount: number;
  savedAmount: number;
  /** The fraction digits of the new currency. */
  minorUnits: number;
}

/**
 * Scales the contributions so that they add up to `savedAmount`. Each running total is rounded, so
 * that removing a contribution leaves no remainder that is too small to display or to pay.
 */
function scaleContributions(
  goal: SavingsGoal,
  { savedAmount, minorUnits }: GoalAmounts,
): GoalContribution[] {
  const scale = savedAmount / getGoalProgress(goal).savedAmount;
  let exactTotal = 0;
  let roundedTotal = 0;

  return goal.contributions.map((contribution, index) => {
    const previousTotal = roundedTotal;
    exactTotal += contribution.amount * scale;
    roundedTotal =
      index === goal.contributions.length - 1
        ? savedAmount
        : Math.min(roundToFractionDigits(exactTotal, minorUnits), savedAmount);
    return { ...contribution, amount: roundedTotal - previousTotal };
  });
}

export function changeGoalCurrency(
  goal: SavingsGoal,
  currency: string,
  amounts: GoalAmounts,
): SavingsGoal {
  return {
    ...goal,
    currency,
    targetAmount: amounts.targetAmount,
    contributions: scaleContributions(goal, amounts).filter(
      ({ amount }) => amount > 0,
    ),
  };
}
