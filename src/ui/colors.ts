/** The hero card and the camera are dark in both colour schemes. */
const HERO_COLORS = {
  heroStart: '#0A4A4C',
  heroEnd: '#06292C',
  heroSurface: 'rgba(255, 255, 255, 0.12)',
  heroAction: '#2DD9CE',
  heroAccent: '#FFC24B',
  heroDanger: '#FFB4AE',
  onHero: '#FFFFFF',
  onHeroSecondary: '#A9CFCD',
  onHeroAction: '#06292C',
};

const LIGHT_COLORS = {
  ...HERO_COLORS,
  background: '#F6F8F9',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F3',
  track: 'rgba(14, 27, 34, 0.08)',
  border: '#E3E9EC',
  borderStrong: '#C3CED4',
  text: '#0E1B22',
  textSecondary: '#5B6B78',
  primary: '#007C78',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F6F4',
  success: '#0B7A4B',
  successContainer: '#DDF6E8',
  warning: '#8A5300',
  warningContainer: '#FFF1D2',
  danger: '#C0322B',
  onDanger: '#FFFFFF',
  dangerContainer: '#FDE8E6',
  inverseSurface: '#0E1B22',
  onInverseSurface: '#FFFFFF',
  backdrop: 'rgba(7, 20, 23, 0.5)',
  transparent: 'transparent',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  ...HERO_COLORS,
  background: '#071417',
  surface: '#102126',
  surfaceVariant: '#182D33',
  track: 'rgba(234, 244, 244, 0.1)',
  border: '#21383E',
  borderStrong: '#3C565D',
  text: '#EAF4F4',
  textSecondary: '#97ADB2',
  primary: '#2DD9CE',
  onPrimary: '#06292C',
  primaryContainer: '#103A3C',
  success: '#5FE0A5',
  successContainer: '#11362A',
  warning: '#FFC24B',
  warningContainer: '#382D14',
  danger: '#FF9A92',
  onDanger: '#3F1E1D',
  dangerContainer: '#3F1E1D',
  inverseSurface: '#EAF4F4',
  onInverseSurface: '#071417',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** Fills for data series, in both colour schemes. Not for text. */
export const CHART_COLORS = {
  indigo: '#5B6CF0',
  pink: '#E85D8C',
  red: '#E5533D',
  sky: '#2BA3E8',
  gold: '#B8952E',
  violet: '#9560E8',
  amber: '#F2A516',
  brown: '#B0744A',
  teal: '#14B3A6',
  magenta: '#D264D6',
  green: '#3DB166',
  lime: '#8DB52B',
  slate: '#8294A0',
};
