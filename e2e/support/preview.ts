import { expect, type Locator, type Page } from '@playwright/test';

import type { RecordEdit } from '../../src/domain/records/types';
import type { DeviceSettings } from '../../src/store/settings/settingsSlice';
import { API_URL } from './addresses';

interface Seed {
  records?: readonly RecordEdit[];
  settings?: Partial<DeviceSettings>;
  hasSampleData?: boolean;
}

/** Opens the preview as a fresh install, or with the given data already saved. */
export async function openApp(page: Page, { records, settings, hasSampleData }: Seed = {}) {
  await page.goto(`/?apiUrl=${API_URL}`);
  await waitForTabs(page);
  if (hasSampleData) {
    await runAndRestart(page, () => page.evaluate(() => window.preview.loadSampleData()));
  }
  if (records || settings) {
    await runAndRestart(page, () =>
      page.evaluate(seed => window.preview.seed(seed.records ?? [], seed.settings), {
        records,
        settings,
      }),
    );
  }
}

/** Runs an action that restarts the app, and waits for the new instance. */
export async function runAndRestart(page: Page, action: () => Promise<unknown>) {
  const previousTabBar = await page.getByRole('tablist', { includeHidden: true }).elementHandle();
  await action();
  await page.waitForFunction(tabBar => !tabBar.isConnected, previousTabBar);
  await waitForTabs(page);
}

export async function reloadApp(page: Page) {
  await page.reload();
  await waitForTabs(page);
}

async function waitForTabs(page: Page) {
  await expect(page.getByRole('tablist')).toBeVisible({ timeout: 120_000 });
}

export function setOnline(page: Page, isOnline: boolean) {
  return page.evaluate(value => window.preview.setOnline(value), isOnline);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** A string must equal the label. A row's label includes its value, so match a row with a pattern. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last().click();
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

/** Text on the top screen. Covered screens stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/**
 * The card or row of each rendered listing. Its label starts with its title. The list recycles its
 * elements, so after a sort, an edit or a scroll their order can differ from the order on screen.
 */
export function getListingCards(page: Page): Locator {
  return page.getByTestId('listing').filter({ visible: true });
}

export function openListing(page: Page, title: string) {
  return getListingCards(page).filter({ hasText: title }).first().click();
}

export function longPress(locator: Locator) {
  return locator.click({ delay: 900 });
}
