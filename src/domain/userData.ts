import * as v from 'valibot';

import {SUBTYPES} from './classification';
import type {Complex, Project, RegionDetail} from './types';

export const MAX_FAVORITE_COUNT = 200;

export const homeSchema = v.object({
  label: v.string(),
  lat: v.number(),
  lng: v.number(),
  complexId: v.nullable(v.string()),
  regionCode: v.string(),
  regionLabel: v.string(),
});

export type Home = v.InferOutput<typeof homeSchema>;

/** `title`, `regionLabel` and `subtype` keep the row readable when the record is not cached. */
export const favoriteSchema = v.object({
  id: v.string(),
  kind: v.picklist(['project', 'line', 'complex', 'region']),
  refId: v.string(),
  addedAt: v.string(),
  title: v.string(),
  regionLabel: v.nullable(v.string()),
  subtype: v.nullable(v.picklist(SUBTYPES)),
  /** Whether the latest request for the record was answered with 404. */
  isRemoved: v.optional(v.boolean()),
});

export type Favorite = v.InferOutput<typeof favoriteSchema>;

/** Identifies a record that can be opened, shared or added to the favorites. */
export type RecordReference = Omit<Favorite, 'id' | 'addedAt' | 'isRemoved'>;

export function getFavoriteId({kind, refId}: Pick<Favorite, 'kind' | 'refId'>): string {
  return `${kind}:${refId}`;
}

/** The project of a line is referenced as that line. */
export function createProjectReference(project: Project): RecordReference {
  const {id, lineId, title, regionLabel, subtype} = project;
  return {kind: lineId ? 'line' : 'project', refId: lineId ?? id, title, regionLabel, subtype};
}

export function createComplexReference({id, name, regionLabel}: Complex): RecordReference {
  return {kind: 'complex', refId: id, title: name, regionLabel, subtype: null};
}

export function createRegionReference({code, name, parentName}: RegionDetail): RecordReference {
  return {kind: 'region', refId: code, title: name, regionLabel: parentName, subtype: null};
}

export function createComplexHome({id, name, lat, lng, regionCode, regionLabel}: Complex): Home {
  return {label: name, lat, lng, complexId: id, regionCode, regionLabel};
}
