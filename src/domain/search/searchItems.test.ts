import { searchItems } from './searchItems';

function searchNames(names, query) {
  return searchItems(names, query, name => [name]);
}

it('ranks an exact match, a prefix, a word prefix, then a substring', () => {
  expect(
    searchNames(['Scarf', 'Used car', 'Bike', 'Carpet', 'Car'], 'car'),
  ).toEqual(['Car', 'Carpet', 'Used car', 'Scarf']);
});

it('returns every item for a blank query', () => {
  expect(searchNames(['Scarf', 'Bike'], ' ')).toEqual(['Scarf', 'Bike']);
});

it('matches query words in any order', () => {
  expect(searchNames(['South Korea', 'North Korea'], 'korea south')).toEqual([
    'South Korea',
  ]);
});

it('matches any search text of an item', () => {
  expect(
    searchItems(
      [
        ['Swiss Franc', 'CHF'],
        ['Euro', 'EUR'],
      ],
      'chf',
      texts => texts,
    ),
  ).toEqual([['Swiss Franc', 'CHF']]);
});
