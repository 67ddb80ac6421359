import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { ManualEntryView } from './ManualEntryView';
import type { PriceDraft } from './usePriceDraft';

/** Opens the Paywall on mount and stays mounted under it, so closing the Paywall cannot reopen it. */
export function ScanLimitView({ draft }: { draft: PriceDraft }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openPaywall = useCallback(() => {
    navigation.navigate('Paywall', { reason: 'scanLimit' });
  }, [navigation]);

  useEffect(openPaywall, [openPaywall]);

  return (
    <ManualEntryView
      reason="scanLimit"
      action={{ label: t('scanner.scanLimit.upgrade'), onPress: openPaywall }}
      draft={draft}
    />
  );
}
