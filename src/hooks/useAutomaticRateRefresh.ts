import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../ui/useToast';
import { useAppActions, useAppStore } from './useAppStore';
import { useForegroundEffect } from './useForegroundEffect';

/** Starts after onboarding, so that a failure toast does not interrupt it. */
export function useAutomaticRateRefresh(): void {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { refreshRatesIfDue } = useAppActions();
  const hasProfile = useAppStore(state => state.profile !== null);

  useForegroundEffect(
    useCallback(() => {
      if (hasProfile) {
        refreshRatesIfDue(() => showToast({ message: t('app.ratesFailed') }));
      }
    }, [hasProfile, refreshRatesIfDue, showToast, t]),
  );
}
