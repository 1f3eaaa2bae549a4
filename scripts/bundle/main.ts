import {buildBundle} from './buildBundle';
import {validateReleaseSettings} from './releaseSettings';

validateReleaseSettings(process.env);

for (const platform of ['android', 'ios']) {
  const {sourcePaths, bytecodeBytes} = buildBundle(
    platform,
    `build/bundle/${platform}`,
    process.env,
  );

  const developmentPaths = sourcePaths.filter(source => /^(dev|e2e|test)[\\/]/.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
  }
  const tileCount = sourcePaths.filter(source => /^build.tiles.*\d\.json$/.test(source)).length;
  if (tileCount === 0) {
    throw new Error(`The ${platform} bundle contains no tile of TILE_SET ${process.env.TILE_SET}`);
  }
  console.log(
    `${platform}: ${(bytecodeBytes / 1e6).toFixed(1)} MB of Hermes bytecode with ${tileCount} tiles`,
  );
}
