import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/useToast';
import { useAppActions } from './useAppStore';

/** A refresh that the user asked for. A toast reports either outcome. */
export function useRateRefresh() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const actions = useAppActions();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRates(): Promise<void> {
    setIsRefreshing(true);
    const outcome = await actions.refreshRates();
    setIsRefreshing(false);
    showToast(
      outcome === 'updated'
        ? { message: t('app.ratesUpdated'), tone: 'success' }
        : { message: t('app.ratesFailed'), tone: 'warning' },
    );
  }

  return { isRefreshing, refreshRates };
}
