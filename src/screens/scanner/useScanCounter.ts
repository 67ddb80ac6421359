import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppActions } from '../../hooks/useAppStore';
import { useToast } from '../../ui/useToast';

/** Returns `countScan`, and the ids of the rewards that it has unlocked. */
export function useScanCounter() {
  const { t } = useTranslation();
  const { recordScan } = useAppActions();
  const { showToast } = useToast();
  const [newRewardIds, setNewRewardIds] = useState<string[]>([]);

  async function countScan(): Promise<void> {
    try {
      const scanRecord = await recordScan();
      // A new empty array would re-render the whole review.
      if (scanRecord.newRewardIds.length > 0) {
        setNewRewardIds(scanRecord.newRewardIds);
      }
    } catch {
      showToast({ message: t('scanner.countFailed'), tone: 'warning' });
    }
  }

  return { newRewardIds, countScan };
}
