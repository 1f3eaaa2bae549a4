const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForReanimated = require('react-native-reanimated/jest/resolver');

// The CommonJS builds of these packages do not work with the worklets Babel plugin.
const SOURCE_PACKAGES = ['react-native-gesture-handler', '@gorhom/bottom-sheet'];

module.exports = (request, options) =>
  resolveForReanimated(SOURCE_PACKAGES.includes(request) ? `${request}/src` : request, {
    ...options,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveForReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
