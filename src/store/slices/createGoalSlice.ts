import { v4 as createUuid } from 'uuid';
import type {
  GoalContribution,
  SavingsGoal,
} from '../../domain/goal/SavingsGoal';
import { requireProfile } from '../AppState';
import type { SliceContext } from '../SliceContext';

type GoalInput = Pick<SavingsGoal, 'kind' | 'name' | 'targetAmount'>;

export function createGoalSlice({
  persistence,
  services: { clock },
}: SliceContext) {
  const getTimestamp = () => clock.getCurrentTime().toISOString();

  function editGoal(
    getChanges: (goal: SavingsGoal) => Partial<SavingsGoal>,
  ): Promise<void> {
    return persistence.updateData(({ savingsGoal }) => {
      if (!savingsGoal) {
        throw new Error('savingsGoal is null: createGoal must run first');
      }
      return { savingsGoal: { ...savingsGoal, ...getChanges(savingsGoal) } };
    });
  }

  return {
    /** Replaces the current goal, if there is one. */
    createGoal(input: GoalInput): Promise<void> {
      return persistence.updateData(data => ({
        savingsGoal: {
          ...input,
          currency: requireProfile(data).currency,
          contributions: [],
          createdAt: getTimestamp(),
        },
      }));
    },

    updateGoal(input: GoalInput): Promise<void> {
      return editGoal(() => input);
    },

    completeGoal(): Promise<void> {
      return editGoal(() => ({ completedAt: getTimestamp() }));
    },

    reopenGoal(): Promise<void> {
      return editGoal(() => ({ completedAt: undefined }));
    },

    removeGoal(): Promise<void> {
      return persistence.updateData(() => ({ savingsGoal: null }));
    },

    /** An entry contributes once: a second contribution with its `calculationId` replaces the first. */
    addGoalContribution({
      amount,
      calculationId,
    }: Pick<GoalContribution, 'amount' | 'calculationId'>): Promise<void> {
      return editGoal(({ contributions }) => ({
        contributions: [
          ...contributions.filter(
            contribution =>
              !calculationId || contribution.calculationId !== calculationId,
          ),
          {
            id: createUuid(),
            amount,
            calculationId,
            createdAt: getTimestamp(),
          },
        ],
      }));
    },

    removeGoalContribution(contributionId: string): Promise<void> {
      return editGoal(({ contributions }) => ({
        contributions: contributions.filter(({ id }) => id !== contributionId),
      }));
    },
  };
}
