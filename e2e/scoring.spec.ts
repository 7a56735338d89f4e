import { expect, test, type Page } from '@playwright/test';

import { getCommuteId } from '../common/records/types';
import { buildCommunity, buildHome } from '../dev/recordBuilders';
import type { RecordEdit } from '../src/domain/records/types';
import { getListingCards, openApp, openListing, pressButton, reloadApp } from './support/preview';
import { setWeight } from './support/weights';

const SCHOOL_RECORDS = [
  buildCommunity('goodSchool', { name: '学军紫金苑', metroDistanceM: 500, schoolRating: 5 }),
  buildCommunity('poorSchool', { name: '城北新村', metroDistanceM: 500, schoolRating: 2 }),
  buildHome('older', 'goodSchool', { createdAt: '2026-01-01T00:00:00.000Z' }),
  buildHome('newer', 'poorSchool', { createdAt: '2026-01-02T00:00:00.000Z' }),
];

/** The list moves its cards without reordering their elements, so this sorts them by position. */
function getTitlesFromTop(page: Page) {
  return getListingCards(page).evaluateAll(cards =>
    cards
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map(card => card.ariaLabel?.split(', ')[0]),
  );
}

test('acceptance check 2: Linear commute score', async ({ page }) => {
  const records: RecordEdit[] = [
    buildCommunity('community', { metroDistanceM: 500, schoolRating: 1, buildYear: 1990 }),
    buildHome('home', 'community', { orientation: 'N', taxFee: 150_000 }),
    { type: 'destination', id: 'office', fields: { name: '公司', lat: 30.27, lng: 120.13 } },
    {
      type: 'commute',
      id: getCommuteId('community', 'office'),
      fields: { communityId: 'community', destinationId: 'office', manualDurationMin: 30 },
    },
  ];
  await openApp(page, { records });
  await openListing(page, '西溪云庐');

  await pressButton(page, 'Weights');
  for (const factorName of ['School', 'Building age', 'Layout and orientation', 'Taxes']) {
    await setWeight(page, factorName, 0);
  }
  await pressButton(page, 'Back');

  // (80 + 88.235) ÷ 2. docs/scoring-and-costs.md has the arithmetic.
  await expect(page.getByRole('img', { name: 'Score 84.1' })).toBeVisible();
});

test('acceptance check 3: Weight change re-sorts', async ({ page }) => {
  await openApp(page, { records: SCHOOL_RECORDS });
  const setSchoolWeight = async (weight: number) => {
    await pressButton(page, 'Weights');
    await setWeight(page, 'School', weight);
    await pressButton(page, 'Back');
  };

  await setSchoolWeight(0);
  await expect.poll(() => getTitlesFromTop(page)).toEqual(['城北新村', '学军紫金苑']);

  await setSchoolWeight(10);
  await expect.poll(() => getTitlesFromTop(page)).toEqual(['学军紫金苑', '城北新村']);
});

test('moves the top three during a drag', async ({ page }) => {
  await openApp(page, { records: SCHOOL_RECORDS });
  await pressButton(page, 'Weights');

  await page.getByRole('slider', { name: 'School' }).hover();
  await page.mouse.down();
  await page.mouse.move(0, 400, { steps: 5 });

  await expect(page.getByRole('listitem').first()).toHaveAccessibleName(
    '1. 城北新村, Score 88.2, up 1',
  );
});

test('keeps a weight after a restart', async ({ page }) => {
  await openApp(page, { records: SCHOOL_RECORDS });
  await pressButton(page, 'Weights');
  await setWeight(page, 'Metro', 0);
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^学军紫金苑.*Score 100\b/ })).toBeVisible();

  await reloadApp(page);

  await expect(page.getByRole('button', { name: /^学军紫金苑.*Score 100\b/ })).toBeVisible();
});
