import { buildCarListing, buildHomeListing } from '../../../../dev/testing/buildListings';
import { summarizeListings } from '../summary';

const getMedianPrice = prices =>
  summarizeListings(prices.map(price => buildHomeListing('home', { price }))).medianPrice;

test('the median of an odd count is the middle price', () => {
  expect(getMedianPrice([900, 10_000, 2_000])).toBe(2_000);
});

test('the median of an even count is the mean of the middle two', () => {
  expect(getMedianPrice([100, 200, 400, 900])).toBe(300);
});

test('cars without a discount have no largest discount', () => {
  expect(summarizeListings([buildCarListing('car')]).largestDiscount).toBeNull();
});
