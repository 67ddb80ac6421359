import type { LocalDate } from '../domain/dates/LocalDate';
import { useStreak } from '../hooks/useStreak';
import { useToday } from '../hooks/useToday';
import { useFormatter } from '../i18n/useFormatter';
import { useRootNavigation } from '../navigation/routes';
import { Chip } from '../ui/Chip';

/** Shows the streak as of `date`, by default today, and opens Rewards. */
export function StreakPill({ date }: { date?: LocalDate }) {
  const { t, formatNumber } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const streak = useStreak(date ?? today);

  return (
    <Chip
      illustration="fire"
      label={formatNumber(streak)}
      aria-label={t('challenge.streakLength', {
        days: t('challenge.dayCount', { count: streak }),
      })}
      onPress={() => navigation.navigate('Rewards')}
    />
  );
}
