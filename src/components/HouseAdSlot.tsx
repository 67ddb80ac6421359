import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toEpochDay } from '../domain/challenge/toEpochDay';
import { useToday } from '../hooks/useToday';
import { useRootNavigation } from '../navigation/routes';
import type { AdSlotProps } from '../services/ads/AdSlot';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RADII } from '../ui/tokens';
import { HOUSE_ADS } from './houseAds';

/** Rotates by date and after each visit to the screen. A timer could change the banner during a tap. */
export function HouseAdSlot({ placement, style }: AdSlotProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const today = useToday();
  const [visitCount, setVisitCount] = useState(0);

  useEffect(
    () =>
      navigation.addListener('blur', () => setVisitCount(count => count + 1)),
    [navigation],
  );

  const ads = HOUSE_ADS[placement];
  const ad = ads[(toEpochDay(today) + visitCount) % ads.length];
  if (!ad) {
    return null;
  }
  return (
    <Card
      tone="neutral"
      padding="md"
      testID={`ad-banner-${placement}`}
      onPress={() => ad.openFeature(navigation)}
      style={[styles.banner, style]}
    >
      <Row>
        <Illustration name={ad.illustration} size={34} />
        <Stack flex={1} gap="none">
          <Text variant="label">{t(`ads.headlines.${ad.id}`)}</Text>
          <Text variant="caption" color="textSecondary">
            {t('ads.label', { feature: t(`ads.features.${ad.feature}`) })}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} isDirectional />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.control },
});
