import fc from 'fast-check';

import { TEN_THOUSAND } from '../../../../common/parsers/number';
import { validateValue } from '../../../../common/records/validateFields';
import { FORM_FIELD_RULES } from '../../forms/formFields';
import { createFormValues, formatFieldText } from '../../forms/formValues';
import { normalizeNumberText, removeStaleGrouping } from '../../forms/numberText';
import { parseExtraCosts, parseFields, validateForm } from '../formSchema';

const SEED = 20270110;

function findIssues(texts, priceScale = 1) {
  const names = Object.keys(texts).filter(name => name in FORM_FIELD_RULES);
  return validateForm({ ...createFormValues({}, priceScale), ...texts }, names);
}

function buildRow(label, amount, isSubsidy = false) {
  return { key: 0, label, amount, period: 'once', isSubsidy };
}

describe('parseFields', () => {
  it.each([
    ['3,780,000', 1],
    ['３７８００００', 1],
    ['378万', 1],
    ['378', TEN_THOUSAND],
    ['３７８万', TEN_THOUSAND],
    ['3780000元', TEN_THOUSAND],
  ])('reads the price %s at scale %d as 3,780,000', (price, priceScale) => {
    expect(parseFields({ price, priceScale }, ['price'])).toEqual({ price: 3_780_000 });
  });

  it('reads a rent and a discount in CNY, also when prices are in 万', () => {
    const values = { rent: '2900', discount: '20000', priceScale: TEN_THOUSAND };
    expect(parseFields(values, ['rent', 'discount'])).toEqual({ rent: 2_900, discount: 20_000 });
  });

  it('tells zero and false from a blank', () => {
    const values = { discount: '0', hasElevator: 'false', agent: '  ', priceScale: 1 };
    expect(parseFields(values, ['discount', 'hasElevator', 'agent'])).toEqual({
      discount: 0,
      hasElevator: false,
      agent: null,
    });
  });

  it('keeps a listing number as text', () => {
    expect(parseFields({ listingNo: '00123', priceScale: 1 }, ['listingNo'])).toEqual({
      listingNo: '00123',
    });
  });

  it('reads back any price that it formats, to the cent', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e12 }),
        fc.constantFrom(1, TEN_THOUSAND),
        (cents, priceScale) => {
          const price = formatFieldText('price', cents / 100, priceScale);
          expect(parseFields({ price, priceScale }, ['price']).price).toBe(cents / 100);
        },
      ),
      { seed: SEED },
    );
  });

  it('either reports a text or parses it to a value that can be stored', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.stringMatching(/^[-0-9.,万千ｅe ]{0,8}$/),
    );
    fc.assert(
      fc.property(fc.constantFrom(...Object.keys(FORM_FIELD_RULES)), texts, (name, text) => {
        const values = parseFields({ [name]: text, priceScale: 1 }, [name]);
        const isStorable =
          name in values && validateValue(FORM_FIELD_RULES[name], values[name]) === null;
        expect(isStorable).toBe(!(name in findIssues({ [name]: text })));
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe('validateForm', () => {
  it.each([
    [{ name: ' ' }, { name: { code: 'required' } }],
    [{ price: '0' }, { price: { code: 'notPositive' } }],
    [{ areaSqm: '-1' }, { areaSqm: { code: 'notPositive' } }],
    [{ areaSqm: '89,5' }, { areaSqm: { code: 'notNumber' } }],
    [{ floor: '2.5' }, { floor: { code: 'notInteger' } }],
    [{ floor: '11', totalFloors: '10' }, { floor: { code: 'floorAboveTotal' } }],
    [{ buildYear: '1949' }, { buildYear: { code: 'outOfRange', min: 1950 } }],
    [{ buildYear: '3000' }, { buildYear: { code: 'outOfRange' } }],
    [{ dealerRating: '5.1' }, { dealerRating: { code: 'outOfRange', min: 1, max: 5 } }],
    [{ guidePrice: '100', discount: '100' }, { discount: { code: 'discountNotBelowGuidePrice' } }],
    [{ askingPrice: '101', newCarPrice: '100' }, { newCarPrice: { code: 'askingAboveNewPrice' } }],
    [{ sourceUrl: 'ftp://example.com' }, { sourceUrl: { code: 'invalidLink' } }],
  ])('refuses %j', (texts, expectedIssues) => {
    expect(findIssues(texts)).toMatchObject(expectedIssues);
  });

  it('accepts the top floor', () => {
    expect(findIssues({ floor: '10', totalFloors: '10' })).toEqual({});
  });

  it('reports a pair of fields together with other errors', () => {
    expect(Object.keys(findIssues({ price: '', floor: '12', totalFloors: '10' }))).toEqual([
      'price',
      'floor',
    ]);
  });

  it('states a limit in the unit that the field is typed in', () => {
    expect(findIssues({ price: '3780000' }, TEN_THOUSAND).price).toMatchObject({ max: 1_000_000 });
  });
});

describe('cost rows', () => {
  it('ignores a row that was left blank', () => {
    const extraCosts = [buildRow('', ' ')];
    expect(findIssues({ extraCosts })).toEqual({});
    expect(parseExtraCosts(extraCosts)).toBeNull();
  });

  it('reports the missing half of a row by its index', () => {
    expect(findIssues({ extraCosts: [buildRow('', ''), buildRow('', '500')] })).toEqual({
      'extraCosts.1.label': { code: 'required' },
    });
  });

  it('stores a subsidy as a negative amount', () => {
    expect(parseExtraCosts([buildRow('置换补贴', '1.5万', true)])).toEqual([
      { label: '置换补贴', amount: -15_000, period: 'once' },
    ]);
  });
});

describe('number text', () => {
  it('shows how an entry was read', () => {
    expect(normalizeNumberText('discount', '２万', TEN_THOUSAND)).toBe('20,000');
  });

  it('does not group a year', () => {
    expect(normalizeNumberText('buildYear', '２０１４', 1)).toBe('2014');
  });

  it('leaves an unreadable entry for the user to correct', () => {
    expect(normalizeNumberText('price', 'about a lot', 1)).toBe('about a lot');
  });

  it('stays readable when a digit of a grouped number is deleted', () => {
    expect(removeStaleGrouping('20,000', '20,00')).toBe('2000');
  });
});
