import { useMemo, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { COLORS } from './colors';
import { DirectionView } from './DirectionView';
import { DoubleTapGuardProvider } from './DoubleTapGuardProvider';
import { HapticsContext, type HapticEffect } from './useHaptics';
import { ThemeContext, type Theme } from './useTheme';

interface UiProviderProps extends Omit<Theme, 'colors'> {
  playHapticEffect: (effect: HapticEffect) => void;
  children: ReactNode;
}

export function UiProvider({
  colorScheme,
  direction,
  script,
  closeLabel,
  playHapticEffect,
  children,
}: UiProviderProps) {
  const colors = COLORS[colorScheme];
  const theme = useMemo(
    () => ({ colors, colorScheme, direction, script, closeLabel }),
    [colors, colorScheme, direction, script, closeLabel],
  );
  const haptics = useMemo(() => ({ playHapticEffect }), [playHapticEffect]);

  return (
    <ThemeContext value={theme}>
      <HapticsContext value={haptics}>
        <StatusBar
          barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <DoubleTapGuardProvider>
          <DirectionView
            direction={direction}
            style={[styles.root, { backgroundColor: colors.background }]}
          >
            {children}
          </DirectionView>
        </DoubleTapGuardProvider>
      </HapticsContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
