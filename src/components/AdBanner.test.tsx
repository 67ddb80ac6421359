import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/support/renderApp';
import { openTab, pressButton } from '../../test/support/userActions';
import { AdBanner } from './AdBanner';
import { HouseAdSlot } from './HouseAdSlot';

describe.each(['Home', 'History'])('on %s', tabName => {
  it('shows an ad to a free user', async () => {
    await renderApp({ fixture: 'active' });

    await openTab(tabName);

    expect(await screen.findByText('Test ad')).toBeOnTheScreen();
  });

  it('shows no ad to a Premium user', async () => {
    await renderApp({ fixture: 'premium' });

    await openTab(tabName);

    expect(screen.queryByText('Test ad')).toBeNull();
  });
});

it('removes the ad as soon as a purchase completes', async () => {
  const app = await renderApp();

  await act(async () => app.billing.completePendingPurchase());

  expect(screen.queryByText('Test ad')).toBeNull();
});

it('renders no native view without a fill', async () => {
  await renderApp({
    configureFakes: ({ AdSlot }) => {
      AdSlot.outcome = 'noFill';
    },
  });

  expect(
    screen
      .UNSAFE_getByType(AdBanner)
      .findAll(node => typeof node.type === 'string'),
  ).toHaveLength(0);
});

it('shows no ad on the Scanner', async () => {
  await renderApp();

  await pressButton('Scan an object');

  expect(screen.queryByText('Test ad')).toBeNull();
});

describe('house ads', () => {
  const services = { AdSlot: HouseAdSlot };

  it('marks the banner as an ad', async () => {
    await renderApp({ services });

    expect(screen.getByText('Ad · Hourtag Premium')).toBeOnTheScreen();
  });

  it('shows the next banner on the next visit', async () => {
    await renderApp({ services });
    await screen.findByText('Prefer it without ads?');

    await openTab('Stats');
    await openTab('Home');

    expect(screen.getByText('Scan as much as you like')).toBeOnTheScreen();
  });

  it.each([
    ['Home', '2027-01-08', 'How many badges can you earn?', 'Rewards'],
    ['Home', '2027-01-09', 'Prefer it without ads?', 'Hourtag Premium'],
    ['Home', '2027-01-10', 'Scan as much as you like', 'Hourtag Premium'],
    ['History', '2027-01-08', 'One price, one guess a day', /challenge/i],
    ['History', '2027-01-09', 'See where your hours go', 'Hourtag Premium'],
    ['History', '2027-01-10', 'Save for something you love', 'Time kept'],
  ])(
    'on %s on %s, "%s" opens %s',
    async (tabName, date, headline, expectedHeading) => {
      await renderApp({ services, fixture: 'active', now: `${date}T12:00` });
      await openTab(tabName);

      await pressButton(headline);

      expect(
        screen.getByRole('heading', { name: expectedHeading }),
      ).toBeOnTheScreen();
    },
  );
});
