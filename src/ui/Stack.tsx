import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from './tokens';

const alignStyles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const justifyStyles = StyleSheet.create({
  start: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  end: { justifyContent: 'flex-end' },
  between: { justifyContent: 'space-between' },
});

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  flex?: number;
}

export function Stack({
  gap = 'md',
  align = 'stretch',
  justify = 'start',
  flex,
  style,
  ...props
}: StackProps) {
  return (
    <View
      {...props}
      style={[
        gapStyles[gap],
        alignStyles[align],
        justifyStyles[justify],
        flex !== undefined && { flex },
        style,
      ]}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(SPACING).map(([token, gap]) => [token, { gap }]),
  ),
);
