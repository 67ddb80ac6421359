import type { useRootNavigation } from '../navigation/routes';
import type { AdSlotProps } from '../services/ads/AdSlot';
import type { IllustrationName } from '../ui/illustrations';

interface HouseAd {
  id: 'scans' | 'rewards' | 'adFree' | 'stats' | 'goal' | 'challenge';
  feature: 'premium' | 'rewards' | 'savings' | 'challenge';
  illustration: IllustrationName;
  openFeature(navigation: ReturnType<typeof useRootNavigation>): void;
}

/** The banners of each placement, in rotation order. */
export const HOUSE_ADS: Record<AdSlotProps['placement'], HouseAd[]> = {
  home: [
    {
      id: 'rewards',
      feature: 'rewards',
      illustration: 'trophy',
      openFeature: navigation => navigation.navigate('Rewards'),
    },
    {
      id: 'adFree',
      feature: 'premium',
      illustration: 'gem_stone',
      openFeature: navigation =>
        navigation.navigate('Paywall', { reason: 'ads' }),
    },
    {
      id: 'scans',
      feature: 'premium',
      illustration: 'camera_with_flash',
      openFeature: navigation =>
        navigation.navigate('Paywall', { reason: 'ads' }),
    },
  ],
  history: [
    {
      id: 'challenge',
      feature: 'challenge',
      illustration: 'bullseye',
      openFeature: navigation =>
        navigation.navigate('Tabs', { screen: 'Challenge' }),
    },
    {
      id: 'stats',
      feature: 'premium',
      illustration: 'gem_stone',
      openFeature: navigation =>
        navigation.navigate('Paywall', { reason: 'stats' }),
    },
    {
      id: 'goal',
      feature: 'savings',
      illustration: 'beach_with_umbrella',
      openFeature: navigation => navigation.navigate('Savings'),
    },
  ],
};
