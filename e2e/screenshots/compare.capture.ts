import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildCommunity, buildHome } from '../../dev/recordBuilders';
import { getListingCards, openApp, openTab, pressButton } from '../support/preview';
import { test } from './captureTest';

async function openCompareFromDetail(page: Page, t: TFunction) {
  await getListingCards(page).first().click();
  await pressButton(page, t('list.compare'));
}

async function pickListings(page: Page, count: number) {
  const checkboxes = page.getByRole('dialog').getByRole('checkbox');
  for (let index = 1; index < count; index++) await checkboxes.nth(index).click();
}

for (const [mode, count] of [
  ['buy', 3],
  ['rent', 2],
  ['car', 5],
] as const) {
  test(`compare in ${mode} mode`, async ({ page, t, capture }) => {
    await openApp(page, { hasSampleData: true });
    await openTab(page, t(`modes.${mode}`));
    await openCompareFromDetail(page, t);
    await pickListings(page, count);
    await capture(`compare-${mode}-picker`);
    await pressButton(page, t(`compare.title.${mode === 'car' ? 'car' : 'home'}`, { count }));
    await page.getByRole('checkbox', { name: t('compare.differencesOnly') }).click();
    await capture(`compare-${mode}`);
    await page.mouse.move(200, 480);
    await page.mouse.wheel(0, 620);
    await page.mouse.wheel(400, 0);
    await capture(`compare-${mode}-scrolled`);
    await pressButton(page, t('compare.share.action'));
    await capture(`compare-${mode}-share`);
  });
}

test('a lead from missing data', async ({ page, t, capture }) => {
  const records = [
    buildCommunity('incomplete', { name: '绿城·西溪诚园明礼苑二期', metroDistanceM: 450 }),
    buildCommunity('complete', { name: '翠苑四区', metroDistanceM: 280, buildYear: 1996 }),
    buildHome('incomplete', 'incomplete', { price: 12_800_000 }),
    buildHome('complete', 'complete'),
  ];
  await openApp(page, { records });
  await openCompareFromDetail(page, t);
  await pickListings(page, 2);
  await pressButton(page, t('compare.title.home', { count: 2 }));
  await capture('compare-missing-data');
});

test('nothing to compare with', async ({ page, t, capture }) => {
  await openApp(page, { records: [buildCommunity('community'), buildHome('home', 'community')] });
  await openCompareFromDetail(page, t);
  await capture('compare-empty');
});
