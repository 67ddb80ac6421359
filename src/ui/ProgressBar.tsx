import { View, type StyleProp, type ViewStyle } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { createThemedStyles } from './createThemedStyles';
import { RADII } from './tokens';
import { useTheme } from './useTheme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. Values outside that range are clamped. */
  fraction: number;
  /** Without a label, the bar is hidden from screen readers. */
  label?: string;
  /** A colour value, such as one of `CHART_COLORS`. Defaults to the primary colour. */
  fillColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  fraction,
  label,
  fillColor,
  style,
}: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = clamp(fraction, 0, 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.track, style]}
    >
      {percent > 0 && (
        <View
          style={[
            styles.fill,
            {
              width: `${percent}%`,
              backgroundColor: fillColor ?? colors.primary,
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: BAR_HEIGHT,
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill },
}));
