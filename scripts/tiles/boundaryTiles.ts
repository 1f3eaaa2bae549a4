import {getChildren} from '@/map/tiles/tileAddress';

import {type Boundaries, createBorderFeature, createDistrictFeatures} from './boundaries';
import {encodeTile, type TilePrecision} from './encodeTile';
import {FeatureIndex} from './featureIndex';
import {createHanRiverFeature} from './hanRiver';
import {LabelIndex, selectTileLabels} from './labelIndex';
import {createRegionLabels} from './regionLabels';
import {createRepeatedDongLabels} from './repeatedDongLabels';
import {ROOT_TILES} from './rootTiles';
import {SCHEMATIC_LAND} from './schematicLand';
import type {BuiltTile} from './types';

/** One tile of this zoom holds every vertex that the boundaries have in its area. */
const MAX_TILE_ZOOM = 10;
const LEAF_PRECISION: TilePrecision = {extent: 16_384, tolerance: 1};
const OVERVIEW_PRECISION: TilePrecision = {extent: 1024, tolerance: 1.5};

export function* buildBoundaryTiles(boundaries: Boundaries): Generator<BuiltTile> {
  const districtIndex = new FeatureIndex(createDistrictFeatures(boundaries));
  const contextIndexes = [
    new FeatureIndex([...SCHEMATIC_LAND, createHanRiverFeature(boundaries)]),
    new FeatureIndex([
      createBorderFeature(boundaries, 'provinces'),
      createBorderFeature(boundaries, 'districts'),
    ]),
    new FeatureIndex([createBorderFeature(boundaries, 'dongs')], MAX_TILE_ZOOM),
  ];
  const labelIndex = new LabelIndex(
    [...createRegionLabels(boundaries), ...createRepeatedDongLabels(boundaries)],
    MAX_TILE_ZOOM,
  );

  const queue = [...ROOT_TILES];
  for (const address of queue) {
    const districts = districtIndex.getFeatures(address);
    if (districts.length === 0 && !ROOT_TILES.includes(address)) {
      continue;
    }
    const isLeaf = address.zoom === MAX_TILE_ZOOM;
    const features = [...districts, ...contextIndexes.flatMap(index => index.getFeatures(address))];
    const labels = selectTileLabels(labelIndex.getLabels(address), address, isLeaf);
    yield encodeTile(address, {features, labels}, isLeaf ? LEAF_PRECISION : OVERVIEW_PRECISION);
    if (!isLeaf) {
      queue.push(...getChildren(address));
    }
  }
}
