import { createEntry } from '../../../test/support/createEntry';
import { createFormatter } from '../../i18n/createFormatter';
import { formatShockPhrase } from '../../i18n/formatShockPhrase';
import { formatShareText } from './formatShareText';

const formatter = createFormatter('en', 'DE');

const ENTRY = createEntry('2027-01-09T09:00', { price: 150 });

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
      formatShareText(
        { ...ENTRY, ...fields },
        isPriceIncluded,
        formatter,
      ).split('\n')[0],
    ).toBe(expectedLine);
  },
);

it('includes the phrase of the entry', () => {
  expect(formatShareText(ENTRY, false, formatter)).toContain(
    formatShockPhrase(ENTRY, formatter),
  );
});
