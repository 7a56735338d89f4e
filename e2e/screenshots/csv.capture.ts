import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { chooseCsvFile, HOMES_CSV, pressModeButton } from '../support/csv';
import { getButton, getVisibleText, openApp, openTab, pressButton } from '../support/preview';
import { test } from './captureTest';

const CARS_CSV = [
  '名称,售价,新车指导价,表显里程,颜色',
  '奔驰GLC 2022款 GLC 300 L 4MATIC 动感型,34.8,48.11,2.8,黑色',
  '凯美瑞 2021款 2.5G 豪华版,13.6,21.98,5.4,白色',
  '凯美瑞 2021款 2.5G 豪华版,13.6,21.98,5.4,白色',
  ...Array.from({ length: 12 }, (_, index) => `宝马3系 2020款 325Li,电议${index},34.69,4.1,蓝色`),
].join('\n');

async function openCsvScreen(page: Page, t: TFunction) {
  await openTab(page, t('common.settings'));
  await pressButton(page, t('settings.csv'));
}

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('a home import from start to report', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await openCsvScreen(page, t);
  await capture('csv-menu');
  await pressModeButton(page, t('modes.buy'), t('csv.import'));
  await capture('csv-start');
  await chooseCsvFile(page, t('csv.start.chooseFile'), HOMES_CSV, '上海二手房.csv');
  await getButton(page, t('csv.preview.submit', { count: 4 })).waitFor();
  await capture('csv-preview');
  await scrollDown(page, 620);
  await capture('csv-preview-columns');
  await scrollDown(page, 3_000);
  await capture('csv-preview-reports');
  await pressButton(page, /^建筑面积/);
  await capture('csv-field-picker');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('csv.preview.submit', { count: 4 }));
  await getButton(page, t('common.undo')).waitFor();
  await capture('csv-report');
});

test('a car import that fails', async ({ page, t, capture }) => {
  await openApp(page);
  await openCsvScreen(page, t);
  await capture('csv-menu-empty');
  await pressModeButton(page, t('modes.car'), t('csv.import'));
  await chooseCsvFile(
    page,
    t('csv.start.chooseFile'),
    CARS_CSV,
    '二手车报价汇总-2027年1月-最终版(2).csv',
  );
  await getButton(page, t('csv.preview.submit', { count: 3 })).waitFor();
  await capture('csv-preview-cars');
  await pressButton(page, t('csv.problems.showAll', { total: 12 }));
  await capture('csv-all-skipped');
  await pressButton(page, t('common.close'));
  await page.evaluate(() => (window.preview.storage.failsOnWrite = true));
  await pressButton(page, t('csv.preview.submit', { count: 3 }));
  await getButton(page, t('common.retry')).waitFor();
  await capture('csv-stopped');
});

test('files that cannot be imported', async ({ page, t, capture }) => {
  await openApp(page);
  await openCsvScreen(page, t);
  await pressModeButton(page, t('modes.rent'), t('csv.import'));
  await chooseCsvFile(
    page,
    t('csv.start.chooseFile'),
    Buffer.from('d0a1c7f82cd7e2bdf0', 'hex'),
    '租房.csv',
  );
  await getButton(page, t('csv.chooseAnother')).waitFor();
  await capture('csv-wrong-encoding');
  await chooseCsvFile(page, t('csv.chooseAnother'), '小区,每月,大小\n翠苑三区,4200,58');
  await getVisibleText(page, t('csv.preview.missingMessage')).waitFor();
  await capture('csv-missing-column');
});

test('a large import in progress', async ({ page, t, capture }) => {
  const rows = Array.from({ length: 10_000 }, (_, index) => `${index}号院,${300 + index / 100},89`);
  await openApp(page);
  await openCsvScreen(page, t);
  await pressModeButton(page, t('modes.buy'), t('csv.import'));
  await chooseCsvFile(page, t('csv.start.chooseFile'), ['小区,总价,面积', ...rows].join('\n'));
  await pressButton(page, t('csv.preview.submit', { count: rows.length }));
  await capture('csv-progress');
});
