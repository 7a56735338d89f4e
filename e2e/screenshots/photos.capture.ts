import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { addPhotos } from '../support/photos';
import { getButton, getListingCards, openApp, pressButton, reloadApp } from '../support/preview';
import { test } from './captureTest';

const PHOTO_COUNT = 5;

function scrollToPhotos(page: Page, t: TFunction) {
  return getButton(page, t('photos.add')).evaluate(button =>
    button.scrollIntoView({ block: 'center' }),
  );
}

test.beforeEach(async ({ page, t }) => {
  await openApp(page, { hasSampleData: true });
  await getListingCards(page).first().click();
  await pressButton(page, t('common.edit'));
  await scrollToPhotos(page, t);
});

test('no photos, and a denied camera', async ({ page, t, capture }) => {
  await page.evaluate(() => window.preview.setPermissionDenied('photos', true));
  await pressButton(page, t('photos.add'));
  await capture('photos-source-menu');
  await pressButton(page, t('photos.takePhoto'));
  await capture('photos-denied');
});

test('strip, pager, gallery and a missing file', async ({ page, t, capture }) => {
  const getPhotoLabel = (number: number) => t('photos.position', { number, total: PHOTO_COUNT });
  await addPhotos(page, PHOTO_COUNT, [t('photos.add'), t('photos.chooseFromLibrary')]);
  await expect(getButton(page, getPhotoLabel(1))).toBeVisible();
  await capture('photos-strip');
  await pressButton(page, getPhotoLabel(2));
  await capture('photos-menu');
  await pressButton(page, t('photos.view'));
  await capture('photos-gallery');
  await page.keyboard.press('Escape');

  await pressButton(page, t('common.save'));
  await expect(getButton(page, t('common.save'))).toBeHidden();
  await capture('photos-pager');
  await reloadApp(page);
  await capture('photos-card');

  await page.evaluate(async () => {
    const { photoFiles } = window.preview.adapters;
    for (const fileName of await photoFiles.listFileNames()) await photoFiles.removeFile(fileName);
  });
  await getListingCards(page).first().click();
  await capture('photos-missing');
});
