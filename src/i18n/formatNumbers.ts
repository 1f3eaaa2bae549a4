import type {Precision} from '@/domain/types';

// Korean and English write numbers alike.
const numberFormat = new Intl.NumberFormat('en-US', {maximumFractionDigits: 1});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Rounds to 0.1 km, and prefixes ≈ when the distance is measured to an approximate location. */
export function formatDistance(distanceM: number, precision: Precision): string {
  const kilometers = (Math.round(distanceM / 100) / 10).toFixed(1);
  return `${precision === 'approximate' ? '≈' : ''}${kilometers} km`;
}

export function formatRadius(radiusM: number): string {
  return radiusM < 1000 ? `${radiusM} m` : `${formatNumber(radiusM / 1000)} km`;
}
