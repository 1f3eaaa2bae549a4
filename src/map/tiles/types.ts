export type TileSetName = 'streets' | 'boundary';

/** An XYZ tile address in Web Mercator. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** The boundary map's district fills. Neighboring districts are in different layers. */
export const DISTRICT_LAYERS = [
  'district0',
  'district1',
  'district2',
  'district3',
  'district4',
  'district5',
] as const;

export type TileLayerName =
  | 'unmappedLand'
  | 'land'
  | (typeof DISTRICT_LAYERS)[number]
  | 'forest'
  | 'green'
  | 'water'
  | 'waterway'
  | 'building'
  | 'serviceRoad'
  | 'minorRoad'
  | 'secondaryRoad'
  | 'primaryRoad'
  | 'highway'
  | 'railway'
  | 'dongBorder'
  | 'districtBorder'
  | 'provinceBorder';

export type TileLabelKind =
  'province' | 'city' | 'district' | 'island' | 'station' | 'dong' | 'village' | 'road';

export interface TileLabel {
  kind: TileLabelKind;
  text: string;
  lat: number;
  lng: number;
  /** The lowest camera zoom that shows the label. */
  minZoom: number;
  /** Clockwise rotation in degrees, for a label that follows a road. */
  angle?: number;
}

/** The content of the file `<zoom>/<x>/<y>.json`. */
export interface Tile {
  /** The tile's width in path units. */
  extent: number;
  /** One SVG path per layer. */
  layers: Partial<Record<TileLayerName, string>>;
  subwayLines: {color: string; path: string}[];
  labels: TileLabel[];
}

/** The content of the file `manifest.json`. */
export interface TileManifest {
  name: TileSetName;
  /** `<zoom>/<x>/<y>` of every tile in the set. */
  tileKeys: string[];
}

export interface TileSource {
  loadManifest(): Promise<TileManifest>;
  /** `tileKey` is one of the manifest's `tileKeys`. */
  loadTile(tileKey: string): Promise<Tile>;
}
