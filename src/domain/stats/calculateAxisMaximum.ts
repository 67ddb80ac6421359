import { MINUTES_PER_HOUR } from '../workTime/calculateWorkMinutes';

const STEP_MULTIPLIERS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const OUTLIER_RATIO = 5;
/** With fewer values than this, no value is typical enough to make another an outlier. */
const MIN_VALUE_COUNT_FOR_OUTLIER = 4;

/** Returns the next whole number of the series 1, 2, … 8, 10, 15, 20, 25, 30, 40, … */
function roundUpStep(step: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(step));
  const multiplier =
    STEP_MULTIPLIERS.find(candidate => candidate * magnitude >= step) ?? 10;
  return Math.ceil(multiplier * magnitude);
}

/**
 * Returns the top of a chart's axis in minutes. It and its half are round numbers of minutes or
 * hours. A single outlier stays above it, since it would flatten every other value.
 */
export function calculateAxisMaximum(minuteValues: readonly number[]): number {
  const values = minuteValues
    .filter(value => value > 0)
    .sort((first, second) => second - first);
  const [largest = MINUTES_PER_HOUR, secondLargest = 0] = values;
  const hasOutlier =
    values.length >= MIN_VALUE_COUNT_FOR_OUTLIER &&
    largest > secondLargest * OUTLIER_RATIO;
  const maxMinutes = hasOutlier ? secondLargest : largest;
  const unitMinutes = maxMinutes > MINUTES_PER_HOUR ? MINUTES_PER_HOUR : 1;
  return 2 * roundUpStep(maxMinutes / unitMinutes / 2) * unitMinutes;
}
