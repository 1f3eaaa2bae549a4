import {TileSet} from './TileSet';

const TILE = {extent: 512, layers: {}, subwayLines: [], labels: []};

function createTileSet(loadTile = jest.fn().mockResolvedValue(TILE)) {
  return new TileSet(
    {name: 'streets', tileKeys: ['6/54/24', '12/3492/1587']},
    {loadManifest: jest.fn(), loadTile},
  );
}

it('resolves a missing tile to its nearest ancestor', () => {
  expect(createTileSet().findSourceAddress({zoom: 14, x: 13971, y: 6348})).toEqual({
    zoom: 12,
    x: 3492,
    y: 1587,
  });
});

it('has no source for a tile outside the set', () => {
  expect(createTileSet().findSourceAddress({zoom: 7, x: 100, y: 48})).toBeNull();
});

it('loads a tile from the source once', async () => {
  const loadTile = jest.fn().mockResolvedValue(TILE);
  const tileSet = createTileSet(loadTile);

  await tileSet.loadTile('6/54/24');
  await tileSet.loadTile('6/54/24');

  expect(loadTile).toHaveBeenCalledTimes(1);
});

it('loads a tile again after a failure', async () => {
  const tileSet = createTileSet(
    jest.fn().mockRejectedValueOnce(new Error('read failed')).mockResolvedValue(TILE),
  );
  await expect(tileSet.loadTile('6/54/24')).rejects.toThrow('read failed');

  expect(await tileSet.loadTile('6/54/24')).toBe(TILE);
});
