import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { selectCurrency } from '../../../test/support/convertPrice';
import { renderApp } from '../../../test/support/renderApp';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

const STEP_INDEXES = { language: 0, country: 1, contract: 2, pay: 3 };

async function advanceToStep(step) {
  for (let index = 0; index < STEP_INDEXES[step]; index += 1) {
    await pressButton(/^(Continue|Weiter)$/);
  }
}

async function renderStep(step, device = {}) {
  const app = await renderApp({
    fixture: 'fresh',
    configureFakes: fakes => Object.assign(fakes.device, device),
  });
  await advanceToStep(step);
  return app;
}

async function changeCountryFromPayStep(countryName) {
  await pressButton('Back');
  await pressButton('Back');
  await typeInField('Search countries', countryName);
  await pressRadio(new RegExp(countryName));
  await pressButton('Continue');
  await pressButton('Continue');
}

describe('country search', () => {
  it('continues with its only match without a tap on it', async () => {
    await renderStep('country');
    await typeInField('Search countries', 'Egypt');

    await pressButton('Continue');
    await pressButton('Continue');

    expect(
      screen.getByRole('button', { name: 'Currency, EGP' }),
    ).toBeOnTheScreen();
  });

  it('cannot continue with a selection that it hides', async () => {
    await renderStep('country');

    await typeInField('Search countries', 'united');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('language step', () => {
  it('preselects the first supported device language', async () => {
    await renderStep('language', { languageCodes: ['nl', 'fr'] });

    expect(screen.getByRole('radio', { name: 'Français' })).toBeChecked();
  });

  it('applies a language immediately', async () => {
    await renderStep('language');
    await pressRadio('Deutsch');

    expect(screen.getByText('Wähle deine Sprache')).toBeOnTheScreen();
  });
});

describe('country step', () => {
  it('lists the device country first and selected', async () => {
    await renderStep('country', { countryCode: 'JP' });

    expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Japan.*JPY/);
    expect(screen.getAllByRole('radio')[0]).toBeChecked();
  });

  it.each(['osterreich', 'Austria', 'at'])(
    'finds Österreich by "%s"',
    async query => {
      await renderStep('country', { languageCodes: ['de'] });
      await typeInField('Land suchen', query);

      expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Österreich/);
    },
  );

  it('requires a choice when the device region is not a country', async () => {
    await renderStep('country', { countryCode: '419' });

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

describe('pay step', () => {
  it.each([
    ['Month', 'Net monthly salary', '3000', '€17.31'],
    ['Year', 'Net yearly salary', '52 000', '€25'],
    ['Hour', 'Net hourly pay', '14,50', '€14.50'],
  ])(
    'shows the hourly rate for pay per %s',
    async (period, label, text, expected) => {
      await renderStep('pay');
      await pressRadio(period);
      await typeInField(label, text);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('shows the work time of three catalog products', async () => {
    await renderStep('pay', { countryCode: 'US' });
    await typeInField('Net monthly salary', '3000');

    expect(screen.getByLabelText('Coffee, 14 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shoes, 4.9 hours')).toBeOnTheScreen();
    expect(screen.getByLabelText('Smartphone, 4.7 workdays')).toBeOnTheScreen();
  });

  it.each([
    ['0', '40', 'Enter an amount greater than 0.'],
    ['3000', '81', 'Enter between 1 and 80 hours.'],
  ])('rejects a salary of %s with %s hours', async (salary, hours, message) => {
    const app = await renderStep('pay');
    await typeInField('Net monthly salary', salary);
    await typeInField('Hours a week', hours);
    await pressButton('Start converting');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect((await app.readStoredData()).profile).toBeNull();
  });

  it('drops the error about another currency once that currency is selected', async () => {
    await renderStep('pay');
    await typeInField('Net monthly salary', '$3000');
    await pressButton('Start converting');

    await selectCurrency('USD');

    expect(screen.queryByText(/another currency/)).not.toBeOnTheScreen();
  });

  it('keeps the form after a failed save', async () => {
    const app = await renderStep('pay');
    await typeInField('Net monthly salary', '3000');
    app.storage.outcome = 'writeError';
    await pressButton('Start converting');

    expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue(
      '3000',
    );
  });
});

describe('going back', () => {
  it('keeps the typed pay across the hardware back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderStep('pay');
    await typeInField('Net monthly salary', '2750,50');

    const handleBackPress: any = addEventListener.mock.lastCall?.[1];
    await act(async () => handleBackPress());
    await pressButton('Continue');

    expect(screen.getByLabelText('Net monthly salary')).toHaveDisplayValue(
      '2750,50',
    );
  });

  it('gives unedited fields the defaults of a new country', async () => {
    await renderStep('pay');
    await changeCountryFromPayStep('Switzerland');

    expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('42');
    expect(screen.getByLabelText('Currency, CHF')).toBeOnTheScreen();
  });

  it('keeps edited hours after a change of contract', async () => {
    await renderStep('pay');
    await pressButton('Decrease, Hours a week');
    await pressButton('Back');
    await pressRadio(/Part time/);
    await pressButton('Continue');

    expect(screen.getByLabelText('Hours a week')).toHaveDisplayValue('39');
    expect(screen.getByText('Usually 20')).toBeOnTheScreen();
  });

  it('keeps a chosen currency after a change of country', async () => {
    await renderStep('pay');
    await selectCurrency('USD');
    await changeCountryFromPayStep('Switzerland');

    expect(screen.getByLabelText('Currency, USD')).toBeOnTheScreen();
  });
});

describe('after a damaged profile, with a goal in GBP', () => {
  async function renderPayStep() {
    await renderApp({
      data: { savingsGoal: createGoal([400], { currency: 'GBP' }) },
      configureFakes: ({ storage }) => (storage.values.profile = '{"id'),
    });
    await pressButton('Continue');
    await advanceToStep('pay');
  }

  it('preselects the currency of the goal', async () => {
    await renderPayStep();

    expect(screen.getByLabelText('Currency, GBP')).toBeOnTheScreen();
  });

  it('keeps the goal in GBP when the pay is entered in JPY', async () => {
    await renderPayStep();
    await selectCurrency('JPY');
    await typeInField('Net monthly salary', '300000');

    await pressButton('Start converting');

    expect(await screen.findByText('£400 of £1,200')).toBeOnTheScreen();
  });
});
