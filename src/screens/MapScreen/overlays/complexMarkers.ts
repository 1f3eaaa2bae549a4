import {containsCoordinate} from '@/domain/bounds';
import {shortenComplexName} from '@/domain/mapLabels';
import type {Bounds, ComplexMarker as ComplexRecord} from '@/domain/types';
import {memoizeByIdentity} from '@/map/memoizeByIdentity';
import type {ComplexMarker} from '@/map/types';

const MIN_LARGE_HOUSEHOLD_COUNT = 2000;

const getComplexMarker = memoizeByIdentity(
  ({id, name, lat, lng, households}: ComplexRecord): ComplexMarker => ({
    kind: 'complex',
    id,
    coordinate: {lat, lng},
    label: shortenComplexName(name),
    accessibilityLabel: name,
    isLarge: (households ?? 0) >= MIN_LARGE_HOUSEHOLD_COUNT,
  }),
);

/** Returns `selectedComplex`, then the other `complexes` in `area`, largest first. */
export function createComplexMarkers(
  complexes: ComplexRecord[],
  area: Bounds,
  selectedComplex?: ComplexRecord,
): ComplexMarker[] {
  const otherComplexes = complexes
    .filter(complex => complex !== selectedComplex && containsCoordinate(area, complex))
    .sort((first, second) => (second.households ?? 0) - (first.households ?? 0));
  return (selectedComplex ? [selectedComplex, ...otherComplexes] : otherComplexes).map(
    getComplexMarker,
  );
}
