import {useStore} from 'jotai';
import {useEffect} from 'react';
import {AppState} from 'react-native';

import {pendingEventsAtom} from '@/atoms/analytics';
import {isAnalyticsEnabledAtom} from '@/atoms/settings';
import {useServices} from '@/services/ServicesContext';

export const UPLOAD_INTERVAL_MS = 30_000;

/** Sends the pending analytics events periodically and when the app state changes. */
export function useEventUpload(): void {
  const {api, isOnline} = useServices();
  const store = useStore();

  useEffect(() => {
    function uploadEvents(): void {
      const events = store.get(pendingEventsAtom);
      if (events.length === 0 || !isOnline.getValue()) {
        return;
      }
      store.set(pendingEventsAtom, []);
      if (store.get(isAnalyticsEnabledAtom)) {
        // A failed batch is dropped, because analytics must never affect the UI.
        api.POST('/events', {body: {events}}).catch(() => undefined);
      }
    }

    const timer = setInterval(uploadEvents, UPLOAD_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', uploadEvents);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [api, isOnline, store]);
}
