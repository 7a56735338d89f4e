import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/osmium/**'],
    setupFiles: ['test/support/setup.ts'],
    // Some tests start a server process or a PostgreSQL cluster, which is slow on a loaded machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
