import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_DAILY_SCAN_LIMIT } from '../../domain/premium/ScanCounter';
import type { PaywallReason } from '../../navigation/routes';
import { HeroCard } from '../../ui/HeroCard';
import { IconButton } from '../../ui/IconButton';
import { Illustration } from '../../ui/Illustration';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface PaywallHeroProps {
  reason: PaywallReason;
  onClose: () => void;
}

export function PaywallHero({ reason, onClose }: PaywallHeroProps) {
  const { t } = useTranslation();
  return (
    <HeroCard align="center" gap="xs" style={styles.hero}>
      <IconButton
        icon={X}
        variant="hero"
        label={t('common.close')}
        onPress={onClose}
        style={styles.closeButton}
      />
      <Illustration name="gem_stone" size={64} />
      <Text role="heading" variant="title" color="onHero" align="center">
        {t('premium.title')}
      </Text>
      <Text color="onHeroSecondary" align="center">
        {t(`premium.reasons.${reason}`, { limit: FREE_DAILY_SCAN_LIMIT })}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: SPACING.md },
  closeButton: { position: 'absolute', top: SPACING.md, end: SPACING.md },
});
