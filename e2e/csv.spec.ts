import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { buildCar } from '../dev/recordBuilders';
import { chooseCsvFile, HOMES_CSV, pressModeButton } from './support/csv';
import {
  getListingCards,
  getVisibleText,
  longPress,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './support/preview';

async function openCsvScreen(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'CSV import and export');
}

async function previewFile(page: Page, modeName: string, content: string | Buffer) {
  await openCsvScreen(page);
  await pressModeButton(page, modeName, 'Import');
  await chooseCsvFile(page, 'Choose file', content);
}

test('acceptance check 10: CSV round-trip', async ({ page }) => {
  await openApp(page, {
    records: [
      buildCar('passat', { discount: 20_000, modelYear: 2026, notes: '=1+1, "call first"' }),
      buildCar('porsche', {
        brand: '保时捷',
        series: '911',
        guidePrice: 1_468_000,
        accel0to100: 4.1,
      }),
      buildCar('zeekr', { brand: '极氪', series: '001', guidePrice: 269_000, powerType: 'bev' }),
    ],
  });
  await openTab(page, 'Car');
  await expect(getListingCards(page)).toHaveCount(3);
  const cardTexts = await getListingCards(page).allTextContents();

  await openCsvScreen(page);
  const download = page.waitForEvent('download');
  await pressModeButton(page, 'Car', 'Export');
  const exportedText = await readFile(await (await download).path(), 'utf8');
  await pressButton(page, 'Back');

  await openTab(page, 'Car');
  await longPress(getListingCards(page).first());
  await pressButton(page, 'Select all');
  await pressButton(page, 'Delete');
  await expect(getVisibleText(page, 'No cars yet')).toBeVisible();

  await previewFile(page, 'Car', `${exportedText}丰田,"凯美瑞,,179800\r\n`);
  await pressButton(page, 'Import 3 listings');
  await expect(getVisibleText(page, '3 listings imported')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText('Line 5A quotation mark is not closed');

  await pressButton(page, 'View list');
  await expect(getListingCards(page)).toHaveText(cardTexts);
});

test('a Lianjia-style file is ranked, and is still there after a restart', async ({ page }) => {
  await openApp(page);
  await previewFile(page, 'Buy', HOMES_CSV);
  await pressButton(page, 'Import 4 listings');
  await pressButton(page, 'View list');
  await reloadApp(page);

  await expect(getListingCards(page)).toHaveText([
    /云栖公馆.*¥7,230,000/,
    /锦绣家园/,
    /梧桐雅苑/,
    /临江新村/,
  ]);
});

test('Undo takes an import back', async ({ page }) => {
  await openApp(page);
  await previewFile(page, 'Buy', HOMES_CSV);
  await pressButton(page, 'Import 4 listings');
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Import undone')).toBeVisible();
  await reloadApp(page);

  await expect(getVisibleText(page, 'No homes yet')).toBeVisible();
});
