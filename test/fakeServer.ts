import type {Fetch} from '@/api/client';

/** A JSON body, or a function that returns one (or a promise of one, to delay it). */
type Route = object | ((url: URL) => object | Promise<object>);

export interface FakeServer {
  /** By URL path. Any other path is a 404. */
  routes: Record<string, Route>;
  requests: Request[];
  state: 'normal' | 'error' | 'unreachable' | 'unresponsive';
  fetch: Fetch;
}

export function createFakeServer(routes: FakeServer['routes'] = {}): FakeServer {
  const server: FakeServer = {
    routes,
    requests: [],
    state: 'normal',
    fetch: async (request, {signal}) => {
      server.requests.push(request);
      if (server.state === 'unresponsive') {
        await new Promise((_resolve, reject) =>
          signal.addEventListener('abort', () => reject(new Error('Aborted'))),
        );
      }
      if (server.state === 'unreachable') {
        throw new TypeError('Network request failed');
      }
      const url = new URL(request.url);
      const route = server.routes[url.pathname];
      if (server.state === 'error' || !route) {
        return Response.json({}, {status: server.state === 'error' ? 500 : 404});
      }
      return Response.json(typeof route === 'function' ? await route(url) : route);
    },
  };
  return server;
}

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return {items, nextCursor};
}
