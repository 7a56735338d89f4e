import { defineConfig } from 'vitest/config';

import baseConfig from '../../vitest.config.mjs';

/** These tests run the `map:import` command, which needs osmium-tool. `npm test` does not. */
export default defineConfig({
  test: { ...baseConfig.test, include: ['test/osmium/*.test.ts'], exclude: [] },
});
