import { validateFields } from '../../../common/records/validateFields';
import { clearDefaultPreferences, DEFAULT_PREFERENCES, resolvePreferences } from '../preferences';

describe('resolvePreferences', () => {
  it('returns the defaults when nothing is stored', () => {
    expect(resolvePreferences()).toEqual(DEFAULT_PREFERENCES);
  });

  it('has defaults that satisfy the field rules', () => {
    expect(validateFields('preferences', DEFAULT_PREFERENCES)).toEqual([]);
  });

  it('uses the default of a cleared field', () => {
    expect(resolvePreferences({ mortgageYears: null }).mortgageYears).toBe(30);
  });

  it('keeps a stored 0', () => {
    expect(resolvePreferences({ agencyFeePct: 0 }).agencyFeePct).toBe(0);
  });

  it.each([
    ['first', 5, 2.1],
    ['first', 6, 2.6],
    ['second', 5, 2.525],
    ['second', 6, 3.075],
  ])(
    'defaults the provident fund rate of a %s home over %d years to %d',
    (homeOrdinal, mortgageYears, expected) => {
      expect(resolvePreferences({ homeOrdinal, mortgageYears }).providentFundRatePct).toBe(
        expected,
      );
    },
  );
});

describe('clearDefaultPreferences', () => {
  it('replaces a default value with null', () => {
    const changes = { commuteRule: 'shortest', preferredBrands: [] };
    expect(clearDefaultPreferences({}, changes)).toEqual({
      commuteRule: null,
      preferredBrands: null,
    });
  });

  it('keeps a value that differs from its default', () => {
    expect(clearDefaultPreferences({}, { mortgageYears: 20 })).toEqual({ mortgageYears: 20 });
  });

  it('keeps the first-home provident fund rate when it is set for a second home', () => {
    const changes = { providentFundRatePct: 2.6 };
    expect(clearDefaultPreferences({ homeOrdinal: 'second' }, changes)).toEqual(changes);
  });
});
