import type {components} from '@/api/schema';

type Schemas = components['schemas'];

export type AnalyticsEvent = Schemas['AnalyticsEvent'];
export type Bounds = Schemas['Bounds'];
export type ChangeEvent = Schemas['ChangeEvent'];
export type ChangeValue = Schemas['ChangeValue'];
export type Cluster = Schemas['Cluster'];
export type Complex = Schemas['Complex'];
export type ComplexMarker = Schemas['ComplexMarker'];
export type ComplexProjects = Schemas['ComplexProjects'];
export type Coordinate = Schemas['Coordinate'];
export type DatePrecision = Schemas['DatePrecision'];
export type Grade = Schemas['Grade'];
export type LifecycleStatus = Schemas['LifecycleStatus'];
export type Line = Schemas['Line'];
export type LineDetail = Schemas['LineDetail'];
export type LineNode = Schemas['LineNode'];
export type LineSection = Schemas['LineSection'];
export type NearbyProject = Schemas['NearbyProject'];
export type Precision = Schemas['Precision'];
export type ProcedureStep = Schemas['ProcedureStep'];
export type Project = Schemas['Project'];
export type ProjectChange = Schemas['ProjectChange'];
export type ProjectDetail = Schemas['ProjectDetail'];
export type ProjectLocation = Schemas['ProjectLocation'];
export type ProjectType = Schemas['ProjectType'];
export type Region = Schemas['Region'];
export type RegionCount = Schemas['RegionCount'];
export type RegionDetail = Schemas['RegionDetail'];
export type SearchResults = Schemas['SearchResults'];
export type Source = Schemas['Source'];
export type Stage = Schemas['Stage'];
export type StageName = Schemas['StageName'];
export type Subtype = Schemas['Subtype'];
export type UpcomingTarget = Schemas['UpcomingTarget'];

/** A calendar date in YYYY-MM-DD form. String order equals date order. */
export type IsoDate = string;
