import { screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { createProfile } from '../../../dev/fixtures/createProfile';
import { renderStoredResult } from '../../../test/support/renderStoredResult';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

async function readStoredEntry(app) {
  return (await app.readStoredData()).calculations[0];
}

describe('DecisionSection', () => {
  it.each([
    ['Skip it', 'skipped', 'You kept 1.1 workdays'],
    ['Wait', 'deferred', 'Home will ask again on Tuesday 12 January.'],
    ['Buy it', 'purchased', 'Enjoy it!'],
  ])('saves "%s" in one tap', async (label, decision, confirmation) => {
    const app = await renderStoredResult();

    await pressButton(label);

    expect(await screen.findByText(confirmation)).toBeOnTheScreen();
    expect(await readStoredEntry(app)).toMatchObject({ decision });
  });

  it('changes the length of a wait', async () => {
    const app = await renderStoredResult();
    await pressButton('Wait');

    await pressRadio('30 days');

    expect(screen.getByRole('radio', { name: '30 days' })).toBeChecked();
    expect(await readStoredEntry(app)).toMatchObject({
      deferredUntil: '2027-02-08',
    });
  });

  it('keeps the end of a wait whose length is pressed again', async () => {
    const app = await renderStoredResult({
      decision: 'deferred',
      deferredUntil: '2027-01-12',
    });

    await pressRadio('7 days');

    expect(await readStoredEntry(app)).toMatchObject({
      deferredUntil: '2027-01-12',
    });
  });

  it('starts a new wait after one has ended', async () => {
    const app = await renderStoredResult({
      decision: 'deferred',
      deferredUntil: '2027-01-08',
    });

    await pressButton('Wait');

    expect(await readStoredEntry(app)).toMatchObject({
      deferredUntil: '2027-01-12',
    });
  });

  it('keeps the date of a decision that is pressed again', async () => {
    const app = await renderStoredResult({ decision: 'skipped' });

    await pressButton('Skip it');

    expect(await readStoredEntry(app)).toMatchObject({
      decision: 'skipped',
      decidedAt: '2027-01-05T11:00:00.000Z',
    });
  });

  it('undoes a decision', async () => {
    const app = await renderStoredResult({ decision: 'purchased' });

    await pressButton('Undo decision');

    expect(await readStoredEntry(app)).toMatchObject({ decision: 'undecided' });
  });

  it('shows no decision as saved after a failed write', async () => {
    const app = await renderStoredResult();
    app.storage.outcome = 'writeError';

    await pressButton('Skip it');

    expect(await screen.findByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip it' })).not.toBeSelected();
  });

  it('gives the yearly time of a skipped recurring price', async () => {
    await renderStoredResult({ decision: 'skipped', recurrence: 'monthly' });

    expect(
      screen.getByText("Over a year, that's 13 workdays."),
    ).toBeOnTheScreen();
  });

  it('asks nothing about a challenge entry', async () => {
    await renderStoredResult({ source: 'challenge' });

    expect(screen.queryByText('Worth it?')).not.toBeOnTheScreen();
  });
});

describe('Add to goal', () => {
  function renderSkip() {
    return renderStoredResult(
      { decision: 'skipped' },
      { savingsGoal: createGoal([400]) },
    );
  }

  it('adds the price in one tap', async () => {
    await renderSkip();

    await pressButton('Add to goal');

    expect(await screen.findByText('€550 of €1,200')).toBeOnTheScreen();
  });

  it('replaces the contribution when its amount is changed', async () => {
    await renderSkip();
    await pressButton('Add to goal');

    await pressButton('Change amount');
    await typeInField('Amount', '49,50');
    await pressButton('Save');

    expect(await screen.findByText('€449.50 of €1,200')).toBeOnTheScreen();
  });

  it('offers the skip to a goal that was set from its invitation', async () => {
    await renderStoredResult({ decision: 'skipped' });
    await pressButton('Set a goal');
    await typeInField('Name', 'Bike');
    await typeInField('Amount', '900');
    await pressButton('Save');

    await pressButton('Add to goal');

    expect(await screen.findByText('€150 of €900')).toBeOnTheScreen();
  });

  it('asks for the amount when the entry is in a former currency', async () => {
    await renderStoredResult(
      {
        decision: 'skipped',
        profileSnapshot: createProfile({ currency: 'CHF' }),
      },
      { savingsGoal: createGoal() },
    );

    await pressButton('Add to goal');

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('keeps the contribution when the skip becomes a purchase', async () => {
    await renderSkip();
    await pressButton('Add to goal');

    await pressButton('Buy it');

    expect(
      await screen.findByText('Your goal still holds the €150 you added.'),
    ).toBeOnTheScreen();
  });

  it('removes a retained contribution on request', async () => {
    const app = await renderSkip();
    await pressButton('Add to goal');
    await pressButton('Buy it');

    await pressButton('Take it out');

    expect((await app.readStoredData()).savingsGoal).toEqual(createGoal([400]));
  });
});
