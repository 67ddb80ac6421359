import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface AdSlotProps {
  placement: 'home' | 'history';
  /** Applies to the banner itself, so that its margins collapse with it. */
  style?: StyleProp<ViewStyle>;
}

/** Renders a banner, or nothing when no ad fills. */
export type AdSlot = ComponentType<AdSlotProps>;
