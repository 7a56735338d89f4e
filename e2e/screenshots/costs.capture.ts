import type { Page } from '@playwright/test';

import { fillField, openApp, openListing, openTab, pressButton } from '../support/preview';
import { test } from './captureTest';

/** Scrolls the cost card with this title to the top of Detail. */
function scrollToCard(page: Page, title: string) {
  return page
    .getByLabel(new RegExp(`^${title}, `))
    .evaluate(element => element.parentElement?.scrollIntoView());
}

test('the costs of a home, and its loan terms', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await openListing(page, '西溪云庐');
  await scrollToCard(page, t('costs.figures.buy.upfrontCash'));
  await capture('costs-buy');

  await pressButton(page, new RegExp(`^${t('costs.loanTerms.title')}`));
  await page.getByRole('radio', { name: t('costs.loanTerms.mortgageTypes.combined') }).click();
  await page
    .getByRole('radio', { name: t('costs.loanTerms.repaymentMethods.equalPrincipal') })
    .click();
  await capture('costs-loan-terms');
  await pressButton(page, t('common.save'));
  await page.getByRole('slider', { name: t('costs.chart.title') }).click();
  await scrollToCard(page, t('costs.items.firstPayment'));
  await capture('costs-combined-loan');

  await pressButton(page, t('common.edit'));
  await pressButton(page, t('costs.taxEstimate.action'));
  await capture('costs-tax-estimate');
});

for (const [mode, title, cardKey] of [
  ['rent', '万科', 'costs.figures.rent.upfrontCash'],
  ['car', '滨江店', 'costs.items.onRoadPrice'],
] as const) {
  test(`the costs in ${mode} mode`, async ({ page, t, capture }) => {
    await openApp(page, { hasSampleData: true });
    await openTab(page, t(`modes.${mode}`));
    await openListing(page, title);
    await scrollToCard(page, t(cardKey));
    await capture(`costs-${mode}`);
  });
}

test('the purchase tax table', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('common.settings'));
  await pressButton(page, t('settings.purchaseTaxTable'));
  await capture('costs-tax-table');
  await pressButton(page, /50%/);
  await fillField(page, t('costs.taxTable.reliefPct'), '150');
  await pressButton(page, t('common.save'));
  await capture('costs-tax-period-error');
});
