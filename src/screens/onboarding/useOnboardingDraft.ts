import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { findCountry } from '../../data/countries';
import { getDefaultWeeklyHours } from '../../domain/profile/getDefaultWeeklyHours';
import {
  DEFAULT_HOURS_PER_DAY,
  type ContractType,
} from '../../domain/profile/Profile';
import { RATES_BASE_CURRENCY } from '../../domain/rates/ExchangeRates';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useAppActions, useAppStore } from '../../hooks/useAppStore';
import { useProfileForm } from '../../hooks/useProfileForm';
import { useFormatter } from '../../i18n/useFormatter';

export type OnboardingDraft = ReturnType<typeof useOnboardingDraft>;

/** The answers of all steps. Currency and weekly hours follow their defaults until the user edits them. */
export function useOnboardingDraft() {
  const { formatNumberInput } = useFormatter();
  const { createProfile } = useAppActions();
  const runAction = useActionRunner();
  const locale = useAppStore(state => state.draftLocale);
  // A goal exists here only after a damaged profile, and its amounts are in that profile's currency.
  const goalCurrency = useAppStore(state => state.savingsGoal?.currency);
  const [selectedCurrency, selectCurrency] = useState(goalCurrency);
  const [contractType, selectContractType] = useState<ContractType>('fullTime');

  const country = findCountry(locale.country);
  const defaultCurrency = country?.currency ?? RATES_BASE_CURRENCY;
  const currency = selectedCurrency ?? defaultCurrency;
  const defaultWeeklyHours = getDefaultWeeklyHours(contractType, country);
  const { form, preview } = useProfileForm(
    {
      payPeriod: 'month',
      weeklyHours: defaultWeeklyHours,
      hoursPerDay: DEFAULT_HOURS_PER_DAY,
    },
    currency,
  );
  const prefilledHoursText = useRef(form.getValues('weeklyHours'));

  function preparePayStep() {
    if (form.getValues('weeklyHours') === prefilledHoursText.current) {
      prefilledHoursText.current = formatNumberInput(defaultWeeklyHours);
      form.setValue('weeklyHours', prefilledHoursText.current);
    }
  }

  function saveProfile(): Promise<void> {
    return runAction(
      form.handleSubmit(values => {
        Keyboard.dismiss();
        return createProfile({ ...values, ...locale, currency, contractType });
      }),
    );
  }

  return {
    control: form.control,
    preview,
    country: locale.country,
    contractType,
    selectContractType,
    currency,
    selectCurrency,
    defaultCurrency,
    defaultWeeklyHours,
    preparePayStep,
    saveProfile,
  };
}
