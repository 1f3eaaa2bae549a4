import {useAtom, useSetAtom} from 'jotai';

import {trackEventAtom} from '@/atoms/analytics';
import {recentSearchesAtom} from '@/atoms/recentSearches';
import {useSaveUserData} from '@/hooks/useSaveUserData';

const MAX_RECENT_SEARCH_COUNT = 15;

interface RecentSearches {
  searches: string[];
  recordSearch: (text: string) => void;
  removeSearch: (text: string) => void;
  removeAllSearches: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [searches, setSearches] = useAtom(recentSearchesAtom);
  const trackEvent = useSetAtom(trackEventAtom);
  const saveUserData = useSaveUserData();
  const saveSearches = (texts: string[]): void => saveUserData(() => setSearches(texts));
  return {
    searches,
    recordSearch: text => {
      trackEvent({name: 'search_submitted'});
      saveSearches([...new Set([text, ...searches])].slice(0, MAX_RECENT_SEARCH_COUNT));
    },
    removeSearch: text => saveSearches(searches.filter(search => search !== text)),
    removeAllSearches: () => saveSearches([]),
  };
}
