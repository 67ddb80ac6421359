import { screen } from '@testing-library/react-native';
import { createEntry } from '../../../test/support/createEntry';
import { renderSavings } from '../../../test/support/renderSavings';
import { pressButton } from '../../../test/support/userActions';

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
