import type {PMTiles} from 'pmtiles';

import {getChildren} from '@/map/tiles/tileAddress';
import type {TileAddress} from '@/map/tiles/types';

import {type Boundaries, createBorderFeature, createLandFeatures} from './boundaries';
import {encodeTile, type TilePrecision} from './encodeTile';
import {FeatureIndex} from './featureIndex';
import {LabelIndex, selectTileLabels} from './labelIndex';
import {decodeSourceFeatures, selectStreetFeatures} from './openMapTiles';
import {createRegionLabels} from './regionLabels';
import {ROOT_TILES} from './rootTiles';
import {SCHEMATIC_LAND} from './schematicLand';
import {
  loadStationLabels,
  loadSubwayLines,
  openStreetArchive,
  type StreetPaths,
} from './streetInputs';
import {createRoadLabels, createVillageLabels} from './streetLabels';
import type {BuiltTile} from './types';

/** Tiles cover all land up to this zoom, and above it only what the archive covers. */
const NATIONWIDE_ZOOM = 12;
const MAX_TILE_ZOOM = 14;
const DISTRICT_BORDER_MIN_ZOOM = 9;
const SUBWAY_MIN_ZOOM = 12;

interface ArchiveTile {
  address: TileAddress;
  /** The vector tile, if the archive has one at `address`. */
  data?: ArrayBuffer;
}

export async function* buildStreetTiles(
  paths: StreetPaths,
  boundaries: Boundaries,
): AsyncGenerator<BuiltTile> {
  const archive = openStreetArchive(paths.streets);
  const landIndex = new FeatureIndex(createLandFeatures(boundaries));
  const contextIndexes = [
    new FeatureIndex([...SCHEMATIC_LAND, createBorderFeature(boundaries, 'provinces')]),
    new FeatureIndex([createBorderFeature(boundaries, 'districts')], DISTRICT_BORDER_MIN_ZOOM),
    new FeatureIndex(loadSubwayLines(paths.subwayLines), SUBWAY_MIN_ZOOM),
  ];
  const labelIndex = new LabelIndex(
    [...createRegionLabels(boundaries), ...loadStationLabels(paths.stations)],
    MAX_TILE_ZOOM,
  );

  async function* buildSubtree({address, data}: ArchiveTile): AsyncGenerator<BuiltTile> {
    const children =
      address.zoom < MAX_TILE_ZOOM ? await readTiles(archive, getChildren(address)) : [];
    // The app magnifies a leaf tile up to the maximum camera zoom, in place of a missing child.
    const isLeaf =
      address.zoom >= NATIONWIDE_ZOOM && children.filter(child => child.data).length < 4;
    const sourceFeatures = data ? decodeSourceFeatures(data) : [];
    const features = [
      ...[landIndex, ...contextIndexes].flatMap(index => index.getFeatures(address)),
      ...selectStreetFeatures(sourceFeatures, address.zoom),
    ];
    const allLabels = [
      ...labelIndex.getLabels(address),
      ...createVillageLabels(sourceFeatures, address),
      ...createRoadLabels(sourceFeatures, address),
    ];
    const labels = selectTileLabels(allLabels, address, isLeaf);
    yield encodeTile(address, {features, labels}, getPrecision(address, isLeaf));

    for (const child of children) {
      if (
        child.data ||
        (child.address.zoom <= NATIONWIDE_ZOOM && landIndex.getFeatures(child.address).length > 0)
      ) {
        yield* buildSubtree(child);
      }
    }
  }

  for (const rootTile of await readTiles(archive, ROOT_TILES)) {
    yield* buildSubtree(rootTile);
  }
}

function readTiles(archive: PMTiles, addresses: TileAddress[]): Promise<ArchiveTile[]> {
  return Promise.all(
    addresses.map(async address => {
      const response = await archive.getZxy(address.zoom, address.x, address.y);
      return {address, data: response?.data};
    }),
  );
}

function getPrecision({zoom}: TileAddress, isLeaf: boolean): TilePrecision {
  if (!isLeaf) {
    return {extent: 768, tolerance: 1.8};
  }
  return zoom === MAX_TILE_ZOOM ? {extent: 2048, tolerance: 2} : {extent: 2048, tolerance: 1.5};
}
