import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useAppStore } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import { getDirection, getScript } from '../i18n/languages';
import { LocalizationProvider } from '../i18n/LocalizationProvider';
import { useFormatter } from '../i18n/useFormatter';
import { UiProvider } from '../ui/UiProvider';

/** Applies the user's language, country and appearance. */
export function PresentationProvider({ children }: { children: ReactNode }) {
  const { language, country } = useAppStore(
    state => state.profile ?? state.draftLocale,
  );
  return (
    <LocalizationProvider language={language} country={country}>
      <LocalizedUiProvider>{children}</LocalizedUiProvider>
    </LocalizationProvider>
  );
}

function LocalizedUiProvider({ children }: { children: ReactNode }) {
  const { language, t } = useFormatter();
  const { haptics } = useServices();
  const appearance = useAppStore(state => state.preferences.appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <UiProvider
      colorScheme={appearance === 'system' ? systemColorScheme : appearance}
      direction={getDirection(language)}
      script={getScript(language)}
      closeLabel={t('common.close')}
      playHapticEffect={haptics.playEffect}
    >
      {children}
    </UiProvider>
  );
}
