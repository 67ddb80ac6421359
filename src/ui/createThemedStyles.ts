import { StyleSheet } from 'react-native';
import { useTheme, type Theme } from './useTheme';

/** Returns a hook that gives the styles for the current theme. All instances share one sheet. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  createStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles() {
    const theme = useTheme();
    const styles =
      stylesByTheme.get(theme) ??
      StyleSheet.create<Styles>(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
