import type {RecordReference} from './userData';

export const URL_PREFIX = 'dongneyejeong://';

export const PATH_BY_RECORD_KIND: Record<RecordReference['kind'], string> = {
  project: 'projects',
  line: 'lines',
  complex: 'complexes',
  region: 'regions',
};

export function createDeepLink({kind, refId}: RecordReference): string {
  return `${URL_PREFIX}${PATH_BY_RECORD_KIND[kind]}/${encodeURIComponent(refId)}`;
}
