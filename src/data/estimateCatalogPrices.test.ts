import { CATALOG_ITEMS, findCatalogItem } from './catalogItems';
import { COUNTRY_CODES, findCountry } from './countries';
import { estimateCatalogPrices } from './estimateCatalogPrices';

/** Dated after any bundled snapshot, so that regenerating the snapshot changes no expected value. */
const RATE_CACHE = {
  base: 'EUR',
  date: '2099-01-01',
  rates: { USD: 1.14, EGP: 59, JPY: 179, BRL: 5.9, KWD: 0.35 },
};

function estimateTierPrices(id, country, currency, rateCache = RATE_CACHE) {
  const { low, median, high } = estimateCatalogPrices(
    findCatalogItem(id),
    { country, currency },
    rateCache,
  );
  return [low, median, high];
}

it.each([
  ['headphones', 'US', 'USD', [30, 100, 350]],
  ['headphones', 'DE', 'EUR', [26, 90, 300]],
  ['headphones', 'EG', 'EGP', [1600, 5000, 18000]],
  ['headphones', 'JP', 'JPY', [4500, 16000, 55000]],
  ['headphones', 'BR', 'BRL', [160, 500, 1800]],
  ['coffee', 'US', 'USD', [2.5, 4, 6.5]],
  ['coffee', 'DE', 'EUR', [1.8, 2.8, 4.5]],
  ['coffee', 'EG', 'EGP', [20, 30, 50]],
  ['coffee', 'JP', 'JPY', [270, 450, 700]],
  ['coffee', 'BR', 'BRL', [6, 9.5, 16]],
  ['coffee', 'KW', 'KWD', [0.45, 0.75, 1.2]],
  ['shoes', 'DE', 'EUR', [30, 70, 150]],
  ['shoes', 'EG', 'EGP', [1400, 3500, 7000]],
])(
  'estimates %s in %s in %s as %j',
  (id, country, currency, expectedPrices) => {
    expect(estimateTierPrices(id, country, currency)).toEqual(expectedPrices);
  },
);

it.each([
  ['taxi_ride', [1.9, 4, 9.5]],
  ['rent', [140, 230, 450]],
  ['haircut', [3, 6, 15]],
])(
  'applies the price level of the country, not the currency, to %s',
  (id, expectedPrices) => {
    expect(estimateTierPrices(id, 'EG', 'USD')).toEqual(expectedPrices);
  },
);

it.each([
  ['car', [23000, 40000, 75000]],
  ['refrigerator', [500, 1100, 2600]],
  ['laptop', [400, 850, 1800]],
])('applies no price level to %s', (id, expectedPrices) => {
  expect(estimateTierPrices(id, 'EG', 'USD')).toEqual(expectedPrices);
});

it('returns three ascending prices for every item in every country without a rate cache', () => {
  const invalidEstimates = COUNTRY_CODES.flatMap(country => {
    const { currency } = findCountry(country);
    return CATALOG_ITEMS.filter(({ id }) => {
      const [low, median, high] = estimateTierPrices(
        id,
        country,
        currency,
        null,
      );
      return !(low > 0 && low < median && median < high);
    }).map(({ id }) => `${id} in ${country}`);
  });

  expect(invalidEstimates).toEqual([]);
});
