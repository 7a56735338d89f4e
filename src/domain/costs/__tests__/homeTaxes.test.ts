import { estimateHomeTaxes } from '../homeTaxes';

const exemptHome = {
  price: 3_000_000,
  areaSqm: 89,
  ownershipYears: 'over5',
  isSellersOnlyHome: true,
};

describe('estimateHomeTaxes', () => {
  it.each([
    [140, 'first', 30_000],
    [140, 'second', 30_000],
    [140, 'third', 90_000],
    [140.01, 'first', 45_000],
    [140.01, 'second', 60_000],
    [140.01, 'third', 90_000],
  ])('charges %d m² as a %s home a deed tax of %d', (areaSqm, homeOrdinal, expected) => {
    expect(estimateHomeTaxes({ ...exemptHome, areaSqm }, homeOrdinal).total).toBeCloseTo(expected);
  });

  it.each([
    ['over2', true],
    ['over5', false],
    ['over5', null],
  ])(
    'adds income tax when ownership is %s and isSellersOnlyHome is %s',
    (ownershipYears, isSellersOnlyHome) => {
      const home = { ...exemptHome, ownershipYears, isSellersOnlyHome };
      expect(estimateHomeTaxes(home, 'first').total).toBeCloseTo(60_000);
    },
  );

  it('adds VAT under two years, and taxes the price net of it', () => {
    expect(estimateHomeTaxes({ ...exemptHome, ownershipYears: 'under2' }, 'first')).toEqual({
      deedTaxRatePct: 1,
      deedTax: expect.closeTo(29_126.21),
      vat: expect.closeTo(87_378.64),
      vatSurcharge: expect.closeTo(5242.72),
      incomeTax: expect.closeTo(29_126.21),
      total: expect.closeTo(150_873.786),
    });
  });

  it('charges only the deed tax when the holding period is unknown', () => {
    expect(estimateHomeTaxes({ price: 3_000_000, areaSqm: 89 }, 'first').total).toBe(30_000);
  });
});
