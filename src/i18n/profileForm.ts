import { z } from 'zod';
import { areFixedCostsBelowSalary } from '../domain/profile/areFixedCostsBelowSalary';
import { calculateMonthlySalary } from '../domain/profile/calculateHourlyRate';
import {
  HOURS_PER_DAY_RANGE,
  PAY_PERIODS,
  WEEKLY_HOURS_RANGE,
  type Profile,
  type WorkSchedule,
} from '../domain/profile/Profile';
import type { Formatter } from './createFormatter';
import {
  createAmountSchema,
  createHoursSchema,
  createOptionalAmountSchema,
} from './fieldSchemas';

type ProfileSchema = ReturnType<typeof createProfileSchema>;
export type ProfileFormInput = z.input<ProfileSchema>;
export type ProfileFormOutput = z.output<ProfileSchema>;
export type InitialProfileValues = WorkSchedule &
  Pick<Profile, 'payPeriod' | 'monthlyFixedCosts'> & { payAmount?: number };

/** The fields that can make the fixed costs reach the salary. */
export type FixedCostsErrorField =
  'payAmount' | 'weeklyHours' | 'monthlyFixedCosts';

export function getFixedCostsError(
  { t, formatMoney }: Formatter,
  currency: string,
  values: Pick<
    Profile,
    'payAmount' | 'payPeriod' | 'weeklyHours' | 'monthlyFixedCosts'
  >,
): string | undefined {
  return areFixedCostsBelowSalary(values)
    ? undefined
    : t('settings.fixedCosts.tooHigh', {
        bills: formatMoney(values.monthlyFixedCosts ?? 0, currency),
        salary: formatMoney(calculateMonthlySalary(values), currency),
      });
}

/** The rules of every form that edits pay, hours or fixed costs. A form shows only some of the fields. */
export function createProfileSchema(
  formatter: Formatter,
  currency: string,
  fixedCostsErrorField: FixedCostsErrorField = 'monthlyFixedCosts',
) {
  return z
    .object({
      payAmount: createAmountSchema(formatter, currency),
      payPeriod: z.enum(PAY_PERIODS),
      weeklyHours: createHoursSchema(formatter, WEEKLY_HOURS_RANGE),
      hoursPerDay: createHoursSchema(formatter, HOURS_PER_DAY_RANGE),
      monthlyFixedCosts: createOptionalAmountSchema(formatter, currency),
    })
    .superRefine((values, context) => {
      const message = getFixedCostsError(formatter, currency, values);
      if (message) {
        context.addIssue({
          code: 'custom',
          message,
          path: [fixedCostsErrorField],
        });
      }
    });
}

/** An absent amount gives an empty field. */
export function toProfileFormInput(
  { formatAmountInput, formatNumberInput }: Formatter,
  currency: string,
  values: InitialProfileValues,
): ProfileFormInput {
  function formatAmount(amount: number | undefined): string {
    return amount === undefined ? '' : formatAmountInput(amount, currency);
  }

  return {
    payAmount: formatAmount(values.payAmount),
    payPeriod: values.payPeriod,
    weeklyHours: formatNumberInput(values.weeklyHours),
    hoursPerDay: formatNumberInput(values.hoursPerDay),
    monthlyFixedCosts: formatAmount(values.monthlyFixedCosts),
  };
}
