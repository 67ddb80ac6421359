import { createCalculation } from '../../../dev/fixtures/createCalculation';
import { createFormatter } from '../../i18n/createFormatter';
import { formatShockPhrase } from '../../i18n/formatShockPhrase';
import { formatShareText } from './formatShareText';

const formatter = createFormatter('en', 'DE');

function createEntry(fields = {}) {
  return createCalculation({
    price: 150,
    createdAt: '2027-01-09T08:00:00.000Z',
    ...fields,
  });
}

it.each([
  [
    'a named entry',
    { label: 'Sneakers' },
    false,
    'Sneakers in my work time: 1.1 workdays ⏳',
  ],
  [
    'a named entry with its price',
    { label: 'Sneakers' },
    true,
    'Sneakers (€150) in my work time: 1.1 workdays ⏳',
  ],
  [
    'a scanned product',
    { catalogItemId: 'headphones' },
    false,
    'Headphones in my work time: 1.1 workdays ⏳',
  ],
  [
    'a name that looks like a template',
    { label: '{{workTime}} $t(x)' },
    false,
    '{{workTime}} $t(x) in my work time: 1.1 workdays ⏳',
  ],
  [
    'a challenge product, whose price is public',
    { source: 'challenge', challengeId: 'playstation-5-pro' },
    false,
    'I just turned a price into work time: 1.1 workdays ⏳',
  ],
])(
  'writes the first line for %s',
  (_, fields, isPriceIncluded, expectedLine) => {
    expect(
      formatShareText(createEntry(fields), isPriceIncluded, formatter).split(
        '\n',
      )[0],
    ).toBe(expectedLine);
  },
);

it('includes the phrase of the entry', () => {
  const entry = createEntry();

  expect(formatShareText(entry, false, formatter)).toContain(
    formatShockPhrase(entry, formatter),
  );
});
