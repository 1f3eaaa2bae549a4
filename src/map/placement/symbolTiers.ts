import {containsCoordinate} from '@/domain/bounds';

import type {MapLayout} from '../camera/mapLayout';
import {getVisibleBounds, getZoom} from '../camera/projection';
import type {Polyline} from '../overlays/projectLines';
import type {MapSymbol} from '../symbols/types';
import {isLabelVisible} from '../tiles/labelZooms';
import type {TileLabel, TileLabelKind} from '../tiles/types';
import type {ComplexMarker, MapCircle, MapMarker} from '../types';
import {createLineLabelSymbols, getBaseLabelSymbols, getRingLabelSymbols} from './labelSymbols';
import {
  getCaptionSymbols,
  getComplexSymbols,
  getMarkerSymbol,
  getOffsetComplexSymbols,
} from './markerSymbols';

/** From this zoom every complex that fits is shown. Below it they leave room for the base map. */
const DENSE_COMPLEX_ZOOM = 15.5;
const SPARSE_COMPLEX_SPACING = 32;

const BASE_LABEL_PRIORITY: TileLabelKind[] = [
  'island',
  'province',
  'city',
  'district',
  'station',
  'dong',
  'village',
  'road',
];

export interface PlacementInput {
  markers: readonly MapMarker[];
  polylines: readonly Polyline[];
  circles: readonly MapCircle[];
  tileLabels: readonly TileLabel[];
}

export interface SymbolTier {
  symbols: MapSymbol[];
  /** What hides a symbol that overlaps it. Shapes are lines and dots. */
  avoids: 'nothing' | 'symbols' | 'symbolsAndShapes';
  /** The free space that each symbol needs around it, in points. */
  spacing?: number;
  /** The distance between two symbols of this tier, in points. */
  peerSpacing?: number;
}

/** Returns the candidate symbols inside the layout's margin, in descending priority. */
export function createSymbolTiers(input: PlacementInput, layout: MapLayout): SymbolTier[] {
  const zoom = getZoom(layout.camera.resolution);
  const bounds = getVisibleBounds(layout.camera, layout.size, layout.margin);
  const allMarkers = input.markers.filter(marker => containsCoordinate(bounds, marker.coordinate));
  // Most markers are complexes, so the selections below leave them out.
  const complexes = allMarkers.filter(marker => marker.kind === 'complex');
  const markers = allMarkers.filter(marker => marker.kind !== 'complex');
  const tileLabels = input.tileLabels.filter(
    label => isLabelVisible(label, zoom) && containsCoordinate(bounds, label),
  );
  const selectMarkers = (...kinds: MapMarker['kind'][]): MapMarker[] =>
    kinds.flatMap(kind => markers.filter(marker => marker.kind === kind));

  const selection = markers.filter(
    marker => marker.kind === 'address' || (marker.kind === 'project' && marker.isSelected),
  );
  const selectionCaptions = selection.flatMap(getCaptionSymbols);
  const pins = [...selection, ...selectMarkers('center', 'cluster', 'user', 'home', 'project')];
  const lineNodes = selectMarkers('station', 'interchange');

  return [
    {symbols: pins.map(getMarkerSymbol), avoids: 'nothing'},
    {symbols: selectionCaptions, avoids: 'symbols'},
    {symbols: lineNodes.map(getMarkerSymbol), avoids: 'symbols'},
    {symbols: pins.flatMap(getCaptionSymbols), avoids: 'symbols'},
    {
      symbols: input.polylines.flatMap(polyline => createLineLabelSymbols(polyline, layout)),
      avoids: 'symbols',
      spacing: 4,
    },
    {symbols: lineNodes.flatMap(getCaptionSymbols), avoids: 'symbolsAndShapes'},
    {symbols: input.circles.flatMap(getRingLabelSymbols), avoids: 'symbols'},
    ...createComplexTiers(complexes, zoom),
    ...BASE_LABEL_PRIORITY.map((kind): SymbolTier => ({
      symbols: tileLabels.filter(label => label.kind === kind).flatMap(getBaseLabelSymbols),
      avoids: 'symbolsAndShapes',
      spacing: kind === 'dong' || kind === 'road' ? 10 : 2,
    })),
  ];
}

function createComplexTiers(complexes: ComplexMarker[], zoom: number): SymbolTier[] {
  const symbols = complexes.flatMap(getComplexSymbols);
  if (zoom < DENSE_COMPLEX_ZOOM) {
    return [{symbols, avoids: 'symbols', spacing: 2, peerSpacing: SPARSE_COMPLEX_SPACING}];
  }
  return [
    {symbols, avoids: 'symbols', spacing: 2},
    {symbols: complexes.flatMap(getOffsetComplexSymbols), avoids: 'symbols', spacing: 2},
  ];
}
