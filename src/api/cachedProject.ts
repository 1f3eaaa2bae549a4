import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';

import type {LineDetail, Project, ProjectDetail} from '@/domain/types';
import {useServices} from '@/services/ServicesContext';

import {getLineQueryOptions} from './lines';
import {type CachedData, readPersistedQuery} from './persistedQueries';
import {getProjectQueryOptions} from './projects';
import {getRecordQueryKey} from './queryKeys';

/** Returns the project of a detail in memory or in storage. It never sends `id` to the server. */
export function useCachedProject(
  kind: 'project' | 'line',
  id: string,
): CachedData<Project> | undefined {
  const {api, cacheStorage} = useServices();
  const projectQuery = useQuery({...getProjectQueryOptions(api, id), enabled: false});
  const lineQuery = useQuery({...getLineQueryOptions(api, id), enabled: false});
  const persistedDetail = useMemo(
    () => readPersistedQuery<ProjectDetail | LineDetail>(cacheStorage, getRecordQueryKey(kind, id)),
    [cacheStorage, kind, id],
  );

  const query = kind === 'line' ? lineQuery : projectQuery;
  const {data, dataUpdatedAt} =
    query.data === undefined && persistedDetail ? persistedDetail : query;
  return data && {data: 'project' in data ? data.project : data, dataUpdatedAt};
}
