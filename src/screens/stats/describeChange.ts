import type { Formatter } from '../../i18n/createFormatter';
import type { Tone } from '../../ui/tones';

const MIN_CHANGE_FRACTION = 0.01;
/** From 1,000% up, the difference in hours says more than the percentage. */
const MAX_CHANGE_FRACTION = 10;

/** Returns the badge that compares two totals, or `undefined` when `baselineMinutes` is 0. */
export function describeChange(
  minutes: number,
  baselineMinutes: number,
  { t, formatPercent, formatShortDuration }: Formatter,
): { label: string; tone: Tone } | undefined {
  if (baselineMinutes === 0) {
    return undefined;
  }
  const difference = Math.abs(minutes - baselineMinutes);
  const fraction = difference / baselineMinutes;
  if (fraction < MIN_CHANGE_FRACTION) {
    return { label: t('stats.change.same'), tone: 'neutral' };
  }
  const value =
    fraction < MAX_CHANGE_FRACTION
      ? formatPercent(fraction)
      : formatShortDuration(difference);
  return minutes < baselineMinutes
    ? { label: t('stats.change.less', { value }), tone: 'success' }
    : { label: t('stats.change.more', { value }), tone: 'neutral' };
}
