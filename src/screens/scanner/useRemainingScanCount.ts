import { getRemainingFreeScanCount } from '../../domain/premium/ScanCounter';
import { useAppStore, useIsPremium } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';

/** Returns the scans left today, or `undefined` with Premium, which has no limit. */
export function useRemainingScanCount(): number | undefined {
  const today = useToday();
  const isPremium = useIsPremium();
  return useAppStore(({ scanCounter }) =>
    isPremium ? undefined : getRemainingFreeScanCount(scanCounter, today),
  );
}
