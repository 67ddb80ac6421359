import { roundToFractionDigits } from '../amount/roundToFractionDigits';
import type { SavingsGoal } from './SavingsGoal';

interface GoalProgress {
  savedAmount: number;
  remainingAmount: number;
  /** Between 0 and 1. */
  savedFraction: number;
}

// Amounts have at most three decimals; rounding removes the binary error of a sum such as 0.1 + 0.2.
function roundAmount(amount: number): number {
  return roundToFractionDigits(amount, 3);
}

export function getGoalProgress({
  contributions,
  targetAmount,
}: SavingsGoal): GoalProgress {
  const savedAmount = roundAmount(
    contributions.reduce((sum, { amount }) => sum + amount, 0),
  );
  return {
    savedAmount,
    remainingAmount: Math.max(0, roundAmount(targetAmount - savedAmount)),
    savedFraction: Math.min(1, savedAmount / targetAmount),
  };
}
