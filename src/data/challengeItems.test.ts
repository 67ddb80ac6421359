import { setTimeZone } from '../../test/support/setTimeZone';
import { getChallengeName } from '../domain/challenge/getChallengeName';
import { addDays } from '../domain/dates/LocalDate';
import { LANGUAGES } from '../domain/Language';
import { convertMoney } from '../domain/rates/convertMoney';
import { ILLUSTRATIONS } from '../ui/illustrations';
import {
  CHALLENGE_ITEMS,
  findChallengeItem,
  getDailyChallengeItem,
} from './challengeItems';
import { RATE_SNAPSHOT } from './rateSnapshot';

const CHALLENGE_CATEGORIES = [
  'tech',
  'fashion',
  'cars',
  'travel',
  'luxury',
  'gaming',
  'realEstate',
];
const PRICE_KINDS = ['launch', 'list', 'average', 'sale'];
const MAX_NAME_LENGTH = 40;

function convertToEuros({ price, currency }) {
  return convertMoney({ amount: price, currency }, 'EUR', RATE_SNAPSHOT)
    ?.amount;
}

function getNextItem({ dayIndex }) {
  return CHALLENGE_ITEMS[(dayIndex + 1) % CHALLENGE_ITEMS.length];
}

function listInvalidIds(isValid) {
  return CHALLENGE_ITEMS.filter(item => !isValid(item)).map(item => item.id);
}

it.each(CHALLENGE_CATEGORIES)('has at least 20 products in %s', category => {
  const items = CHALLENGE_ITEMS.filter(item => item.category === category);

  expect(items.length).toBeGreaterThanOrEqual(20);
});

describe('every product', () => {
  it.each([
    ['its own id', item => findChallengeItem(item.id) === item],
    ['its index as dayIndex', item => CHALLENGE_ITEMS[item.dayIndex] === item],
    ['a known category', item => CHALLENGE_CATEGORIES.includes(item.category)],
    ['a known price kind', item => PRICE_KINDS.includes(item.priceKind)],
    ['a year', item => /^(19|20)\d\d$/.test(String(item.year))],
    ['a price that converts offline', item => convertToEuros(item) > 0],
    ['a bundled illustration', item => item.illustration in ILLUSTRATIONS],
    [
      'a source URL if it is verified',
      item => !item.isVerified || /^https?:\/\//.test(item.source),
    ],
  ])('has %s', (_requirement, isValid) => {
    expect(listInvalidIds(isValid)).toEqual([]);
  });

  it.each(LANGUAGES)('has a short name in %s', language => {
    const invalidIds = listInvalidIds(item => {
      const name = getChallengeName(item, language);
      return name && name.length <= MAX_NAME_LENGTH;
    });

    expect(invalidIds).toEqual([]);
  });

  it('differs in category from the next day', () => {
    expect(
      listInvalidIds(item => item.category !== getNextItem(item).category),
    ).toEqual([]);
  });

  it('differs in price from the next day by a factor of at least 5', () => {
    const invalidIds = listInvalidIds(item => {
      const ratio = convertToEuros(item) / convertToEuros(getNextItem(item));
      return Math.max(ratio, 1 / ratio) >= 5;
    });

    expect(invalidIds).toEqual([]);
  });
});

describe('findChallengeItem', () => {
  it('returns undefined for an unknown id', () => {
    expect(findChallengeItem('playstation-0')).toBeUndefined();
  });
});

describe('getDailyChallengeItem', () => {
  it.each([
    ['1970-01-01', 0],
    ['1970-01-02', 1],
    ['1969-12-31', 146],
    ['2027-01-09', 100],
  ])('on %s, selects dayIndex %d', (date, expectedIndex) => {
    expect(getDailyChallengeItem(date).dayIndex).toBe(expectedIndex);
  });

  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'selects the same product for a date in %s',
    timeZone => {
      setTimeZone(timeZone);

      expect(getDailyChallengeItem('2027-01-09').dayIndex).toBe(100);
    },
  );

  it('selects every product once in a cycle with both daylight-saving changes', () => {
    setTimeZone('America/New_York');

    const items = CHALLENGE_ITEMS.map((_, dayCount) =>
      getDailyChallengeItem(addDays('2026-10-30', dayCount)),
    );

    expect(new Set(items).size).toBe(CHALLENGE_ITEMS.length);
  });

  it('rejects a date that is not in Latin digits', () => {
    expect(() => getDailyChallengeItem('٢٠٢٧-٠١-٠٩')).toThrow(
      'date must have the format YYYY-MM-DD',
    );
  });
});
