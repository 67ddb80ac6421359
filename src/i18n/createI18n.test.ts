import { runInNewContext } from 'node:vm';
import { LANGUAGES } from '../domain/Language';
import { createI18n } from './createI18n';

function interpolate(language, country, template, values) {
  const i18n = createI18n(language, country);
  return i18n.t('template', { defaultValue: template, ...values });
}

describe('plurals', () => {
  it.each([
    ['ar', 1, 'ساعة واحدة'],
    ['ar', 2, 'ساعتان'],
    ['ar', 3, '٣ ساعات'],
    ['ar', 11, '١١ ساعة'],
    ['ar', 100, '١٠٠ ساعة'],
    ['ar', 1003, '١٬٠٠٣ ساعات'],
    ['ar', 8.7, '٨٫٧ ساعة'],
    ['fr', 1.5, '1,5 heure'],
    ['fr', 1e6, '1\u202f000\u202f000 heures'],
    ['es', 1e6, '1.000.000 horas'],
    ['it', 1e6, '1.000.000 ore'],
    ['pt', 1e6, '1.000.000 horas'],
    ['pt', 0, '0 horas'],
    ['ja', 1, '1時間'],
  ])('inflects %s for %d', (language, count, expected) => {
    expect(
      createI18n(language, 'EG').t('units.quantity.hours', { count }),
    ).toBe(expected);
  });

  it.each(LANGUAGES)('the polyfill matches ICU for %s', language => {
    const icuRules = runInNewContext(`new Intl.PluralRules('${language}')`);
    const polyfillRules = new Intl.PluralRules(language);
    const counts = Array.from({ length: 2400 }, (_, index) => index / 2);

    expect(
      counts.filter(
        count => polyfillRules.select(count) !== icuRules.select(count),
      ),
    ).toEqual([]);
  });
});

describe('interpolation', () => {
  it.each([
    ['en', 'DE', '1,234.5'],
    ['de', 'DE', '1.234,5'],
    ['ar', 'EG', '١٬٢٣٤٫٥'],
  ])('formats a number for %s in %s', (language, country, expected) => {
    expect(interpolate(language, country, '{{value}}', { value: 1234.5 })).toBe(
      expected,
    );
  });

  it.each([
    '{{count}}',
    '{{name}}',
    '{{- name}}',
    '$t(common.save)',
    '$&',
    '<b>A & B</b>',
    '👩‍👩‍👧',
  ])('keeps the name %s as plain text', name => {
    expect(
      interpolate('en', 'GB', '{{name}}: {{count}}, {{name}}', {
        name,
        count: 3,
      }),
    ).toBe(`${name}: 3, ${name}`);
  });

  it('isolates a text value in Arabic', () => {
    expect(interpolate('ar', 'EG', 'حذف {{name}}', { name: '2 AirPods' })).toBe(
      'حذف \u20682 AirPods\u2069',
    );
  });
});
