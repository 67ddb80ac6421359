import type { ColorToken } from './colors';
import { TONES } from './tones';

export const BUTTON_VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface' },
  tonal: TONES.primary,
  text: { foreground: 'primary', background: 'transparent' },
  success: TONES.success,
  warning: TONES.warning,
  danger: { foreground: 'onDanger', background: 'danger' },
  dangerTonal: TONES.danger,
  hero: { foreground: 'onHeroAction', background: 'heroAction' },
  heroSecondary: TONES.hero,
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
