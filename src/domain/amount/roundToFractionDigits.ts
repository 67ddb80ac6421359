export function roundToFractionDigits(
  value: number,
  fractionDigits: number,
): number {
  const scale = 10 ** fractionDigits;
  return Math.round(value * scale) / scale;
}
