import { roundToFractionDigits } from '../amount/roundToFractionDigits';
import type { Calculation } from '../calculation/Calculation';
import { getGoalProgress } from './getGoalProgress';
import { isGoalComplete } from './isGoalComplete';
import type { SavingsGoal } from './SavingsGoal';

/** An entry from before a change of profile currency may hold no amount in `currency`. */
function findPriceInCurrency(
  calculation: Calculation,
  currency: string,
): number | undefined {
  if (calculation.currency === currency) {
    return calculation.price;
  }
  return calculation.profileSnapshot.currency === currency
    ? calculation.priceInProfileCurrency
    : undefined;
}

/** Returns the price as a multiple of the remaining amount, if the two are comparable. */
export function calculateGoalShare(
  calculation: Calculation,
  goal: SavingsGoal,
): number | undefined {
  const price = findPriceInCurrency(calculation, goal.currency);
  return price === undefined || isGoalComplete(goal)
    ? undefined
    : price / getGoalProgress(goal).remainingAmount;
}

/** Returns the rounded price, capped at the remaining amount, if that is a positive amount in the goal's currency. */
export function suggestContributionAmount(
  calculation: Calculation,
  goal: SavingsGoal,
  fractionDigits: number,
): number | undefined {
  const price = findPriceInCurrency(calculation, goal.currency) ?? 0;
  const amount = Math.min(
    roundToFractionDigits(price, fractionDigits),
    getGoalProgress(goal).remainingAmount,
  );
  return amount > 0 ? amount : undefined;
}
