import { createThemedStyles } from './createThemedStyles';
import { PressableScale, type PressableScaleProps } from './PressableScale';
import { Row } from './Row';
import { MIN_TOUCH_SIZE, RADII, SPACING } from './tokens';

interface PillProps extends Omit<PressableScaleProps, 'style'> {
  variant: 'surface' | 'hero' | 'inverse';
}

/** The shape of chips and dropdowns: drawn 38 points tall inside a full-size touch target. */
export function Pill({ variant, children, ...props }: PillProps) {
  const styles = useStyles();
  return (
    <PressableScale {...props} style={styles.target}>
      <Row justify="center" style={[styles.pill, styles[variant]]}>
        {children}
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  pill: {
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  hero: { backgroundColor: colors.heroSurface },
  inverse: { backgroundColor: colors.inverseSurface },
}));
