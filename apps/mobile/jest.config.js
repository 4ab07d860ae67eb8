const TRANSFORMED_PACKAGES = [
  '.*react-native',
  '.*expo',
  'standard-navigation',
  'd3-',
  'internmap',
  '@gorhom',
  'uuid',
  'fflate',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      // Transforming these makes Babel load its own plugins recursively.
      '/node_modules/(babel-preset-expo|jest-expo/src/snapshot)/',
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.map((name) => name.replace('.*', '[^/]*')).join('|')}))`,
    ],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@testing-library/react-native/dont-cleanup-after-each',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setUpJest.ts'],
  };
}

module.exports = {
  projects: ['android', 'ios'].map(createProject),
  testTimeout: 240_000,
  maxWorkers: 2,
};
