import {buildPage, createFakeServer} from '@test/fakeServer';
import {createMemoryStorage} from '@test/memoryStorage';

import {createApiClient} from './client';
import {fetchAllPages} from './responses';

function createClient(routes = {}) {
  const server = createFakeServer(routes);
  const userStorage = createMemoryStorage();
  return {server, userStorage, api: createApiClient('http://api.test', userStorage, server.fetch)};
}

afterEach(() => jest.useRealTimers());

it('sends the stored InstallId with every request', async () => {
  const {api, server, userStorage} = createClient();
  userStorage.setItem('installId', '3b241101-e2bb-4255-8caf-4136c566a962');

  await api.GET('/regions');

  expect(server.requests[0].headers.get('X-Install-Id')).toBe(
    '3b241101-e2bb-4255-8caf-4136c566a962',
  );
});

it('aborts a request after 10 seconds', async () => {
  jest.useFakeTimers();
  const {api, server} = createClient();
  server.state = 'unresponsive';
  const onError = jest.fn();
  api.GET('/regions').catch(onError);

  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalled();
});

it('joins the items of all pages', async () => {
  const {api} = createClient({
    '/lines': (url: URL) => (url.searchParams.has('cursor') ? buildPage([2]) : buildPage([1], 'a')),
  });

  const items = await fetchAllPages(cursor => api.GET('/lines', {params: {query: {cursor}}}));

  expect(items).toEqual([1, 2]);
});

it('returns no partial list when a later page fails', async () => {
  const {api, server} = createClient();
  server.routes['/lines'] = () => {
    server.state = 'error';
    return buildPage([1], 'a');
  };

  const items = fetchAllPages(cursor => api.GET('/lines', {params: {query: {cursor}}}));

  await expect(items).rejects.toThrow('status 500');
});
