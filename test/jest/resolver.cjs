// react-native-worklets has its own resolver, which picks the modules that need no native code.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  return (isWorklets ? resolveWorklets : resolveReactNative)(request, options);
};
