import type { Language } from '../domain/Language';
import { createI18n } from './createI18n';
import { createDateFormatter } from './format/createDateFormatter';
import { createDurationFormatter } from './format/createDurationFormatter';
import { createMoneyFormatter } from './format/createMoneyFormatter';
import { createNumberFormatter } from './format/createNumberFormatter';
import { selectDateLocale, selectNumberLocale } from './format/selectLocale';

export type Formatter = ReturnType<typeof createFormatter>;

/** `country` may be unknown or empty. The returned functions can be destructured. */
export function createFormatter(language: Language, country: string) {
  const i18n = createI18n(language, country);
  const t = i18n.getFixedT(language);
  const numberLocale = selectNumberLocale(language, country);
  const numberFormatter = createNumberFormatter(numberLocale);
  return {
    language,
    i18n,
    t,
    ...numberFormatter,
    ...createMoneyFormatter(numberLocale),
    ...createDurationFormatter(t, numberFormatter.formatNumber),
    ...createDateFormatter(selectDateLocale(language, country), t),
  };
}
