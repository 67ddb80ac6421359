import { ActivityIndicator, View } from 'react-native';
import type { ColorToken } from './colors';
import { useTheme } from './useTheme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  color?: ColorToken;
}

export function Spinner({ label, color = 'primary' }: SpinnerProps) {
  const { colors } = useTheme();
  // The native ActivityIndicator ignores aria props, so a View carries them.
  return (
    <View accessible role="progressbar" aria-label={label} aria-hidden={!label}>
      <ActivityIndicator aria-hidden color={colors[color]} />
    </View>
  );
}
