import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from './createThemedStyles';

interface DividerProps {
  isVertical?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ isVertical, style }: DividerProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.line,
        isVertical ? styles.vertical : styles.horizontal,
        style,
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { alignSelf: 'stretch', backgroundColor: colors.border },
  horizontal: { height: 1 },
  vertical: { width: 1 },
}));
