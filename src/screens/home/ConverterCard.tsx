import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { AmountInput } from '../../components/AmountInput';
import { PriceCurrencySelector } from '../../components/PriceCurrencySelector';
import { RecurrenceSheet } from '../../components/RecurrenceSheet';
import type { Recurrence } from '../../domain/calculation/Calculation';
import { usePriceForm } from '../../hooks/usePriceForm';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { DropdownPill } from '../../ui/DropdownPill';
import { FieldError } from '../../ui/FieldError';
import { HeroCard } from '../../ui/HeroCard';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { WorkTimePreview } from './WorkTimePreview';

/** With less room beside the selectors, the label takes a line of its own. */
const MIN_LABEL_WIDTH = 64;

/** Holds the state of the price form, so that typing re-renders only this card. */
export function ConverterCard() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const navigation = useRootNavigation();
  const {
    form,
    currency,
    selectCurrency,
    workMinutes,
    staleRatesNote,
    submitPrice,
  } = usePriceForm();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'price',
  });
  const [recurrence, setRecurrence] = useState<Recurrence>('once');
  const [isChoosingRecurrence, setIsChoosingRecurrence] = useState(false);

  function convertPrice() {
    submitPrice({ source: 'manual', recurrence }, () => {
      form.reset();
      setRecurrence('once');
    });
  }

  function openScanner() {
    Keyboard.dismiss();
    navigation.navigate('Scanner');
  }

  return (
    <HeroCard gap="md">
      <Row canWrap gap="xs" justify="between">
        <Text
          variant="caption"
          color="onHeroSecondary"
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
        >
          {t('home.priceLabel')}
        </Text>
        <Row canWrap gap="sm">
          <DropdownPill
            variant="hero"
            label={t('pickers.recurrence.title')}
            value={t(`pickers.recurrence.${recurrence}`)}
            onPress={() => setIsChoosingRecurrence(true)}
          />
          <PriceCurrencySelector
            variant="hero"
            currency={currency}
            onSelect={selectCurrency}
          />
        </Row>
      </Row>

      <Stack gap="none">
        <Row>
          <AmountInput
            ref={field.ref}
            testID="price-input"
            aria-label={t('home.priceLabel')}
            aria-invalid={fieldState.invalid}
            isOnHero
            variant="display"
            currency={currency}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={convertPrice}
          />
        </Row>
        {fieldState.error ? (
          <FieldError isOnHero message={fieldState.error.message} />
        ) : (
          <WorkTimePreview minutes={workMinutes} recurrence={recurrence} />
        )}
        {staleRatesNote ? (
          <Text variant="caption" color="onHeroSecondary">
            {staleRatesNote}
          </Text>
        ) : null}
      </Stack>

      <Row canWrap gap="sm" align="stretch">
        <Button
          testID="convert-button"
          variant="hero"
          label={t('common.convert')}
          onPress={convertPrice}
          style={styles.convertButton}
        />
        <Button
          variant="heroSecondary"
          icon={ScanLine}
          label={t('home.scan')}
          onPress={openScanner}
          style={styles.scanButton}
        />
      </Row>

      <RecurrenceSheet
        isOpen={isChoosingRecurrence}
        onClose={() => setIsChoosingRecurrence(false)}
        selectedValue={recurrence}
        onSelect={setRecurrence}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 0 },
  convertButton: { flexGrow: 12 },
  scanButton: { flexGrow: 1 },
});
