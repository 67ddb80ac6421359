import { isGoalComplete } from '../../domain/goal/isGoalComplete';
import type { GoalKind, SavingsGoal } from '../../domain/goal/SavingsGoal';
import type { IllustrationName } from '../../ui/illustrations';

export const GOAL_ILLUSTRATIONS: Record<GoalKind, IllustrationName> = {
  saving: 'beach_with_umbrella',
  debt: 'seedling',
};

export function getGoalIllustration(goal: SavingsGoal): IllustrationName {
  return isGoalComplete(goal) ? 'party_popper' : GOAL_ILLUSTRATIONS[goal.kind];
}
