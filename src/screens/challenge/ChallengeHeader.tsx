import Trophy from 'lucide-react-native/icons/trophy';
import { StreakPill } from '../../components/StreakPill';
import type { LocalDate } from '../../domain/dates/LocalDate';
import { useFormatter } from '../../i18n/useFormatter';
import { useRootNavigation } from '../../navigation/routes';
import { IconButton } from '../../ui/IconButton';
import { TabHeader } from '../../ui/TabHeader';

export function ChallengeHeader({ date }: { date: LocalDate }) {
  const { t, formatDate } = useFormatter();
  const navigation = useRootNavigation();

  return (
    <TabHeader
      title={t('challenge.title')}
      subtitle={formatDate(date, 'weekdayDayMonth')}
      actions={
        <>
          <StreakPill date={date} />
          <IconButton
            icon={Trophy}
            label={t('rewards.title')}
            onPress={() => navigation.navigate('Rewards')}
          />
        </>
      }
    />
  );
}
