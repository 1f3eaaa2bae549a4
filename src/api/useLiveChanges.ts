import {focusManager, useQueryClient} from '@tanstack/react-query';
import {useEffect, useState, useSyncExternalStore} from 'react';

import {useServices} from '@/services/ServicesContext';

import {createChangeSubscription} from './changeSubscription';
import {refetchAfterPublish} from './refetchAfterPublish';

/** While the app is online and in the foreground, refetches the data on screen after a publish. */
export function useLiveChanges(): void {
  const {isOnline: connectivity, openChangeSocket} = useServices();
  const queryClient = useQueryClient();
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.getValue);
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [subscription] = useState(() =>
    createChangeSubscription(openChangeSocket, () => void refetchAfterPublish(queryClient)),
  );

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return;
    }
    subscription.start();
    return subscription.stop;
  }, [isForeground, isOnline, subscription]);
}
