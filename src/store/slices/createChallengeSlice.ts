import type { ChallengeItem } from '../../data/challengeItems';
import { REWARDS } from '../../data/rewardItems';
import type { Calculation } from '../../domain/calculation/Calculation';
import type { ChallengeAttempt } from '../../domain/challenge/ChallengeAttempt';
import { scoreChallenge } from '../../domain/challenge/scoreChallenge';
import type { ConvertedMoney } from '../../domain/rates/convertMoney';
import { unlockRewards } from '../../domain/rewards/unlockRewards';
import { prepareCalculation } from '../prepareCalculation';
import type { SliceContext } from '../SliceContext';

/** `date`, `item` and `convertedPrice` are those on screen, even if midnight has passed since. */
interface ChallengeInput extends Pick<
  ChallengeAttempt,
  'date' | 'guessMinutes' | 'answer'
> {
  item: ChallengeItem;
  convertedPrice: ConvertedMoney;
}

export interface ChallengeOutcome {
  attempt: ChallengeAttempt;
  calculation: Calculation;
  streak: number;
  newRewardIds: string[];
}

export function createChallengeSlice({
  persistence,
  services: { clock },
}: SliceContext) {
  return {
    /** Saves the attempt, the progress and the history entry in one write. Rejects a second attempt. */
    answerChallenge({
      item,
      convertedPrice,
      ...guess
    }: ChallengeInput): Promise<ChallengeOutcome> {
      return persistence.runTransaction(async (data, saveChanges) => {
        const { id: challengeId, category, price, currency } = item;
        const { calculation, changes } = prepareCalculation(
          data,
          { source: 'challenge', challengeId, category, price, currency },
          convertedPrice,
          clock.getCurrentTime(),
        );
        const { weeklyHours, hoursPerDay } = calculation.profileSnapshot;
        const { attempt, progress: scoredProgress } = scoreChallenge(
          {
            ...guess,
            challengeId,
            actualMinutes: calculation.minutes,
            workSchedule: { weeklyHours, hoursPerDay },
          },
          data.challengeAttempts,
          changes.progress,
        );
        const { progress, newRewardIds } = unlockRewards(
          scoredProgress,
          REWARDS,
        );

        await saveChanges({
          ...changes,
          progress,
          challengeAttempts: [...data.challengeAttempts, attempt],
        });
        return {
          attempt,
          calculation,
          streak: progress.currentStreak,
          newRewardIds,
        };
      });
    },
  };
}
