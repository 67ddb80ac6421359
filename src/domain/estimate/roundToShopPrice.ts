/** From this significand on, the second digit is 0 or 5. */
const COARSE_STEP_SIGNIFICAND = 3;

/**
 * Rounds to the nearest of 10, 11, … 29, 30, 35, … 95 times a power of ten, which reads as a
 * price tag at any magnitude: 3.50 EUR, 450 JPY, 180,000 VND. The result is a whole number of
 * minor units and at least one. Rounding never reverses the order of two amounts.
 */
export function roundToShopPrice(amount: number, minorUnits: number): number {
  if (!Number.isFinite(amount) || amount <= 0) {
    throw new RangeError(
      `amount must be finite and greater than 0, got ${amount}`,
    );
  }
  const minorUnitsPerMajor = 10 ** minorUnits;
  const minorAmount = amount * minorUnitsPerMajor;
  const step = getRoundingStep(minorAmount);
  const stepCount = Math.max(1, Math.round(minorAmount / step));
  return (stepCount * step) / minorUnitsPerMajor;
}

function getRoundingStep(minorAmount: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minorAmount));
  const isCoarse = minorAmount >= COARSE_STEP_SIGNIFICAND * magnitude;
  return Math.max(1, isCoarse ? magnitude / 2 : magnitude / 10);
}
