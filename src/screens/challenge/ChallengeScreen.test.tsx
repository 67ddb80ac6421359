import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRateCache } from '../../../dev/fixtures/createRateCache';
import {
  adjustSlider,
  answerChallenge,
  completeChallenge,
  CORRECT_ANSWER,
  createPlayedData,
  INCORRECT_ANSWER,
} from '../../../test/support/challengeSteps';
import { renderApp } from '../../../test/support/renderApp';
import { simulateOffline } from '../../../test/support/simulateOffline';
import {
  openSettings,
  openTab,
  pressButton,
  typeInField,
} from '../../../test/support/userActions';

describe('question', () => {
  it('shows the product with its category, price and kind of price', async () => {
    await renderApp();

    await pressButton('Play');

    expect(screen.getByText('PlayStation 5 Pro')).toBeOnTheScreen();
    expect(screen.getByText('Gaming')).toBeOnTheScreen();
    expect(screen.getByText('€799.99')).toBeOnTheScreen();
    expect(screen.getByText('Launch price, 2024')).toBeOnTheScreen();
  });

  it('marks a converted price and shows the original', async () => {
    const now = new Date('2027-01-10T09:00');
    await renderApp({ now, data: { rateCache: createRateCache(now) } });

    await openTab('Challenge');

    expect(screen.getByText('≈ €68,981')).toBeOnTheScreen();
    expect(screen.getByText(/\$74,500$/)).toBeOnTheScreen();
  });

  it('converts the price offline without a rate cache', async () => {
    await renderApp({
      now: '2027-01-10T09:00',
      configureFakes: simulateOffline,
    });

    await openTab('Challenge');

    expect(screen.getByText(/^≈ €\d\d,\d{3}$/)).toBeOnTheScreen();
  });

  it.each([
    ['increment', 1, '5 workdays'],
    ['decrement', 1, '3 workdays'],
    ['increment', 10, '15 workdays'],
  ])(
    'handles the screen reader action %s × %i: %s',
    async (actionName, stepCount, expectedText) => {
      await renderApp();
      await openTab('Challenge');

      await adjustSlider(actionName, stepCount);

      expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
        text: expectedText,
      });
    },
  );
});

describe('saving', () => {
  it('saves one attempt after a double tap', async () => {
    const app = await renderApp();
    await openTab('Challenge');
    const button = screen.getByRole('button', { name: CORRECT_ANSWER });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await app.readStoredData()).toMatchObject({
      challengeAttempts: [{ date: '2027-01-09' }],
      calculations: [{ source: 'challenge' }],
      progress: { points: 12 },
    });
    expect(screen.queryByText(/Couldn't save/)).not.toBeOnTheScreen();
  });

  it('reports a failed write and reveals nothing', async () => {
    const app = await renderApp();
    app.storage.outcome = 'writeError';

    await answerChallenge();

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.queryByText('5.8 workdays')).not.toBeOnTheScreen();
  });

  it('keeps the guess for a retry after a failed write', async () => {
    const app = await renderApp();
    await openTab('Challenge');
    await adjustSlider('increment');
    app.storage.outcome = 'writeError';
    await pressButton(CORRECT_ANSWER);

    app.storage.outcome = 'success';
    await pressButton(CORRECT_ANSWER);

    expect(screen.getByText(/^Your guess: 5 workdays/)).toBeOnTheScreen();
  });

  it('keeps the points after a restart during the reveal', async () => {
    const app = await renderApp();
    await answerChallenge();

    await app.restartApp();

    expect(
      screen.getByRole('button', { name: /Today's challenge/ }),
    ).toHaveTextContent(/\+12 points/);
  });
});

describe('reveal', () => {
  it('shows the true time, the closeness and a phrase', async () => {
    await renderApp();
    await openTab('Challenge');
    await adjustSlider('increment');

    await pressButton('More');

    expect(screen.getByText("Right, it's more!")).toBeOnTheScreen();
    expect(screen.getByText('5.8 workdays')).toBeOnTheScreen();
    expect(
      screen.getByText('Your guess: 5 workdays, 13% off'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Closeness: 3 of 3 stars')).toBeOnTheScreen();
    expect(screen.getByTestId('shock-phrase')).toHaveTextContent(/\w/);
  });

  it('extends the streak without points after an incorrect answer', async () => {
    await renderApp({ data: createPlayedData(['2027-01-08']) });

    await answerChallenge(INCORRECT_ANSWER);

    expect(screen.getByText("Not this time. It's more!")).toBeOnTheScreen();
    expect(screen.getByText('0')).toBeOnTheScreen();
    expect(screen.getByText('2 days')).toBeOnTheScreen();
  });

  it.each([
    ['success', CORRECT_ANSWER],
    ['failure', INCORRECT_ANSWER],
  ])('plays the %s haptic', async (expectedEffect, answer) => {
    const app = await renderApp();

    await answerChallenge(answer);

    expect(app.haptics.playedEffects.at(-1)).toBe(expectedEffect);
  });

  it('celebrates only the badge that this answer unlocks', async () => {
    await renderApp({ data: createPlayedData(['2027-01-07', '2027-01-08']) });

    await answerChallenge();

    expect(screen.getAllByText('New badge')).toHaveLength(1);
    expect(screen.getByText('Three in a row')).toBeOnTheScreen();
  });

  it('remains after a visit to Rewards', async () => {
    await renderApp();
    await answerChallenge();

    await pressButton('Rewards');
    await pressButton('Back');

    expect(screen.getByText("Right, it's more!")).toBeOnTheScreen();
  });
});

describe('done view', () => {
  it('marks which of the last seven days were played', async () => {
    await renderApp({ data: createPlayedData(['2027-01-02', '2027-01-07']) });

    await completeChallenge();

    expect(
      screen.getAllByLabelText(/: played$/).map(day => day.props['aria-label']),
    ).toEqual(['Thursday 7 January: played', 'Saturday 9 January: played']);
    expect(screen.getAllByLabelText(/: not played$/)).toHaveLength(5);
  });

  it('shows a stored attempt whose guess is outside the scale', async () => {
    const data = createPlayedData(['2027-01-09']);
    Object.assign(data.challengeAttempts[0], {
      guessMinutes: 38_400,
      actualMinutes: 2773,
      answer: 'less',
    });
    await renderApp({ data });

    await openTab('Challenge');

    expect(screen.getByText('5.8 workdays')).toBeOnTheScreen();
    expect(screen.getByLabelText('Closeness: 0 of 3 stars')).toBeOnTheScreen();
  });

  it('shares only the outcome, the stars and the streak', async () => {
    const app = await renderApp();
    await completeChallenge();

    await pressButton('Share');
    await pressButton('Share this text');

    expect(app.sharing.sharedTexts).toEqual([
      'I got the Hourtag daily challenge right 🎉\n★★☆\nStreak: 1 day 🔥',
    ]);
  });

  it("keeps today's result after Clear all", async () => {
    const app = await renderApp();
    await answerChallenge();

    await openTab('History');
    await pressButton('History options');
    await pressButton('Clear all');
    await pressButton('Delete');
    await openTab('Challenge');

    expect((await app.readStoredData()).calculations).toEqual([]);
    expect(screen.getByText('5.8 workdays')).toBeOnTheScreen();
  });

  it("keeps today's result after a salary change", async () => {
    const app = await renderApp();
    await answerChallenge();

    await openTab('Home');
    await openSettings();
    await pressButton(/^Net monthly salary/);
    await typeInField('Net monthly salary', '6000');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Challenge');

    expect((await app.readStoredData()).profile.monthlySalary).toBe(6000);
    expect(screen.getByText('5.8 workdays')).toBeOnTheScreen();
  });
});
