import { createCar, createContext, createHome } from '../../__tests__/listingFixtures';
import { evaluateFactor } from '../factors';
import { MODE_FACTORS } from '../weights';

function getValue(factorKey, listing, preferences) {
  return evaluateFactor(factorKey, listing, createContext(preferences)).value;
}

describe('home factors', () => {
  it.each([
    [0, 100],
    [15, 100],
    [16, 98.67],
    [30, 80],
    [89, 1.33],
    [90, 0],
    [91, 0],
  ])('scores a commute of %d min as %d', (office, expected) => {
    expect(getValue('commute', createHome({ commuteMinutes: { office } }))).toBeCloseTo(expected);
  });

  it.each([
    [undefined, 80],
    ['average', 60],
    ['longest', 40],
  ])('scores commutes of 30 and 60 min under the rule %s as %d', (commuteRule, expected) => {
    const home = createHome({ commuteMinutes: { office: 30, school: 60 } });
    expect(getValue('commute', home, { commuteRule })).toBe(expected);
  });

  it.each([
    [0, 100],
    [300, 100],
    [301, 99.94],
    [500, 88.235],
    [1_999, 0.06],
    [2_000, 0],
    [2_001, 0],
  ])('scores a metro distance of %d m as %d', (metroDistanceM, expected) => {
    expect(getValue('metro', createHome({ community: { metroDistanceM } }))).toBeCloseTo(expected);
  });

  it.each([
    [1, 20],
    [5, 100],
  ])('scores a school rating of %d as %d', (schoolRating, expected) => {
    expect(getValue('school', createHome({ community: { schoolRating } }))).toBe(expected);
  });

  it.each([
    [2027, 100],
    [2026, 97],
    [1994, 1],
    [1993, 0],
  ])('scores a building of %d as %d in 2027', (buildYear, expected) => {
    expect(getValue('buildingAge', createHome({ community: { buildYear } }))).toBe(expected);
  });

  it.each([
    ['S', 100],
    ['SN', 100],
    ['SE', 80],
    ['SW', 80],
    ['E', 60],
    ['W', 60],
    ['EW', 60],
    ['NE', 45],
    ['NW', 45],
    ['N', 30],
    ['other', null],
  ])('scores the orientation %s as %s', (orientation, expected) => {
    expect(getValue('layout', createHome({ orientation }))).toBe(expected);
  });

  it.each([
    ['E', 1, 60],
    ['E', 2, 70],
    ['S', 2, 100],
    [null, 2, null],
  ])('scores the orientation %s with %d rooms as %s', (orientation, layoutRooms, expected) => {
    expect(getValue('layout', createHome({ orientation, layoutRooms }))).toBe(expected);
  });

  it.each([
    [0, 100],
    [30_000, 90],
    [297_000, 1],
    [300_000, 0],
    [400_000, 0],
  ])('scores a tax of %d on 3,000,000 as %d', (taxFee, expected) => {
    expect(getValue('tax', createHome({ taxFee }))).toBe(expected);
  });

  it.each([
    [1_000, 100],
    [2_000, 100],
    [2_040, 99],
    [4_000, 50],
    [5_960, 1],
    [6_000, 0],
    [7_000, 0],
  ])('scores a rent of %d against a budget of 4,000 as %d', (price, expected) => {
    const home = createHome({ mode: 'rent', price });
    expect(getValue('affordability', home, { budgetRent: 4_000 })).toBeCloseTo(expected);
  });
});

describe('car factors', () => {
  it.each([
    [0, 0],
    [20_000, 50],
    [39_600, 99],
    [40_000, 100],
    [50_000, 100],
  ])('scores a discount of %d on 200,000 as %d', (discount, expected) => {
    expect(getValue('discount', createCar({ discount }))).toBe(expected);
  });

  it.each([
    [3.9, 100],
    [4, 100],
    [4.1, 98.75],
    [8, 50],
    [11.9, 1.25],
    [12, 0],
    [12.1, 0],
  ])('scores a 0–100 time of %d s as %d', (accel0to100, expected) => {
    expect(getValue('performance', createCar({ accel0to100 }))).toBeCloseTo(expected);
  });

  it.each([
    [1, 20],
    [5, 100],
  ])('scores a trim level of %d as %d', (trimLevel, expected) => {
    expect(getValue('trimLevel', createCar({ trimLevel }))).toBe(expected);
  });

  it.each([
    [2028, 100],
    [2027, 100],
    [2026, 85],
    [2021, 10],
    [2020, 0],
  ])('scores the model year %d as %d in 2027', (modelYear, expected) => {
    expect(getValue('carAge', createCar({ modelYear }))).toBe(expected);
  });

  it.each([
    [1, 20],
    [4.5, 90],
    [5, 100],
  ])('scores a dealer rating of %d as %d', (dealerRating, expected) => {
    expect(getValue('dealer', createCar({ dealerRating }))).toBe(expected);
  });

  it.each([
    ['大众', ['大众'], 100],
    ['MINI', ['mini'], 100],
    ['大众', ['丰田'], 50],
    ['大众', [], 50],
  ])('scores the brand %s against %j as %d', (brand, preferredBrands, expected) => {
    expect(getValue('brand', createCar({ brand }), { preferredBrands })).toBe(expected);
  });

  it.each([
    ['珍珠白', ['white'], 100],
    ['珍珠白', ['珍珠白'], 100],
    ['珍珠白', ['black'], 50],
    ['珍珠白', [], 50],
    [null, ['white'], null],
  ])('scores the colour %s against %j as %s', (colour, preferredColours, expected) => {
    expect(getValue('colour', createCar({ colour }), { preferredColours })).toBe(expected);
  });
});

describe('optional factors', () => {
  it("scores a home's budget fit on its price", () => {
    expect(getValue('budgetFit', createHome(), { budgetBuy: 4_000_000 })).toBe(75);
  });

  it("scores a car's budget fit on its on-road price", () => {
    expect(
      getValue('budgetFit', createCar({ guidePrice: 113_000 }), { budgetCar: 123_000 }),
    ).toBeCloseTo(50);
  });

  it.each([
    [1, 20],
    [5, 100],
  ])("scores the user's rating of %d as %d", (userRating, expected) => {
    expect(getValue('userRating', createCar({ userRating }))).toBe(expected);
  });
});

describe('missing data', () => {
  it.each([
    [
      'buy',
      createHome(),
      [
        'commute',
        'metroDistanceM',
        'schoolRating',
        'buildYear',
        'orientation',
        'taxFee',
        'budgetBuy',
        'userRating',
      ],
    ],
    [
      'rent',
      createHome({ mode: 'rent' }),
      ['commute', 'metroDistanceM', 'budgetRent', 'orientation', 'buildYear', 'userRating'],
    ],
    [
      'car',
      createCar(),
      [
        'discount',
        'accel0to100',
        'trimLevel',
        'modelYear',
        'colour',
        'dealerRating',
        'budgetCar',
        'userRating',
      ],
    ],
  ])('names the input that each %s factor lacks', (mode, listing, expected) => {
    const results = MODE_FACTORS[mode].map(factorKey =>
      evaluateFactor(factorKey, listing, createContext()),
    );
    expect(results.flatMap(result => result.missingInput ?? [])).toEqual(expected);
  });
});
