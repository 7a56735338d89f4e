import { expect, test } from '@playwright/test';

import { buildCar } from '../dev/recordBuilders';
import {
  getButton,
  getListingCards,
  getVisibleText,
  longPress,
  openApp,
  openListing,
  openTab,
  pressButton,
  reloadApp,
} from './support/preview';

test('acceptance check 1: Empty start', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Buy');

  await expect(getVisibleText(page, 'No homes yet')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test('acceptance check 9: Delete and restore', async ({ page }) => {
  // Discount 50, and 50 for a brand that is not preferred, with trim level 80: a mean of 60.
  await openApp(page, { records: [buildCar('car', { discount: 20_000, trimLevel: 4 })] });
  await openTab(page, 'Car');
  await openListing(page, '帕萨特');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No cars yet')).toBeVisible();

  await openTab(page, 'Settings');
  await pressButton(page, /^Recently Deleted/);
  await pressButton(page, 'Restore 大众 · 帕萨特');
  await expect(getVisibleText(page, 'Nothing deleted')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Car');
  await expect(getListingCards(page)).toHaveAccessibleName(/帕萨特.*Score 60\.0/);
});

test('a long press selects a car to duplicate', async ({ page }) => {
  await openApp(page, { records: [buildCar('car')] });
  await openTab(page, 'Car');
  await longPress(getListingCards(page));
  await pressButton(page, 'Duplicate');
  await expect(getListingCards(page)).toHaveCount(2);
});

test('a group of cars collapses', async ({ page }) => {
  await openApp(page, {
    records: [buildCar('passat'), buildCar('han', { brand: '比亚迪', series: '汉' })],
  });
  await openTab(page, 'Car');
  await pressButton(page, 'Group');
  await page.getByRole('radio', { name: 'By brand', exact: true }).click();
  await pressButton(page, '大众, 1 offer');
  await expect(getListingCards(page)).toHaveAccessibleName(/^比亚迪/);
});

test('the chosen language is kept after a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: '简体中文' }).click();
  await expect(page.getByRole('tab', { name: '设置' })).toBeVisible();

  await reloadApp(page);
  await expect(getVisibleText(page, '还没有房源')).toBeVisible();
});
