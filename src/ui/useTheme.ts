import { createContext, useContext } from 'react';
import type { Colors, ColorScheme } from './colors';
import type { Script } from './typography';

export type Direction = 'ltr' | 'rtl';

export interface Theme {
  colors: Colors;
  colorScheme: ColorScheme;
  direction: Direction;
  script: Script;
  /** Translated accessibility label of every close button. */
  closeLabel: string;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (!theme) {
    throw new Error('useTheme requires a UiProvider ancestor');
  }
  return theme;
}
