module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    ['module-resolver', {alias: {'@': './src', '@test': './test'}}],
    ['transform-inline-environment-variables', {include: ['API_URL', 'TILE_SET']}],
  ],
};
