const untransformedPackages =
  '(jest-)?react-native|@react-native|@react-navigation|@notifee|@dr.pogodin|@bam.tech|@sayem314|uuid';

const commonOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!(${untransformedPackages}))`],
};

const appOptions = {
  ...commonOptions,
  preset: 'react-native',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setupApp.ts'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // The preset resolves modules as on iOS.
      ...appOptions,
      displayName: 'app',
      testPathIgnorePatterns: ['\\.(node|android)\\.test\\.tsx?$'],
    },
    {
      // A `*.platform.test` file runs in both this project and `app`.
      ...appOptions,
      displayName: 'android',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['**/*.(platform|android).test.ts?(x)'],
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
