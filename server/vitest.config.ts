import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'dev/**/*.test.ts', 'test/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Neither UTC nor the site's zone, so that a dependency on the host's zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
  },
});
