import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Row } from './Row';

/** The share of the row that its children split equally. The remainder covers the gaps. */
const SHARED_WIDTH_PERCENT = 90;

interface ButtonRowProps extends ViewProps {
  children: ReactNode;
}

/** Controls of equal width. One with a long label takes more, or moves to a line of its own. */
export function ButtonRow({ children, style, ...props }: ButtonRowProps) {
  const controls = Children.toArray(children).filter(isValidElement);
  const minWidth = `${SHARED_WIDTH_PERCENT / controls.length}%` as const;

  return (
    <Row {...props} canWrap gap="sm" style={[styles.row, style]}>
      {controls.map(control => (
        <View key={control.key} style={[styles.cell, { minWidth }]}>
          {control}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch' },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
