import type {Ref} from 'react';

import type {Bounds, Coordinate, Precision, ProjectType, Subtype} from '@/domain/types';

/** The center of the map. The world is `256 * 2 ** zoom` points wide; zoom runs from 6 to 17. */
export interface Camera extends Coordinate {
  zoom: number;
}

export interface MapViewport {
  camera: Camera;
  bounds: Bounds;
}

/** Distances in points from the edges of the map. */
export interface EdgePadding {
  top?: number;
  right?: number;
  bottom?: number;
  left?: number;
}

export type PlottedPrecision = Exclude<Precision, 'unknown'>;

interface MarkerBase {
  /** Unique among the markers of one kind. The marker's testID is `map-${kind}-${id}`. */
  id: string;
  coordinate: Coordinate;
  /** Defaults to `label`. A marker that has neither is hidden from screen readers. */
  accessibilityLabel?: string;
}

/** A pin with the subtype icon: solid when exact, hollow when approximate. */
export interface ProjectMarker extends MarkerBase {
  kind: 'project';
  type: ProjectType;
  subtype: Subtype;
  precision: PlottedPrecision;
  label?: string;
  isSelected?: boolean;
}

/** A ring segmented by type, around the total count. */
export interface ClusterMarker extends MarkerBase {
  kind: 'cluster';
  counts: Record<ProjectType, number>;
}

/** A white label with a building icon. It is omitted where it would cover another symbol. */
export interface ComplexMarker extends MarkerBase {
  kind: 'complex';
  label: string;
  /** The site is so wide that its label can move aside for another symbol at any zoom. */
  isLarge?: boolean;
}

/** A station or interchange. A press on it reports the line whose ID is `lineId`. */
export interface LineNodeMarker extends MarkerBase {
  kind: 'station' | 'interchange';
  lineId: string;
  precision: PlottedPrecision;
  label?: string;
}

export interface HomeMarker extends MarkerBase {
  kind: 'home';
  label?: string;
}

export interface UserPositionMarker extends MarkerBase {
  kind: 'user';
}

/** The result of an address search. */
export interface AddressMarker extends MarkerBase {
  kind: 'address';
  label?: string;
}

/** A project on a small map. */
export interface DotMarker extends MarkerBase {
  kind: 'dot';
  type: ProjectType;
  precision: PlottedPrecision;
}

/** The complex at the center of a small map. */
export interface CenterMarker extends MarkerBase {
  kind: 'center';
}

export type MapMarker =
  | ProjectMarker
  | ClusterMarker
  | ComplexMarker
  | LineNodeMarker
  | HomeMarker
  | UserPositionMarker
  | AddressMarker
  | DotMarker
  | CenterMarker;

export interface MapLineSection {
  coordinates: readonly Coordinate[];
  isDashed: boolean;
}

export interface MapLine {
  /** The testID of the line's label is `map-line-${id}`. */
  id: string;
  sections: readonly MapLineSection[];
  label?: string;
}

interface CircleBase {
  /** The circle's testID is `map-${kind}-${id}`. */
  id: string;
  center: Coordinate;
  radiusM: number;
}

/** The shaded area of an approximate location. */
export interface AreaCircle extends CircleBase {
  kind: 'area';
  type: ProjectType;
}

/** An unfilled distance ring. */
export interface RingCircle extends CircleBase {
  kind: 'ring';
  isDashed?: boolean;
  label?: string;
}

export type MapCircle = AreaCircle | RingCircle;

/** What a press hit. `markers` and `lines` are never empty, and start with the nearest. */
export type MapPress =
  | {target: 'markers'; markers: MapMarker[]}
  | {target: 'lines'; lines: MapLine[]}
  | {target: 'background'; coordinate: Coordinate};

/** Camera moves. They are animated unless the user has asked for reduced motion. */
export interface MapViewHandle {
  /** Centers `target` in the area inside `padding`. Without `zoom`, the zoom is unchanged. */
  moveTo(target: Coordinate & {zoom?: number}, padding?: EdgePadding): void;
  /** Shows all of `bounds` inside `padding`, at zoom 16 or lower. */
  fitBounds(bounds: Bounds, padding?: EdgePadding): void;
}

/** The map fills its parent. Memoize the arrays: a new array repeats label placement. */
interface MapViewBaseProps {
  /** Within one kind, an earlier marker has priority when symbols or labels collide. */
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  circles?: readonly MapCircle[];
  accessibilityLabel?: string;
  testID?: string;
}

export interface InteractiveMapViewProps extends MapViewBaseProps {
  mode: 'interactive';
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  onPress?: (press: MapPress) => void;
  /** Called after the first layout and whenever the camera comes to rest. */
  onCameraChange?: (viewport: MapViewport) => void;
}

/** A small map that ignores touches, so it can sit in a ScrollView or a Pressable. */
export interface StaticMapViewProps extends MapViewBaseProps {
  mode: 'static';
  bounds: Bounds;
  padding?: EdgePadding;
}

export type MapViewProps = InteractiveMapViewProps | StaticMapViewProps;
