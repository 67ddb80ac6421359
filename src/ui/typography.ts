import type { TextStyle } from 'react-native';

export type Script = 'latin' | 'arabic' | 'japanese';

type FontWeight = '400' | '500' | '700' | '800';

/** `maxScale` caps the system font scale: text that is already large grows less. */
export const TEXT_VARIANTS = {
  display: { size: 60, weight: '800', maxScale: 1.2 },
  displaySmall: { size: 42, weight: '800', maxScale: 1.3 },
  numericLarge: { size: 32, weight: '800', maxScale: 1.4 },
  title: { size: 28, weight: '800', maxScale: 1.4 },
  numericValue: { size: 24, weight: '800', maxScale: 1.5 },
  subtitle: { size: 20, weight: '700', maxScale: 1.7 },
  heading: { size: 17, weight: '700', maxScale: 2 },
  button: { size: 16, weight: '700', maxScale: 2 },
  bodyStrong: { size: 15, weight: '700', maxScale: 2 },
  body: { size: 15, weight: '400', maxScale: 2 },
  label: { size: 14, weight: '700', maxScale: 2 },
  captionStrong: { size: 13, weight: '700', maxScale: 2 },
  caption: { size: 13, weight: '500', maxScale: 2 },
  badge: { size: 12, weight: '700', maxScale: 2 },
  microStrong: { size: 11, weight: '700', maxScale: 1.3 },
  micro: { size: 11, weight: '500', maxScale: 1.3 },
} satisfies Record<
  string,
  { size: number; weight: FontWeight; maxScale: number }
>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

// Each family is a PostScript name (iOS) and a file name in assets/fonts (Android).
const FONTS: Record<Script, Record<FontWeight, TextStyle>> = {
  latin: {
    400: { fontFamily: 'DMSans-Regular' },
    500: { fontFamily: 'DMSans-Medium' },
    700: { fontFamily: 'DMSans-Bold' },
    800: { fontFamily: 'DMSans-ExtraBold' },
  },
  arabic: {
    400: { fontFamily: 'IBMPlexSansArabic-Regular' },
    500: { fontFamily: 'IBMPlexSansArabic-Medium' },
    700: { fontFamily: 'IBMPlexSansArabic-Bold' },
    800: { fontFamily: 'IBMPlexSansArabic-Bold' },
  },
  japanese: {
    400: { fontWeight: '400' },
    500: { fontWeight: '500' },
    700: { fontWeight: '700' },
    800: { fontWeight: '700' },
  },
};

const LINE_HEIGHT_RATIOS: Record<Script, { regular: number; large: number }> = {
  latin: { regular: 1.36, large: 1.18 },
  arabic: { regular: 1.6, large: 1.4 },
  japanese: { regular: 1.5, large: 1.3 },
};

const MIN_LARGE_FONT_SIZE = 24;
const LARGE_LETTER_SPACING_EM = -0.025;

export function getFontStyle(
  variant: TextVariant,
  script: Script,
  fontSize = TEXT_VARIANTS[variant].size,
): TextStyle & { lineHeight: number } {
  const isLarge = fontSize >= MIN_LARGE_FONT_SIZE;
  const lineHeightRatio =
    LINE_HEIGHT_RATIOS[script][isLarge ? 'large' : 'regular'];
  return {
    ...FONTS[script][TEXT_VARIANTS[variant].weight],
    fontSize,
    lineHeight: Math.round(fontSize * lineHeightRatio),
    letterSpacing:
      isLarge && script === 'latin'
        ? fontSize * LARGE_LETTER_SPACING_EM
        : undefined,
  };
}
