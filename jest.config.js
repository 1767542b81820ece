const untransformedPackages =
  '(jest-)?react-native|@react-native|@react-navigation|@notifee|@dr.pogodin|@bam.tech|uuid';

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${untransformedPackages}))`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'app',
      preset: 'react-native',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupApp.ts'],
      testPathIgnorePatterns: ['\\.node\\.test\\.ts$'],
    },
    {
      // React-free code on WatermelonDB's SQLite adapter, which uses better-sqlite3 under Node.
      ...commonOptions,
      displayName: 'node',
      testEnvironment: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/setupDatabase.ts'],
      testMatch: ['**/*.node.test.ts'],
    },
  ],
};
