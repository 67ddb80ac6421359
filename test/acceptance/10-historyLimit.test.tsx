import { fireEventAsync, screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/dates/LocalDate';
import { createEntry } from '../support/createEntry';
import { renderApp } from '../support/renderApp';
import { openTab, pressButton } from '../support/userActions';

/** Newest first, one a day. */
const LABELS = Array.from({ length: 40 }, (_, index) => `Entry ${index + 1}`);
const ENTRIES = LABELS.map((label, index) =>
  createEntry(`${addDays('2027-01-09', -index)}T08:00`, { label }),
);

// FlashList's Jest setup measures the list as 900 points tall and each item as 100.
const SCROLL_STEP = 800;
const CONTENT_HEIGHT = 8000;

async function renderHistory(fixture: 'onboarded' | 'newSubscriber') {
  await renderApp({ fixture, data: { calculations: ENTRIES } });
  await openTab('History');
}

/** The list renders only the rows near the viewport, so this scrolls through all of it. */
async function collectListedLabels(): Promise<Set<string>> {
  const labels = new Set<string>();
  for (let offset = 0; offset <= CONTENT_HEIGHT; offset += SCROLL_STEP) {
    await fireEventAsync.scroll(screen.getByTestId('history-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offset },
        contentSize: { width: 400, height: CONTENT_HEIGHT },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
    screen
      .queryAllByText(/^Entry \d+$/)
      .forEach(text => labels.add(text.props.children));
  }
  return labels;
}

describe('Acceptance check 10: History limit', () => {
  it('lists the 30 most recent of 40 entries for a free user', async () => {
    await renderHistory('onboarded');

    expect(await collectListedLabels()).toEqual(new Set(LABELS.slice(0, 30)));
  });

  it('gives a free user an unlock row that opens the Paywall', async () => {
    await renderHistory('onboarded');

    await pressButton(/Unlock full history/);

    expect(
      await screen.findByRole('button', { name: /^Buy for/ }),
    ).toBeOnTheScreen();
  });

  it('lists all 40 entries for a premium user', async () => {
    await renderHistory('newSubscriber');

    expect(await collectListedLabels()).toEqual(new Set(LABELS));
  });

  it('shows no unlock row to a premium user', async () => {
    await renderHistory('newSubscriber');

    expect(screen.queryByText('Unlock full history')).not.toBeOnTheScreen();
  });
});
