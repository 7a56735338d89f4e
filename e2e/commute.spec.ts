import { expect, test } from '@playwright/test';

import { buildCommunity, buildDestination, buildHome } from '../dev/recordBuilders';
import { HOME_POINT } from '../dev/testing/mapTestSupport';
import { addDestination, getDrawnRoutes, selectPlace } from './support/commute';
import {
  fillField,
  getButton,
  getListingCards,
  getVisibleText,
  openApp,
  openListing,
  pressButton,
  reloadApp,
  setOnline,
} from './support/preview';

const TWO_HOMES = [
  buildCommunity('xixi', { name: '西溪云庐', ...HOME_POINT }),
  buildCommunity('cuiyuan', { name: '翠苑四区', lat: 30.2921, lng: 120.1216 }),
  buildHome('home-1', 'xixi'),
  buildHome('home-2', 'cuiyuan'),
];
const UNLOCATED_HOME = [
  buildCommunity('xixi'),
  buildHome('home-1', 'xixi'),
  buildDestination('office'),
];
const OK_ROW = /^Office, Driving [\d.]+ km, \d+ min$/;

async function openPicker(page) {
  await openApp(page, { records: UNLOCATED_HOME });
  await openListing(page, '西溪云庐');
  await pressButton(page, 'Set location');
}

test('acceptance check 7: Commute computation', async ({ page }) => {
  await openApp(page, { records: TWO_HOMES });
  await addDestination(page, 'Office', () => selectPlace(page, '西溪软件园'));
  await expect(getVisibleText(page, '2 routes are up to date')).toBeVisible();

  for (const communityName of ['西溪云庐', '翠苑四区']) {
    await pressButton(page, 'Back');
    await openListing(page, communityName);
    await expect(getButton(page, OK_ROW)).toBeVisible();
    await expect(getDrawnRoutes(page)).toHaveCount(1);
  }
});

test('acceptance check 8: Offline commute', async ({ page }) => {
  await openApp(page, { records: TWO_HOMES });
  await setOnline(page, false);
  await addDestination(page, 'Office', () => pressButton(page, 'Use current location'));
  await expect(getVisibleText(page, '2 routes pending')).toBeVisible();
  await pressButton(page, 'Back');
  await openListing(page, '西溪云庐');
  await expect(getButton(page, 'Office, Pending')).toBeVisible();

  await setOnline(page, true);
  await expect(getButton(page, OK_ROW)).toBeVisible();
  await pressButton(page, 'Destinations');
  await expect(getVisibleText(page, '2 routes are up to date')).toBeVisible();
});

test('pending routes are computed after a restart, and show on the cards', async ({ page }) => {
  await openApp(page, { records: TWO_HOMES });
  await setOnline(page, false);
  await addDestination(page, 'Office', () => pressButton(page, 'Use current location'));
  await reloadApp(page);
  await expect(getListingCards(page).filter({ hasText: /\d+ min/ })).toHaveCount(2);
});

test('typed minutes replace the estimate on the card', async ({ page }) => {
  await openApp(page, { records: [...TWO_HOMES, buildDestination('office')] });
  await openListing(page, '西溪云庐');
  await pressButton(page, OK_ROW);
  await fillField(page, 'One way', '48');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(getListingCards(page).filter({ hasText: '西溪云庐' })).toContainText('48 min');
});

test('the map opens full screen, with a route for each destination', async ({ page }) => {
  const school = buildDestination('school', { name: 'School', lat: 30.2852, lng: 120.1312 });
  await openApp(page, { records: [...TWO_HOMES, buildDestination('office'), school] });
  await openListing(page, '西溪云庐');
  await pressButton(page, 'Open the map');
  await expect(getButton(page, 'Zoom in')).toBeVisible();
  await expect(getDrawnRoutes(page)).toHaveCount(2);
});

test('a pin dropped on a landmark of the diagram is at that landmark', async ({ page }) => {
  await openPicker(page);
  await selectPlace(page, '西溪云庐');
  const label = await page.getByRole('dialog').getByText('文二西路', { exact: true }).boundingBox();
  await page.mouse.click(label.x + label.width / 2, label.y - 6);
  // The street is at 30.2842, 120.0772, and 0.0002° is about four points on the screen.
  const coordinates = getVisibleText(page, /^30\.284[0-4]\d, 120\.077[0-4]\d$/);
  await expect(coordinates).toBeVisible();
});

test('dragging the diagram moves it without dropping a pin', async ({ page }) => {
  await openPicker(page);
  await selectPlace(page, '西溪云庐');
  const landmark = page.getByRole('dialog').getByText('文二西路', { exact: true });
  const start = await landmark.boundingBox();
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x - 80, start.y, { steps: 16 });
  await page.mouse.up();
  await expect.poll(async () => (await landmark.boundingBox()).x).toBeLessThan(start.x - 40);
  await expect(getVisibleText(page, '30.28650, 120.07120')).toBeVisible();
});

test('confirming proposed locations computes their routes', async ({ page }) => {
  await openApp(page, { records: UNLOCATED_HOME });
  await pressButton(page, 'Commute destinations');
  await pressButton(page, 'Find locations');
  await pressButton(page, 'Confirm 1 location');
  await pressButton(page, 'Done');
  await expect(getVisibleText(page, '1 route is up to date')).toBeVisible();
});

test('a location set in the editor of a community gives its homes a commute', async ({ page }) => {
  await openApp(page, { records: UNLOCATED_HOME });
  await openListing(page, '西溪云庐');
  await pressButton(page, /^西溪云庐, .*Community$/);
  await pressButton(page, 'Edit');
  await pressButton(page, /^Location/);
  await selectPlace(page, '西溪云庐');
  await expect(page.getByRole('checkbox', { name: /^Nearest metro: 蒋村/ })).toBeChecked();
  await pressButton(page, 'Use this location');
  await pressButton(page, 'Save');
  await expect(getButton(page, OK_ROW)).toBeVisible();
});
