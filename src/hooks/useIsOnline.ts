import {useSyncExternalStore} from 'react';

import {useServices} from '@/services/ServicesContext';

export function useIsOnline(): boolean {
  const {isOnline} = useServices();
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}
