export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
};

export type SpacingToken = keyof typeof SPACING;

export const SCREEN_GUTTER = SPACING.lg;

export const RADII = {
  tile: 14,
  control: 16,
  card: 20,
  tabBar: 24,
  hero: 28,
  sheet: 28,
  pill: 999,
};

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0px 4px 12px rgba(14, 27, 34, 0.05)',
  floating: '0px 8px 24px rgba(14, 27, 34, 0.14)',
  accent: '0px 6px 16px rgba(4, 182, 177, 0.35)',
};

export const MIN_TOUCH_SIZE = 44;

export const DISABLED_OPACITY = 0.45;

/** Duration of a figure's count-up and of the cell fill that accompanies it. */
export const REVEAL_DURATION_MS = 600;
