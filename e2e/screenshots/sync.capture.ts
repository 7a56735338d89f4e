import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { buildCar } from '../../dev/recordBuilders';
import { generateEmail, setPro, signIn } from '../support/account';
import { API_URL } from '../support/addresses';
import {
  fillField,
  getButton,
  getListingCards,
  longPress,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  setOnline,
} from '../support/preview';
import { test } from './captureTest';

const matchStart = (text: string) => new RegExp(`^${escapeRegExp(text)}`);

/** Resolves to a function that calls the API as another account with Pro. */
async function createPartner(page: Page) {
  const response = await page.request.post(`${API_URL}/dev/sessions`, {
    data: { email: generateEmail(), isPro: true },
  });
  const headers = { Authorization: `Bearer ${(await response.json()).token}` };
  return async (path: string, data = {}, method = 'POST') => {
    const result = await page.request.fetch(`${API_URL}${path}`, { method, headers, data });
    return result.status() === 204 ? null : result.json();
  };
}

/** Makes the server seem to refuse the two seeded records, and to lack them. */
async function refuseSeededRecords(page: Page) {
  const errorsById = {
    'new-community': {
      code: 'invalidFields',
      issues: [{ field: 'buildYear', code: 'outOfRange', min: 1950, max: 2026 }],
    },
    'new-destination': { code: 'destinationLimitReached' },
  };
  await page.route('**/records', async route => {
    const response = await route.fetch();
    const body = await response.json();
    const results = body.results.map(result => {
      const error = errorsById[result.record.id];
      return error ? { error } : result;
    });
    await route.fulfill({ response, json: { ...body, results } });
  });
  await page.route('**/sync?*', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), records: [] } });
  });
}

test('workspaces', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  const openWorkspaces = async () => {
    await openTab(page, t('common.settings'));
    await pressButton(page, matchStart(t('settings.workspaces')));
  };
  await openWorkspaces();
  await capture('sync-workspaces-signed-out');
  await pressButton(page, t('common.back'));

  await signIn(page);
  await getButton(page, t('sync.firstSync.accept')).waitFor();
  await capture('sync-first-sync');
  await pressButton(page, t('sync.firstSync.accept'));
  await getButton(page, matchStart(t('sync.status.synced'))).waitFor();
  await capture('sync-list');

  const callAsPartner = await createPartner(page);
  const id = randomUUID();
  const name = '爸妈的养老房：杭州城西和临安一带的两居室';
  await callAsPartner('/workspaces', { id, name });
  await openWorkspaces();
  await pressButton(page, matchStart(t('sync.workspace.join.action')));
  await capture('sync-join');
  await fillField(page, t('sync.workspace.join.code'), '7K2M-Q9XD-3F8A');
  await pressButton(page, t('sync.workspace.join.confirm'));
  await page.getByText(t('sync.errors.invalidInviteCode')).waitFor();
  await capture('sync-join-error');
  await fillField(
    page,
    t('sync.workspace.join.code'),
    (await callAsPartner(`/workspaces/${id}/invites`)).code,
  );
  await pressButton(page, t('sync.workspace.join.confirm'));
  await page.getByRole('radio', { name: matchStart(t('sync.workspace.defaultName')) }).click();
  await capture('sync-workspaces');

  await pressButton(page, t('sync.workspace.manage', { name: t('sync.workspace.defaultName') }));
  await pressButton(page, t('sync.workspace.invite.action'));
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await capture('sync-invite');
  await callAsPartner('/workspaces/join', { code });
  await pressButton(page, t('common.done'));
  await page
    .getByText(t('sync.workspace.members', { count: 2 }), { exact: true })
    .filter({ visible: true })
    .waitFor();
  await capture('sync-detail-owner');
  await pressButton(page, t('common.back'));

  await setOnline(page, false);
  await pressButton(page, t('sync.workspace.manage', { name }));
  await capture('sync-detail-member-offline');
  await pressButton(page, t('sync.workspace.exit.leave.action'));
  await capture('sync-leave');
  for (const label of [t('common.cancel'), t('common.back'), t('common.back')]) {
    await pressButton(page, label);
  }

  await openTab(page, t('modes.buy'));
  await longPress(getListingCards(page).first());
  await pressButton(page, t('list.copyTo'));
  await capture('sync-copy');

  await callAsPartner(`/workspaces/${id}`, {}, 'DELETE');
  await reloadApp(page);
  await openWorkspaces();
  await pressButton(page, t('sync.workspace.manage', { name }));
  await getButton(page, t('sync.exportCsv')).waitFor();
  await capture('sync-detail-read-only');
});

test('sync status', async ({ page, t, capture }) => {
  await openApp(page, { hasSampleData: true });
  const email = await signIn(page);
  await pressButton(page, t('sync.firstSync.accept'));
  await pressButton(page, matchStart(t('sync.status.synced')));
  await capture('sync-status-synced');

  await setOnline(page, false);
  await page.evaluate(() =>
    window.preview.seed([
      { type: 'community', id: 'new-community', fields: { name: '万科西庐', buildYear: 2020 } },
      {
        type: 'destination',
        id: 'new-destination',
        fields: { name: '外婆家', lat: 30.26, lng: 120.16 },
      },
    ]),
  );
  const offlineLine = getButton(page, matchStart(`${t('sync.status.offline')} · `));
  await offlineLine.waitFor();
  await capture('sync-list-offline');
  await offlineLine.click();
  await capture('sync-status-offline');

  await page.route('**/records', route =>
    route.fulfill({ contentType: 'text/html', body: '<html>' }),
  );
  await setOnline(page, true);
  await expect(page.getByText(t('sync.errors.invalidResponse'))).toBeVisible();
  await capture('sync-status-failed');

  await refuseSeededRecords(page);
  await page.getByText(t('sync.explanation.refused')).waitFor();
  await capture('sync-status-refused');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setPro(page, email, false);
  await pressButton(page, t('sync.refusals.retry'));
  await getButton(page, t('sync.renew')).waitFor();
  await capture('sync-status-paused');
});

test('sync progress', async ({ page, t, capture }) => {
  await openApp(page, {
    records: Array.from({ length: 1_200 }, (_, index) => buildCar(`car-${index}`)),
  });
  await signIn(page);
  // The first push goes through, and the second gets no answer.
  await page.route('**/records', () => {});
  await page.route('**/records', route => route.continue(), { times: 1 });
  await pressButton(page, t('sync.firstSync.accept'));
  await pressButton(page, t('sync.progress.push', { completed: '500', total: '1,200' }));
  await capture('sync-status-progress');
});
