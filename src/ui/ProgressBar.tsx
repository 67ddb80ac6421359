import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { createThemedStyles } from './createThemedStyles';
import { RADII } from './tokens';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the caller states the value in text. */
export function ProgressBar({ fraction, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = clamp(fraction, 0, 1) * 100;

  return (
    <View aria-hidden style={[styles.track, style]}>
      {percent > 0 && <View style={[styles.fill, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.track,
  },
  fill: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
