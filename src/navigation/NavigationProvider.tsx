import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDoubleTapGuard } from '../ui/useDoubleTapGuard';
import { useTheme } from '../ui/useTheme';

export function NavigationProvider({ children }: { children: ReactNode }) {
  const { colors, colorScheme, direction } = useTheme();
  const blockSecondTap = useDoubleTapGuard();
  const theme: Theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      onStateChange={blockSecondTap}
    >
      {children}
    </NavigationContainer>
  );
}
