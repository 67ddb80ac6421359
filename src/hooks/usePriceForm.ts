import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';
import { calculateHourlyRate } from '../domain/profile/calculateHourlyRate';
import { convertMoney } from '../domain/rates/convertMoney';
import { calculateWorkMinutes } from '../domain/workTime/calculateWorkMinutes';
import { createAmountSchema } from '../i18n/fieldSchemas';
import { formatStaleRatesNote } from '../i18n/formatStaleRatesNote';
import { useFormatter } from '../i18n/useFormatter';
import { useRootNavigation } from '../navigation/routes';
import type { CalculationInput } from '../store/prepareCalculation';
import { useActionRunner } from './useActionRunner';
import { useAppActions, useAppStore, useProfile } from './useAppStore';
import { useRevalidation } from './useRevalidation';
import { useToday } from './useToday';

/** The form behind every price field: validation, the live work time, and saving the entry. */
export function usePriceForm() {
  const formatter = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const profile = useProfile();
  const rateCache = useAppStore(state => state.rateCache);
  const { addCalculation } = useAppActions();
  const runAction = useActionRunner();

  const [foreignCurrency, setForeignCurrency] = useState<string>();
  const currency = foreignCurrency ?? profile.currency;
  const convertedUnit = convertMoney(
    { amount: 1, currency },
    profile.currency,
    rateCache,
  );
  const hasRate = convertedUnit !== undefined;

  const schema = useMemo(
    () =>
      z.object({
        price: createAmountSchema(formatter, currency).refine(
          () => hasRate,
          formatter.t('pickers.currency.ratesUnavailable'),
        ),
      }),
    [formatter, currency, hasRate],
  );
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { price: '' },
  });
  useRevalidation(form, schema);
  const price = schema.safeParse(useWatch({ control: form.control })).data
    ?.price;

  /** Validates the price, saves it with `details` and opens its Result. */
  async function submitPrice(
    details: Omit<CalculationInput, 'price' | 'currency'>,
    onSaved?: () => void,
  ): Promise<void> {
    // The second tap of a double tap can arrive after the save, while Result slides in.
    if (!navigation.isFocused()) {
      return;
    }
    await runAction(
      form.handleSubmit(async values => {
        const calculation = await addCalculation({
          ...details,
          price: values.price,
          currency,
        });
        Keyboard.dismiss();
        navigation.navigate('Result', { calculationId: calculation.id });
        onSaved?.();
      }),
    );
  }

  return {
    form,
    currency,
    selectCurrency: (code: string) =>
      setForeignCurrency(code === profile.currency ? undefined : code),
    /** Absent while the typed text is not a valid price. */
    workMinutes:
      price && convertedUnit
        ? calculateWorkMinutes(
            price * convertedUnit.amount,
            calculateHourlyRate(profile),
          )
        : undefined,
    staleRatesNote: formatStaleRatesNote(
      convertedUnit?.rateDate,
      today,
      formatter,
    ),
    submitPrice,
  };
}
