import { HouseAdSlot } from '../../src/components/HouseAdSlot';
import { TEST_AD_SLOTS } from '../fakes/createFakeAdSlot';

export const AD_OUTCOMES = ['houseAd', 'banner', 'noFill'] as const;

/** `houseAd` is the phone's own slot. */
export const PREVIEW_AD_SLOTS = { houseAd: HouseAdSlot, ...TEST_AD_SLOTS };
