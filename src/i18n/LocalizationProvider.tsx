import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { Language } from '../domain/Language';
import { createFormatter } from './createFormatter';
import { FormatterContext } from './useFormatter';

interface LocalizationProviderProps {
  language: Language;
  /** May be unknown or empty. */
  country: string;
  children: ReactNode;
}

export function LocalizationProvider({
  language,
  country,
  children,
}: LocalizationProviderProps) {
  const formatter = useMemo(
    () => createFormatter(language, country),
    [language, country],
  );
  return (
    <I18nextProvider i18n={formatter.i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
