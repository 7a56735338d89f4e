import { normalizeText } from '../../../common/normalizeText';
import type { CarValues, HomeValues } from '../../../common/records/types';
import type { CarListing, HomeListing } from '../listings/types';

/** Agents round an area differently, and quote one home at slightly different prices. */
const MAX_AREA_DIFFERENCE_SQM = 1;
const MAX_PRICE_DIFFERENCE_RATIO = 0.02;

type Comparable = string | number | null | undefined;

function isSame(left: Comparable, right: Comparable): boolean {
  return !!left && !!right && normalizeText(String(left)) === normalizeText(String(right));
}

function isSameOrBlank(left: Comparable, right: Comparable): boolean {
  return !left || !right || isSame(left, right);
}

function isLikelySameHome(saved: HomeValues, entered: Partial<HomeValues>): boolean {
  if (saved.communityId !== entered.communityId || entered.areaSqm == null) return false;
  const hasSimilarPrice =
    Math.abs(saved.price - (entered.price ?? 0)) <= saved.price * MAX_PRICE_DIFFERENCE_RATIO;
  // A community repeats a few floor plans, so the area alone does not identify a home.
  return (
    Math.abs(saved.areaSqm - entered.areaSqm) <= MAX_AREA_DIFFERENCE_SQM &&
    isSameOrBlank(saved.layoutRooms, entered.layoutRooms) &&
    isSameOrBlank(saved.floor, entered.floor) &&
    (hasSimilarPrice || isSame(saved.floor, entered.floor))
  );
}

export function findDuplicateHome(
  homes: readonly HomeListing[],
  entered: Partial<HomeValues>,
): HomeListing | undefined {
  return homes.find(
    ({ fields }) =>
      (!!entered.listingNo && entered.listingNo === fields.listingNo) ||
      (!!entered.sourceUrl && entered.sourceUrl === fields.sourceUrl) ||
      isLikelySameHome(fields, entered),
  );
}

/** Quotes for one car from different dealers, or at different prices, are not duplicates. */
export function findDuplicateCar(
  cars: readonly CarListing[],
  entered: Partial<CarValues>,
): CarListing | undefined {
  return cars.find(
    ({ fields }) =>
      fields.guidePrice === entered.guidePrice &&
      (fields.discount ?? 0) === (entered.discount ?? 0) &&
      isSame(fields.brand, entered.brand) &&
      isSame(fields.series, entered.series) &&
      isSameOrBlank(fields.trim, entered.trim) &&
      isSameOrBlank(fields.dealer, entered.dealer),
  );
}
