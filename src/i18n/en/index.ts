import type {ko} from '../ko';
import {browser} from './browser';
import {common} from './common';
import {complex} from './complex';
import {detail} from './detail';
import {map} from './map';
import {mapView} from './mapView';
import {my} from './my';
import {nearby} from './nearby';
import {notice} from './notice';
import {project} from './project';
import {regions} from './regions';
import {search} from './search';
import {updates} from './updates';

/** Has every Korean key. A key with the suffix `_one` adds a singular form. */
export const en: typeof ko = {
  browser,
  common,
  complex,
  detail,
  map,
  mapView,
  my,
  nearby,
  notice,
  project,
  regions,
  search,
  updates,
};
