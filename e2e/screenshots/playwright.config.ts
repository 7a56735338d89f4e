import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

const LOCALES = { zh: 'zh-CN', en: 'en-GB' };
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.ts',
  outputDir: '../../test-results',
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map(viewport => ({
      name: `${language}-${viewport.width}`,
      use: { locale, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
