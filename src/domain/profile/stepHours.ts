/**
 * Returns the next multiple of `step` after `hours`, within `range`. A negative `step` gives the
 * previous multiple, so 37.5 steps to 38 or to 37.
 */
export function stepHours(
  hours: number,
  step: number,
  range: { min: number; max: number },
): number {
  const steppedHours = (Math.floor(hours / step) + 1) * step;
  return Math.min(Math.max(steppedHours, range.min), range.max);
}
