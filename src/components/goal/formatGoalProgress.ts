import { getGoalProgress } from '../../domain/goal/getGoalProgress';
import type { SavingsGoal } from '../../domain/goal/SavingsGoal';
import type { Formatter } from '../../i18n/createFormatter';

/** Returns "€407 of €1,200". */
export function formatGoalProgress(
  goal: SavingsGoal,
  { t, formatMoney }: Formatter,
): string {
  return t('savings.goal.progress', {
    saved: formatMoney(getGoalProgress(goal).savedAmount, goal.currency),
    target: formatMoney(goal.targetAmount, goal.currency),
  });
}
