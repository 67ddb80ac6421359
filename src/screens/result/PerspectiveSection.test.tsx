import { screen } from '@testing-library/react-native';
import { createGoal } from '../../../dev/fixtures/createGoal';
import { createProfile } from '../../../dev/fixtures/createProfile';
import { renderStoredResult } from '../../../test/support/renderStoredResult';
import {
  pressButton,
  pressRadio,
  typeInField,
} from '../../../test/support/userActions';

function expectRows(expectedRows: [label: string, value: string][]) {
  const rows = screen.getAllByTestId('perspective-row');
  expect(rows).toHaveLength(expectedRows.length);
  expectedRows.forEach((texts, index) =>
    expect(rows[index]).toHaveTextContent(texts.join('')),
  );
}

describe('PerspectiveSection', () => {
  it('takes salary and bills from the entry, not from the current profile', async () => {
    await renderStoredResult(
      {
        profileSnapshot: createProfile({ monthlyFixedCosts: 1800 }),
        expectedUseCount: 100,
      },
      {
        profile: createProfile({ monthlySalary: 6000 }),
        savingsGoal: createGoal([600]),
      },
    );

    expectRows([
      ['Share of monthly pay', '5%'],
      ['After your bills', '2.7 workdays'],
      ['Of what your goal still needs', '25%'],
      ['How often?', 'Once'],
      ['Used 100 times', '5 min a use'],
    ]);
  });

  it('compares a challenge entry with the pay only', async () => {
    await renderStoredResult(
      { source: 'challenge', price: 40_000 },
      { savingsGoal: createGoal() },
    );

    expectRows([['Months of pay', '13.3']]);
  });

  it('omits the goal for an entry in a former currency', async () => {
    await renderStoredResult(
      { profileSnapshot: createProfile({ currency: 'CHF' }) },
      { savingsGoal: createGoal() },
    );

    expect(
      screen.queryByText('Of what your goal still needs'),
    ).not.toBeOnTheScreen();
  });

  it('shows the yearly work time of the selected recurrence', async () => {
    await renderStoredResult({ price: 10 });

    await pressButton(/How often/);
    await pressRadio('Every month');

    expect(await screen.findByText('6.9 hours a year')).toBeOnTheScreen();
  });

  it('saves a preset use count in one tap', async () => {
    await renderStoredResult();

    await pressButton(/Time per use/);
    await pressRadio('5');

    expect(
      await screen.findByRole('button', { name: /Used 5 times/ }),
    ).toHaveTextContent(/1.7 hours a use/);
  });

  it.each([
    ['1,000', 'Used 1,000 times'],
    ['', 'Work it out'],
    ['0', 'Enter a whole number from 1 to 1,000,000.'],
  ])('answers the typed use count "%s" with "%s"', async (text, expected) => {
    await renderStoredResult({ expectedUseCount: 100 });

    await pressButton(/Used 100 times/);
    await typeInField('Number of uses', text);
    await pressButton('Save');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});
