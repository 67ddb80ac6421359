import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { createThemedStyles } from './createThemedStyles';
import { Stack, type StackProps } from './Stack';
import { RADII } from './tokens';
import { useTheme } from './useTheme';

/** The dark card that holds a screen's main figure. Its content uses the hero colour tokens. */
export function HeroCard({ children, style, ...props }: StackProps) {
  const { colors, direction } = useTheme();
  const styles = useStyles();
  const baseGradientId = useId();
  const glowGradientId = useId();
  // The glow lowers text contrast, so it stays in the corner opposite the start of the text.
  const glowX = direction === 'rtl' ? 5 : 95;

  return (
    <Stack {...props} style={[styles.card, style]}>
      <View aria-hidden style={styles.background}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 100"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient
              id={baseGradientId}
              x1="30%"
              y1="0%"
              x2="70%"
              y2="100%"
            >
              <Stop offset={0} stopColor={colors.heroStart} />
              <Stop offset={1} stopColor={colors.heroEnd} />
            </LinearGradient>
            <RadialGradient
              id={glowGradientId}
              cx={glowX}
              cy={0}
              fx={glowX}
              fy={0}
              r={85}
              gradientUnits="userSpaceOnUse"
            >
              <Stop
                offset={0}
                stopColor={colors.heroAction}
                stopOpacity={0.22}
              />
              <Stop offset={1} stopColor={colors.heroAction} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${baseGradientId})`} />
          <Rect width={100} height={100} fill={`url(#${glowGradientId})`} />
        </Svg>
      </View>
      {children}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 20,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroEnd,
  },
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
