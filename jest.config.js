// Packages that are published as ES modules or with JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@gorhom',
  '@mapbox',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  'geojson-vt',
  'lucide-react-native',
  'pbf',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'scripts', 'dev', 'test'],
  resolver: './test/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  // The first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
