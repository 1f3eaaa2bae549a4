import {feature, mesh, neighbors} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';

import type {Bounds, Coordinate} from '@/domain/types';
import {DISTRICT_LAYERS} from '@/map/tiles/types';

import {createMapFeature, type MapFeature} from './featureIndex';
import {readJsonFile} from './readJsonFile';

export const BOUNDARY_PATHS = {
  topology: 'server/data/boundaries.topo.json',
  regions: 'server/data/regions.json',
  dongs: 'server/data/dongs.json',
};

const BORDER_LAYERS = {
  provinces: 'provinceBorder',
  districts: 'districtBorder',
  dongs: 'dongBorder',
} as const;

type BoundaryLevel = keyof typeof BORDER_LAYERS;

export interface BoundaryRegion extends Coordinate, Bounds {
  code: string;
  name: string;
  shortName: string;
  level: 'province' | 'city' | 'district';
  parentCode: string | null;
}

export interface BoundaryDong {
  id: string;
  name: string;
  lat: number | null;
  lng: number | null;
  radiusM: number | null;
}

export interface Boundaries {
  topology: Topology<Record<BoundaryLevel, GeometryCollection>>;
  regions: BoundaryRegion[];
  dongs: BoundaryDong[];
}

export function loadBoundaries(): Boundaries {
  return {
    topology: readJsonFile(BOUNDARY_PATHS.topology),
    regions: readJsonFile(BOUNDARY_PATHS.regions),
    dongs: readJsonFile(BOUNDARY_PATHS.dongs),
  };
}

export function createLandFeatures({topology}: Boundaries): MapFeature[] {
  const provinces = feature(topology, topology.objects.provinces).features;
  return provinces.map(({geometry}) => createMapFeature({layer: 'land'}, geometry));
}

/** Returns each border between two areas once, without the coast. */
export function createBorderFeature({topology}: Boundaries, level: BoundaryLevel): MapFeature {
  const borders = mesh(topology, topology.objects[level], (first, second) => first !== second);
  return createMapFeature({layer: BORDER_LAYERS[level]}, borders);
}

export function createDistrictFeatures({topology}: Boundaries): MapFeature[] {
  const {districts} = topology.objects;
  const fillIndexes = assignFillIndexes(neighbors(districts.geometries), DISTRICT_LAYERS.length);
  return feature(topology, districts).features.map(({geometry}, index) =>
    createMapFeature({layer: DISTRICT_LAYERS[fillIndexes[index]]}, geometry),
  );
}

/** Greedy graph coloring. The first choice rotates, so that all fills are used evenly. */
export function assignFillIndexes(neighborIndexes: number[][], fillCount: number): number[] {
  const fillIndexes: number[] = [];
  neighborIndexes.forEach((areaNeighbors, areaIndex) => {
    const usedFills = new Set(areaNeighbors.map(neighborIndex => fillIndexes[neighborIndex]));
    const choices = Array.from(
      {length: fillCount},
      (_, offset) => (areaIndex + offset) % fillCount,
    );
    fillIndexes.push(choices.find(choice => !usedFills.has(choice)) ?? choices[0]);
  });
  return fillIndexes;
}
