export interface Suggestion<Value> {
  value: Value;
  /** False when the user had replaced the previous default, so accepting needs an explicit choice. */
  isPreselected: boolean;
}

/** Returns `undefined` when the default is unchanged or already in use. */
export function suggestNewDefault<Value>({
  currentValue,
  previousDefault,
  nextDefault,
}: {
  currentValue: Value;
  previousDefault: Value | undefined;
  nextDefault: Value | undefined;
}): Suggestion<Value> | undefined {
  if (
    nextDefault === undefined ||
    nextDefault === previousDefault ||
    nextDefault === currentValue
  ) {
    return undefined;
  }
  return {
    value: nextDefault,
    isPreselected: currentValue === previousDefault,
  };
}
