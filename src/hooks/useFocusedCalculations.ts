import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { Calculation } from '../domain/calculation/Calculation';
import { useAppStore } from './useAppStore';

/**
 * Returns the stored entries as of the last time that the screen had focus. A tab stays mounted
 * while hidden, and would otherwise recompute its content during every save on another screen.
 */
export function useFocusedCalculations(): Calculation[] {
  const isFocused = useIsFocused();
  const storedCalculations = useAppStore(state => state.calculations);
  const [calculations, setCalculations] = useState(storedCalculations);
  if (isFocused && calculations !== storedCalculations) {
    setCalculations(storedCalculations);
  }
  return calculations;
}
