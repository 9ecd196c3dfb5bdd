// Jest runs the tests that render the app, once under each platform's preset.

import { availableParallelism } from 'node:os';
import { clamp } from 'es-toolkit/math';

// The app formats dates in the device's locale, which Jest's workers take from this variable.
process.env.LC_ALL = 'en_US.UTF-8';

const createProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/src/__tests__/**/*.test.js', '<rootDir>/test/acceptance/**/*.test.js'],
  resolver: '<rootDir>/test/jest/resolver.cjs',
  transform: { '\\.mjs$': 'babel-jest' },
  // Many dependencies ship only ES modules, so only the large CommonJS ones are left untransformed.
  transformIgnorePatterns: [
    '/node_modules/(@babel|@firebase/webchannel-wrapper|core-js|react|react-test-renderer|undici)/',
    '/node_modules/(@react-native/babel-preset|react-native-(reanimated|worklets)/plugin)/',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
});

export default {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 360_000,
  maxWorkers: clamp(availableParallelism(), 2, 4),
  // Each test file leaves about 130 MB in its worker, and a large worker misses Jest's exit timeout.
  workerIdleMemoryLimit: '600MB',
};
