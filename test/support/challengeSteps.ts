import { fireEventAsync, screen } from '@testing-library/react-native';
import { REWARDS } from '../../src/data/rewardItems';
import type { LocalDate } from '../../src/domain/dates/LocalDate';
import { unlockRewards } from '../../src/domain/rewards/unlockRewards';
import { playChallenges } from './playChallenges';
import { openTab, pressButton } from './userActions';

// On the default date the slider starts at 4 workdays, and the true time is 5.8.
export const CORRECT_ANSWER = 'More';
export const INCORRECT_ANSWER = 'Less';

/** Returns the stored data after a correct answer on each of `dates`. */
export function createPlayedData(dates: LocalDate[]) {
  const { attempts, progress } = playChallenges(dates);
  return {
    challengeAttempts: attempts,
    progress: unlockRewards(progress, REWARDS).progress,
  };
}

export async function adjustSlider(
  actionName: 'increment' | 'decrement',
  stepCount = 1,
): Promise<void> {
  const slider = screen.getByRole('adjustable');
  for (let step = 0; step < stepCount; step++) {
    await fireEventAsync(slider, 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

/** Leads from any tab to the reveal. */
export async function answerChallenge(answer = CORRECT_ANSWER): Promise<void> {
  await openTab('Challenge');
  await pressButton(answer);
}

/** Leads from any tab to the countdown. */
export async function completeChallenge(
  answer = CORRECT_ANSWER,
): Promise<void> {
  await answerChallenge(answer);
  await pressButton('Done');
}
