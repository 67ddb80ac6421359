import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../../../assets/brand/icon.png';
import { BackHeader } from '../../components/BackHeader';
import { appConfig } from '../../config/appConfig';
import { Badge } from '../../ui/Badge';
import { ListGroup } from '../../ui/ListGroup';
import { Screen } from '../../ui/Screen';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { CreditRow } from './CreditRow';
import { CREDITS } from './credits';
import { TrainingDataRow } from './TrainingDataRow';

const DATA_CREDIT_IDS = [
  'priceLevels',
  'rates',
  'rateSnapshot',
  'locales',
] as const;
const DESIGN_CREDIT_IDS = [
  'latinFont',
  'arabicFont',
  'illustrations',
  'icons',
] as const;

export function AboutScreen() {
  const { t } = useTranslation();

  function renderCredit(id: keyof typeof CREDITS) {
    return (
      <CreditRow
        key={id}
        credit={CREDITS[id]}
        purpose={t(`about.credits.${id}`)}
      />
    );
  }

  return (
    <Screen header={<BackHeader title={t('about.title')} />}>
      <Stack align="center" style={styles.identity}>
        <View aria-hidden>
          <Image
            source={appIcon}
            accessibilityIgnoresInvertColors
            style={styles.icon}
          />
        </View>
        <Stack gap="xs">
          <Text variant="title" script="latin" align="center">
            Hourtag
          </Text>
          <Text color="textSecondary" align="center">
            {t('about.tagline')}
          </Text>
        </Stack>
        <Badge
          tone="primary"
          label={t('about.version', { version: appConfig.version })}
        />
      </Stack>
      <ListGroup title={t('about.sections.recognition')}>
        {renderCredit('model')}
        <TrainingDataRow />
      </ListGroup>
      <ListGroup title={t('about.sections.data')}>
        {DATA_CREDIT_IDS.map(renderCredit)}
      </ListGroup>
      <ListGroup title={t('about.sections.design')}>
        {DESIGN_CREDIT_IDS.map(renderCredit)}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingVertical: SPACING.sm },
  icon: { width: 84, height: 84 },
});
