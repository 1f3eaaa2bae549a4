import {useIsFocused} from '@react-navigation/native';
import {useAtom} from 'jotai';
import {useEffect, useMemo, useState} from 'react';

import {seenChangeIdsAtom} from '@/atoms/seenChanges';
import type {ProjectChange} from '@/domain/types';

/**
 * Marks `changes` as seen while the screen is focused. Returns the IDs that were unseen when it
 * gained focus, so their dots stay until the user leaves. On the first visit it returns none.
 */
export function useNewChangeIds(changes: ProjectChange[] | undefined): Set<string> {
  const isFocused = useIsFocused();
  const [seenIds, setSeenIds] = useAtom(seenChangeIdsAtom);
  const [idsSeenBeforeFocus, setIdsSeenBeforeFocus] = useState(seenIds);
  if (!isFocused && idsSeenBeforeFocus !== seenIds) {
    setIdsSeenBeforeFocus(seenIds);
  }

  useEffect(() => {
    if (!isFocused || !changes) {
      return;
    }
    try {
      // Replacing the list also drops the IDs that have left the feed.
      setSeenIds(changes.map(({id}) => id));
    } catch {
      // On a full disk the tab keeps its dot, which needs no message.
    }
  }, [isFocused, changes, setSeenIds]);

  return useMemo(() => {
    const seenIdSet = new Set(idsSeenBeforeFocus);
    const changeIds = changes && seenIdSet.size > 0 ? changes.map(({id}) => id) : [];
    return new Set(changeIds.filter(id => !seenIdSet.has(id)));
  }, [changes, idsSeenBeforeFocus]);
}
