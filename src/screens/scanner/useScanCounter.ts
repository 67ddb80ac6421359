import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppActions } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../navigation/routes';
import { useHaptics } from '../../ui/useHaptics';
import { useToast } from '../../ui/useToast';

/** Counts the scan when `isRecognized` becomes true. Returns the ids of the rewards that it unlocks. */
export function useScanCounter(isRecognized: boolean): string[] {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { playHapticEffect } = useHaptics();
  const { recordScan } = useAppActions();
  const { showToast } = useToast();
  const [newRewardIds, setNewRewardIds] = useState<string[]>([]);

  const countScan = useEffectEvent(async () => {
    // A closed Scanner stays mounted while it slides out.
    if (!navigation.isFocused()) {
      return;
    }
    playHapticEffect('success');
    try {
      const scanRecord = await recordScan();
      // A new empty array would re-render the whole review.
      if (scanRecord.newRewardIds.length > 0) {
        setNewRewardIds(scanRecord.newRewardIds);
      }
    } catch {
      showToast({ message: t('scanner.countFailed'), tone: 'warning' });
    }
  });

  useEffect(() => {
    if (isRecognized) {
      countScan();
    }
  }, [isRecognized]);

  return newRewardIds;
}
