import {validateReleaseSettings} from './releaseSettings';

it.each([undefined, 'http://api.example.com', 'https://'])('refuses the API address %s', url => {
  expect(() => validateReleaseSettings({API_URL: url, TILE_SET: 'boundary'})).toThrow('API_URL');
});

it.each([undefined, 'never-built'])('refuses the tile set %s', name => {
  expect(() =>
    validateReleaseSettings({API_URL: 'https://api.example.com', TILE_SET: name}),
  ).toThrow('TILE_SET');
});
