import type {PMTiles} from 'pmtiles';

import {getChildren} from '@/map/tiles/tileAddress';
import type {TileAddress} from '@/map/tiles/types';

import {type Boundaries, createBorderFeature, createLandFeatures} from './boundaries';
import {encodeTile, type TilePrecision} from './encodeTile';
import {FeatureIndex} from './featureIndex';
import {LabelIndex, selectTileLabels} from './labelIndex';
import {NORTHERN_OUTLINE} from './northernOutline';
import {decodeSourceFeatures, selectStreetFeatures} from './openMapTiles';
import {createRegionLabels} from './regionLabels';
import {ROOT_TILES} from './rootTiles';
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

export async function* buildStreetTiles(
  paths: StreetPaths,
  boundaries: Boundaries,
): AsyncGenerator<BuiltTile> {
  const archive = openStreetArchive(paths.streets);
  const landIndex = new FeatureIndex(createLandFeatures(boundaries));
  const contextIndexes = [
    new FeatureIndex([NORTHERN_OUTLINE, createBorderFeature(boundaries, 'provinces')]),
    new FeatureIndex([createBorderFeature(boundaries, 'districts')], DISTRICT_BORDER_MIN_ZOOM),
    new FeatureIndex(loadSubwayLines(paths.subwayLines), SUBWAY_MIN_ZOOM),
  ];
  const labelIndex = new LabelIndex(
    [...createRegionLabels(boundaries), ...loadStationLabels(paths.stations)],
    MAX_TILE_ZOOM,
  );

  const queue = [...ROOT_TILES];
  for (const address of queue) {
    const response = await archive.getZxy(address.zoom, address.x, address.y);
    const needsLand = address.zoom <= NATIONWIDE_ZOOM && landIndex.getFeatures(address).length > 0;
    if (!response && !needsLand && !ROOT_TILES.includes(address)) {
      continue;
    }
    const sourceFeatures = response ? decodeSourceFeatures(response.data) : [];
    const isLeaf = await isLeafTile(archive, address);
    const features = [
      ...[landIndex, ...contextIndexes].flatMap(index => index.getFeatures(address)),
      ...selectStreetFeatures(sourceFeatures, address.zoom),
    ];
    const labels = selectTileLabels(
      [
        ...labelIndex.getLabels(address),
        ...createVillageLabels(sourceFeatures, address),
        ...createRoadLabels(sourceFeatures, address),
      ],
      address,
      isLeaf,
    );
    yield encodeTile(address, {features, labels}, getPrecision(address, isLeaf));
    if (address.zoom < MAX_TILE_ZOOM) {
      queue.push(...getChildren(address));
    }
  }
}

/** A leaf tile lacks a child, so the app magnifies it up to the maximum camera zoom. */
async function isLeafTile(archive: PMTiles, address: TileAddress): Promise<boolean> {
  if (address.zoom < NATIONWIDE_ZOOM || address.zoom === MAX_TILE_ZOOM) {
    return address.zoom === MAX_TILE_ZOOM;
  }
  const children = await Promise.all(
    getChildren(address).map(({zoom, x, y}) => archive.getZxy(zoom, x, y)),
  );
  return children.includes(undefined);
}

function getPrecision({zoom}: TileAddress, isLeaf: boolean): TilePrecision {
  if (!isLeaf) {
    return {extent: 768, tolerance: 1.8};
  }
  return zoom === MAX_TILE_ZOOM ? {extent: 2048, tolerance: 2} : {extent: 2048, tolerance: 1.5};
}
