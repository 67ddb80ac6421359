import { createContext, useContext } from 'react';

export type HapticEffect = 'press' | 'selection' | 'success' | 'failure';

interface Haptics {
  playHapticEffect: (effect: HapticEffect) => void;
}

export const HapticsContext = createContext<Haptics | null>(null);

export function useHaptics(): Haptics {
  const haptics = useContext(HapticsContext);
  if (!haptics) {
    throw new Error('useHaptics requires a UiProvider ancestor');
  }
  return haptics;
}
