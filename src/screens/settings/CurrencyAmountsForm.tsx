import { AmountField } from '../../components/AmountField';
import { useProfile } from '../../hooks/useAppStore';
import { useFormatter } from '../../i18n/useFormatter';
import { Button } from '../../ui/Button';
import { SectionHeader } from '../../ui/SectionHeader';
import { SheetFooter } from '../../ui/SheetFooter';
import { Text } from '../../ui/Text';
import { useCurrencyAmountsForm } from './useCurrencyAmountsForm';
import type { ProfileChanges } from './useProfileChange';

interface CurrencyAmountsFormProps {
  changes: ProfileChanges;
  onSaved: () => void;
}

export function CurrencyAmountsForm({
  changes,
  onSaved,
}: CurrencyAmountsFormProps) {
  const { t, formatDate, formatMoney } = useFormatter();
  const profile = useProfile();
  const { control, currency, rateDate, goal, goalSavedAmount, submitForm } =
    useCurrencyAmountsForm(changes, onSaved);
  const fieldProps = {
    control,
    currency,
    variant: 'numericValue',
    selectTextOnFocus: true,
  } as const;

  function formatCurrentAmount(
    amount: number,
    currentCurrency: string,
  ): string {
    return t('settings.currentValue', {
      value: formatMoney(amount, currentCurrency),
    });
  }

  return (
    <>
      {rateDate ? (
        <Text color="textSecondary">
          {t('settings.currency.message', {
            date: formatDate(rateDate, 'dayMonthYear'),
          })}
        </Text>
      ) : null}
      <AmountField
        {...fieldProps}
        name="payAmount"
        dependentField="monthlyFixedCosts"
        label={t(`settings.pay.labels.${profile.payPeriod}`)}
        hint={formatCurrentAmount(profile.payAmount, profile.currency)}
      />
      {profile.monthlyFixedCosts !== undefined && (
        <AmountField
          {...fieldProps}
          name="monthlyFixedCosts"
          label={t('settings.fixedCosts.title')}
          hint={formatCurrentAmount(
            profile.monthlyFixedCosts,
            profile.currency,
          )}
        />
      )}
      {goal && (
        <>
          <SectionHeader title={goal.name} />
          <AmountField
            {...fieldProps}
            name="targetAmount"
            label={t('settings.currency.goalTarget')}
            hint={formatCurrentAmount(goal.targetAmount, goal.currency)}
          />
          {goalSavedAmount > 0 && (
            <AmountField
              {...fieldProps}
              name="savedAmount"
              label={t('settings.currency.goalSaved')}
              hint={formatCurrentAmount(goalSavedAmount, goal.currency)}
            />
          )}
        </>
      )}
      <SheetFooter>
        <Button label={t('common.save')} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
