import {
  CORRECT_SUBMISSION,
  playChallenges,
} from '../../../test/support/playChallenges';
import { setTimeZone } from '../../../test/support/setTimeZone';
import { toLocalDate } from '../dates/LocalDate';
import { INITIAL_PROGRESS } from '../Progress';
import { scoreChallenge } from './scoreChallenge';

const PROGRESS_AFTER_YESTERDAY = {
  ...INITIAL_PROGRESS,
  points: 12,
  currentStreak: 1,
  bestStreak: 1,
  lastChallengeDate: '2027-01-08',
};

describe('the answer', () => {
  it.each([
    ['more', 960, true],
    ['less', 960, false],
    ['more', 2400, false],
    ['less', 2400, true],
    ['more', 1500, false],
    ['less', 1500, false],
  ] as const)(
    'marks "%s" than %d for 1500 actual minutes as %s',
    (answer, guessMinutes, expected) => {
      const submission = { ...CORRECT_SUBMISSION, answer, guessMinutes };

      const { attempt } = scoreChallenge(submission, [], INITIAL_PROGRESS);

      expect(attempt.correct).toBe(expected);
    },
  );

  it('is recorded with the whole submission', () => {
    const { attempts } = playChallenges(['2027-01-09']);

    expect(attempts).toEqual([
      { ...CORRECT_SUBMISSION, correct: true, points: 12 },
    ]);
  });

  it('is rejected on a date that has an attempt', () => {
    expect(() => playChallenges(['2027-01-09', '2027-01-09'])).toThrow(
      'attempts already has an attempt for date 2027-01-09',
    );
  });
});

describe('after playing yesterday', () => {
  it('gives a correct answer a streak of 2 and 14 more points', () => {
    const { progress } = scoreChallenge(
      CORRECT_SUBMISSION,
      [],
      PROGRESS_AFTER_YESTERDAY,
    );

    expect(progress).toEqual({
      ...INITIAL_PROGRESS,
      points: 26,
      currentStreak: 2,
      bestStreak: 2,
      lastChallengeDate: '2027-01-09',
    });
  });

  it('gives a wrong answer a streak of 2 and no points', () => {
    const { progress } = scoreChallenge(
      { ...CORRECT_SUBMISSION, answer: 'less' },
      [],
      PROGRESS_AFTER_YESTERDAY,
    );

    expect(progress).toMatchObject({ points: 12, currentStreak: 2 });
  });
});

describe('after a missed day', () => {
  const dates = ['2027-01-06', '2027-01-07', '2027-01-09'];

  it('restarts the streak at 1', () => {
    expect(playChallenges(dates).progress.currentStreak).toBe(1);
  });

  it('keeps the best streak', () => {
    expect(playChallenges(dates).progress.bestStreak).toBe(2);
  });
});

describe('after the date moves backwards', () => {
  it('joins the streaks on both sides of the date', () => {
    const dates = ['2027-01-07', '2027-01-08', '2027-01-10', '2027-01-09'];

    expect(playChallenges(dates).progress).toMatchObject({
      currentStreak: 4,
      lastChallengeDate: '2027-01-10',
    });
  });

  it('continues the streak on the next unplayed date', () => {
    const dates = ['2027-01-10', '2027-01-09', '2027-01-11'];

    expect(playChallenges(dates).progress.currentStreak).toBe(3);
  });

  it('continues the real streak when a clock set years ahead is corrected', () => {
    const dates = ['2027-01-07', '2027-01-08', '2030-06-01', '2027-01-09'];

    expect(playChallenges(dates).progress).toMatchObject({
      currentStreak: 3,
      lastChallengeDate: '2027-01-09',
    });
  });
});

describe('in the time zone of the device', () => {
  it.each([
    ['America/New_York', '2026-03-07T23:30-05:00', '2026-03-08T23:30-04:00'],
    ['America/New_York', '2026-10-31T00:30-04:00', '2026-11-01T23:30-05:00'],
    ['Pacific/Kiritimati', '2026-12-31T23:59+14:00', '2027-01-01T00:01+14:00'],
    ['Pacific/Pago_Pago', '2026-12-31T00:01-11:00', '2027-01-01T23:59-11:00'],
    ['America/Santiago', '2026-09-05T23:59-04:00', '2026-09-06T01:00-03:00'],
  ])('%s: counts %s and %s as consecutive days', (timeZone, ...times) => {
    setTimeZone(timeZone);

    const { progress } = playChallenges(times.map(toLocalDate));

    expect(progress.currentStreak).toBe(2);
  });

  it('allows one attempt on a day of 25 hours', () => {
    setTimeZone('America/New_York');
    const times = ['2026-11-01T00:30-04:00', '2026-11-01T23:30-05:00'];

    expect(() => playChallenges(times.map(toLocalDate))).toThrow('2026-11-01');
  });

  it('counts a skipped day of 23 hours as missed', () => {
    setTimeZone('America/New_York');
    const times = ['2026-03-07T23:45-05:00', '2026-03-09T00:15-04:00'];

    const { progress } = playChallenges(times.map(toLocalDate));

    expect(progress.currentStreak).toBe(1);
  });
});
