const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@bacons',
  '@gorhom',
  '@kingstinct',
  '@notifee',
  'moti',
  'sonner-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Metro adds the density suffix itself.
      '^(.*/tile-\\d+)\\.webp$': '$1@3x.webp',
      // Metro uses these sources. The CommonJS build captures whole modules in its worklets.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.ts'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // A test's first render also transpiles the React Native modules that load lazily.
  testTimeout: 120_000,
  // Restarts a worker whose heap has grown, and keeps suites out of Jest's own process.
  workerIdleMemoryLimit: '2GB',
};
