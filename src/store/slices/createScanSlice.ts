import { REWARDS } from '../../data/rewardItems';
import { toLocalDate } from '../../domain/dates/LocalDate';
import { getScanCount } from '../../domain/premium/ScanCounter';
import { unlockRewards } from '../../domain/rewards/unlockRewards';
import type { SliceContext } from '../SliceContext';

export function createScanSlice({
  persistence,
  services: { clock },
}: SliceContext) {
  return {
    /** Counts a capture that produced an estimate, toward the daily limit and the rewards. */
    recordScan(): Promise<{ newRewardIds: string[] }> {
      return persistence.runTransaction(async (data, saveChanges) => {
        const date = toLocalDate(clock.getCurrentTime());
        const scanCounter = {
          date,
          count: getScanCount(data.scanCounter, date) + 1,
        };
        const totalScanCount = data.progress.totalScanCount + 1;
        const { progress, newRewardIds } = unlockRewards(
          { ...data.progress, totalScanCount },
          REWARDS,
        );
        await saveChanges({ scanCounter, progress });
        return { newRewardIds };
      });
    },
  };
}
