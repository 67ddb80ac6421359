import type { Calculation } from '../../../domain/calculation/Calculation';
import { calculateMinutesPerUse } from '../../../domain/calculation/perspective';
import { MINUTES_PER_HOUR } from '../../../domain/workTime/calculateWorkMinutes';
import type { Formatter } from '../../../i18n/createFormatter';

/** Returns "20 s a use", "5 min a use" or "1.2 workdays a use". Undefined without `expectedUseCount`. */
export function formatTimePerUse(
  calculation: Calculation,
  { t, formatShortDuration, formatWorkTime }: Formatter,
): string | undefined {
  const minutes = calculateMinutesPerUse(calculation);
  if (minutes === undefined) {
    return undefined;
  }
  return t('decision.uses.perUse', {
    time:
      minutes < MINUTES_PER_HOUR
        ? formatShortDuration(minutes)
        : formatWorkTime(minutes, calculation.profileSnapshot),
  });
}
