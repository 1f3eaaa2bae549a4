import type {Fetch} from '@/api/client';

import {getDeviceState} from './device';

const DELAY_MS_BY_SERVER_STATE = {slow: 3000, unresponsive: 60_000};

export const fetchFromSimulatedNetwork: Fetch = async (request, {signal}) => {
  const {isOnline, server} = getDeviceState();
  if (!isOnline) {
    throw new TypeError('Network request failed');
  }
  if (server === 'error') {
    return new Response('Internal Server Error', {status: 500});
  }
  if (server !== 'normal') {
    await new Promise(resolve => {
      setTimeout(resolve, DELAY_MS_BY_SERVER_STATE[server]);
      signal.addEventListener('abort', resolve);
    });
  }
  return fetch(request, {signal});
};
