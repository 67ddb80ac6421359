export type HapticEffect = 'press' | 'selection' | 'success' | 'failure';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
