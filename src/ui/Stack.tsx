import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING, type SpacingToken } from './tokens';

const ALIGNMENTS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;

const JUSTIFICATIONS = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: keyof typeof ALIGNMENTS;
  justify?: keyof typeof JUSTIFICATIONS;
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
        {
          flex,
          alignItems: ALIGNMENTS[align],
          justifyContent: JUSTIFICATIONS[justify],
        },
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
