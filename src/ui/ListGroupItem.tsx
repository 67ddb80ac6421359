import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { RADII, SHADOWS, SPACING } from './tokens';

interface ListGroupItemProps extends Pick<ViewProps, 'children'> {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card in a virtualised list. The list recycles rows, so each draws its own part of the border. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: ListGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    marginBottom: SPACING.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: SHADOWS.card,
  },
}));
