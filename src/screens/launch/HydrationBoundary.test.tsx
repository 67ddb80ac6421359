import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/support/renderApp';
import { pressButton } from '../../../test/support/userActions';

function renderWithStoredValues(values) {
  return renderApp({
    fixture: 'active',
    configureFakes: ({ storage }) => Object.assign(storage.values, values),
  });
}

describe('after a failed read', () => {
  function renderWithReadError() {
    return renderApp({
      configureFakes: ({ storage }) => (storage.outcome = 'readError'),
    });
  }

  it('opens Home when the retry succeeds', async () => {
    const app = await renderWithReadError();
    app.storage.outcome = 'success';

    await pressButton('Try again');

    expect(screen.getByText('Your hour is worth €17.31')).toBeOnTheScreen();
  });

  it('offers no reset before a retry', async () => {
    await renderWithReadError();

    expect(screen.getByRole('button')).toHaveTextContent('Try again');
  });

  it('opens onboarding after a confirmed reset', async () => {
    await renderWithReadError();
    await pressButton('Try again');

    await pressButton('Start from scratch');
    await pressButton('Delete');

    expect(screen.getByRole('radio', { name: 'Français' })).toBeOnTheScreen();
  });
});

it('asks for an update when the data has a newer format', async () => {
  await renderWithStoredValues({ formatVersion: '2' });

  expect(screen.getByText('Update Hourtag')).toBeOnTheScreen();
});

it('tells the user about a damaged value', async () => {
  await renderWithStoredValues({ progress: '{"poi' });

  expect(screen.getByText('Some data was damaged')).toBeOnTheScreen();
});

it('opens onboarding when the profile is damaged', async () => {
  await renderWithStoredValues({ profile: '{"id' });

  await pressButton('Continue');

  expect(screen.getByRole('radio', { name: 'Français' })).toBeOnTheScreen();
});
