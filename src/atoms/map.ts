import * as v from 'valibot';

import {DEFAULT_MAP_FILTERS, mapFiltersSchema} from '@/domain/mapFilters';

import {createPersistedAtom} from './persistedAtom';

/** Southeast Seoul, at the lowest zoom that shows complexes. */
const FIRST_LAUNCH_CAMERA = {lat: 37.507, lng: 127.094, zoom: 14};

export const mapFiltersAtom = createPersistedAtom(
  'mapFilters',
  mapFiltersSchema,
  DEFAULT_MAP_FILTERS,
);

export const lastCameraAtom = createPersistedAtom(
  'lastCamera',
  v.object({lat: v.number(), lng: v.number(), zoom: v.number()}),
  FIRST_LAUNCH_CAMERA,
);
