const {existsSync} = require('node:fs');
const path = require('node:path');

const TILES_DIRECTORY = path.join(__dirname, '../../build/tiles');

/**
 * Throws unless the variables name an HTTPS API and a tile set that has been built.
 * @param {Record<string, string | undefined>} variables
 */
function validateReleaseSettings({API_URL, TILE_SET}) {
  if (!API_URL?.startsWith('https://') || !URL.canParse(API_URL)) {
    throw new Error(`API_URL must be an https:// address in a release build, got ${API_URL}`);
  }
  if (!TILE_SET || !existsSync(path.join(TILES_DIRECTORY, TILE_SET, 'manifest.json'))) {
    throw new Error(
      `TILE_SET must name a tile set in build/tiles (run npm run build:tiles), got ${TILE_SET}`,
    );
  }
}

module.exports = {validateReleaseSettings};
