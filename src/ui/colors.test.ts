import { COLORS, type ColorToken } from './colors';

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ['text', 'background'],
  ['text', 'warningContainer'],
  ['textSecondary', 'background'],
  ['textSecondary', 'surfaceVariant'],
  ['textSecondary', 'primaryContainer'],
  ['primary', 'background'],
  ['primary', 'primaryContainer'],
  ['success', 'successContainer'],
  ['warning', 'warningContainer'],
  ['danger', 'dangerContainer'],
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onInverseSurface', 'inverseSurface'],
  ['onHeroAction', 'heroAction'],
  ['onHeroSecondary', 'heroStart'],
  ['heroAccent', 'heroStart'],
  ['heroDanger', 'heroStart'],
];

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel =
      parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

describe.each(['light', 'dark'] as const)('%s scheme', colorScheme => {
  it.each(TEXT_PAIRS)(
    'gives %s on %s a contrast of 4.5',
    (foreground, background) => {
      const luminances = [foreground, background].map(
        token => calculateLuminance(COLORS[colorScheme][token]) + 0.05,
      );
      expect(
        Math.max(...luminances) / Math.min(...luminances),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );
});
