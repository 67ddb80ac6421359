import type { Colors, ColorScheme } from './colors';
import type { Script } from './typography';
import { createNamedContext, useRequiredContext } from './useRequiredContext';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  direction: Direction;
  script: Script;
  /** Translated accessibility label of every close button. */
  closeLabel: string;
}

export const ThemeContext = createNamedContext<Theme>('ThemeContext');

export function useTheme(): Theme {
  return useRequiredContext(ThemeContext);
}
