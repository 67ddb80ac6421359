import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useUnsavedChanges } from '../../components/FormSheet';
import { getMinorUnits } from '../../data/currencies';
import { convertBundledPrice } from '../../data/rateSnapshot';
import { roundToFractionDigits } from '../../domain/amount/roundToFractionDigits';
import { getGoalProgress } from '../../domain/goal/getGoalProgress';
import { useActionRunner } from '../../hooks/useActionRunner';
import {
  useAppActions,
  useAppStore,
  useProfile,
} from '../../hooks/useAppStore';
import {
  createAmountSchema,
  createOptionalAmountSchema,
} from '../../i18n/fieldSchemas';
import {
  createProfileSchema,
  toProfileFormInput,
} from '../../i18n/profileForm';
import { useFormatter } from '../../i18n/useFormatter';
import type { ProfileChanges } from './useProfileChange';

/** The form for every stored amount in the currency of `changes`. It saves them and `changes` in one write. */
export function useCurrencyAmountsForm(
  changes: ProfileChanges,
  onSaved: () => void,
) {
  const formatter = useFormatter();
  const profile = useProfile();
  const goal = useAppStore(state => state.savingsGoal);
  const rateCache = useAppStore(state => state.rateCache);
  const { updateProfile } = useAppActions();
  const runAction = useActionRunner();
  const nextProfile = { ...profile, ...changes };
  const { currency } = nextProfile;
  const minorUnits = getMinorUnits(currency);
  const goalSavedAmount = goal ? getGoalProgress(goal).savedAmount : 0;

  // The user reviews each amount, so the bundled rates are good enough when there is no cache.
  function convertAmount(amount: number, sourceCurrency: string) {
    return convertBundledPrice(
      { amount, currency: sourceCurrency },
      currency,
      rateCache,
    );
  }

  function getInitialText(
    amount: number | undefined,
    sourceCurrency = profile.currency,
  ): string {
    if (!amount) {
      return '';
    }
    const smallestAmount = 10 ** -minorUnits;
    const roundedAmount = roundToFractionDigits(
      convertAmount(amount, sourceCurrency).amount,
      minorUnits,
    );
    return formatter.formatAmountInput(
      Math.max(roundedAmount, smallestAmount),
      currency,
    );
  }

  const requiredAmount = createAmountSchema(formatter, currency);
  const optionalAmount = createOptionalAmountSchema(formatter, currency);
  const goalSchema = z.object({
    targetAmount: goal ? requiredAmount : optionalAmount,
    // A saved amount of 0 would delete the goal's contributions.
    savedAmount: goalSavedAmount > 0 ? requiredAmount : optionalAmount,
  });
  const form = useForm({
    resolver: zodResolver(
      createProfileSchema(formatter, currency).and(goalSchema),
    ),
    defaultValues: {
      ...toProfileFormInput(formatter, currency, nextProfile),
      payAmount: getInitialText(profile.payAmount),
      monthlyFixedCosts: getInitialText(profile.monthlyFixedCosts),
      targetAmount: getInitialText(goal?.targetAmount, goal?.currency),
      savedAmount: getInitialText(goalSavedAmount, goal?.currency),
    },
  });
  useUnsavedChanges(form.formState.isDirty);

  const submitForm = form.handleSubmit(
    ({ targetAmount, savedAmount = 0, ...values }) => {
      const goalAmounts = targetAmount
        ? { targetAmount, savedAmount, minorUnits }
        : undefined;
      return runAction(() =>
        updateProfile({ ...changes, ...values }, goalAmounts).then(onSaved),
      );
    },
  );

  return {
    control: form.control,
    currency,
    rateDate: convertAmount(1, profile.currency).rateDate,
    goal,
    goalSavedAmount,
    submitForm,
  };
}
