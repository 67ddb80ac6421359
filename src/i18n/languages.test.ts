import { LANGUAGES } from '../domain/Language';
import { getDirection, getScript, selectLanguage } from './languages';

it.each([
  [['nl', 'de', 'en'], 'de'],
  [['nl'], 'en'],
  [[], 'en'],
])(
  'selects from the device languages %j the language %s',
  (codes, expected) => {
    expect(selectLanguage(codes)).toBe(expected);
  },
);

it('lays out only Arabic from right to left', () => {
  expect(
    LANGUAGES.filter(language => getDirection(language) === 'rtl'),
  ).toEqual(['ar']);
});

it.each([
  ['ar', 'arabic'],
  ['ja', 'japanese'],
  ['pt', 'latin'],
])('maps %s to the %s script', (language, expected) => {
  expect(getScript(language)).toBe(expected);
});
