const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

// Expo's own fetch, Request and Response need a native module; this keeps Node's in their place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Istanbul';

const ES_MODULE_PACKAGES = ['@iconify-icons', '@shopify/flash-list'];

function createProject({ watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/server/node_modules'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The compiled file lacks the worklet transform.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/mockNativeModules.ts',
      '<rootDir>/__tests__/support/setup.ts',
    ],
  };
}

module.exports = {
  projects: [iosPreset, androidPreset].map(createProject),
  // Jest's default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // A file's first render compiles React Native's lazily loaded modules.
  testTimeout: 120_000,
};
