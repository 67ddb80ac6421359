import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useAppStore } from '../../hooks/useAppStore';
import { useRateRefresh } from '../../hooks/useRateRefresh';
import { useToday } from '../../hooks/useToday';
import { useFormatter } from '../../i18n/useFormatter';
import { ListRow } from '../../ui/ListRow';
import { Spinner } from '../../ui/Spinner';

export function RateRefreshRow() {
  const { t, formatRelativeDate } = useFormatter();
  const today = useToday();
  const rateDate = useAppStore(state => state.rateCache?.date);
  const { isRefreshing, refreshRates } = useRateRefresh();
  const title = t('settings.rates.refresh');

  if (isRefreshing) {
    return (
      <ListRow
        icon={RefreshCw}
        title={title}
        trailing={<Spinner label={t('common.loading')} />}
      />
    );
  }
  return (
    <ListRow
      icon={RefreshCw}
      title={title}
      value={
        rateDate
          ? formatRelativeDate(rateDate, today)
          : t('settings.rates.never')
      }
      onPress={refreshRates}
    />
  );
}
