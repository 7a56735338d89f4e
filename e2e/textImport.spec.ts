import { expect, test, type Page } from '@playwright/test';

import { buildCommunity } from '../dev/recordBuilders';
import { CAR_TEXT, RENTAL_TEXT, SALE_TEXT } from '../server/dev/sampleTexts';
import { completeSignIn, createActivationCode, generateEmail, signIn } from './support/account';
import { saveEditor } from './support/editors';
import {
  fillField,
  getButton,
  getListingCards,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setOnline,
} from './support/preview';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getPaywall = (page: Page) => page.getByRole('heading', { name: 'Zhuxing Pro' });
const getExtractedMarks = (page: Page) => page.getByRole('img', { name: 'From the imported text' });

async function pasteText(page: Page, tab: string, text: string) {
  await openTab(page, tab);
  await pressButton(page, 'Import text');
  await page.evaluate(value => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste');
  await expect(getField(page, 'Listing text')).toHaveValue(text);
}

async function importText(page: Page, tab: string, text: string) {
  await signIn(page);
  await pasteText(page, tab, text);
  await pressButton(page, 'Extract');
  await expect(getButton(page, 'Save')).toBeVisible();
}

async function expectTexts(page: Page, texts: string[]) {
  for (const text of texts) await expect(getVisibleText(page, text).first()).toBeVisible();
}

test('acceptance check 11: Paywall for AI import', async ({ page }) => {
  await openApp(page);
  await pasteText(page, 'Buy', SALE_TEXT);

  await pressButton(page, 'Extract');

  await expect(getPaywall(page)).toBeVisible();
});

test('imports a home for sale from paste to save', async ({ page }) => {
  await openApp(page);
  await importText(page, 'Buy', SALE_TEXT);

  await saveEditor(page);

  await expectTexts(page, ['西溪云庐', '¥3,780,000', '蒋村', '周经理', 'South-north']);
  await pressButton(page, 'Back');
  await expect(getListingCards(page)).toHaveCount(1);
});

test('imports a rental from paste to save', async ({ page }) => {
  await openApp(page);
  await importText(page, 'Rent', RENTAL_TEXT);

  await saveEditor(page);

  await expectTexts(page, ['枫林苑', '¥5,200', 'Whole home', 'Renovated']);
});

test('imports a car from paste to save, with its discount and body type', async ({ page }) => {
  await openApp(page);
  await importText(page, 'Car', CAR_TEXT);

  await saveEditor(page);

  await expectTexts(page, ['凯美瑞', '¥179,800', '¥31,800', 'Sedan', 'Hybrid', '宁波远航丰田4S店']);
});

test('highlights an extracted field until it is edited', async ({ page }) => {
  await openApp(page);
  await importText(page, 'Buy', '精装 89平 378万');
  const markCount = await getExtractedMarks(page).count();

  await fillField(page, 'Area', '90');

  await expect(getExtractedMarks(page)).toHaveCount(markCount - 1);
});

test('links an existing community and fills only its blank fields', async ({ page }) => {
  const community = buildCommunity('xixi', {
    name: '西溪云庐',
    cityCode: '330100',
    metroStation: '三坝',
  });
  await openApp(page, { records: [community] });
  await importText(page, 'Buy', SALE_TEXT);

  await saveEditor(page);

  await expectTexts(page, ['三坝', '2014']);
  await expect(getVisibleText(page, '蒋村')).toHaveCount(0);
});

test('keeps the text through sign-in and purchase', async ({ page }) => {
  await openApp(page);
  await pasteText(page, 'Buy', SALE_TEXT);
  await pressButton(page, 'Extract');
  await pressButton(page, 'Sign in to continue');
  await completeSignIn(page, generateEmail());
  await pressButton(page, 'Activate Pro');
  await fillField(page, 'Activation code', await createActivationCode(page, 'yearly'));
  await pressButton(page, 'Activate');

  await expect(getField(page, 'Listing text')).toHaveValue(SALE_TEXT);
  await pressButton(page, 'Extract');
  await expect(getField(page, 'Area')).toHaveValue('89');
});

test('shows an offline Pro user the plan, and sells nothing', async ({ page }) => {
  await openApp(page);
  await signIn(page);
  await pasteText(page, 'Buy', SALE_TEXT);
  await setOnline(page, false);

  await pressButton(page, 'Extract');

  await expect(getPaywall(page)).toBeVisible();
  await expect(getButton(page, 'Activate Pro')).toHaveCount(0);
  await pressButton(page, 'Done');
  await expect(getField(page, 'Listing text')).toHaveValue(SALE_TEXT);
});
