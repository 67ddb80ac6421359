import type { TFunction } from 'i18next';
import { roundToFractionDigits } from '../../domain/amount/roundToFractionDigits';
import type { WorkSchedule } from '../../domain/profile/Profile';
import { MINUTES_PER_HOUR } from '../../domain/workTime/calculateWorkMinutes';
import {
  toWorkTime,
  type WorkTime,
  type WorkTimeUnit,
} from '../../domain/workTime/WorkTime';

const SECONDS_PER_MINUTE = 60;
const APPROXIMATION_SIGN = '≈';

export interface WorkTimeParts {
  /** "≈" for years, "<" for under a minute, otherwise empty. */
  sign: string;
  numberText: string;
  unitLabel: string;
}

function toMinutesOrHours(minutes: number): {
  unit: 'minutes' | 'hours';
  value: number;
} {
  const wholeMinutes = Math.round(minutes);
  return minutes !== 0 && wholeMinutes < MINUTES_PER_HOUR
    ? { unit: 'minutes', value: wholeMinutes }
    : {
        unit: 'hours',
        value: roundToFractionDigits(minutes / MINUTES_PER_HOUR, 1),
      };
}

export function createDurationFormatter(
  t: TFunction,
  formatNumber: (value: number) => string,
) {
  function formatQuantity({ unit, value }: WorkTime): string {
    return unit === 'minutes' && value === 0
      ? t('units.underMinute')
      : t(`units.quantity.${unit}`, { count: value });
  }

  /** Returns "under a minute", "12 minutes", "4.3 hours", "1.1 workdays" or "≈ 5.8 years". */
  function formatWorkTime(minutes: number, schedule: WorkSchedule): string {
    const workTime = toWorkTime(minutes, schedule);
    const quantity = formatQuantity(workTime);
    return workTime.unit === 'years'
      ? t('units.approximationPrefix') + quantity
      : quantity;
  }

  /**
   * Returns the label to show beside the digits of `value`, which must be rounded as displayed.
   * It is never an Arabic dual, since that form already means "two".
   */
  function getUnitLabel(unit: WorkTimeUnit, value: number): string {
    return t(`units.label.${unit}`, { count: value });
  }

  function getWorkTimeParts(
    minutes: number,
    schedule: WorkSchedule,
  ): WorkTimeParts {
    const { unit, value } = toWorkTime(minutes, schedule);
    if (value === 0) {
      return {
        sign: '<',
        numberText: formatNumber(1),
        unitLabel: getUnitLabel(unit, 1),
      };
    }
    return {
      sign: unit === 'years' ? APPROXIMATION_SIGN : '',
      numberText: formatNumber(value),
      unitLabel: getUnitLabel(unit, value),
    };
  }

  /** Returns "8.7 hours", minutes when under an hour, and "0 hours" for exactly 0. */
  function formatHours(minutes: number): string {
    return formatQuantity(toMinutesOrHours(minutes));
  }

  /** Returns "20 s", "12 min" or "9.4 h". */
  function formatShortDuration(minutes: number): string {
    const seconds = Math.round(minutes * SECONDS_PER_MINUTE);
    if (minutes > 0 && seconds < SECONDS_PER_MINUTE) {
      return seconds === 0
        ? `<${t('units.short.seconds', { value: 1 })}`
        : t('units.short.seconds', { value: seconds });
    }
    const { unit, value } = toMinutesOrHours(minutes);
    return t(`units.short.${unit}`, { value });
  }

  /** Returns "4 h 20 min", without a part that is 0. */
  function formatHoursAndMinutes(totalMinutes: number): string {
    const wholeMinutes = Math.round(totalMinutes);
    const hours = Math.floor(wholeMinutes / MINUTES_PER_HOUR);
    const minutes = wholeMinutes % MINUTES_PER_HOUR;
    return hours === 0 || minutes === 0
      ? formatShortDuration(totalMinutes)
      : t('units.short.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatWorkTime,
    getWorkTimeParts,
    getUnitLabel,
    formatHours,
    formatHoursAndMinutes,
    formatShortDuration,
  };
}
