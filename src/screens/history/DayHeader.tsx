import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/LocalDate';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/tokens';

export function DayHeader({
  date,
  spentMinutes,
}: {
  date: LocalDate;
  spentMinutes: number;
}) {
  const { t, formatHours, formatRelativeDate } = useFormatter();
  const today = useToday();
  return (
    <View style={styles.header}>
      <SectionHeader
        isSubtle
        title={formatRelativeDate(date, today)}
        detail={
          spentMinutes > 0
            ? t('history.daySubtotal', { workTime: formatHours(spentMinutes) })
            : undefined
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs, paddingBottom: SPACING.sm },
});
