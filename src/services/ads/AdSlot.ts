import type { ComponentType } from 'react';

export interface AdSlotProps {
  placement: 'home' | 'history';
}

/** Renders a banner, or nothing when no ad fills. */
export type AdSlot = ComponentType<AdSlotProps>;
