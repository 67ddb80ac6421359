import { normalizeSearchText } from './normalizeSearchText';

/** Best match first: the whole text, its prefix, a word's prefix, then every query word anywhere. */
const MATCHERS: ((text: string, query: string) => boolean)[] = [
  (text, query) => text === query,
  (text, query) => text.startsWith(query),
  (text, query) => text.includes(` ${query}`),
  (text, query) => query.split(' ').every(word => text.includes(word)),
];

/** Returns the items that match `query`, best first. Equal matches keep the order of `items`. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getSearchTexts: (item: Item) => readonly string[],
): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return [...items];
  }
  return items
    .map(item => {
      const texts = getSearchTexts(item).map(normalizeSearchText);
      const rank = MATCHERS.findIndex(isMatch =>
        texts.some(text => isMatch(text, normalizedQuery)),
      );
      return { item, rank };
    })
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}
