import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RewardGrid } from '../../../components/reward/RewardGrid';
import { useRewardColumnCount } from '../../../components/reward/useRewardColumnCount';
import { useRewardStatuses } from '../../../components/reward/useRewardStatuses';
import { useAppStore } from '../../../hooks/useAppStore';
import { useRootNavigation } from '../../../navigation/routes';
import { Button } from '../../../ui/Button';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Stack } from '../../../ui/Stack';
import { SPACING } from '../../../ui/tokens';
import { selectFeaturedRewards } from './selectFeaturedRewards';

/** One row of rewards, with a link to all of them. */
export function FeaturedRewards() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const rewards = useRewardStatuses();
  const unlockedRewardIds = useAppStore(
    state => state.progress.unlockedRewardIds,
  );
  const columnCount = useRewardColumnCount();

  return (
    <Stack gap="none" style={styles.section}>
      <SectionHeader
        title={t('rewards.title')}
        trailing={
          <Button
            isCompact
            variant="text"
            label={t('common.seeAll')}
            onPress={() => navigation.navigate('Rewards')}
            style={styles.link}
          />
        }
      />
      <RewardGrid
        rewards={selectFeaturedRewards(rewards, unlockedRewardIds, columnCount)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link's touch target already adds space above the title.
  section: { marginTop: -SPACING.sm },
  link: { paddingHorizontal: 0 },
});
