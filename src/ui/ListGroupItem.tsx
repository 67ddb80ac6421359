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
  const cornerStyle = [
    isFirst && styles.topCorners,
    isLast && styles.bottomCorners,
  ];

  return (
    <View style={[styles.item, cornerStyle, isLast && styles.last]}>
      {children}
      {/* iOS draws a view's own border behind opaque children, which would hide its corners. */}
      <View
        style={[
          styles.border,
          cornerStyle,
          isFirst && styles.topBorder,
          isLast && styles.bottomBorder,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { overflow: 'hidden', backgroundColor: colors.surface },
  last: { marginBottom: SPACING.md, boxShadow: SHADOWS.card },
  topCorners: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  bottomCorners: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    pointerEvents: 'none',
  },
  topBorder: { borderTopWidth: 1 },
  bottomBorder: { borderBottomWidth: 1 },
}));
