const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines both variables, so a cached transform is valid only for the same values.
  cacheVersion: `${process.env.API_URL} ${process.env.TILE_SET}`,
  resolver: {blockList: [/\/server\/\.venv\//]},
  transformer: {unstable_allowRequireContext: true},
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
