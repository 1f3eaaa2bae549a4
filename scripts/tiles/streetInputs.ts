import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';

import type {Feature, FeatureCollection, Geometry, Point} from 'geojson';
import {PMTiles} from 'pmtiles';

import type {TileLabel} from '@/map/tiles/types';

import {createMapFeature, type MapFeature} from './featureIndex';
import {readJsonFile} from './readJsonFile';

const STATION_MIN_ZOOM = 12.6;
const DEFAULT_SUBWAY_COLOR = '#808080';

export interface StreetPaths {
  streets: string;
  /** Optional input. */
  stations: string;
  /** Optional input. */
  subwayLines: string;
}

export function getStreetPaths(dataDirectory: string): StreetPaths {
  const streets = path.resolve(dataDirectory, 'basemap/streets.pmtiles');
  if (!existsSync(streets)) {
    throw new Error(`DATA_DIRECTORY is '${dataDirectory}', but ${streets} does not exist`);
  }
  return {
    streets,
    stations: path.resolve(dataDirectory, 'basemap/stations.geojson'),
    subwayLines: path.resolve(dataDirectory, 'basemap/subway-lines.geojson'),
  };
}

export function openStreetArchive(filePath: string): PMTiles {
  const bytes = readFileSync(filePath);
  return new PMTiles({
    getKey: () => filePath,
    getBytes: (offset, length) =>
      Promise.resolve({data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer}),
  });
}

export function loadStationLabels(filePath: string): TileLabel[] {
  return readOptionalFeatures<Point, {name?: string}>(filePath).flatMap(
    ({geometry, properties}) => {
      const [lng, lat] = geometry.coordinates;
      return properties.name
        ? [{kind: 'station', text: properties.name, lat, lng, minZoom: STATION_MIN_ZOOM}]
        : [];
    },
  );
}

export function loadSubwayLines(filePath: string): MapFeature[] {
  return readOptionalFeatures<Geometry, {colour?: string}>(filePath).map(({geometry, properties}) =>
    createMapFeature({subwayColor: properties.colour ?? DEFAULT_SUBWAY_COLOR}, geometry),
  );
}

function readOptionalFeatures<Shape extends Geometry, Properties>(
  filePath: string,
): Feature<Shape, Properties>[] {
  return existsSync(filePath)
    ? readJsonFile<FeatureCollection<Shape, Properties>>(filePath).features
    : [];
}
