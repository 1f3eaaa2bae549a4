import {useState} from 'react';

/** Tracks a refresh that the user started, so that a background refetch shows no spinner. */
export function useRefresh(reload: () => Promise<unknown>): {
  isRefreshing: boolean;
  startRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    startRefresh: () => {
      setIsRefreshing(true);
      void reload().finally(() => setIsRefreshing(false));
    },
  };
}
