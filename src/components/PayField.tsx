import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PAY_PERIODS } from '../domain/profile/Profile';
import type { ProfileFormControl } from '../hooks/useProfileForm';
import { ChipGroup } from '../ui/ChipGroup';
import { Stack } from '../ui/Stack';
import { AmountField } from './AmountField';

interface PayFieldProps {
  control: ProfileFormControl;
  currency: string;
  /** Shown after the amount, such as a currency selector. */
  trailing?: ReactNode;
}

/** The net pay and the period that it covers. */
export function PayField({ control, currency, trailing }: PayFieldProps) {
  const { t } = useTranslation();
  const { field: periodField } = useController({
    control,
    name: 'payPeriod',
    rules: { deps: 'payAmount' },
  });

  return (
    <Stack gap="sm">
      <ChipGroup
        hasEqualWidths
        label={t('settings.pay.period')}
        options={PAY_PERIODS.map(period => ({
          value: period,
          label: t(`settings.pay.periods.${period}`),
        }))}
        selectedValue={periodField.value}
        onSelect={periodField.onChange}
      />
      <AmountField
        control={control}
        name="payAmount"
        label={t(`settings.pay.labels.${periodField.value}`)}
        variant="displaySmall"
        currency={currency}
        trailing={trailing}
      />
    </Stack>
  );
}
