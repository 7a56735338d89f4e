import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { CAR_TEXT, SALE_TEXT } from '../../server/dev/sampleTexts';
import { signIn } from '../support/account';
import {
  fillField,
  getButton,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  setOnline,
} from '../support/preview';
import { test } from './captureTest';

// The fonts that screenshots need have no emoji.
const HOME_TEXT = SALE_TEXT.replace(/\p{Extended_Pictographic}/gu, '');

async function enterText(page: Page, t: TFunction, mode: 'buy' | 'rent' | 'car', text: string) {
  await openTab(page, t(`modes.${mode}`));
  await pressButton(page, t('list.importText'));
  await fillField(page, t('textImport.textLabel'), text);
  await page.getByRole('textbox').blur();
}

async function extractText(page: Page, t: TFunction) {
  await pressButton(page, t('textImport.extract'));
  await getButton(page, t('common.save')).waitFor();
}

test('the text import without Pro', async ({ page, t, capture }) => {
  await openApp(page);
  await enterText(page, t, 'rent', '');
  await capture('textImport-empty');
  await fillField(page, t('textImport.textLabel'), HOME_TEXT.repeat(90));
  await capture('textImport-too-long');
});

test('a home from text to review', async ({ page, t, capture }) => {
  await openApp(page);
  await signIn(page);
  await enterText(page, t, 'buy', HOME_TEXT);
  await capture('textImport-text');
  await setOnline(page, false);
  await capture('textImport-offline');
  await setOnline(page, true);
  await page.route('**/import', route => route.abort(), { times: 1 });
  await pressButton(page, t('textImport.extract'));
  await getVisibleText(page, t('textImport.failed')).waitFor();
  await capture('textImport-failed');
  await extractText(page, t);
  await capture('textImport-review-home');
});

test('the review of a car', async ({ page, t, capture }) => {
  await openApp(page);
  await signIn(page);
  await enterText(page, t, 'car', CAR_TEXT);
  await extractText(page, t);
  await capture('textImport-review-car');
});

test('the review of text with no fields', async ({ page, t, capture }) => {
  await openApp(page);
  await signIn(page);
  await enterText(page, t, 'buy', '周六上午十点在小区门口见，到了给我打电话。');
  await extractText(page, t);
  await capture('textImport-review-blank');
});
