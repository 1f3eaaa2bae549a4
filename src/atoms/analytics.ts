import {atom} from 'jotai';

import type {AnalyticsEvent} from '@/domain/types';

import {isAnalyticsEnabledAtom} from './settings';

// The largest batch that POST /events accepts.
const MAX_PENDING_EVENT_COUNT = 50;

export const pendingEventsAtom = atom<AnalyticsEvent[]>([]);

export const trackEventAtom = atom(null, (get, set, event: AnalyticsEvent) => {
  if (get(isAnalyticsEnabledAtom)) {
    set(pendingEventsAtom, events => [...events, event].slice(-MAX_PENDING_EVENT_COUNT));
  }
});
