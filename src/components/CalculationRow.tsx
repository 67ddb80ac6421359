import {
  StyleSheet,
  useWindowDimensions,
  type AccessibilityProps,
} from 'react-native';
import type { Calculation } from '../domain/calculation/Calculation';
import { toLocalDate, type LocalDate } from '../domain/dates/LocalDate';
import { getEffectiveTime } from '../domain/stats/getEffectiveTime';
import { useToday } from '../hooks/useToday';
import type { Formatter } from '../i18n/createFormatter';
import { useFormatter } from '../i18n/useFormatter';
import { useRootNavigation } from '../navigation/routes';
import { estimateTextWidth } from '../ui/estimateTextWidth';
import { IllustrationTile } from '../ui/IllustrationTile';
import { PressableScale } from '../ui/PressableScale';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';
import { TEXT_VARIANTS } from '../ui/typography';
import { CalculationBadge } from './CalculationBadge';
import { describeCalculation } from './describeCalculation';

type DateStyle = 'time' | 'date' | 'none';

interface CalculationRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  calculation: Calculation;
  /** `time` is the time of the conversion. `date` is the date of the decision, if there is one. */
  dateStyle: DateStyle;
  hasBadge?: boolean;
}

function formatDetails(
  calculation: Calculation,
  dateStyle: DateStyle,
  today: LocalDate,
  { t, formatMoney, formatTime, formatRelativeDate }: Formatter,
): string {
  const { price, currency, recurrence, createdAt } = calculation;
  const amountText = formatMoney(price, currency);
  const priceText =
    recurrence === 'once'
      ? amountText
      : t(`history.recurring.${recurrence}`, { value: amountText });
  if (dateStyle === 'none') {
    return priceText;
  }
  const dateText =
    dateStyle === 'time'
      ? formatTime(createdAt)
      : formatRelativeDate(toLocalDate(getEffectiveTime(calculation)), today);
  return `${priceText} · ${dateText}`;
}

/** A list row that opens the Result of an entry. */
export function CalculationRow({
  calculation,
  dateStyle,
  hasBadge,
  ...accessibilityProps
}: CalculationRowProps) {
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { t, language, formatWorkTime } = formatter;
  const { id, category, minutes, profileSnapshot } = calculation;
  const { name, illustration } = describeCalculation(calculation, language);
  const title =
    name ?? t(category ? `categories.${category}` : 'history.unnamed');
  // The work time moves to its own line before it would split a word or add a third line.
  const minTitleWidth =
    Math.max(
      estimateTextWidth(title) / 2,
      ...title.split(' ').map(estimateTextWidth),
    ) *
    TEXT_VARIANTS.bodyStrong.size *
    fontScale;

  return (
    <PressableScale
      {...accessibilityProps}
      testID="calculation-row"
      onPress={() => navigation.navigate('Result', { calculationId: id })}
      style={styles.row}
    >
      <IllustrationTile name={illustration} />
      <Stack flex={1} gap="none">
        <Row
          canWrap
          justify="between"
          align="start"
          gap="sm"
          style={styles.line}
        >
          <Text
            variant="bodyStrong"
            style={[styles.title, { flexBasis: minTitleWidth }]}
          >
            {title}
          </Text>
          <Text variant="bodyStrong">
            {formatWorkTime(minutes, profileSnapshot)}
          </Text>
        </Row>
        <Row canWrap justify="between" gap="sm" style={styles.line}>
          <Text variant="caption" color="textSecondary">
            {formatDetails(calculation, dateStyle, today, formatter)}
          </Text>
          {hasBadge && <CalculationBadge calculation={calculation} />}
        </Row>
      </Stack>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  line: { rowGap: 2, marginVertical: 1 },
  title: { flexGrow: 1 },
});
