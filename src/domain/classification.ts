import type {Grade, ProjectType, StageName, Subtype} from './types';

export const PROJECT_TYPES: ProjectType[] = ['transport', 'jobs', 'infra', 'housing'];
export const STAGE_NAMES: StageName[] = ['planned', 'confirmed', 'construction', 'completed'];
export const GRADES: Grade[] = ['S', 'A', 'B', 'C'];

export const TYPE_BY_SUBTYPE: Record<Subtype, ProjectType> = {
  rail: 'transport',
  road: 'transport',
  station: 'transport',
  interchange: 'transport',
  industrial_complex: 'jobs',
  logistics_complex: 'jobs',
  factory: 'jobs',
  school: 'infra',
  park: 'infra',
  hospital: 'infra',
  cultural_facility: 'infra',
  public_office: 'infra',
  redevelopment: 'housing',
  reconstruction: 'housing',
  small_block: 'housing',
  remodeling: 'housing',
};

export const SUBTYPES = Object.keys(TYPE_BY_SUBTYPE) as Subtype[];

export function getSubtypes(type: ProjectType): Subtype[] {
  return SUBTYPES.filter(subtype => TYPE_BY_SUBTYPE[subtype] === type);
}
