import { CORRECT_SUBMISSION } from '../../../../test/support/playChallenges';
import { createFormatter } from '../../../i18n/createFormatter';
import { describeGuess } from './describeGuess';

it.each([
  [120, 150, 'Your guess: 2 hours, 20% off'],
  [120, 30, 'Your guess: 2 hours'],
  [1, 2.4, 'Your guess: 1 minute'],
])(
  'describes a guess of %d for %d minutes as "%s"',
  (guessMinutes, actualMinutes, expected) => {
    const attempt = { ...CORRECT_SUBMISSION, guessMinutes, actualMinutes };

    expect(describeGuess(attempt, createFormatter('en', 'DE'))).toBe(expected);
  },
);
