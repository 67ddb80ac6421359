import { getGoalProgress } from './getGoalProgress';
import type { SavingsGoal } from './SavingsGoal';

/** A goal is complete when its contributions reach the target, or when the user marks it so. */
export function isGoalComplete(goal: SavingsGoal): boolean {
  return (
    goal.completedAt !== undefined ||
    getGoalProgress(goal).remainingAmount === 0
  );
}
