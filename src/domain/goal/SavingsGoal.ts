import type { Timestamp } from '../dates/LocalDate';

export const GOAL_KINDS = ['saving', 'debt'] as const;
export type GoalKind = (typeof GOAL_KINDS)[number];

export interface GoalContribution {
  id: string;
  amount: number;
  /** The skipped entry that the amount came from. The contribution outlives that entry. */
  calculationId?: string;
  createdAt: Timestamp;
}

/**
 * Amounts are in `currency`. It follows the profile currency, except that onboarding after a damaged
 * profile may choose another, so compare the two before combining their amounts.
 */
export interface SavingsGoal {
  kind: GoalKind;
  name: string;
  targetAmount: number;
  currency: string;
  contributions: GoalContribution[];
  createdAt: Timestamp;
  completedAt?: Timestamp;
}
