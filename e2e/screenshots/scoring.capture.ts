import { getListingCards, openApp, openTab, pressButton } from '../support/preview';
import { setWeight } from '../support/weights';
import { test } from './captureTest';

test('weights', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await pressButton(page, t('settings.weights'));
  await setWeight(page, t('scoring.factors.commute'), 0);
  await setWeight(page, t('scoring.factors.school'), 9);
  await capture('weights-buy');
  await pressButton(page, new RegExp(`^${t('scoring.preferences.commuteRule')}`));
  await capture('weights-commute-rule');
  await page.keyboard.press('Escape');

  await page.getByRole('radio', { name: t('modes.rent') }).click();
  await capture('weights-rent');
  await pressButton(page, new RegExp(`^${t('scoring.preferences.budget.rent')}`));
  await page.getByRole('textbox').fill('0');
  await pressButton(page, t('common.save'));
  await capture('weights-budget-error');
  await page.keyboard.press('Escape');
  await pressButton(page, t('editor.leave.discard'));

  await page.getByRole('radio', { name: t('modes.car') }).click();
  await pressButton(page, t('scoring.preferences.colours'));
  await page.getByRole('checkbox', { name: t('editor.colours.white') }).click();
  await capture('weights-colours');
  await pressButton(page, t('common.done'));
  await page.getByText(t('scoring.weights.scaleHint')).scrollIntoViewIfNeeded();
  await capture('weights-car');
});

test('weights without listings', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('common.settings'));
  await pressButton(page, t('settings.weights'));
  await capture('weights-empty');
});

test('a breakdown with missing data', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await getListingCards(page).filter({ hasText: '运河' }).click();
  await page
    .getByText(t('scoring.breakdown.title'))
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await capture('breakdown-missing-data');
});
