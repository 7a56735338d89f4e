import { expect, test, type Page } from '@playwright/test';

import { buildCommunity, buildHome } from '../dev/recordBuilders';
import {
  addCar,
  addHome,
  chooseCommunity,
  chooseOption,
  chooseSeries,
  fillFields,
  openNewListing,
  saveEditor,
  showMoreDetails,
} from './support/editors';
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
} from './support/preview';

function getTextbox(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true });
}

async function expectOnlyListing(page: Page, tab: string, label: RegExp) {
  await openTab(page, tab);
  await expect(getListingCards(page)).toHaveCount(1);
  await expect(getListingCards(page)).toHaveAccessibleName(label);
}

test('acceptance check 4: Price calculator', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'car');
  await chooseSeries(page, '帕萨特');
  await chooseOption(page, 'Power type', 'Petrol');
  await fillFields(page, {
    'Guide price': '200,000',
    Discount: '20,000',
    Insurance: '5,000',
    'Plate fee': '500',
  });
  await expect(getVisibleText(page, '¥201,429').first()).toBeVisible();

  await saveEditor(page);
  await expect(getVisibleText(page, '¥201,429').first()).toBeVisible();
});

test('acceptance check 5: Zero-rate loan', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'car');
  await fillFields(page, {
    'Guide price': '120000',
    'Annual rate': '0',
    'Down payment': '30',
    'Loan term': '3',
  });
  await expect(getVisibleText(page, '¥2,333.33').last()).toBeInViewport();
});

test('acceptance check 6: Shared community', async ({ page }) => {
  await openApp(page);
  await addHome(page, 'buy', '西溪云庐', { Price: '3780000', Area: '89', 'Metro station': '蒋村' });
  await pressButton(page, 'Back');
  await addHome(page, 'buy', '西溪云庐', { Price: '5200000', Area: '128' });

  await pressButton(page, /^西溪云庐,.*Community$/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Metro station', '五常');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  for (const area of ['89 m²', '128 m²']) {
    await openListing(page, area);
    await expect(getVisibleText(page, /^五常$/).last()).toBeVisible();
    await expect(getVisibleText(page, '蒋村')).toHaveCount(0);
    await pressButton(page, 'Back');
  }
});

test('acceptance check 12: Validation', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'buy');
  await chooseCommunity(page, '西溪云庐');
  await fillFields(page, { Price: '3780000', Area: '89', Floor: '12', 'Total floors': '10' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText('Floor cannot be above total floors');

  await pressButton(page, 'Close');
  await pressButton(page, 'Discard changes');
  await expect(getVisibleText(page, 'No homes yet')).toBeVisible();
});

test('a home, a rental and a car are entered by hand, scored, and kept after a restart', async ({
  page,
}) => {
  await openApp(page);
  await openNewListing(page, 'buy');
  await chooseCommunity(page, '西溪云庐');
  await fillFields(page, { Price: '３７８万', Area: '89', 'Metro distance': '300' });
  await chooseOption(page, 'School rating', '4 stars');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await addHome(page, 'rent', '龙泽苑', { Rent: '2,900', Area: '45', 'Metro distance': '1150' });
  await pressButton(page, 'Back');
  await addCar(page, 'psT', { 'Guide price': '200000', Discount: '2万', '0–100 km/h': '6' });

  await reloadApp(page);
  // The means of metro 100 and school 80; of metro 50; and of discount 50, performance 75 and brand 50.
  await expectOnlyListing(page, 'Buy', /^西溪云庐,.*¥3,780,000, Score 90\.0/);
  await expectOnlyListing(page, 'Rent', /^龙泽苑,.*¥2,900\/mo, Score 50\.0/);
  await expectOnlyListing(page, 'Car', /^大众 · 帕萨特,.*¥180,000, Score 58\.3/);
});

test('a draft is back after the app is killed', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'buy');
  await chooseCommunity(page, '西溪云庐');
  await fillField(page, 'Price', '3780123');
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const { storage } = window.preview;
        return JSON.stringify(await storage.getMany(await storage.getAllKeys()));
      }),
    )
    .toContain('3780123');

  await reloadApp(page);
  await openNewListing(page, 'buy');
  await expect(getButton(page, 'Community, 西溪云庐')).toBeVisible();
  await expect(getTextbox(page, 'Price')).toHaveValue('3780123');
});

test('Save scrolls to the first error', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'buy');
  await chooseCommunity(page, '西溪云庐');
  await showMoreDetails(page);
  await fillFields(page, {
    Price: '3780000',
    Area: '89',
    'Build year': '1890',
    'Source link': 'beike',
  });
  await getTextbox(page, 'Area').scrollIntoViewIfNeeded();
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert').first()).toContainText('Must be between 1950');
  await expect(page.getByRole('alert').first()).toBeInViewport();
});

test('a link to a missing field opens the editor at that field', async ({ page }) => {
  await openApp(page, { records: [buildCommunity('community'), buildHome('home', 'community')] });
  await openListing(page, '西溪云庐');
  await pressButton(page, /^Building age/);
  await expect(getTextbox(page, 'Build year')).toBeInViewport();
  await expect(getTextbox(page, 'Price')).not.toBeInViewport();
});
