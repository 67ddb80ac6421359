import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { appConfig } from '../../config/appConfig';
import { useUrlOpener } from '../../hooks/useUrlOpener';
import { useRootNavigation } from '../../navigation/routes';
import { PressableScale } from '../../ui/PressableScale';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/tokens';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openUrl = useUrlOpener();
  const { termsUrl, privacyPolicyUrl, subscriptionManagementUrl } = appConfig;

  return (
    <Row canWrap justify="center" gap="none" style={styles.links}>
      <TextLink
        label={t('premium.links.terms')}
        onPress={() => openUrl(termsUrl)}
      />
      <TextLink
        label={t('premium.links.privacy')}
        onPress={() =>
          privacyPolicyUrl
            ? openUrl(privacyPolicyUrl)
            : navigation.navigate('Privacy')
        }
      />
      <TextLink
        label={t('premium.links.subscription')}
        onPress={() => openUrl(subscriptionManagementUrl)}
      />
    </Row>
  );
}

function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <PressableScale role="link" onPress={onPress} style={styles.link}>
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  // The touch targets already have space above and below their text.
  links: { marginVertical: -SPACING.md },
  link: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  label: { textDecorationLine: 'underline' },
});
