import { View } from 'react-native';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { DEFAULT_TILE_SIZE } from '../../ui/Tile';
import { RADII, SPACING } from '../../ui/tokens';

const NAME_WIDTHS = ['48%', '34%', '41%'] as const;

/** Takes the space of the three `ProductCard`s, so that nothing moves when they arrive. */
export function CandidateSkeleton() {
  const styles = useStyles();
  return (
    <Stack aria-hidden gap="sm">
      {NAME_WIDTHS.map(width => (
        <Row key={width} style={styles.card}>
          <View style={styles.tile} />
          <View style={[styles.name, { width }]} />
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: {
    width: DEFAULT_TILE_SIZE,
    height: DEFAULT_TILE_SIZE,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceVariant,
  },
  name: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.track },
}));
