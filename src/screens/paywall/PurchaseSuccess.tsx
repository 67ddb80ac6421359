import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { HeroCard } from '../../ui/HeroCard';
import { IllustrationTile } from '../../ui/IllustrationTile';
import { Screen } from '../../ui/Screen';
import { SpringIn } from '../../ui/SpringIn';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useHaptics } from '../../ui/useHaptics';
import { BenefitList } from './BenefitList';
import { useIsTallWindow } from './useIsTallWindow';

const CLOSE_DELAY_MS = 2500;

/** Closes the Paywall after `CLOSE_DELAY_MS` in focus, or earlier on Continue. */
export function PurchaseSuccess() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { playHapticEffect } = useHaptics();
  const isTallWindow = useIsTallWindow();
  useAnnouncement(t('premium.success.title'));

  // A pending payment can complete while the Privacy screen covers this one.
  useFocusEffect(
    useCallback(() => {
      playHapticEffect('success');
      const timeoutId = setTimeout(() => navigation.goBack(), CLOSE_DELAY_MS);
      return () => clearTimeout(timeoutId);
    }, [navigation, playHapticEffect]),
  );

  return (
    <Screen
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <HeroCard align="center" justify="center" gap="lg" style={styles.hero}>
        <SpringIn initialScale={0.5}>
          <IllustrationTile name="party_popper" size={128} tone="hero" />
        </SpringIn>
        <Stack gap="xs">
          <Text
            role="heading"
            variant="title"
            color="heroAccent"
            align="center"
          >
            {t('premium.success.title')}
          </Text>
          <Text color="onHeroSecondary" align="center">
            {t('premium.success.message')}
          </Text>
        </Stack>
      </HeroCard>
      {isTallWindow && <BenefitList isUnlocked />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
});
