import { useMemo } from 'react';
import {
  applyHistoryLimit,
  type VisibleHistory,
} from '../domain/history/applyHistoryLimit';
import { useIsPremium } from './useAppStore';
import { useFocusedCalculations } from './useFocusedCalculations';

/** The entries that the user may list, newest first: all with Premium, otherwise the most recent. */
export function useVisibleCalculations(): VisibleHistory {
  const calculations = useFocusedCalculations();
  const isPremium = useIsPremium();
  return useMemo(
    () => applyHistoryLimit(calculations, isPremium),
    [calculations, isPremium],
  );
}
