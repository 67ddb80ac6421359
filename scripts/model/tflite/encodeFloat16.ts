const MAX_MAGNITUDE = 65504;
const MIN_NORMAL_EXPONENT = -14;
const MANTISSA_STEP_COUNT = 1024;
const SIGN_BIT = 0x8000;

/** Returns the bits of the IEEE 754 half-precision number nearest to `value`. */
export function encodeFloat16(value: number): number {
  const magnitude = Math.abs(value);
  if (Number.isNaN(value) || magnitude > MAX_MAGNITUDE) {
    throw new RangeError(`value must be in the float16 range, got ${value}`);
  }
  const exponent = Math.max(
    Math.floor(Math.log2(magnitude)),
    MIN_NORMAL_EXPONENT,
  );
  // The leading 1 of a normal number carries into the exponent field; a subnormal has none.
  const significand = Math.round(
    (magnitude / 2 ** exponent) * MANTISSA_STEP_COUNT,
  );
  return (
    (value < 0 ? SIGN_BIT : 0) +
    (exponent - MIN_NORMAL_EXPONENT) * MANTISSA_STEP_COUNT +
    significand
  );
}
