import 'intl-pluralrules';

// Hermes has no Intl.PluralRules. The polyfill selects on the formatted number, so a group
// separator gives the wrong category from 1,000 up (Arabic 1003 must be "few").
const BasePluralRules = Intl.PluralRules;

function PluralRules(locale: string, options?: Intl.PluralRulesOptions) {
  const ungroupedOptions = { ...options, useGrouping: false };
  return new BasePluralRules(locale, ungroupedOptions);
}

Object.assign(Intl, { PluralRules });
