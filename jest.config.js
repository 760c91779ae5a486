const shared = {
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache|test-results|narration/node_modules)/'],
  moduleNameMapper: {
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest',
  },
};

// These are published as ES modules or Flow, so Babel must see them.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'fast-check',
  'pure-rand',
  'react-redux',
  'standard-navigation',
];
const transformIgnorePatterns = [`node_modules/(?!(${untranspiled.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,content,narration,scripts,web}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    {
      ...shared,
      // The phones' own code paths, with the real navigator on real SQLite.
      displayName: 'phone screens',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/phoneSetup.tsx'],
      transformIgnorePatterns,
    },
  ],
};
