import { expect, test, type Page } from '@playwright/test';

import { buildCar } from '../dev/recordBuilders';
import { addPhotos } from './support/photos';
import {
  getButton,
  getListingCards,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './support/preview';

const getPhotoUri = (page: Page, label: string) =>
  getButton(page, label).locator('img').getAttribute('src');
const countPhotoFiles = (page: Page) =>
  page.evaluate(async () => (await window.preview.adapters.photoFiles.listFileNames()).length);

async function openCar(page: Page) {
  await openTab(page, 'Car');
  await getListingCards(page).first().click();
}

async function saveEditor(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

async function savePhotos(page: Page, count: number) {
  await addPhotos(page, count);
  await expect(getButton(page, `Photo ${count} of ${count}`)).toBeVisible();
  await saveEditor(page);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { records: [buildCar('car')] });
  await openCar(page);
  await pressButton(page, 'Edit');
});

test('a saved photo is on the card after a restart', async ({ page }) => {
  await savePhotos(page, 1);
  await reloadApp(page);
  await openTab(page, 'Car');
  await expect(getListingCards(page).locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('the chosen cover comes first on Detail', async ({ page }) => {
  await addPhotos(page, 2);
  const coverUri = await getPhotoUri(page, 'Photo 2 of 2');
  await pressButton(page, 'Photo 2 of 2');
  await pressButton(page, 'Set as cover');
  await saveEditor(page);
  expect(await getPhotoUri(page, 'Photo 1 of 2')).toBe(coverUri);
});

test('removing a saved photo deletes its file', async ({ page }) => {
  await savePhotos(page, 2);
  await pressButton(page, 'Edit');
  await expect(getButton(page, 'Add photos')).toBeVisible();
  await pressButton(page, 'Photo 1 of 2');
  await pressButton(page, 'Remove photo');
  await saveEditor(page);
  expect(await countPhotoFiles(page)).toBe(1);
});

test('discarding the editor deletes the photos that it added', async ({ page }) => {
  await addPhotos(page, 1);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');
  await expect.poll(() => countPhotoFiles(page)).toBe(0);
});

test('the gallery opens on the photo that Detail was paged to', async ({ page }) => {
  await savePhotos(page, 3);
  await getButton(page, 'Photo 2 of 3').scrollIntoViewIfNeeded();
  await pressButton(page, 'Photo 2 of 3');
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });
});

test('a thumbnail pages the gallery', async ({ page }) => {
  await savePhotos(page, 3);
  await pressButton(page, 'Photo 1 of 3');
  await pressButton(page, 'Show photo 3');
  await expect(page.getByRole('img', { name: 'Photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });
});

test('a double tap zooms the gallery', async ({ page }) => {
  await savePhotos(page, 1);
  await pressButton(page, 'Photo 1 of 1');
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  await photo.dblclick();
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('a denied permission is explained with a link to system settings', async ({ page }) => {
  await page.evaluate(() => window.preview.setPermissionDenied('photos', true));
  await pressButton(page, 'Add photos');
  await pressButton(page, 'Take a photo');
  await expect(getVisibleText(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open system settings')).toBeVisible();
});
