import ChartBarDecreasing from 'lucide-react-native/icons/chart-bar-decreasing';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { Icon } from '../../ui/Icon';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const CHARTS = [
  { name: 'weekly', icon: ChartColumn },
  { name: 'categories', icon: ChartBarDecreasing },
  { name: 'average', icon: ChartLine },
] as const;

export function LockedChartsCard() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <HeroCard gap="lg">
      <Row>
        <Stack flex={1} gap="xs">
          <Text variant="captionStrong" color="heroAccent">
            {t('stats.locked.label')}
          </Text>
          <Text role="heading" aria-level={2} variant="subtitle" color="onHero">
            {t('stats.locked.title')}
          </Text>
        </Stack>
        <IllustrationTile name="bar_chart" size={64} tone="hero" />
      </Row>
      <Stack gap="sm">
        {CHARTS.map(({ name, icon }) => (
          <Row key={name}>
            <Icon icon={icon} color="heroAction" />
            <Text color="onHero">{t(`stats.locked.${name}`)}</Text>
          </Row>
        ))}
      </Stack>
      <Button
        variant="hero"
        icon={LockOpen}
        label={t('stats.locked.action')}
        onPress={() => navigation.navigate('Paywall', { reason: 'stats' })}
      />
    </HeroCard>
  );
}
