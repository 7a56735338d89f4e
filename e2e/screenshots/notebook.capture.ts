import { buildCar } from '../../dev/recordBuilders';
import {
  getListingCards,
  longPress,
  openApp,
  openListing,
  openTab,
  pressButton,
} from '../support/preview';
import { test } from './captureTest';

const startsWith = (label: string) => new RegExp(`^${label}`);

test('empty lists', async ({ page, t, capture }) => {
  await openApp(page);
  await capture('list-empty-buy');
  await openTab(page, t('modes.car'));
  await capture('list-empty-car');
  await pressButton(page, t('list.import'));
  await capture('list-import-menu');
});

test('lists', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await capture('list-buy');
  await openTab(page, t('modes.rent'));
  await capture('list-rent');
  await openTab(page, t('modes.car'));
  await capture('list-car');
  await pressButton(page, t('list.sort.score'));
  await capture('list-sort-menu');
});

test('compact lists and multi-select', async ({ page, t, capture }) => {
  await openApp(page, {
    hasSampleData: true,
    settings: { listStyle: 'compact', groupBy: 'brandAndSeries' },
  });
  await capture('list-compact');
  await openTab(page, t('modes.car'));
  await longPress(getListingCards(page).first());
  await getListingCards(page).nth(2).click();
  await capture('list-selection');
  await pressButton(page, t('common.delete'));
  await capture('list-undo');
});

test('search and filters', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await pressButton(page, t('list.filters'));
  await page.getByRole('checkbox', { name: '西湖区' }).click();
  await capture('list-filters');
  await pressButton(page, t('list.applyCount.buy', { count: 3 }));
  await pressButton(page, t('fields.price'));
  await page.getByRole('textbox').nth(0).fill('500');
  await page.getByRole('textbox').nth(1).fill('300');
  await pressButton(page, t('list.apply'));
  await capture('list-filter-error');
  await page.keyboard.press('Escape');
  await page.getByRole('searchbox').fill('wkcs');
  await capture('list-no-matches');
});

for (const [mode, title] of [
  ['buy', '西溪云庐'],
  ['rent', '翠苑四区'],
  ['car', '帕萨特'],
] as const) {
  test(`${mode} detail`, async ({ page, t, capture }) => {
    await openApp(page, { hasSampleData: true });
    await openTab(page, t(`modes.${mode}`));
    await page.getByRole('searchbox').fill(title);
    await openListing(page, title);
    await capture(`detail-${mode}`);
    await page
      .getByText(t('fields.createdAt'))
      .evaluate(element => element.scrollIntoView({ block: 'center' }));
    await capture(`detail-${mode}-facts`);
    await pressButton(page, t('common.more'));
    await capture(`detail-${mode}-menu`);
  });
}

test('settings', async ({ page, t, capture }) => {
  const deletedCar = buildCar('deleted', { deletedAt: new Date().toISOString() });
  await openApp(page, { hasSampleData: true, records: [deletedCar] });
  await openTab(page, t('common.settings'));
  await capture('settings');
  for (const name of ['appearance', 'privacy', 'about', 'recentlyDeleted'] as const) {
    await pressButton(page, startsWith(t(`settings.${name}`)));
    await capture(`settings-${name}`);
    await pressButton(page, t('common.back'));
  }
});

test('storage failure', async ({ page, capture }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.storage.failsOnRead = true;
    window.preview.restartApp();
  });
  await capture('load-error');
});

test('loading', async ({ page, capture }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.storage.getAllKeys = () => new Promise(() => {});
    window.preview.restartApp();
  });
  await capture('load-progress');
});

test('render error', async ({ page, capture }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.adapters.views.GradientView = () => {
      throw new Error('The view failed');
    };
    window.preview.restartApp();
  });
  await capture('render-error');
});
