import fc from 'fast-check';

import { parseDate, parseYear } from '../date';
import { parseFloor } from '../floor';
import { parseLayout } from '../layout';
import { parseArea, parseMileage } from '../measures';
import { parseMoney, parsePaymentTerms, parseRent } from '../money';
import { parseNumber } from '../number';
import { parseOrientation } from '../orientation';

const OPTIONS = { seed: 20_270_110, numRuns: 500 };
const FRAGMENTS = [
  ...'0129.,-/() e万亿千十零点两wk元月年㎡室厅卫层共押付南东',
  '2027',
  '1e308',
  '公里',
  '低楼层',
];
const textArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 7 })
  .map(parts => parts.join(''));

function toFullWidth(text) {
  return text.replace(/[!-~]/g, character => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
}

describe('parsers on arbitrary text', () => {
  it.each([parseNumber, parseMoney, parseRent, parseArea, parseMileage, parseYear])(
    '%p returns a finite number or null',
    parse => {
      fc.assert(
        fc.property(textArbitrary, text => {
          expect(Number.isFinite(parse(text, 10_000) ?? 0)).toBe(true);
        }),
        OPTIONS,
      );
    },
  );

  it.each([parseLayout, parseFloor, parsePaymentTerms])(
    '%p returns no NaN or negative count',
    parse => {
      fc.assert(
        fc.property(textArbitrary, text => {
          expect(
            Object.values(parse(text) ?? {}).filter(
              value => typeof value === 'number' && !(value >= 0),
            ),
          ).toEqual([]);
        }),
        OPTIONS,
      );
    },
  );

  it.each([
    parseNumber,
    parseMoney,
    parseArea,
    parseLayout,
    parseFloor,
    parseOrientation,
    parseDate,
  ])('%p ignores width and padding', parse => {
    fc.assert(
      fc.property(textArbitrary, text => {
        expect(parse(` ${toFullWidth(text)}\u3000`)).toEqual(parse(text));
      }),
      OPTIONS,
    );
  });
});
