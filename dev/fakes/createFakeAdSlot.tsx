import { StyleSheet, Text, View } from 'react-native';
import type { AdSlot, AdSlotProps } from '../../src/services/ads/AdSlot';
import { useForegroundValue } from './useForegroundValue';

export const AD_OUTCOMES = ['banner', 'noFill'] as const;

type FakeAdSlot = AdSlot & { outcome: (typeof AD_OUTCOMES)[number] };

export function createFakeAdSlot(): FakeAdSlot {
  function TestBanner({ placement }: AdSlotProps) {
    const outcome = useForegroundValue(() => adSlot.outcome);
    if (outcome === 'noFill') {
      return null;
    }
    return (
      <View style={styles.banner} testID={`ad-banner-${placement}`}>
        <Text style={styles.label}>Test ad</Text>
      </View>
    );
  }

  const adSlot: FakeAdSlot = Object.assign(TestBanner, {
    outcome: AD_OUTCOMES[0],
  });
  return adSlot;
}

const styles = StyleSheet.create({
  banner: {
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    backgroundColor: '#5B6B78',
  },
  label: { color: '#FFFFFF', fontSize: 13 },
});
