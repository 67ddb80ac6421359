const reactNativePreset = require('@react-native/jest-preset');

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|build)/'],
  testEnvironment: '<rootDir>/test/support/TestEnvironment.js',
  resolver: 'react-native-reanimated/jest/resolver',
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.tflite$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|@litertjs|lucide-react-native|uuid))',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpRuntime.ts'],
};

const unitProject = {
  ...sharedConfig,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testEnvironmentOptions: {
      customExportConditions: ['require', 'react-native'],
    },
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      '<rootDir>/test/support/setUpNativeLibraries.ts',
    ],
  };
}

module.exports = {
  projects: [
    unitProject,
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
  // With a cold cache, the first render also compiles React Native's lazily loaded modules.
  testTimeout: 180_000,
  // Each screen suite loads the whole app, so a worker is restarted as its heap grows. Freeing a
  // 2 GB heap takes about the 500 ms after which Jest reports that a worker failed to exit.
  workerIdleMemoryLimit: '1GB',
};
