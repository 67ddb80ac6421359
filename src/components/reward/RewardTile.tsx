import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Illustration } from '../../ui/Illustration';
import { ProgressBar } from '../../ui/ProgressBar';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import type { RewardStatus } from './useRewardStatuses';

export function RewardTile({ reward }: { reward: RewardStatus }) {
  const { t, language } = useFormatter();
  const { condition, value, threshold, fraction, isUnlocked } = reward;
  const title = reward.title[language];
  const conditionText = t(`rewards.condition.${condition.type}`, {
    count: threshold,
  });
  const progressText = t('rewards.progress', { value, threshold });
  const stateTexts = isUnlocked
    ? [t('rewards.unlocked')]
    : [t('rewards.locked'), progressText];

  return (
    <Card
      accessible
      aria-label={[title, conditionText, ...stateTexts].join(', ')}
      padding="sm"
      style={styles.tile}
    >
      <Stack align="center" gap="sm" style={styles.content}>
        <Illustration
          name={reward.illustration}
          size={48}
          isMuted={!isUnlocked}
        />
        <Stack gap="none" style={styles.texts}>
          <Text variant="captionStrong" align="center">
            {title}
          </Text>
          <Text variant="micro" color="textSecondary" align="center">
            {conditionText}
          </Text>
        </Stack>
        {isUnlocked ? (
          <Badge tone="success" label={t('rewards.unlocked')} />
        ) : (
          <Stack gap="xs" style={styles.progress}>
            <ProgressBar fraction={fraction} style={styles.progressBar} />
            <Text variant="microStrong" color="textSecondary" align="center">
              {progressText}
            </Text>
          </Stack>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  content: { flexGrow: 1, paddingVertical: SPACING.xs },
  texts: { flexGrow: 1, alignSelf: 'stretch' },
  progress: { alignSelf: 'stretch' },
  progressBar: { marginHorizontal: SPACING.sm },
});
