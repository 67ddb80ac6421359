import { act, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { renderPaywall } from '../../../test/support/renderPaywall';
import {
  openSettings,
  typeInField,
  pressButton,
  pressLink,
  pressRadio,
} from '../../../test/support/userActions';

const BUY_LABEL = 'Buy for €14.99';
const SUBSCRIBE_LABEL = 'Subscribe for €5.99 a year';
const SUCCESS_TITLE = 'Premium is yours';
const UNSUCCESSFUL_OUTCOMES = [
  ['cancelled', "Cancelled. You haven't been charged."],
  ['pending', 'Premium starts as soon as the store confirms your payment.'],
  ['error', /^That didn't go through/],
] as const;

async function waitForCloseDelay() {
  await act(() => new Promise(resolve => setTimeout(resolve, 2600)));
}

describe('plans', () => {
  it.each([
    ['Pay once', /€14\.99.*52 minutes of work/],
    ['Yearly', /€5\.99.*21 minutes a year/],
  ])(
    'shows the store price of "%s" with its work time',
    async (name, expectedText) => {
      await renderPaywall();

      expect(screen.getByRole('radio', { name })).toHaveTextContent(
        expectedText,
      );
    },
  );

  it('states the renewal terms of the yearly plan', async () => {
    await renderPaywall();

    await pressRadio(/Yearly/);

    expect(screen.getByText(/^Renews each year at €5\.99/)).toBeOnTheScreen();
  });

  it('disables buying while the prices load', async () => {
    await renderPaywall({
      configureFakes: ({ billing }) => {
        billing.connection = 'unresponsive';
      },
    });

    expect(
      screen.getByRole('button', { name: 'Loading prices…' }),
    ).toBeDisabled();
  });

  it('loads the prices on retry after the store was unreachable', async () => {
    const app = await renderPaywall({
      configureFakes: ({ billing }) => {
        billing.connection = 'unreachable';
      },
    });
    await screen.findByText("Can't reach the store");

    app.billing.connection = 'online';
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('Buy', () => {
  it.each([
    ['Pay once', BUY_LABEL, 'app.hourtag.premium.lifetime'],
    ['Yearly', SUBSCRIBE_LABEL, 'app.hourtag.premium.yearly'],
  ])('stores the entitlement of "%s"', async (planName, label, productId) => {
    const app = await renderPaywall();

    await pressRadio(planName);
    await pressButton(label);

    expect((await app.readStoredData()).entitlement).toMatchObject({
      premium: true,
      productId,
    });
  });

  it('is disabled until the store answers', async () => {
    const app = await renderPaywall();

    app.billing.connection = 'unresponsive';
    await pressButton(BUY_LABEL);

    expect(
      screen.getByRole('button', { name: 'Waiting for the store…' }),
    ).toBeDisabled();
  });

  it('succeeds on a second attempt after an error', async () => {
    const app = await renderPaywall();
    app.billing.outcome = 'error';
    await pressButton(BUY_LABEL);

    app.billing.outcome = 'purchased';
    await pressButton(BUY_LABEL);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe.each([BUY_LABEL, 'Restore'])('an unsuccessful "%s"', label => {
  it.each(UNSUCCESSFUL_OUTCOMES)(
    'explains the outcome %s',
    async (outcome, expectedMessage) => {
      const app = await renderPaywall();

      app.billing.outcome = outcome;
      await pressButton(label);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );
});

describe('a pending payment', () => {
  async function startPendingPayment() {
    const app = await renderPaywall();
    app.billing.outcome = 'pending';
    await pressButton(BUY_LABEL);
    return app;
  }

  it('blocks a second purchase', async () => {
    await startPendingPayment();

    expect(
      screen.getByRole('button', { name: 'Payment pending' }),
    ).toBeDisabled();
  });

  it('shows the success state when it completes', async () => {
    const app = await startPendingPayment();

    await act(async () => app.billing.completePendingPurchase());

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('does not close the Privacy screen when it completes', async () => {
    const app = await startPendingPayment();
    await pressLink('Privacy');

    await act(async () => app.billing.completePendingPurchase());
    await waitForCloseDelay();

    expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
  });
});

describe('after a restart during a pending yearly payment', () => {
  async function reopenPaywall(time = '2027-01-09T18:00') {
    const app = await renderPaywall({ now: '2027-01-09T10:00' });
    app.billing.outcome = 'pending';
    await pressRadio('Yearly');
    await pressButton(SUBSCRIBE_LABEL);
    app.billing.outcome = 'purchased';
    app.clock.setTime(new Date(time));
    await app.restartApp();
    await openSettings();
    await pressButton(/Get Premium/);
  }

  it('disables the other plan and says why', async () => {
    await reopenPaywall();

    expect(screen.getByRole('radio', { name: 'Pay once' })).toBeDisabled();
    expect(screen.getByText(/paused for up to 24 hours/)).toBeOnTheScreen();
  });

  it('sells the same plan, since the request may have been declined', async () => {
    await reopenPaywall();

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('sells the other plan after 24 hours', async () => {
    await reopenPaywall('2027-01-10T10:00');

    await pressButton(BUY_LABEL);

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('shows the success state when the store has a purchase', async () => {
    const app = await renderPaywall();

    app.billing.ownedProductId = 'app.hourtag.premium.lifetime';
    await pressButton('Restore');

    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('says when the store has no purchase', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('No purchase found.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('returns to the previous screen on Close', async () => {
    await renderPaywall();

    await pressButton('Close');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('returns to the previous screen by itself after a purchase', async () => {
    await renderPaywall();

    await pressButton(BUY_LABEL);
    await waitForCloseDelay();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('goes back only once when Continue precedes the timeout', async () => {
    await renderPaywall();

    await pressButton(BUY_LABEL);
    await pressButton('Continue');
    await waitForCloseDelay();

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  it('returns to the typed price on "Enter a price instead"', async () => {
    await renderApp({ fixture: 'scanLimit' });
    await pressButton('Scan an object');
    await pressButton('Enter a price instead');
    await typeInField('Price', '42');
    await pressButton('Get unlimited scans');

    await pressButton('Enter a price instead');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('42');
  });
});
