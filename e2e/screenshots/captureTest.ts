import path from 'node:path';

import { test as baseTest } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n, findDeviceLanguage } from '../../src/i18n/createI18n';

interface CaptureFixtures {
  /** The app's own strings in the project's language, for finding controls. */
  t: TFunction;
  /** Saves screenshots/LANGUAGE-WIDTH/NAME.png. */
  capture: (name: string) => Promise<void>;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 600;

export const test = baseTest.extend<CaptureFixtures>({
  page: async ({ page, viewport }, provide) => {
    const insets = viewport?.width === 390 ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 };
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await provide(page);
  },
  t: async ({ locale }, provide) => {
    await provide(createI18n(findDeviceLanguage([locale ?? ''])).t);
  },
  capture: async ({ page }, provide, { project }) => {
    await provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`) });
    });
  },
});
