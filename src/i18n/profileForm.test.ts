import { LANGUAGES } from '../domain/Language';
import { createFormatter } from './createFormatter';
import { createProfileSchema, toProfileFormInput } from './profileForm';

const VALID_INPUT = {
  payAmount: '3000',
  payPeriod: 'month',
  weeklyHours: '40',
  hoursPerDay: '8',
  monthlyFixedCosts: '1800',
};

function listErrors(input, fixedCostsErrorField?) {
  const schema = createProfileSchema(
    createFormatter('en', 'DE'),
    'EUR',
    fixedCostsErrorField,
  );
  const issues =
    schema.safeParse({ ...VALID_INPUT, ...input }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path}: ${message}`);
}

it.each(['', '0', '2999.99'])(
  'accepts fixed costs of "%s"',
  monthlyFixedCosts => {
    expect(listErrors({ monthlyFixedCosts })).toEqual([]);
  },
);

it.each([
  ['monthlyFixedCosts', { monthlyFixedCosts: '3000' }, '€3,000', '€3,000'],
  ['payAmount', { payPeriod: 'year' }, '€1,800', '€250'],
  [
    'weeklyHours',
    { payAmount: '15', payPeriod: 'hour', weeklyHours: '20' },
    '€1,800',
    '€1,300',
  ],
])(
  'reports fixed costs that reach the salary at %s',
  (field, input, bills, salary) => {
    expect(listErrors(input, field)).toEqual([
      `${field}: Your bills (${bills}) must stay below your monthly pay (${salary}).`,
    ]);
  },
);

it('does not compare fixed costs with an invalid pay amount', () => {
  expect(listErrors({ payAmount: '' })).toEqual([
    'payAmount: Enter an amount.',
  ]);
});

it.each(LANGUAGES)('parses the values that it pre-fills in %s', language => {
  const formatter = createFormatter(language, 'KW');
  const values = {
    payAmount: 1234.567,
    payPeriod: 'month',
    weeklyHours: 37.75,
    hoursPerDay: 7.5,
    monthlyFixedCosts: 463.872,
  } as const;

  expect(
    createProfileSchema(formatter, 'KWD').parse(
      toProfileFormInput(formatter, 'KWD', values),
    ),
  ).toEqual(values);
});
