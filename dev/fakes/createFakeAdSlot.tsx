import { StyleSheet, Text, View } from 'react-native';
import type { AdSlot, AdSlotProps } from '../../src/services/ads/AdSlot';
import { useForegroundValue } from './useForegroundValue';

function TestBanner({ placement, style }: AdSlotProps) {
  return (
    <View style={[styles.banner, style]} testID={`ad-banner-${placement}`}>
      <Text style={styles.label}>Test ad</Text>
    </View>
  );
}

export const TEST_AD_SLOTS = { banner: TestBanner, noFill: () => null };

/** Returns a slot that renders the entry of `slots` named by its mutable `outcome`. */
export function createFakeAdSlot<Outcome extends string>(
  slots: Record<Outcome, AdSlot>,
  initialOutcome: NoInfer<Outcome>,
) {
  function FakeAdSlot(props: AdSlotProps) {
    const SelectedSlot: AdSlot =
      slots[useForegroundValue(() => adSlot.outcome)];
    return <SelectedSlot {...props} />;
  }

  const adSlot: AdSlot & { outcome: Outcome } = Object.assign(FakeAdSlot, {
    outcome: initialOutcome,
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
