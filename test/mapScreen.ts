import {fireEvent, screen} from '@testing-library/react-native';

import {DEFAULT_MAP_FILTERS, type MapFilters} from '@/domain/mapFilters';
import type {Cluster, ComplexMarker, Line, Project} from '@/domain/types';
import type {Camera} from '@/map/types';
import type {KeyValueStorage} from '@/services/types';

import {buildProject, buildRegion} from './factories';
import {buildPage, createFakeServer, type FakeServer} from './fakeServer';
import {createUserStorage} from './memoryStorage';

// The first map view covers two grid cells, which meet at latitude 37.5.
export const SCHOOL = buildProject({
  id: 'school',
  title: '새솔초등학교 신설',
  subtype: 'school',
  currentStage: 'confirmed',
  grade: 'A',
  lat: 37.51,
  lng: 127.09,
});
export const FACTORY = buildProject({
  id: 'factory',
  title: '가온공장 증설',
  subtype: 'factory',
  lat: 37.499,
  lng: 127.104,
});

export const OVERVIEW_CAMERA = {lat: 37.507, lng: 127.094, zoom: 10};

interface MapRecords {
  projects?: Project[];
  lines?: Line[];
  complexes?: ComplexMarker[];
  clusters?: Cluster[];
}

function selectByBbox(records: (Project | ComplexMarker)[], url: URL) {
  const [west, south, east, north] = url.searchParams.get('bbox')!.split(',').map(Number);
  return records.filter(
    ({lat, lng}) =>
      lat === null || lng === null || (lng >= west && lng < east && lat >= south && lat < north),
  );
}

export function createMapServer({
  projects = [SCHOOL, FACTORY],
  lines = [],
  complexes = [],
  clusters = [],
}: MapRecords = {}): FakeServer {
  return createFakeServer({
    '/projects': (url: URL) => buildPage(selectByBbox(projects, url)),
    '/complexes': (url: URL) => buildPage(selectByBbox(complexes, url)),
    '/lines': buildPage(lines),
    '/clusters': buildPage(clusters),
    '/regions': buildPage([buildRegion()]),
  });
}

export function createMapStorage(filters: Partial<MapFilters>, lastCamera?: Camera) {
  return createUserStorage({
    mapFilters: {...DEFAULT_MAP_FILTERS, ...filters},
    ...(lastCamera && {lastCamera}),
  });
}

export function readLastCamera(userStorage: KeyValueStorage): Camera {
  return JSON.parse(userStorage.getItem('lastCamera')!).value;
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, {name}));
}

/** Matches the navigation action that opens the screen `name`. */
export function matchNavigation(name: string, params?: object) {
  return expect.objectContaining({
    payload: expect.objectContaining(params ? {name, params} : {name}),
  });
}
