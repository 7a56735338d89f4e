import { expect, type Page } from '@playwright/test';

import { fillField, getButton, pressButton } from './preview';

export function getDrawnRoutes(page: Page) {
  return page.getByTestId('map-route').filter({ visible: true });
}

export async function selectPlace(page: Page, placeName: string) {
  await page.getByRole('searchbox', { name: 'Community, office or station' }).fill(placeName);
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: new RegExp(`^${placeName}, `) })
    .first()
    .click();
}

/** Starts on a list of homes and ends on the list of destinations. `setLocation` runs in the picker. */
export async function addDestination(
  page: Page,
  name: string,
  setLocation: () => Promise<unknown>,
) {
  await pressButton(page, 'Commute destinations');
  await pressButton(page, 'Add destination');
  await fillField(page, 'Name', name);
  await pressButton(page, /^Set location/);
  await setLocation();
  await pressButton(page, 'Use this location');
  await pressButton(page, 'Save');
  await expect(getButton(page, new RegExp(`^${name}, Driving`))).toBeVisible();
}
