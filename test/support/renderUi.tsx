import { render } from '@testing-library/react-native';
import type { ComponentProps, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { OverlayProvider } from '../../src/ui/OverlayProvider';
import { UiProvider } from '../../src/ui/UiProvider';

/** Renders a design system component with its providers and nothing else of the app. */
export function renderUi(
  element: ReactElement,
  providerProps: Partial<ComponentProps<typeof UiProvider>> = {},
) {
  return render(element, {
    wrapper: ({ children }) => (
      <GestureHandlerRootView>
        <UiProvider
          colorScheme="light"
          direction="ltr"
          script="latin"
          closeLabel="Close"
          playHapticEffect={() => {}}
          {...providerProps}
        >
          <OverlayProvider>{children}</OverlayProvider>
        </UiProvider>
      </GestureHandlerRootView>
    ),
  });
}
