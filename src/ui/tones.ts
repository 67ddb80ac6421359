import type { ColorToken } from './colors';

/** Foreground and background pairs of badges, tiles, notices and tinted cards. */
export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'surfaceVariant' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  hero: { foreground: 'onHero', background: 'heroSurface' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type Tone = keyof typeof TONES;
