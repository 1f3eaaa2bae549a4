import createClient, {type Client} from 'openapi-fetch';

import type {KeyValueStorage} from '@/services/types';

import {getInstallId} from './installId';
import type {paths} from './schema';

const API_TIMEOUT_MS = 10_000;

export type ApiClient = Client<paths>;

export type Fetch = (request: Request, options: {signal: AbortSignal}) => Promise<Response>;

// React Native has no AbortSignal.timeout.
async function fetchWithTimeout(fetch: Fetch, request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), API_TIMEOUT_MS);
  request.signal.addEventListener('abort', () => controller.abort());
  try {
    return await fetch(request, {signal: controller.signal});
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  baseUrl: string,
  userStorage: KeyValueStorage,
  fetch: Fetch,
): ApiClient {
  const client = createClient<paths>({
    baseUrl,
    fetch: request => fetchWithTimeout(fetch, request),
    querySerializer: {array: {style: 'form', explode: false}},
  });
  client.use({
    onRequest: ({request}) => request.headers.set('X-Install-Id', getInstallId(userStorage)),
  });
  return client;
}
