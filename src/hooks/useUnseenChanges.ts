import {useAtomValue} from 'jotai';
import {useMemo} from 'react';

import {useChangesQuery} from '@/api/changes';
import {seenChangeIdsAtom} from '@/atoms/seenChanges';
import type {ProjectChange} from '@/domain/types';

export function useUnseenChanges(): ProjectChange[] {
  const {data: changes} = useChangesQuery();
  const seenIds = useAtomValue(seenChangeIdsAtom);
  return useMemo(() => {
    const seenIdSet = new Set(seenIds);
    return changes?.filter(({id}) => !seenIdSet.has(id)) ?? [];
  }, [changes, seenIds]);
}
