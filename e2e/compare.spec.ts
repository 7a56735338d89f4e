import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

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
  getListingCards,
  getVisibleText,
  longPress,
  openApp,
  openTab,
  pressButton,
} from './support/preview';

// Each journey fills two editors field by field and draws an image.
test.slow();

/** `label` is the row, the listing and the value, then "best" if the cell is marked. */
function expectCell(page: Page, label: string) {
  return expect(page.getByLabel(label, { exact: true })).toBeVisible();
}

async function addFee(page: Page, label: string, amount: string) {
  await pressButton(page, 'Add a fee or subsidy');
  await fillFields(page, { 'Name of cost 1': label, 'Amount of cost 1': amount });
}

/** Shares the open comparison, checks that the file is a PNG, and returns the image's text. */
async function shareComparison(page: Page): Promise<string> {
  await pressButton(page, 'Share comparison');
  // The preview draws the image element by element, which is slow on a loaded machine.
  const downloadEvent = page.waitForEvent('download', { timeout: 120_000 });
  await pressButton(page, 'Share image');
  const bytes = await readFile(await (await downloadEvent).path());
  expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
  return page.getByTestId('comparison-image').innerText();
}

test('a buyer finds that the cheaper home needs more cash, and shares it', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'buy');
  await chooseCommunity(page, '翠苑四区');
  await showMoreDetails(page);
  await fillFields(page, {
    Price: '3000000',
    Area: '89',
    'Agent’s phone': '13800001234',
    Notes: 'Seller is in a hurry',
  });
  await pressButton(page, 'Estimate');
  await page.getByRole('dialog').getByRole('radio', { name: 'Under 2 years' }).click();
  await pressButton(page, 'Use this estimate');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await addHome(page, 'buy', '西溪云庐', { Price: '3050000', Area: '89', 'Tax estimate': '30500' });

  await pressButton(page, 'Compare');
  await page.getByRole('checkbox', { name: /^翠苑四区/ }).click();
  await pressButton(page, 'Compare 2 homes');

  await expectCell(page, 'Price, 翠苑四区, ¥3,000,000, best');
  await expectCell(page, 'Cash up front, 翠苑四区, ¥810,874');
  await expectCell(page, 'Cash up front, 西溪云庐, ¥701,500, best');
  const imageText = await shareComparison(page);
  expect(imageText).toContain('西溪云庐 leads by 40.3');
  expect(imageText).not.toMatch(/13800001234|Seller is in a hurry/);
});

test('a renter compares move-in cash on the shortlist, and shares it', async ({ page }) => {
  await openApp(page);
  await openNewListing(page, 'rent');
  await chooseCommunity(page, '古荡新村');
  await showMoreDetails(page);
  await fillFields(page, { Rent: '2800', Area: '18', Deposit: '1', 'Paid in advance': '3' });
  await addFee(page, 'Agency fee', '2800');
  await chooseOption(page, 'Status', 'Shortlisted');
  await saveEditor(page);
  await pressButton(page, 'Back');
  await addHome(page, 'rent', '翠苑四区', {
    Rent: '3200',
    Area: '30',
    Deposit: '1',
    'Paid in advance': '1',
  });
  await pressButton(page, 'Add to shortlist');
  await pressButton(page, 'Back');
  await pressButton(page, 'Weights');
  await pressButton(page, 'Monthly budget');
  await fillFields(page, { 'Monthly budget': '4000' });
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await page.getByRole('checkbox', { name: 'Shortlist', exact: true }).click();
  await pressButton(page, 'Compare shortlist');

  await expectCell(page, 'Move-in cash, 古荡新村, ¥14,000');
  await expectCell(page, 'Move-in cash, 翠苑四区, ¥6,400, best');
  expect(await shareComparison(page)).toContain('古荡新村 leads by 10.0');
});

test('a car shopper finds that the bigger discount costs more, and shares it', async ({ page }) => {
  const quote = { 'Guide price': '194900', 'Down payment': '30', 'Loan term': '5' };
  await openApp(page);
  await openNewListing(page, 'car');
  await chooseSeries(page, '帕萨特');
  await showMoreDetails(page);
  await fillFields(page, { ...quote, Discount: '33000', 'Annual rate': '2.5', Dealer: '滨江店' });
  await chooseOption(page, 'Rate type', 'Flat rate');
  await addFee(page, 'Finance fee', '4000');
  await saveEditor(page);
  await expectCell(page, 'Monthly payment, ¥2,124.94');
  await pressButton(page, 'Back');
  await addCar(page, '帕萨特', {
    ...quote,
    Discount: '30300',
    'Annual rate': '0',
    Dealer: '城西店',
  });
  await pressButton(page, 'Back');

  await longPress(getListingCards(page).first());
  await getListingCards(page).last().click();
  await pressButton(page, /^Compare/);

  await expectCell(page, 'Price, 大众 · 帕萨特 (滨江店), ¥161,900, best');
  await expectCell(page, 'True annual rate, 大众 · 帕萨特 (滨江店), 4.73%');
  await expectCell(page, 'Total cost, 大众 · 帕萨特 (滨江店), ¥194,394');
  await expectCell(page, 'Total cost, 大众 · 帕萨特 (城西店), ¥179,166, best');
  expect(await shareComparison(page)).toContain('Compare 2 cars');
});

test('keeps the head and labels in view while the table scrolls', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openTab(page, 'Car');
  await longPress(getListingCards(page).first());
  for (const index of [1, 2, 3, 4]) await getListingCards(page).nth(index).click();
  await pressButton(page, /^Compare/);

  const lastCell = page.getByLabel(/^Loan term, /).last();
  await lastCell.scrollIntoViewIfNeeded();

  const listingName = (await lastCell.getAttribute('aria-label'))!.split(', ')[1];
  await expect(page.getByRole('button', { name: listingName, exact: true })).toBeInViewport();
  await expect(getVisibleText(page, 'Loan term')).toBeInViewport();
});
