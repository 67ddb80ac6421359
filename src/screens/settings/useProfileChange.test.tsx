import { fireEventAsync, screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { selectCurrency } from '../../../test/support/convertPrice';
import { renderSettings } from '../../../test/support/renderSettings';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

async function selectCountry(name) {
  await pressButton(/^Country/);
  await typeInField('Search countries', name);
  await pressRadio(new RegExp(name));
}

async function selectPartTime() {
  await pressButton(/^Contract/);
  await pressRadio(/Part time/);
}

describe('change of country or contract', () => {
  it('saves immediately when no default changes', async () => {
    const app = await renderSettings({ weeklyHours: 32 });
    await selectCountry('Austria');

    expect(await app.readStoredProfile()).toMatchObject({
      country: 'AT',
      weeklyHours: 32,
    });
  });

  it('applies the new hours after confirmation', async () => {
    const app = await renderSettings();
    await selectCountry('France');
    await pressButton('Save');

    expect(await app.readStoredProfile()).toMatchObject({
      country: 'FR',
      weeklyHours: 35,
    });
  });

  it('keeps edited hours by default', async () => {
    const app = await renderSettings({ weeklyHours: 32 });
    await selectPartTime();
    await pressButton('Save');

    expect(await app.readStoredProfile()).toMatchObject({
      contractType: 'partTime',
      weeklyHours: 32,
    });
  });

  it('keeps the currency when the user declines the new one', async () => {
    const app = await renderSettings();
    await selectCountry('Switzerland');
    await fireEventAsync(
      await screen.findByLabelText('Switch to CHF'),
      'valueChange',
      false,
    );
    await pressButton('Save');

    expect(await app.readStoredProfile()).toMatchObject({
      country: 'CH',
      currency: 'EUR',
      payAmount: 3000,
    });
  });

  it('asks for the pay when the user accepts the new currency', async () => {
    const app = await renderSettings();
    await selectCountry('Switzerland');
    await pressButton('Continue');
    await typeInField('Net monthly salary', "5'400");
    await pressButton('Save');

    expect(await app.readStoredProfile()).toMatchObject({
      country: 'CH',
      currency: 'CHF',
      weeklyHours: 42,
      payAmount: 5400,
    });
  });

  it('saves nothing when the last step is closed', async () => {
    const app = await renderSettings();
    await selectCountry('Switzerland');
    await pressButton('Continue');
    await pressButton('Close');

    expect(await app.readStoredProfile()).toMatchObject({
      country: 'DE',
      currency: 'EUR',
      weeklyHours: 40,
    });
  });

  it('blocks hours that put hourly pay below the bills', async () => {
    await renderSettings({
      payPeriod: 'hour',
      payAmount: 15,
      monthlySalary: 2600,
      monthlyFixedCosts: 1800,
    });
    await selectPartTime();

    expect(
      await screen.findByText(/must stay below your monthly pay \(€1,300\)/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('change of currency', () => {
  async function renderDollarForm(savingsGoal = createGoal([400])) {
    const app = await renderSettings(
      { monthlyFixedCosts: 1800 },
      {
        data: { savingsGoal },
        configureFakes: fakes => {
          fakes.ratesSource.response = {
            base: 'EUR',
            date: '2027-01-09',
            rates: { USD: 1.08, GBP: 0.9 },
          };
        },
      },
    );
    await selectCurrency('USD');
    await screen.findByText('Your amounts in USD');
    return app;
  }

  it('pre-fills every amount by conversion', async () => {
    await renderDollarForm();

    expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue(
      '3240',
    );
    expect(screen.getByLabelText('Monthly bills')).toHaveDisplayValue('1944');
    expect(screen.getByLabelText('Goal amount')).toHaveDisplayValue('1296');
    expect(screen.getByLabelText('Put towards it so far')).toHaveDisplayValue(
      '432',
    );
  });

  it.each([
    ['GBP', '1440'],
    ['USD', '1200'],
  ])(
    'pre-fills a goal of 1200 %s as %s when the pay is in EUR',
    async (currency, expectedText) => {
      await renderDollarForm(createGoal([], { currency }));

      expect(screen.getByLabelText('Goal amount')).toHaveDisplayValue(
        expectedText,
      );
    },
  );

  it('stores the profile and the goal in one write', async () => {
    const app = await renderDollarForm();
    const setMany = jest.spyOn(app.storage, 'setMany');
    await typeInField('Put towards it so far', '500');
    await pressButton('Save');

    expect(await app.readStoredData()).toMatchObject({
      profile: { currency: 'USD', payAmount: 3240, monthlyFixedCosts: 1944 },
      savingsGoal: {
        currency: 'USD',
        targetAmount: 1296,
        contributions: [{ amount: 500 }],
      },
    });
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'Net monthly salary',
      '1900',
      'Your bills ($1,944) must stay below your monthly pay ($1,900).',
    ],
    ['Goal amount', '0', 'Enter an amount greater than 0.'],
    ['Put towards it so far', '', 'Enter an amount.'],
  ])('rejects "%s" of "%s"', async (label, text, message) => {
    const app = await renderDollarForm();
    await typeInField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect((await app.readStoredProfile())?.currency).toBe('EUR');
  });

  it('clears the error of the bills when the pay is raised', async () => {
    await renderDollarForm();
    await typeInField('Net monthly salary', '1900');
    await pressButton('Save');
    await typeInField('Net monthly salary', '2900');

    expect(screen.queryByText(/must stay below/)).toBeNull();
  });
});
