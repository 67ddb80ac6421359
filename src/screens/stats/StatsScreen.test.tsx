import { fireEventAsync, screen } from '@testing-library/react-native';
import { createProfile } from '../../../dev/fixtures/createProfile';
import { createEntry } from '../../../test/support/createEntry';
import type { InitialState } from '../../../test/support/createTestServices';
import { renderApp } from '../../../test/support/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
} from '../../../test/support/userActions';

// Today is Saturday 9 January 2027.
const ENTRIES = [
  createEntry('2027-01-08T12:00', {
    label: 'Lunch',
    minutes: 120,
    category: 'food',
  }),
  createEntry('2027-01-05T12:00', {
    minutes: 180,
    category: 'tech',
    decision: 'purchased',
  }),
  createEntry('2027-01-04T12:00', { minutes: 90, decision: 'skipped' }),
  createEntry('2027-01-03T12:00', { minutes: 240, decision: 'purchased' }),
  createEntry('2026-12-29T12:00', {
    minutes: 600,
    category: 'travel',
    decision: 'purchased',
  }),
];

async function renderStats({ fixture, data }: InitialState = {}) {
  const app = await renderApp({
    fixture,
    data: { calculations: ENTRIES, ...data },
  });
  await openTab('Stats');
  return app;
}

function getTotalCard(period: 'week' | 'month') {
  return screen.getByTestId(`spending-${period}`);
}

function getWeeklyPlot() {
  return screen.getByRole('adjustable', { name: 'Work time by week' });
}

async function selectPreviousWeek() {
  await fireEventAsync(getWeeklyPlot(), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
}

describe('StatsScreen', () => {
  it('shows the empty state without entries', async () => {
    await renderStats({ data: { calculations: [] } });

    expect(screen.getByText('No stats yet')).toBeOnTheScreen();
  });

  it('compares this week with the same days of last week', async () => {
    await renderStats();

    expect(getTotalCard('week')).toHaveTextContent(/week5 hours50% less/);
  });

  it('shows the month with its top category', async () => {
    await renderStats();

    expect(getTotalCard('month')).toHaveTextContent(/month9 hoursTech/);
  });

  it('shows the bought part of the week and the month', async () => {
    await renderStats();

    expect(screen.getByText('Bought: 3 h')).toBeOnTheScreen();
    expect(screen.getByText('Bought: 7 h')).toBeOnTheScreen();
  });

  it('starts the week on Sunday in the United States', async () => {
    await renderStats({ data: { profile: createProfile({ country: 'US' }) } });

    expect(getTotalCard('week')).toHaveTextContent(/week9 hours/);
  });

  it('counts the entries beyond the free history limit', async () => {
    const calculations = Array.from({ length: 40 }, () =>
      createEntry('2027-01-08T12:00', { minutes: 60 }),
    );

    await renderStats({ data: { calculations } });

    expect(getTotalCard('week')).toHaveTextContent(/week40 hours/);
  });

  it('starts a new week on return to the foreground', async () => {
    const app = await renderStats();

    await app.returnToForeground('2027-01-11T07:00');

    expect(getTotalCard('week')).toHaveTextContent(/week0 hours/);
  });

  it('updates after a deletion in History', async () => {
    await renderStats();
    await openTab('History');

    await fireEventAsync(
      screen.getByRole('button', { name: /Lunch/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'delete' },
      },
    );
    await openTab('Stats');

    expect(getTotalCard('week')).toHaveTextContent(/week3 hours/);
  });

  it('links the time kept to its screen', async () => {
    await renderStats();

    await pressButton(/1\.5 hours/);

    expect(
      screen.getByRole('heading', { name: 'Time kept' }),
    ).toBeOnTheScreen();
  });

  it('shows no chart to a free user', async () => {
    await renderStats();

    expect(screen.queryByText('Work time by week')).not.toBeOnTheScreen();
  });

  it('opens the Paywall from the locked view', async () => {
    await renderStats();

    await pressButton('Unlock charts');

    expect(
      await screen.findByRole('button', { name: /^Buy for/ }),
    ).toBeOnTheScreen();
  });
});

describe('StatsScreen with Premium', () => {
  beforeEach(() => renderStats({ fixture: 'newSubscriber' }));

  it('summarises the weekly chart in words', () => {
    expect(
      screen.getByText(
        '19 hours in 12 weeks. Highest week: 28 Dec – 3 Jan (14 hours).',
      ),
    ).toBeOnTheScreen();
  });

  it('gives a screen reader the dates and value of the selected week', async () => {
    await selectPreviousWeek();

    expect(getWeeklyPlot()).toHaveAccessibilityValue({
      text: '28 Dec – 3 Jan: 14 hours',
    });
  });

  it('shows the value of the selected week', async () => {
    await selectPreviousWeek();

    const [weeklyTooltip] = screen.getAllByTestId('chart-tooltip', {
      includeHiddenElements: true,
    });
    expect(weeklyTooltip).toHaveTextContent('14 h');
  });

  it("shows a category's share of the month", () => {
    expect(screen.getByText('3 hours · 33%')).toBeOnTheScreen();
  });

  it("shows a category's share of all time", async () => {
    await pressRadio('All time');

    expect(screen.getByText('10 hours · 53%')).toBeOnTheScreen();
  });

  it('shows the average per entry', () => {
    expect(screen.getByText('4.8 hours')).toBeOnTheScreen();
  });
});
