import { createEntry } from '../../../test/support/createEntry';
import { createCalculationSearch } from './createCalculationSearch';

const ENTRIES = [
  { label: 'Café crème', price: 3.5 },
  { label: 'Red sneakers', price: 150 },
  { label: 'Laptop (used)', price: 1200 },
  { label: 'PlayStation 5', price: 499 },
].map(fields => createEntry('2027-01-09T08:00', fields));

function searchLabels(query: string) {
  const createPredicate = createCalculationSearch(({ label = '' }) => [label], {
    decimalSeparator: '.',
    groupSeparator: ',',
  });
  return ENTRIES.filter(createPredicate(query)).map(({ label }) => label);
}

describe('createCalculationSearch', () => {
  it.each([
    ['CAFE', 'Café crème'],
    [' sneak  red ', 'Red sneakers'],
    ['(used', 'Laptop (used)'],
    ['5', 'PlayStation 5'],
  ])('finds "%s" in the name %s', (query, expectedLabel) => {
    expect(searchLabels(query)).toEqual([expectedLabel]);
  });

  it.each([
    ['3.50', 'Café crème'],
    ['3,50 €', 'Café crème'],
    ['3.', 'Café crème'],
    ['€15', 'Red sneakers'],
    ['١٥٠', 'Red sneakers'],
    ['1,200', 'Laptop (used)'],
    ['1 200', 'Laptop (used)'],
  ])('finds "%s" in the price of %s', (query, expectedLabel) => {
    expect(searchLabels(query)).toEqual([expectedLabel]);
  });

  it('requires every term to match', () => {
    expect(searchLabels('sneakers 499')).toEqual([]);
  });

  it('matches every entry for a blank query', () => {
    expect(searchLabels('  ')).toHaveLength(4);
  });
});
