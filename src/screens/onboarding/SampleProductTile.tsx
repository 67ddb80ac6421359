import type { ProductCatalogItem } from '../../data/catalogItems';
import type { WorkTimeParts } from '../../i18n/format/createDurationFormatter';
import { useFormatter } from '../../i18n/useFormatter';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { FittedText } from '../../ui/FittedText';
import { Illustration } from '../../ui/Illustration';
import { Stack } from '../../ui/Stack';
import { RADII, SPACING } from '../../ui/tokens';

interface SampleProductTileProps {
  item: ProductCatalogItem;
  /** Without it, the tile shows the product's name. */
  workTime: WorkTimeParts | undefined;
}

export function SampleProductTile({ item, workTime }: SampleProductTileProps) {
  const { language } = useFormatter();
  const styles = useStyles();
  const name = item.names[language];
  const figure = workTime && `${workTime.sign} ${workTime.numberText}`.trim();

  return (
    <Stack
      accessible
      role="img"
      aria-label={workTime ? `${name}, ${figure} ${workTime.unitLabel}` : name}
      flex={1}
      gap="none"
      style={styles.tile}
    >
      <Stack align="center" style={styles.illustration}>
        <Illustration name={item.illustration} size={36} />
      </Stack>
      {figure ? (
        <FittedText variant="heading" color="onHero" align="center">
          {figure}
        </FittedText>
      ) : null}
      <FittedText variant="caption" color="onHero" align="center">
        {workTime?.unitLabel ?? name}
      </FittedText>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.heroSurface,
  },
  illustration: { paddingVertical: 2 },
}));
