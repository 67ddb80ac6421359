import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { selectLanguage } from './src/i18n/languages';
import { NavigationProvider } from './src/navigation/NavigationProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import { ServicesContext, StoreContext } from './src/providers/appContexts';
import { PresentationProvider } from './src/providers/PresentationProvider';
import { TodayProvider } from './src/providers/TodayProvider';
import { ErrorBoundary } from './src/screens/launch/ErrorBoundary';
import { HydrationBoundary } from './src/screens/launch/HydrationBoundary';
import type { AppServices } from './src/services/AppServices';
import { createAppStore } from './src/store/createAppStore';
import { OverlayProvider } from './src/ui/OverlayProvider';

export function App({ services }: { services: AppServices }) {
  const [store] = useState(() =>
    createAppStore(services, {
      language: selectLanguage(services.device.getLanguageCodes()),
      country: services.device.getCountryCode(),
    }),
  );

  useEffect(() => {
    store.actions.hydrate().then(() => services.splashScreen.hide());
  }, [store, services]);

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PresentationProvider>
                <TodayProvider>
                  <AppContent />
                </TodayProvider>
              </PresentationProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  );
}

// Sheets render inside OverlayProvider, so the boundary and the navigation context are above it.
function AppContent() {
  return (
    <ErrorBoundary>
      <NavigationProvider>
        <OverlayProvider>
          <HydrationBoundary>
            <RootNavigator />
          </HydrationBoundary>
        </OverlayProvider>
      </NavigationProvider>
    </ErrorBoundary>
  );
}
