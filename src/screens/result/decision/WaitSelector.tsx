import { useTranslation } from 'react-i18next';
import { WAIT_DAY_COUNTS } from '../../../domain/calculation/deferral';
import { createThemedStyles } from '../../../ui/createThemedStyles';
import { PressableScale } from '../../../ui/PressableScale';
import { Row } from '../../../ui/Row';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/tokens';

interface WaitSelectorProps {
  selectedDayCount: number | undefined;
  onSelect: (dayCount: number) => void;
}

/** A segmented control, because four chips do not fit on one line of a narrow phone. */
export function WaitSelector({
  selectedDayCount,
  onSelect,
}: WaitSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Row
      role="radiogroup"
      aria-label={t('decision.deferred.duration')}
      canWrap
      gap="none"
      style={styles.track}
    >
      {WAIT_DAY_COUNTS.map(dayCount => {
        const isSelected = dayCount === selectedDayCount;
        return (
          <PressableScale
            key={dayCount}
            role="radio"
            aria-checked={isSelected}
            hapticEffect="selection"
            onPress={() => onSelect(dayCount)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              align="center"
              color={isSelected ? 'onInverseSurface' : 'text'}
            >
              {t('decision.deferred.days', { count: dayCount })}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { borderRadius: RADII.tile, backgroundColor: colors.surfaceVariant },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
  selected: { backgroundColor: colors.inverseSurface },
}));
