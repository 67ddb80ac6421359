import { useIsPremium } from '../hooks/useAppStore';
import { useServices } from '../hooks/useServices';
import type { AdSlotProps } from '../services/ads/AdSlot';

/** It adds no view of its own, so it takes no space for Premium users or without a fill. */
export function AdBanner(props: AdSlotProps) {
  const { AdSlot } = useServices();
  const isPremium = useIsPremium();
  return isPremium ? null : <AdSlot {...props} />;
}
