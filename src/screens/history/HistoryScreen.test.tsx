import { fireEventAsync, screen } from '@testing-library/react-native';
import { createEntry } from '../../../test/support/createEntry';
import { renderApp } from '../../../test/support/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';
import type { Calculation } from '../../domain/calculation/Calculation';

const THIS_MORNING = '2027-01-09T08:12';
const ENTRIES = [
  createEntry(THIS_MORNING, {
    label: 'Sneakers',
    price: 150,
    category: 'fashion',
    decision: 'skipped',
  }),
  createEntry('2027-01-09T08:00', {
    catalogItemId: 'coffee',
    price: 3.5,
    source: 'scan',
  }),
  createEntry('2027-01-09T07:00', {
    challengeId: 'playstation-5',
    price: 499,
    source: 'challenge',
  }),
];

async function renderHistory(calculations: Calculation[]) {
  const app = await renderApp({ data: { calculations } });
  await openTab('History');
  return app;
}

async function searchHistory(query: string) {
  await pressButton('Search');
  await typeInField('Name, category or price', query);
}

async function deleteRow(name: RegExp) {
  await fireEventAsync(
    screen.getByRole('button', { name }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'delete' },
    },
  );
}

async function openClearDialog() {
  await pressButton('History options');
  await pressButton('Clear all');
}

function getOnlyRow() {
  return screen.getByTestId('calculation-row');
}

describe('HistoryScreen', () => {
  it('leads from the empty state to the price field', async () => {
    await renderHistory([]);

    await pressButton('Convert');

    expect(screen.getByLabelText('What does it cost?')).toBeOnTheScreen();
  });

  it.each<[string, Partial<Calculation>]>([
    ['Price check', {}],
    ['Travel', { category: 'travel' }],
    ['$20 · 8:12', { price: 20, currency: 'USD' }],
    ['Skipped', { decision: 'skipped' }],
    ['Bought', { decision: 'purchased' }],
    ['6 days to wait', { decision: 'deferred', deferredUntil: '2027-01-15' }],
    ['Decide now', { decision: 'deferred', deferredUntil: '2027-01-09' }],
    ['6 hours a year', { minutes: 30, recurrence: 'monthly' }],
  ])('shows "%s" in the row of %j', async (expectedText, fields) => {
    await renderHistory([createEntry(THIS_MORNING, fields)]);

    expect(getOnlyRow()).toHaveTextContent(expectedText, { exact: false });
  });

  it('leaves skipped and challenge entries out of the subtotal', async () => {
    await renderHistory(ENTRIES);

    expect(screen.getByText('12 minutes spent')).toBeOnTheScreen();
  });

  it('opens the Result of a row', async () => {
    await renderHistory(ENTRIES);

    await pressButton(/Sneakers/);

    expect(screen.getByTestId('result-price')).toHaveTextContent('€150');
  });

  it.each([
    ['Manual', /Sneakers/],
    ['Scan', /Coffee/],
    ['Challenge', /PlayStation/],
  ])('filters by the %s chip', async (chipName, expectedName) => {
    await renderHistory(ENTRIES);

    await pressRadio(chipName);

    expect(getOnlyRow()).toHaveTextContent(expectedName);
  });

  it.each([
    ['coff', /Coffee/],
    ['fashion', /Sneakers/],
    ['499', /PlayStation/],
  ])('searches for "%s"', async (query, expectedName) => {
    await renderHistory(ENTRIES);

    await searchHistory(query);

    expect(getOnlyRow()).toHaveTextContent(expectedName);
  });

  it('leads from a search without a match back to all entries', async () => {
    await renderHistory(ENTRIES);
    await searchHistory('zeppelin');

    await pressButton('Show all entries');

    expect(screen.getAllByTestId('calculation-row')).toHaveLength(3);
  });

  it('does not search beyond the free limit', async () => {
    const recentEntries = Array.from({ length: 30 }, () =>
      createEntry(THIS_MORNING),
    );
    await renderHistory([
      ...recentEntries,
      createEntry('2027-01-01T08:00', { label: 'Zeppelin' }),
    ]);

    await searchHistory('zeppelin');

    expect(screen.getByText('Nothing found')).toBeOnTheScreen();
  });

  it('deletes an entry through its accessibility action', async () => {
    const app = await renderHistory(ENTRIES);

    await deleteRow(/Coffee/);

    const { calculations } = await app.readStoredData();
    expect(calculations.map(({ price }) => price)).toEqual([150, 499]);
  });

  it('keeps the row and reports a deletion that fails', async () => {
    const app = await renderHistory(ENTRIES);
    app.storage.outcome = 'writeError';

    await deleteRow(/Coffee/);

    expect(await screen.findByText(/Nothing was changed/)).toBeOnTheScreen();
    expect(screen.getByText('Coffee')).toBeOnTheScreen();
  });

  it('counts hidden and waiting entries in the Clear all question', async () => {
    await renderApp({ fixture: 'active' });
    await openTab('History');

    await openClearDialog();

    expect(screen.getByText('Delete all 57 entries?')).toBeOnTheScreen();
    expect(
      screen.getByText(
        /27 older entries hidden.*2 entries on your waiting list/s,
      ),
    ).toBeOnTheScreen();
  });

  it('shows the empty state after Clear all', async () => {
    await renderHistory(ENTRIES);
    await openClearDialog();

    await pressButton('Delete');

    expect(await screen.findByText('No calculations yet')).toBeOnTheScreen();
  });

  it('keeps every entry when Clear all is cancelled', async () => {
    const app = await renderHistory(ENTRIES);
    await openClearDialog();

    await pressButton('Cancel');

    expect((await app.readStoredData()).calculations).toHaveLength(3);
  });
});
