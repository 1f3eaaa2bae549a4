import {TileImageCache} from './TileImageCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each character of a key string is one tile. The tile '!' fails to rasterize. */
function createCache(capacity: number) {
  const cache = new TileImageCache(capacity);
  const liveKeys = new Set<string>();
  const rasterizedKeys: string[] = [];

  const createRequest = (key: string) => ({
    key,
    address: {zoom: 6, x: 0, y: 0},
    styleKey: 'light',
    rasterize: async () => {
      if (key === '!') {
        throw new Error('invalid tile');
      }
      liveKeys.add(key);
      rasterizedKeys.push(key);
      return {dispose: () => liveKeys.delete(key)};
    },
  });
  const showTiles = async (requiredKeys: string, prefetchedKeys = '', onChange = jest.fn()) => {
    const unsubscribe = cache.subscribe({
      required: [...requiredKeys].map(createRequest),
      prefetched: [...prefetchedKeys].map(createRequest),
      onChange,
    });
    await jest.runAllTimersAsync();
    return unsubscribe;
  };
  return {showTiles, rasterizedKeys, getLiveKeys: () => [...liveKeys].sort().join('')};
}

it('rasterizes required tiles first, and prefetches only up to the capacity', async () => {
  const {showTiles, rasterizedKeys} = createCache(3);

  await showTiles('ab', 'cd');

  expect(rasterizedKeys).toEqual(['a', 'b', 'c']);
});

it('rasterizes a tile that two maps show once', async () => {
  const {showTiles, rasterizedKeys} = createCache(3);

  await showTiles('a');
  await showTiles('a');

  expect(rasterizedKeys).toEqual(['a']);
});

it('disposes of the least recently used image', async () => {
  const {showTiles, getLiveKeys} = createCache(2);

  for (const key of 'abac') {
    const unsubscribe = await showTiles(key);
    unsubscribe();
  }

  expect(getLiveKeys()).toBe('ac');
});

it('gives the newest map priority when all maps exceed the capacity', async () => {
  const {showTiles, getLiveKeys} = createCache(3);

  await showTiles('abc');
  await showTiles('xy');

  expect(getLiveKeys()).toBe('axy');
});

it('notifies a map whose images were evicted', async () => {
  const {showTiles} = createCache(1);
  const onChange = jest.fn();
  await showTiles('a', '', onChange);
  onChange.mockClear();

  await showTiles('x');

  expect(onChange).toHaveBeenCalled();
});

it('restores the images of a map when the map above it unmounts', async () => {
  const {showTiles, getLiveKeys} = createCache(3);
  await showTiles('abc');
  const unsubscribe = await showTiles('xy');

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(getLiveKeys()).toBe('abc');
});

it('logs a failed tile once and continues with the others', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const {showTiles, getLiveKeys} = createCache(3);

  await showTiles('!a');

  expect(warn).toHaveBeenCalledTimes(1);
  expect(getLiveKeys()).toBe('a');
});
