import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../ui/tokens';
import { RewardTile } from './RewardTile';
import { useRewardColumnCount } from './useRewardColumnCount';
import type { RewardStatus } from './useRewardStatuses';

export function RewardGrid({ rewards }: { rewards: RewardStatus[] }) {
  // Rounded down, because three widths of 33.33…% can add up to more than the row and wrap.
  const width = `${Math.floor(1000 / useRewardColumnCount()) / 10}%` as const;

  return (
    <View style={styles.grid}>
      {rewards.map(reward => (
        <View key={reward.id} style={[styles.cell, { width }]}>
          <RewardTile reward={reward} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
