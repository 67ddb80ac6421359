import { useTranslation } from 'react-i18next';
import { BackHeader } from '../../components/BackHeader';
import { RewardGrid } from '../../components/reward/RewardGrid';
import { useRewardStatuses } from '../../components/reward/useRewardStatuses';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { PointsCard } from './PointsCard';

export function RewardsScreen() {
  const { t } = useTranslation();
  const rewards = useRewardStatuses();

  return (
    <Screen header={<BackHeader title={t('rewards.title')} />}>
      <PointsCard />
      <SectionHeader
        title={t('rewards.badges')}
        detail={t('rewards.unlockedCount', {
          unlockedCount: rewards.filter(reward => reward.isUnlocked).length,
          totalCount: rewards.length,
        })}
      />
      <RewardGrid rewards={rewards} />
    </Screen>
  );
}
