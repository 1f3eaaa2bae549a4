const {validateReleaseSettings} = require('./scripts/bundle/releaseSettings');

module.exports = api => {
  // Gradle, Xcode and `npm run bundle` all pass through here when they build a release bundle.
  if (api.env('production')) {
    validateReleaseSettings(process.env);
  }
  return {
    presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
    plugins: [
      ['module-resolver', {cwd: __dirname, alias: {'@': './src', '@test': './test'}}],
      ['transform-inline-environment-variables', {include: ['API_URL', 'TILE_SET']}],
    ],
  };
};
