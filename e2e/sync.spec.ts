import { expect, test, type Browser, type Page } from '@playwright/test';

import { buildCommunity, buildHome } from '../dev/recordBuilders';
import { completeSignIn, generateEmail, setPro } from './support/account';
import { saveEditor } from './support/editors';
import { addPhotos } from './support/photos';
import {
  fillField,
  getButton,
  getListingCards,
  getVisibleText,
  openApp,
  openListing,
  openTab,
  pressButton,
  reloadApp,
  setOnline,
} from './support/preview';

const HOME = [buildCommunity('community'), buildHome('home', 'community', { price: 3_000_000 })];

async function openPhone(browser: Browser, records?: typeof HOME): Promise<Page> {
  const page = await (await browser.newContext()).newPage();
  await openApp(page, { records });
  return page;
}

async function signInWithMailedCode(page: Page, email: string) {
  await setPro(page, email, true);
  await openTab(page, 'Settings');
  await pressButton(page, /^Account/);
  await completeSignIn(page, email);
}

/** Needs a tab or the Workspaces screen on top. */
function waitUntilSynced(page: Page) {
  return expect(getButton(page, 'Synced')).toBeVisible();
}

async function enableSync(page: Page) {
  await pressButton(page, 'Turn on sync');
  await waitUntilSynced(page);
}

/** Resolves to the text that the share sheet received. */
async function sendInvitation(page: Page): Promise<string> {
  await pressButton(page, /^Workspaces/);
  await pressButton(page, 'Manage My notebook');
  await pressButton(page, 'Invite someone');
  await pressButton(page, 'Send invitation');
  const text = await page.waitForFunction(() => window.preview.fakes.sharedItems.at(-1)?.content);
  for (const label of ['Done', 'Back', 'Back']) await pressButton(page, label);
  return (await text.jsonValue()) as string;
}

async function acceptInvitation(page: Page, invitation: string) {
  await pressButton(page, /^Workspaces/);
  await pressButton(page, /^Join with a code/);
  await fillField(page, 'Invite code', invitation);
  await pressButton(page, 'Join');
  await waitUntilSynced(page);
  await pressButton(page, 'Back');
}

async function editHomeOffline(page: Page, edit: () => Promise<void>) {
  await setOnline(page, false);
  await openTab(page, 'Buy');
  await openListing(page, '西溪云庐');
  await pressButton(page, 'Edit');
  await edit();
  await saveEditor(page);
  await pressButton(page, 'Back');
}

test('two people edit one home offline, and both end up with everything', async ({ browser }) => {
  test.slow();
  const owner = await openPhone(browser, HOME);
  const member = await openPhone(browser);
  await signInWithMailedCode(owner, generateEmail());
  await signInWithMailedCode(member, generateEmail());
  await enableSync(owner);
  await acceptInvitation(member, await sendInvitation(owner));

  await editHomeOffline(owner, () => fillField(owner, 'Price', '2850000'));
  await editHomeOffline(member, async () => {
    await fillField(member, 'Notes', 'Quiet, with a new boiler');
    await addPhotos(member, 1);
    await expect(getButton(member, 'Photo 1 of 1')).toBeVisible();
  });
  await expect(getButton(owner, 'Offline · 1 unsent change')).toBeVisible();
  await expect(getButton(member, 'Offline · 2 unsent changes')).toBeVisible();

  for (const page of [owner, member]) {
    await setOnline(page, true);
    await waitUntilSynced(page);
  }
  await reloadApp(owner);

  for (const page of [owner, member]) {
    await openListing(page, '西溪云庐');
    await expect(getVisibleText(page, '¥2,850,000').first()).toBeVisible();
    await expect(getVisibleText(page, 'Quiet, with a new boiler')).toBeVisible();
    const photo = page.locator('img[src^="blob:"]').last();
    await expect(photo).toHaveJSProperty('naturalWidth', 1200);
  }
});

test('a new phone opens the workspace of its account', async ({ browser }) => {
  const email = generateEmail();
  const oldPhone = await openPhone(browser, HOME);
  await signInWithMailedCode(oldPhone, email);
  await enableSync(oldPhone);

  const newPhone = await openPhone(browser);
  await signInWithMailedCode(newPhone, email);
  await openTab(newPhone, 'Buy');

  await expect(getListingCards(newPhone)).toHaveText([/西溪云庐/]);
});
