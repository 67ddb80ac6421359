import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { createEntry } from '../../../test/support/createEntry';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';
import type { Calculation } from '../../domain/calculation/Calculation';

// Today is 9 January 2027.
function renderWaits(...entries: Partial<Calculation>[]) {
  const calculations = entries.map(fields =>
    createEntry('2027-01-06T12:00', {
      price: 279,
      decision: 'deferred',
      deferredUntil: '2027-01-09',
      ...fields,
    }),
  );
  return renderApp({ data: { calculations, savingsGoal: createGoal() } });
}

describe('DueDecisionCard', () => {
  it('asks only once the wait has ended', async () => {
    const app = await renderWaits({ deferredUntil: '2027-01-13' });
    expect(screen.queryByText(/Still want/)).not.toBeOnTheScreen();

    await app.returnToForeground('2027-01-13T00:01');

    expect(
      screen.getByText('You waited 7 days · 2 workdays'),
    ).toBeOnTheScreen();
  });

  it('identifies an unnamed entry by its price', async () => {
    await renderWaits({});

    expect(screen.getByText('Still want to spend €279?')).toBeOnTheScreen();
  });

  it.each(['{{count}}', '$t(x)', '$t(common.save)', '👩‍👩‍👧🎧'])(
    'shows the name %s as plain text',
    async label => {
      await renderWaits({ label });

      expect(screen.getByText(`Still want “${label}”?`)).toBeOnTheScreen();
    },
  );

  it('counts the other ended waits', async () => {
    await renderWaits({}, {}, {}, { deferredUntil: '2027-01-13' });

    expect(screen.getByText('2 more to decide')).toBeOnTheScreen();
  });

  it('moves to the next entry after an answer', async () => {
    await renderWaits(
      { label: 'Coat' },
      { label: 'Lamp', deferredUntil: '2027-01-07' },
    );

    await pressButton('Buy it');

    expect(await screen.findByText('Still want “Coat”?')).toBeOnTheScreen();
  });

  it('ignores a late press on the button of an answered entry', async () => {
    const app = await renderWaits({}, {});
    const firstEntryButton = screen.getByRole('button', { name: 'Buy it' });
    await pressButton('Buy it');

    await act(async () => fireEvent.press(firstEntryButton));

    expect((await app.readStoredData()).calculations).toMatchObject([
      { decision: 'purchased' },
      { decision: 'deferred' },
    ]);
  });

  it('opens the Result of the entry', async () => {
    await renderWaits({});

    await pressButton(/Still want/);

    expect(await screen.findByTestId('result-price')).toHaveTextContent('€279');
  });

  it('counts a skip as time kept at once', async () => {
    await renderWaits({});

    await pressButton('Skip it');

    expect(
      screen.getByRole('button', { name: /Time kept this month/ }),
    ).toHaveTextContent(/16.1 hours/);
  });

  it('adds a skip to the goal', async () => {
    await renderWaits({});
    await pressButton('Skip it');

    await pressButton('Add to goal');

    expect(
      await screen.findByText('€279 added to your goal'),
    ).toBeOnTheScreen();
  });

  it('restores the original wait when an answer is undone', async () => {
    await renderWaits({});
    await pressButton('Buy it');

    await pressButton('Undo decision');

    expect(
      await screen.findByText('You waited 3 days · 2 workdays'),
    ).toBeOnTheScreen();
  });
});
