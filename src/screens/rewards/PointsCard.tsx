import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { FittedText } from '../../ui/FittedText';
import { HeroCard } from '../../ui/HeroCard';
import { Illustration } from '../../ui/Illustration';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function PointsCard() {
  const { t, formatNumber } = useFormatter();
  const { points, bestStreak } = useAppStore(state => state.progress);

  // The scroll view has no control, so a hardware keyboard needs this focus target to scroll it.
  return (
    <HeroCard accessible tabIndex={0}>
      <Row>
        <Stack flex={1} gap="none">
          <Text variant="caption" color="onHeroSecondary">
            {t('rewards.totalPoints')}
          </Text>
          <FittedText variant="display" color="heroAccent">
            {formatNumber(points)}
          </FittedText>
          <Text color="onHeroSecondary">
            {bestStreak > 0
              ? t('rewards.bestStreak', {
                  days: t('challenge.dayCount', { count: bestStreak }),
                })
              : t('rewards.firstPointsHint')}
          </Text>
        </Stack>
        <Illustration name="trophy" size={88} />
      </Row>
    </HeroCard>
  );
}
