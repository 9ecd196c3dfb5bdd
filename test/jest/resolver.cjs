// Tests run in Node, so the Firebase SDK and its transport resolve to their Node builds.

const resolveReactNative = require('@react-native/jest-preset/jest/resolver.js');
const resolveWorklets = require('react-native-worklets/jest/resolver.js');

const NODE_PACKAGE_PATTERN = /^(firebase|@firebase|@grpc)\//;

module.exports = (request, options) => {
  if (NODE_PACKAGE_PATTERN.test(request)) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets');
  return (isWorklets ? resolveWorklets : resolveReactNative)(request, options);
};
