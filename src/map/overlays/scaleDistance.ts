const LEADING_DIGITS = [5, 2, 1];

/** Returns the longest distance of 1, 2 or 5 times a power of ten that is at most `maxDistanceM`. */
export function selectScaleDistance(maxDistanceM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxDistanceM));
  return magnitude * (LEADING_DIGITS.find(digit => digit * magnitude <= maxDistanceM) ?? 1);
}
