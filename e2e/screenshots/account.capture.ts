import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildCar } from '../../dev/recordBuilders';
import { createActivationCode, generateEmail, setPro, signIn } from '../support/account';
import { API_URL } from '../support/addresses';
import {
  fillField,
  getButton,
  openApp,
  openTab,
  pressButton,
  runAndRestart,
  setOnline,
} from '../support/preview';
import { test } from './captureTest';

const startWith = (label: string) => new RegExp(`^${label}`);

async function openPaywall(page: Page, t: TFunction) {
  await pressButton(page, t('list.importText'));
  await page.getByRole('textbox').last().fill('望京西园 89平 500万');
  await pressButton(page, t('textImport.extract'));
}

test('sign-in', async ({ page, t, capture }) => {
  await openApp(page);
  await openTab(page, t('common.settings'));
  await capture('account-settings-free');
  await pressButton(page, startWith(t('settings.account')));
  await capture('account-sign-in');
  await fillField(page, t('account.signIn.email'), 'name@example');
  await pressButton(page, t('account.signIn.sendCode'));
  await capture('account-sign-in-invalid');
  await fillField(page, t('account.signIn.email'), generateEmail());
  await pressButton(page, t('account.signIn.sendCode'));
  await fillField(page, t('account.signIn.code'), '482');
  await capture('account-code');
  await fillField(page, t('account.signIn.code'), '482915');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-code-wrong');
});

test('paywall', async ({ page, t, capture }) => {
  await openApp(page);
  await openPaywall(page, t);
  await capture('account-paywall');
  await setOnline(page, false);
  await capture('account-paywall-offline');
});

test('paywall with Pro', async ({ page, t, capture }) => {
  await openApp(page);
  await signIn(page);
  await setOnline(page, false);
  await openPaywall(page, t);
  await capture('account-paywall-pro');
});

test('subscription', async ({ page, t, capture }) => {
  await openApp(page);
  const email = await signIn(page, { isPro: false });
  await openTab(page, t('common.settings'));
  await pressButton(page, startWith(t('account.subscription.title')));
  await capture('account-subscription-free');
  await pressButton(page, t('account.subscription.activate'));
  await capture('account-activation');
  await fillField(page, t('account.activation.code'), await createActivationCode(page, 'monthly'));
  await pressButton(page, t('account.activation.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('account-activation-mismatch');
  await page
    .getByRole('radio', { name: startWith(t('account.plans.monthly')) })
    .last()
    .click();
  await pressButton(page, t('account.activation.submit'));
  await expect(getButton(page, t('account.subscription.extend'))).toBeVisible();
  await capture('account-subscription-pro');

  await setPro(page, email, false);
  await page.reload();
  await expect(page.getByRole('heading', { name: t('account.paywall.title') })).toBeVisible();
  await capture('account-paywall-lapsed');
});

test('account', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  await signIn(page, { email: `a.long.family.address.${generateEmail()}` });
  await pressButton(page, t('sync.firstSync.accept'));
  await expect(getButton(page, t('sync.firstSync.accept'))).toBeHidden();
  await openTab(page, t('common.settings'));
  await capture('account-settings-pro');

  await setOnline(page, false);
  await runAndRestart(page, () =>
    page.evaluate(edits => window.preview.seed(edits), [buildCar('unsent')]),
  );
  await openTab(page, t('common.settings'));
  await pressButton(page, startWith(t('settings.account')));
  await capture('account-details');
  await pressButton(page, t('account.signOut.action'));
  await capture('account-sign-out');
  await pressButton(page, t('common.cancel'));
  await pressButton(page, t('account.deleteAccount.action'));
  await capture('account-delete');
  await pressButton(page, t('common.cancel'));

  const token = await page.evaluate(() => window.preview.adapters.tokenStorage.getToken());
  await page.request.post(`${API_URL}/auth/sign-out`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  await setOnline(page, true);
  await expect(getButton(page, t('account.expired.action'))).toBeVisible();
  await capture('account-expired');
  await pressButton(page, t('account.signOut.action'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  await pressButton(page, t('account.signOut.action'));
  await capture('account-signed-out');
});
