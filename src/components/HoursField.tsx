import { useController } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import {
  HOURS_PER_DAY_RANGE,
  WEEKLY_HOURS_RANGE,
} from '../domain/profile/Profile';
import { stepHours } from '../domain/profile/stepHours';
import type { ProfileFormControl } from '../hooks/useProfileForm';
import { createHoursSchema } from '../i18n/fieldSchemas';
import { useFormatter } from '../i18n/useFormatter';
import { Stepper } from '../ui/Stepper';

const STEPPER_OPTIONS = {
  weeklyHours: { range: WEEKLY_HOURS_RANGE, step: 1 },
  hoursPerDay: { range: HOURS_PER_DAY_RANGE, step: 0.5 },
};

interface HoursFieldProps {
  control: ProfileFormControl;
  name: keyof typeof STEPPER_OPTIONS;
  /** Shown as a hint. A step from invalid text goes to this value. */
  defaultHours: number;
}

export function HoursField({ control, name, defaultHours }: HoursFieldProps) {
  const formatter = useFormatter();
  const { t, formatNumberInput } = formatter;
  const { field, fieldState } = useController({ control, name });
  const { range, step } = STEPPER_OPTIONS[name];
  const label = t(`settings.${name}.title`);

  function applyStep(signedStep: number) {
    const hours = createHoursSchema(formatter, range).safeParse(
      field.value,
    ).data;
    const text = formatNumberInput(
      hours ? stepHours(hours, signedStep, range) : defaultHours,
    );
    field.onChange(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  return (
    <Stepper
      ref={field.ref}
      label={label}
      hint={t('settings.usualHours', { hours: defaultHours })}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onDecrement={() => applyStep(-step)}
      onIncrement={() => applyStep(step)}
      decrementLabel={`${t('common.decrease')}, ${label}`}
      incrementLabel={`${t('common.increase')}, ${label}`}
    />
  );
}
