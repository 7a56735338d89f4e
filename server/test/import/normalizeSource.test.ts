import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { normalizeSource } from '../../src/import/text/normalizeSource';

describe('normalizeSource', () => {
  it.each([
    ['folds full-width digits and letters', '１４２．５ｋＷ', '142.5kW'],
    ['collapses spaces', '楼    层　：3', '楼 层 :3'],
    ['keeps the line break of a run of white space', 'a \r\n  b', 'a\nb'],
    ['drops zero-width characters', '35\u200b0万', '350万'],
    ['keeps a Chinese comma between two numbers', '500，300', '500，300'],
    ['reads a full-width thousands separator', '２８５，５００', '285,500'],
    ['does not join a circled digit to the next number', '①3室', '①3室'],
    ['does not turn ㎡ into a digit', '89㎡3室', '89㎡3室'],
  ])('%s', (_name, source, expected) => {
    expect(normalizeSource(source).text).toBe(expected);
  });

  it('maps a span back past collapsed and dropped characters', () => {
    const source = '🔥\u200b急售   总价　３５０万';
    const { text, getSourceSpan } = normalizeSource(source);
    const { start, end } = getSourceSpan({ start: text.indexOf('350'), end: text.length });
    expect(source.slice(start, end)).toBe('３５０万');
  });

  it('maps every character to a non-empty span of the source', () => {
    const property = fc.property(fc.string({ unit: 'binary' }), source => {
      const { text, getSourceSpan } = normalizeSource(source);
      for (let index = 0; index < text.length; index += 1) {
        const { start, end } = getSourceSpan({ start: index, end: index + 1 });
        expect(source.slice(start, end)).not.toBe('');
      }
    });
    fc.assert(property, { seed: 6 });
  });
});
