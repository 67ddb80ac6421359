import { act, screen } from '@testing-library/react-native';
import { createProfile } from '../../../dev/fixtures/createProfile';
import {
  adjustSlider,
  answerChallenge,
  completeChallenge,
  CORRECT_ANSWER,
  createPlayedData,
} from '../../../test/support/challengeSteps';
import { renderApp } from '../../../test/support/renderApp';
import { setTimeZone } from '../../../test/support/setTimeZone';
import { openTab, pressButton } from '../../../test/support/userActions';

const BEFORE_MIDNIGHT = '2027-01-09T23:59:50';
const AFTER_MIDNIGHT = '2027-01-10T00:00:01';
const SATURDAY_PRODUCT = 'PlayStation 5 Pro';
const SUNDAY_PRODUCT = 'Spot, the robot dog';

/** Moves the fake clock to `time` and runs the timers that are due by then. */
async function advanceClock({ clock }, time: string): Promise<void> {
  const elapsedMs = new Date(time).getTime() - clock.getCurrentTime().getTime();
  clock.setTime(new Date(time));
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

// The slider reports a change through queueMicrotask.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

describe('at midnight', () => {
  it('replaces the done view with the new challenge', async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await completeChallenge();

    await advanceClock(app, AFTER_MIDNIGHT);

    expect(screen.getByText(SUNDAY_PRODUCT)).toBeOnTheScreen();
  });

  it('replaces an untouched question', async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await openTab('Challenge');

    await advanceClock(app, AFTER_MIDNIGHT);

    expect(screen.getByText(SUNDAY_PRODUCT)).toBeOnTheScreen();
  });

  it('keeps a started question and the streak that it can extend', async () => {
    const app = await renderApp({
      now: BEFORE_MIDNIGHT,
      data: createPlayedData(['2027-01-08']),
    });
    await openTab('Challenge');
    await adjustSlider('increment');

    await advanceClock(app, AFTER_MIDNIGHT);

    expect(screen.getByText(SATURDAY_PRODUCT)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Streak: 1 day' }),
    ).toBeOnTheScreen();
  });

  it('saves the answer to a started question under its own date', async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await openTab('Challenge');
    await adjustSlider('increment');
    await advanceClock(app, AFTER_MIDNIGHT);

    await pressButton(CORRECT_ANSWER);

    expect((await app.readStoredData()).challengeAttempts).toMatchObject([
      { date: '2027-01-09', challengeId: 'playstation-5-pro' },
    ]);
  });

  it('keeps an open reveal', async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await answerChallenge();

    await advanceClock(app, AFTER_MIDNIGHT);

    expect(screen.getByText("Right, it's more!")).toBeOnTheScreen();
  });

  it('leads from that reveal to the new challenge', async () => {
    const app = await renderApp({ now: BEFORE_MIDNIGHT });
    await answerChallenge();
    await advanceClock(app, AFTER_MIDNIGHT);

    await pressButton('Done');

    expect(screen.getByText(SUNDAY_PRODUCT)).toBeOnTheScreen();
  });
});

describe('on return to the foreground', () => {
  it.each([
    ['2027-01-10T00:29', SATURDAY_PRODUCT],
    ['2027-01-10T00:31', SUNDAY_PRODUCT],
    ['2027-01-12T09:00', 'A house to restore in Sicily'],
    ['2027-01-08T09:00', 'One square metre in Paris'],
  ])(
    'at %s, after a question started at 23:59, shows %s',
    async (time, expectedProduct) => {
      const app = await renderApp({ now: BEFORE_MIDNIGHT });
      await openTab('Challenge');
      await adjustSlider('increment');

      await app.returnToForeground(time);

      expect(screen.getByText(expectedProduct)).toBeOnTheScreen();
    },
  );

  it('keeps a guess for the rest of its day', async () => {
    const app = await renderApp();
    await openTab('Challenge');
    await adjustSlider('increment');

    await app.returnToForeground('2027-01-09T22:00');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: '5 workdays',
    });
  });

  it('replaces a reveal that was left open the day before', async () => {
    const app = await renderApp();
    await answerChallenge();

    await app.returnToForeground('2027-01-10T08:00');

    expect(screen.getByText(SUNDAY_PRODUCT)).toBeOnTheScreen();
  });

  it('shows a lapsed streak as 0 on Home', async () => {
    const app = await renderApp({
      data: createPlayedData(['2027-01-07', '2027-01-08']),
    });
    expect(screen.getByText('Keep your 2-day streak going')).toBeOnTheScreen();

    await app.returnToForeground('2027-01-10T08:00');

    expect(
      screen.getByRole('button', { name: 'Streak: 0 days' }),
    ).toHaveTextContent('0');
    expect(screen.getByText('One guess starts a streak')).toBeOnTheScreen();
  });

  it('continues the streak after a clock set years ahead is corrected', async () => {
    const app = await renderApp({
      now: '2030-06-01T10:00',
      data: createPlayedData(['2027-01-08']),
    });
    await answerChallenge();

    await app.returnToForeground('2027-01-09T10:00');
    await pressButton(CORRECT_ANSWER);

    expect(screen.getByText('2 days')).toBeOnTheScreen();
  });
});

describe('countdown', () => {
  it.each([
    ['America/New_York', '2026-11-01', '00:30', '24:30:00'],
    ['America/New_York', '2026-11-01', '23:30', '00:30:00'],
    ['America/New_York', '2027-03-14', '00:30', '22:30:00'],
    ['Pacific/Kiritimati', '2027-01-09', '00:30', '23:30:00'],
    ['Pacific/Pago_Pago', '2027-01-09', '23:30', '00:30:00'],
  ])(
    'in %s on %s at %s shows %s',
    async (timeZone, date, time, expectedText) => {
      setTimeZone(timeZone);
      await renderApp({
        now: `${date}T${time}`,
        data: createPlayedData([date]),
      });

      await openTab('Challenge');

      expect(screen.getByRole('timer')).toHaveAccessibleName(expectedText);
    },
  );

  it('ticks every second', async () => {
    const app = await renderApp({ now: '2027-01-09T23:00:00' });
    await completeChallenge();

    await advanceClock(app, '2027-01-09T23:00:01');

    expect(screen.getByRole('timer')).toHaveAccessibleName('00:59:59');
  });

  it('pauses while the tab is hidden', async () => {
    const app = await renderApp({ now: '2027-01-09T23:00:00' });
    await completeChallenge();
    const timer = screen.getByRole('timer');

    await openTab('Home');
    await advanceClock(app, '2027-01-09T23:00:05');
    expect(timer).toHaveAccessibleName('01:00:00');
  });

  it('resumes at the current time', async () => {
    const app = await renderApp({ now: '2027-01-09T23:00:00' });
    await completeChallenge();
    await openTab('Home');
    await advanceClock(app, '2027-01-09T23:00:05');

    await openTab('Challenge');

    expect(screen.getByRole('timer')).toHaveAccessibleName('00:59:55');
  });
});

it('stores dates in Latin digits when the language is Arabic', async () => {
  const app = await renderApp({
    data: { profile: createProfile({ language: 'ar', country: 'EG' }) },
  });

  await openTab('التحدي');
  await pressButton('أقل');

  expect(await app.readStoredData()).toMatchObject({
    challengeAttempts: [{ date: '2027-01-09' }],
    progress: { lastChallengeDate: '2027-01-09' },
  });
});
