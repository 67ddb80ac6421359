import { ActivityIndicator } from 'react-native';
import type { ColorToken } from './colors';
import { useTheme } from './useTheme';

interface SpinnerProps {
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
  size?: 'small' | 'large';
  color?: ColorToken;
}

export function Spinner({
  label,
  size = 'small',
  color = 'primary',
}: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      size={size}
      color={colors[color]}
    />
  );
}
