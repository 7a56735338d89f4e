import { expect, test, type Page } from '@playwright/test';

import { buildCar } from '../dev/recordBuilders';
import {
  completeSignIn,
  createActivationCode,
  generateEmail,
  setPro,
  signIn,
} from './support/account';
import {
  fillField,
  getButton,
  getListingCards,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './support/preview';

async function openSettingsRow(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

test('signs in by mailed code, activates Pro, and still has it after a restart', async ({
  page,
}) => {
  await openApp(page);
  await openSettingsRow(page, /^Subscription, Free plan/);
  await pressButton(page, 'Sign in to continue');
  await completeSignIn(page, generateEmail());

  await pressButton(page, 'Activate Pro');
  await fillField(page, 'Activation code', await createActivationCode(page, 'yearly'));
  await pressButton(page, 'Activate');
  await expect(getButton(page, 'Add more time')).toBeVisible();

  await reloadApp(page);
  await openTab(page, 'Settings');
  await expect(getButton(page, /^Subscription, Pro, Until/)).toBeVisible();
});

test('opens the paywall once for a lapse', async ({ page }) => {
  await openApp(page);
  await setPro(page, await signIn(page), false);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Zhuxing Pro' })).toBeVisible();

  await reloadApp(page);
  await openSettingsRow(page, /^Subscription, Pro has expired/);

  await expect(getButton(page, 'Activate Pro')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Zhuxing Pro', includeHidden: true })).toHaveCount(
    0,
  );
});

test('keeps the notebook on the phone after the account is deleted', async ({ page }) => {
  await openApp(page, { records: [buildCar('car')] });
  await signIn(page);
  await pressButton(page, 'Turn on sync');
  await openSettingsRow(page, /^Account/);

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('radio', { name: /^Keep/ })).toBeChecked();
  await pressButton(page, 'Delete account');
  await expect(getVisibleText(page, 'Delete your account?')).toBeHidden();
  await expect(getVisibleText(page, 'You are not signed in')).toBeVisible();

  await reloadApp(page);
  await openTab(page, 'Car');
  await expect(getListingCards(page)).toHaveCount(1);
});

test('grants Pro to the running app from the dev panel', async ({ page }) => {
  await page.setViewportSize({ width: 1000, height: 900 });
  await openApp(page);
  await signIn(page, { isPro: false });
  await openTab(page, 'Settings');
  await pressButton(page, 'Grant Pro');
  await expect(getButton(page, /^Subscription, Pro, Until/)).toBeVisible();
});
