import { readdirSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGES } from '../domain/Language';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const REQUIRED_PLURAL_FORMS = {
  ar: ['zero', 'one', 'two', 'few', 'many', 'other'],
  ja: ['other'],
};
const AREAS = Object.keys(TRANSLATIONS.en);

function flattenTree(tree, prefix) {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenTree(value, `${prefix}.${key}`),
  );
}

function getRequiredKeys(englishKey, language) {
  const forms = REQUIRED_PLURAL_FORMS[language] ?? ['one', 'other'];
  return forms.map(form =>
    englishKey.replace(PLURAL_SUFFIX_PATTERN, `_${form}`),
  );
}

/** A form for one exact number may spell it out. French and Portuguese "one" also covers 1.5. */
function isCountOptional(key, language) {
  return (['fr', 'pt'].includes(language) ? /_zero$/ : /_(zero|one|two)$/).test(
    key,
  );
}

function listPlaceholders(text, ignoresCount) {
  return [...new Set(text.match(/{{.*?}}/g))]
    .filter(placeholder => !(ignoresCount && placeholder === '{{count}}'))
    .sort()
    .join(' ');
}

function findTextError(key, text, englishTexts, language) {
  const englishText = englishTexts.get(
    key.replace(PLURAL_SUFFIX_PATTERN, '_other'),
  );
  if (englishText === undefined) {
    return 'extra key';
  }
  if (text.trim() === '') {
    return 'empty text';
  }
  const expected = listPlaceholders(
    englishText,
    isCountOptional(key, language),
  );
  const actual = listPlaceholders(text, isCountOptional(key, language));
  return actual === expected
    ? undefined
    : `expected placeholders [${expected}], got [${actual}]`;
}

function findErrors(area, englishTree, tree, language) {
  const englishTexts = new Map(flattenTree(englishTree, area));
  const texts = new Map(flattenTree(tree, area));
  const requiredKeys = new Set(
    [...englishTexts.keys()].flatMap(key => getRequiredKeys(key, language)),
  );
  return [
    ...[...requiredKeys]
      .filter(key => !texts.has(key))
      .map(key => [key, 'missing key']),
    ...[...texts].map(([key, text]) => [
      key,
      findTextError(key, text, englishTexts, language),
    ]),
  ]
    .filter(([, error]) => error)
    .map(([key, error]) => `${language} ${key}: ${error}`);
}

it.each(AREAS)('area %s is complete in every language', area => {
  const errors = LANGUAGES.flatMap(language =>
    findErrors(
      area,
      TRANSLATIONS.en[area],
      TRANSLATIONS[language][area],
      language,
    ),
  );

  expect(errors).toEqual([]);
});

it.each(LANGUAGES)('registers every translation file of %s', language => {
  const fileNames = readdirSync(
    path.join(__dirname, 'locales', language),
  ).filter(name => name.endsWith('.json'));

  expect(
    Object.keys(TRANSLATIONS[language])
      .map(area => `${area}.json`)
      .sort(),
  ).toEqual(fileNames.sort());
});

it.each([
  ['de x.a: missing key', { a: 'A' }, {}],
  ['de x.b: extra key', {}, { b: 'B' }],
  ['de x.a: empty text', { a: 'A' }, { a: ' ' }],
  ['de x.a_one: missing key', { a_one: 'A', a_other: 'As' }, { a_other: 'As' }],
  [
    'de x.a: expected placeholders [{{name}}], got []',
    { a: '{{name}}' },
    { a: 'Name' },
  ],
])('the completeness check reports "%s"', (expected, englishTree, tree) => {
  expect(findErrors('x', englishTree, tree, 'de')).toEqual([expected]);
});
