import { act, screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { renderSavings } from '../../../test/support/renderSavings';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

async function saveGoalForm(name: string, amount: string) {
  await typeInField('Name', name);
  await typeInField('Amount', amount);
  await pressButton('Save');
}

async function selectMenuItem(name: string) {
  await pressButton('Goal options');
  await pressButton(name);
}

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

  it('adds one contribution when a second submit arrives while the sheet closes', async () => {
    await renderSavings({ savingsGoal: createGoal() });
    await pressButton('Add money');
    await typeInField('Amount', '200');
    // The sheet's mock has no exit animation, so the test keeps the handler of the unmounted form.
    const { onSubmitEditing } = screen.getByLabelText('Amount').props;
    await pressButton('Add to goal');

    await act(async () => onSubmitEditing());

    expect(screen.getByText('€200 of €1,200')).toBeOnTheScreen();
  });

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
