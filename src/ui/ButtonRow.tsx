import { Children, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from './tokens';

/** The share of the row that is split equally. The remainder lets a longer label stay in line. */
const EQUAL_WIDTH_PERCENT = 80;

/** Controls of equal width. One with a long label takes more, or moves to a line of its own. */
export function ButtonRow({ children, style, ...props }: ViewProps) {
  const controls = Children.toArray(children).filter(isValidElement);
  const minWidth = `${EQUAL_WIDTH_PERCENT / controls.length}%` as const;

  return (
    <View {...props} style={[styles.row, style]}>
      {controls.map(control => (
        <View key={control.key} style={[styles.cell, { minWidth }]}>
          {control}
        </View>
      ))}
    </View>
  );
}

// Padding separates the cells, because a column gap would add to their percentage widths.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  cell: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.xs },
});
