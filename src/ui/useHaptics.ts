import { createNamedContext, useRequiredContext } from './useRequiredContext';

export type HapticEffect = 'press' | 'selection' | 'success' | 'failure';

interface Haptics {
  playHapticEffect: (effect: HapticEffect) => void;
}

export const HapticsContext = createNamedContext<Haptics>('HapticsContext');

export function useHaptics(): Haptics {
  return useRequiredContext(HapticsContext);
}
