import { screen } from '@testing-library/react-native';
import { renderSettings } from '../../../test/support/renderSettings';
import { simulateOffline } from '../../../test/support/simulateOffline';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

const HOURLY_PAY = {
  payPeriod: 'hour',
  payAmount: 15,
  monthlySalary: 2600,
} as const;

async function editField(label, text) {
  await pressButton(new RegExp(`^${label}`));
  await typeInField(label, text);
  await pressButton('Save');
}

describe('pay, hours and bills', () => {
  it.each([
    [
      'Net monthly salary',
      '3 500,50',
      { payAmount: 3500.5, monthlySalary: 3500.5 },
    ],
    ['Hours a week', '37,5', { weeklyHours: 37.5 }],
    ['Hours a workday', '7:30', { hoursPerDay: 7.5 }],
    ['Monthly bills', '1800', { monthlyFixedCosts: 1800 }],
  ])('stores "%s"', async (label, text, expected) => {
    const app = await renderSettings();
    await editField(label, text);

    expect(await app.readStoredProfile()).toMatchObject(expected);
  });

  it('shows the new hourly rate after a change of pay period', async () => {
    await renderSettings();
    await pressButton(/^Net monthly salary/);
    await pressRadio('Year');
    await typeInField('Net yearly salary', '52000');
    await pressButton('Save');

    expect(
      await screen.findByText('Your work · €25 an hour'),
    ).toBeOnTheScreen();
  });

  it('derives the salary from new hours on hourly pay', async () => {
    const app = await renderSettings(HOURLY_PAY);
    await editField('Hours a week', '30');

    expect(await app.readStoredProfile()).toMatchObject({
      payAmount: 15,
      monthlySalary: 1950,
    });
  });

  it.each([
    ['Monthly bills', '2600'],
    ['Net hourly pay', '10'],
    ['Hours a week', '20'],
  ])(
    'rejects "%s" of %s because the bills would reach the salary',
    async (label, text) => {
      const profile = {
        ...HOURLY_PAY,
        weeklyHours: 40,
        monthlyFixedCosts: 1800,
      };
      const app = await renderSettings(profile);
      await editField(label, text);

      expect(
        await screen.findByText(/must stay below your monthly pay/),
      ).toBeOnTheScreen();
      expect(await app.readStoredProfile()).toMatchObject(profile);
    },
  );

  it('removes the bills', async () => {
    const app = await renderSettings({ monthlyFixedCosts: 1800 });
    await pressButton(/^Monthly bills/);
    await pressButton('Remove');

    expect((await app.readStoredProfile())?.monthlyFixedCosts).toBeUndefined();
  });

  it('removes the bills when the field is saved empty', async () => {
    const app = await renderSettings({ monthlyFixedCosts: 1800 });
    await editField('Monthly bills', '');

    expect((await app.readStoredProfile())?.monthlyFixedCosts).toBeUndefined();
  });

  it('keeps the form after a failed save', async () => {
    const app = await renderSettings();
    app.storage.outcome = 'writeError';
    await editField('Net monthly salary', '3500');

    expect(
      await screen.findByText(/^Couldn't save/, {
        includeHiddenElements: true,
      }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue(
      '3500',
    );
  });

  it('asks before it discards typed text', async () => {
    await renderSettings();
    await pressButton(/^Net monthly salary/);
    await typeInField('Net monthly salary', '3500');
    await pressButton('Close');

    expect(
      await screen.findByText('Discard', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('exchange rates', () => {
  function renderOffline() {
    return renderSettings({}, { configureFakes: simulateOffline });
  }

  it('shows "Never" without a cache', async () => {
    await renderOffline();

    expect(screen.getByRole('button', { name: /^Refresh/ })).toHaveTextContent(
      /Never/,
    );
  });

  it('shows the date of the rates after a refresh', async () => {
    const app = await renderOffline();
    app.ratesSource.outcome = 'success';
    app.ratesSource.response = {
      base: 'EUR',
      date: '2027-01-05',
      rates: { USD: 1.08 },
    };
    await pressButton(/^Refresh/);

    expect(await screen.findByText('5 Jan')).toBeOnTheScreen();
  });
});

it('stores the appearance', async () => {
  const app = await renderSettings();
  await pressButton(/^Appearance/);
  await pressRadio('Dark');

  expect((await app.readStoredData()).preferences.appearance).toBe('dark');
});
