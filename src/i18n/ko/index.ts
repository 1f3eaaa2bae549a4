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

export const ko = {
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
