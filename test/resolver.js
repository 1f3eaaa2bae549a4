const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// The CommonJS builds of these packages do not work with the worklets Babel plugin.
const SOURCE_ENTRIES = new Map([
  ['react-native-gesture-handler', 'react-native-gesture-handler/src'],
  ['react-native-gesture-handler/jest-utils', 'react-native-gesture-handler/src/jestUtils'],
  [
    'react-native-gesture-handler/ReanimatedSwipeable',
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ],
  ['@gorhom/bottom-sheet', '@gorhom/bottom-sheet/src'],
]);

module.exports = (request, options) =>
  resolveForReanimated(SOURCE_ENTRIES.get(request) ?? request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
