import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Calculation } from '../domain/calculation/Calculation';
import { useAppStore } from './useAppStore';

/**
 * Returns the stored entries as of the last time that the screen had focus. A tab stays mounted
 * while hidden, and would otherwise re-render during every save on another screen.
 */
export function useFocusedCalculations(): Calculation[] {
  const isFocused = useIsFocused();
  const [lastCalculations, setLastCalculations] = useState<Calculation[]>();
  const calculations = useAppStore(state =>
    !isFocused && lastCalculations ? lastCalculations : state.calculations,
  );
  if (calculations !== lastCalculations) {
    setLastCalculations(calculations);
  }
  return calculations;
}
