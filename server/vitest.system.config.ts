import { defineConfig } from 'vitest/config';

/** Tests that run other programs, and so are not part of `npm test`. See docs/deployment.md. */
export default defineConfig({
  test: {
    include: ['test/system/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 300_000,
  },
});
