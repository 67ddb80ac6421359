import { screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { createEntry } from '../../../test/support/createEntry';
import { renderApp } from '../../../test/support/renderApp';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';
import type { AppData } from '../../storage/AppData';

async function renderSavings(data: Partial<AppData> = {}) {
  const app = await renderApp({ data });
  await pressButton(/Time kept this month|Keep time for what matters/);
  await screen.findByRole('heading', { name: 'Time kept' });
  return app;
}

async function saveGoalForm(name: string, amount: string) {
  await typeInField('Name', name);
  await typeInField('Amount', amount);
  await pressButton('Save');
}

async function selectMenuItem(name: string) {
  await pressButton('Goal options');
  await pressButton(name);
}

describe('the entries of SavingsScreen', () => {
  const ENTRIES_OVER_FREE_LIMIT = [
    createEntry('2027-01-08T12:00', {
      label: 'New skip',
      minutes: 90,
      decision: 'skipped',
    }),
    ...Array.from({ length: 29 }, () => createEntry('2027-01-05T12:00')),
    createEntry('2026-12-21T12:00', {
      label: 'Old skip',
      minutes: 120,
      decision: 'skipped',
    }),
    createEntry('2026-12-20T12:00', {
      label: 'Old wait',
      decision: 'deferred',
      deferredUntil: '2027-01-19',
    }),
  ];

  it('leads from the empty state to the price field', async () => {
    await renderSavings();

    await pressButton('Convert');

    expect(await screen.findByTestId('price-input')).toBeOnTheScreen();
  });

  it('lists a wait beyond the free limit', async () => {
    await renderSavings({ calculations: ENTRIES_OVER_FREE_LIMIT });

    expect(screen.getByRole('button', { name: /Old wait/ })).toHaveTextContent(
      /10 days to wait/,
    );
  });

  it('totals the skips beyond the free limit', async () => {
    await renderSavings({ calculations: ENTRIES_OVER_FREE_LIMIT });

    expect(screen.getByTestId('savings-totals')).toHaveTextContent(
      'This month1.5 hoursAll time3.5 hours',
    );
  });

  it.each([
    [1, false],
    [2, true],
  ])(
    'lists %d of 2 skips when premium is %s',
    async (expectedCount, premium) => {
      await renderSavings({
        calculations: ENTRIES_OVER_FREE_LIMIT,
        entitlement: { premium },
      });

      expect(screen.getAllByText(/^(New|Old) skip$/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('leads from the hidden skips to the Paywall', async () => {
    await renderSavings({ calculations: ENTRIES_OVER_FREE_LIMIT });

    await pressButton(/1 older skip is counted/);

    expect(
      await screen.findByRole('heading', { name: 'Hourtag Premium' }),
    ).toBeOnTheScreen();
  });

  it('mounts only a part of 2,000 skips', async () => {
    const entry = createEntry('2027-01-05T12:00', { decision: 'skipped' });
    const calculations = Array.from({ length: 2000 }, (_, index) => ({
      ...entry,
      id: `skip-${index}`,
    }));

    await renderSavings({ calculations, entitlement: { premium: true } });

    expect(screen.getAllByTestId('calculation-row').length).toBeLessThan(50);
  });
});

describe('the goal of SavingsScreen', () => {
  it('creates a debt goal', async () => {
    const app = await renderSavings();

    await pressButton('Set a goal');
    await pressRadio('Pay off a debt');
    await saveGoalForm(' Car loan ', '2,500');

    expect((await app.readStoredData()).savingsGoal).toMatchObject({
      kind: 'debt',
      name: 'Car loan',
      targetAmount: 2500,
      currency: 'EUR',
    });
  });

  it.each([
    [' ', '900', 'Give your goal a name.'],
    ['x'.repeat(81), '900', 'Use at most 80 characters.'],
    ['Bike', '0', 'Enter an amount greater than 0.'],
  ])(
    'rejects the name "%s" with the amount %s',
    async (name, amount, message) => {
      const app = await renderSavings();

      await pressButton('Set a goal');
      await saveGoalForm(name, amount);

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect((await app.readStoredData()).savingsGoal).toBeNull();
    },
  );

  it('keeps the typed goal after a failed write', async () => {
    const app = await renderSavings();
    app.storage.outcome = 'writeError';

    await pressButton('Set a goal');
    await saveGoalForm('Bike', '900');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
  });

  it('asks before it discards a typed goal', async () => {
    await renderSavings();
    await pressButton('Set a goal');
    await typeInField('Name', 'Bike');

    await pressButton('Close');

    // Testing Library treats a Modal beside an open sheet as hidden.
    expect(
      await screen.findByText('Discard your changes?', {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
  });

  it('keeps the contributions when the goal is edited', async () => {
    await renderSavings({ savingsGoal: createGoal([407]) });

    await selectMenuItem('Edit goal');
    await saveGoalForm('Porto', '800');

    expect(await screen.findByText('€407 of €800')).toBeOnTheScreen();
  });

  it.each([
    ['EUR', '5.7 workdays to go'],
    ['GBP', '£793 to go'],
  ])(
    'states the remainder of a goal in %s as "%s" for pay in EUR',
    async (currency, expected) => {
      await renderSavings({ savingsGoal: createGoal([407], { currency }) });

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it.each([
    ['saving', 'Goal reached!'],
    ['debt', 'Paid off!'],
  ] as const)(
    'celebrates the payment that completes a %s goal',
    async (kind, name) => {
      await renderSavings({ savingsGoal: createGoal([1000], { kind }) });

      await pressButton('Add money');
      await typeInField('Amount', '200');
      await pressButton('Add to goal');

      expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    },
  );

  it('removes one contribution', async () => {
    const app = await renderSavings({ savingsGoal: createGoal([100, 250]) });

    await pressButton('Contributions');
    await pressButton('Remove €250');
    await pressButton('Remove');

    expect((await app.readStoredData()).savingsGoal).toEqual(createGoal([100]));
  });

  it('shows the oldest of 21 contributions on request', async () => {
    await renderSavings({ savingsGoal: createGoal([7, ...Array(20).fill(1)]) });
    await pressButton('Contributions');
    expect(screen.queryByText('€7')).not.toBeOnTheScreen();

    await pressButton('Show more');

    expect(screen.getByText('€7')).toBeOnTheScreen();
  });

  it('reopens a goal that was marked as reached', async () => {
    await renderSavings({ savingsGoal: createGoal([407]) });
    await selectMenuItem('Mark as reached');

    await selectMenuItem('Reopen goal');

    expect(await screen.findByText('€407 of €1,200')).toBeOnTheScreen();
  });

  it('starts the next goal at zero', async () => {
    await renderSavings({ savingsGoal: createGoal([1200]) });

    await pressButton('Start a new goal');
    await saveGoalForm('Bike', '900');

    expect(await screen.findByText('€0 of €900')).toBeOnTheScreen();
  });

  it.each([
    ['Remove', null],
    ['Cancel', createGoal()],
  ])(
    'follows the answer "%s" when the goal is removed',
    async (answer, expected) => {
      const app = await renderSavings({ savingsGoal: createGoal() });

      await selectMenuItem('Remove goal');
      await pressButton(answer);

      expect((await app.readStoredData()).savingsGoal).toEqual(expected);
    },
  );

  it.each(['{{count}}', '$t(x)', '🏝️👩‍👩‍👧'])(
    'keeps the typed name %s as plain text',
    async name => {
      await renderSavings();
      await pressButton('Set a goal');
      await saveGoalForm(name, '900');

      await selectMenuItem('Remove goal');

      expect(
        screen.getByText(
          `“${name}” and its contributions will be gone. Your time kept stays.`,
        ),
      ).toBeOnTheScreen();
    },
  );
});
