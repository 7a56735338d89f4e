import { expect, type Page } from '@playwright/test';

import { fillField, getButton, openTab, pressButton } from './preview';

/** Texts by the English label of their field, such as `{ Price: '3000000', Area: '89' }`. */
type FieldTexts = Record<string, string>;

const NEW_LISTING_CONTROLS = {
  buy: { tab: 'Buy', button: 'Add a home to buy' },
  rent: { tab: 'Rent', button: 'Add a home to rent' },
  car: { tab: 'Car', button: 'Add a car' },
};

/** Starts on any tab. */
export async function openNewListing(page: Page, mode: keyof typeof NEW_LISTING_CONTROLS) {
  await openTab(page, NEW_LISTING_CONTROLS[mode].tab);
  await pressButton(page, NEW_LISTING_CONTROLS[mode].button);
  await expect(getButton(page, 'Save')).toBeVisible();
}

export function showMoreDetails(page: Page) {
  return pressButton(page, /^More details/);
}

export async function fillFields(page: Page, texts: FieldTexts) {
  for (const [label, text] of Object.entries(texts)) await fillField(page, label, text);
}

/** Presses a chip or a star, such as `('School rating', '4 stars')`. */
export function chooseOption(page: Page, label: string, option: string) {
  const group = page.getByRole('radiogroup', { name: label, exact: true });
  return group.getByRole('radio', { name: option, exact: true }).click();
}

/** Links the saved community with this name, or else creates it. */
export async function chooseCommunity(page: Page, name: string) {
  await pressButton(page, /^Community(,|$)/);
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(name);
  const savedCommunity = picker.getByRole('radio', { name: new RegExp(`^${name},`) });
  const createButton = getButton(page, `New community “${name}”`);
  await createButton.waitFor();
  await ((await savedCommunity.count()) > 0 ? savedCommunity.first() : createButton).click();
}

/** Picks the best match of the catalog for `query`, such as 帕萨特. */
export async function chooseSeries(page: Page, query: string) {
  await pressButton(page, /^Brand and series/);
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(query);
  await picker.getByRole('radio').first().click();
}

export async function saveEditor(page: Page) {
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save')).toBeHidden();
}

/** Starts on any tab and ends on the new home's Detail. A rental's price is labelled `Rent`. */
export async function addHome(
  page: Page,
  mode: 'buy' | 'rent',
  community: string,
  texts: FieldTexts,
) {
  await openNewListing(page, mode);
  await chooseCommunity(page, community);
  await showMoreDetails(page);
  await fillFields(page, texts);
  await saveEditor(page);
}

/** Starts on any tab and ends on the new car's Detail. */
export async function addCar(page: Page, series: string, texts: FieldTexts) {
  await openNewListing(page, 'car');
  await chooseSeries(page, series);
  await showMoreDetails(page);
  await fillFields(page, texts);
  await saveEditor(page);
}
