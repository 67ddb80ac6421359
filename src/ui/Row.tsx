import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  canWrap?: boolean;
}

export function Row({ align = 'center', canWrap, style, ...props }: RowProps) {
  return (
    <Stack
      {...props}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  wrapping: { flexWrap: 'wrap' },
});
