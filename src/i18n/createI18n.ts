import './installPluralRules';
import { createInstance, type i18n as I18n } from 'i18next';
import type { Language } from '../domain/Language';
import { addPluralFallbacks } from './addPluralFallbacks';
import { createNumberFormatter } from './format/createNumberFormatter';
import { selectNumberLocale } from './format/selectLocale';
import { DEFAULT_LANGUAGE, getDirection } from './languages';
import { TRANSLATIONS } from './translations';

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';

/** Returns an initialised instance. `country` selects the format of interpolated numbers. */
export function createI18n(language: Language, country = ''): I18n {
  const { formatNumber } = createNumberFormatter(
    selectNumberLocale(language, country),
  );

  function formatInterpolatedValue(value: unknown): string {
    if (typeof value === 'number') {
      return formatNumber(value);
    }
    // Isolates keep a Latin name or an amount in order inside a right-to-left sentence.
    return getDirection(language) === 'rtl'
      ? `${FIRST_STRONG_ISOLATE}${value}${POP_DIRECTIONAL_ISOLATE}`
      : String(value);
  }

  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {
      [DEFAULT_LANGUAGE]: { translation: TRANSLATIONS[DEFAULT_LANGUAGE] },
      [language]: {
        translation: addPluralFallbacks(TRANSLATIONS[language], language),
      },
    },
    // React Native needs no HTML escaping, so the escape step formats each value instead.
    interpolation: {
      escape: formatInterpolatedValue,
      useRawValueToEscape: true,
    },
  });
  return i18n;
}
