import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import {
  openSettings,
  pressButton,
  pressRadio,
  typeInField,
} from '../support/userActions';

async function completeOnboarding() {
  const app = await renderApp({ fixture: 'fresh' });
  await pressRadio('English');
  await pressButton('Continue');
  await pressRadio(/Germany/);
  await pressButton('Continue');
  await pressRadio(/Full time/);
  await pressButton('Continue');
  await typeInField('Net monthly salary', '3000');
  await pressButton('Start converting');
  return app;
}

describe('Acceptance check 1: Onboarding', () => {
  it('leads to Home', async () => {
    await completeOnboarding();

    expect(await screen.findByTestId('price-input')).toBeOnTheScreen();
  });

  it('shows 40 weekly hours in Settings', async () => {
    await completeOnboarding();
    await openSettings();

    expect(
      screen.getByRole('button', { name: /^Hours a week/ }),
    ).toHaveTextContent('Hours a week40');
  });

  it('keeps the profile after a restart', async () => {
    const app = await completeOnboarding();
    await screen.findByTestId('price-input');
    await app.restartApp();
    await openSettings();

    expect(
      screen.getByRole('button', { name: /^Net monthly salary/ }),
    ).toHaveTextContent(/€3,000/);
  });
});
