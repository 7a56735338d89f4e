import type { Locator, Page } from '@playwright/test';

import { buildCommunity, buildHome } from '../../dev/recordBuilders';
import { chooseOption, fillFields } from '../support/editors';
import {
  fillField,
  getListingCards,
  longPress,
  openApp,
  openTab,
  pressButton,
} from '../support/preview';
import { test } from './captureTest';

function pressRow(page: Page, label: string) {
  return pressButton(page, new RegExp(`^${label}(,|$)`));
}

function searchPicker(page: Page, query: string) {
  return page.getByRole('dialog').getByRole('searchbox').fill(query);
}

function pressFirstOption(page: Page) {
  return page.getByRole('dialog').getByRole('radio').first().click();
}

function scrollToTop(locator: Locator) {
  return locator.last().evaluate(element => element.scrollIntoView({ block: 'start' }));
}

function scrollToSection(page: Page, title: string) {
  return scrollToTop(page.getByRole('heading', { name: title, exact: true }));
}

test('home editor', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await pressButton(page, t('list.addListing.buy'));
  await capture('editors-home-blank');
  await fillFields(page, { [t('fields.floor')]: '12', [t('fields.totalFloors')]: '10' });
  await pressButton(page, t('common.save'));
  await capture('editors-home-errors');

  await pressRow(page, t('fields.community'));
  await searchPicker(page, 'xx');
  await capture('editors-community-picker');
  await pressFirstOption(page);
  await fillFields(page, {
    [t('fields.totalFloors')]: '18',
    [t('fields.price')]: '378万',
    [t('fields.areaSqm')]: '89',
    [t('fields.taxFee')]: '113400',
  });
  await pressRow(page, t('fields.layout'));
  await chooseOption(page, t('fields.layoutRooms'), '3');
  await chooseOption(page, t('fields.layoutHalls'), '2');
  await capture('editors-layout');
  await pressButton(page, t('common.done'));
  await pressRow(page, t('fields.orientation'));
  await capture('editors-orientation');
  await pressFirstOption(page);
  await capture('editors-home-duplicate');

  await scrollToSection(page, t('editor.sections.community'));
  await capture('editors-home-community');
  await pressRow(page, t('editor.moreDetails'));
  await pressButton(page, t('editor.extraCosts.add'));
  await scrollToSection(page, t('editor.sections.homeDetails'));
  await capture('editors-home-details');
  await scrollToSection(page, t('editor.sections.source'));
  await capture('editors-home-notes');

  await pressButton(page, t('common.close'));
  await capture('editors-leave');
  await pressButton(page, t('editor.leave.keepDraft'));
  await pressButton(page, t('list.addListing.buy'));
  await capture('editors-draft');
});

test('rental editor and region pickers', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('modes.rent'));
  await pressButton(page, t('list.addListing.rent'));
  await capture('editors-rental');
  await pressRow(page, t('fields.community'));
  await capture('editors-community-picker-empty');
  await pressButton(page, t('common.close'));

  await pressRow(page, t('fields.city'));
  await page.evaluate(() => window.preview.setPermissionDenied('location', true));
  await pressButton(page, t('editor.city.detect'));
  await capture('editors-city-denied');
  await searchPicker(page, 'hz');
  await capture('editors-city-search');
  await pressFirstOption(page);
  await pressRow(page, t('fields.district'));
  await capture('editors-district');
});

test('car editor', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('modes.car'));
  await pressButton(page, t('list.addListing.car'));
  await capture('editors-car-blank');
  await pressRow(page, t('editor.brandAndSeries'));
  await capture('editors-brands');
  await pressRow(page, '比亚迪');
  await capture('editors-series');
  await pressButton(page, t('editor.series.addOwn'));
  await capture('editors-new-series');
  await page.keyboard.press('Escape');
  await searchPicker(page, 'pasate');
  await pressFirstOption(page);

  await fillFields(page, {
    [t('fields.downPaymentPct')]: '30',
    [t('fields.loanYears')]: '3',
    [t('fields.annualRatePct')]: '3.5',
    [t('fields.guidePrice')]: '20万',
    [t('fields.discount')]: '20000',
    [t('fields.insurance')]: '5000',
    [t('fields.plateFee')]: '500',
  });
  await page.getByRole('textbox', { name: t('fields.plateFee') }).blur();
  await scrollToSection(page, t('editor.sections.model'));
  await capture('editors-car');
  await scrollToSection(page, t('editor.sections.loan'));
  await capture('editors-car-loan');
  await pressRow(page, t('editor.moreDetails'));
  await scrollToSection(page, t('editor.sections.specification'));
  await capture('editors-car-details');
});

test('batch edit', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await longPress(getListingCards(page).first());
  await getListingCards(page).nth(1).click();
  await pressButton(page, t('common.edit'));
  await page.getByRole('checkbox', { name: t('fields.status') }).click();
  await chooseOption(page, t('editor.batch.newValue'), t('options.status.viewed'));
  await capture('editors-batch');
  await page.getByRole('checkbox', { name: t('fields.totalFloors') }).click();
  await fillField(page, t('editor.batch.newValue'), '2');
  await pressButton(page, t('editor.batch.apply', { count: 2 }));
  await capture('editors-batch-failure');
});

test('communities', async ({ page, t, capture }) => {
  const records = [
    buildCommunity('twin', { name: '西溪云庐' }),
    buildHome('twinHome', 'twin', { mode: 'rent', price: 5_200 }),
    buildCommunity('unused', { name: '绿城桃花源锦兰园二期东区北苑', district: '余杭区' }),
  ];
  await openApp(page, { hasSampleData: true, records });
  await openTab(page, t('common.settings'));
  await pressRow(page, t('settings.communities'));
  await capture('editors-communities');
  await pressButton(page, t('community.merge.action'));
  await pressRow(page, '绿城桃花源锦兰园二期东区北苑');
  await capture('editors-community-unused');
  await pressButton(page, t('common.back'));
  await page.getByRole('searchbox').last().fill('xxyl');
  await pressRow(page, '西溪云庐');
  await capture('editors-community-detail');
  await scrollToTop(getListingCards(page));
  await capture('editors-community-homes');
  await pressButton(page, t('common.edit'));
  await capture('editors-community-editor');
});

test('no communities', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('common.settings'));
  await pressRow(page, t('settings.communities'));
  await capture('editors-communities-empty');
});
