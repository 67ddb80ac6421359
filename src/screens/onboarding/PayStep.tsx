import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { HoursField } from '../../components/HoursField';
import { PayField } from '../../components/PayField';
import { Button } from '../../ui/Button';
import { DropdownPill } from '../../ui/DropdownPill';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { HourlyRateCard } from './HourlyRateCard';
import { StepHeader } from './StepHeader';
import { StepTitle } from './StepTitle';
import { useIsShortWindow } from './useIsShortWindow';
import type { OnboardingDraft } from './useOnboardingDraft';

/** From the pay input to the bottom of the hourly rate, which stays above the keyboard where it fits. */
const HOURLY_RATE_OFFSET = 200;

export function PayStep({ draft }: { draft: OnboardingDraft }) {
  const { t } = useTranslation();
  const { control, currency } = draft;
  const payPeriod = useWatch({ control, name: 'payPeriod' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isShortWindow = useIsShortWindow();

  return (
    <Screen
      keyboardOffset={isShortWindow ? undefined : HOURLY_RATE_OFFSET}
      header={<StepHeader />}
      footer={
        <Button
          label={t('onboarding.pay.submit')}
          onPress={draft.saveProfile}
        />
      }
    >
      <StepTitle
        title={t(`onboarding.pay.title.${payPeriod}`)}
        message={t('onboarding.pay.message')}
      />
      <PayField
        control={control}
        currency={currency}
        trailing={
          <DropdownPill
            label={t('pickers.currency.title')}
            value={currency}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      <HoursField
        control={control}
        name="weeklyHours"
        defaultHours={draft.defaultWeeklyHours}
      />
      <HourlyRateCard country={draft.country} preview={draft.preview} />
      <Row gap="sm" justify="center" style={styles.storageNote}>
        <Icon icon={Lock} size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('onboarding.pay.storage')}
        </Text>
      </Row>
      <CurrencyPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        selectedCurrency={currency}
        suggestedCurrencies={[currency, draft.defaultCurrency]}
        onSelect={draft.selectCurrency}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  storageNote: { marginTop: 'auto' },
});
