import fc from 'fast-check';

import { splitBySpans } from '../splitBySpans';

const getMarkedText = segments =>
  segments.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');

describe('splitBySpans', () => {
  it('marks spans that come in any order', () => {
    expect(
      getMarkedText(
        splitBySpans('abcdef', [
          [4, 5],
          [0, 2],
        ]),
      ),
    ).toBe('[ab]cd[e]f');
  });

  it('marks a span that several fields share once', () => {
    expect(
      getMarkedText(
        splitBySpans('abcdef', [
          [1, 4],
          [1, 4],
          [2, 3],
        ]),
      ),
    ).toBe('a[bcd]ef');
  });

  it('neither loses nor repeats text, whatever the spans', () => {
    const spans = fc.array(fc.tuple(fc.nat(30), fc.nat(30)));
    const property = fc.property(fc.string(), spans, (text, textSpans) => {
      expect(
        splitBySpans(text, textSpans)
          .map(segment => segment.text)
          .join(''),
      ).toBe(text);
    });
    fc.assert(property, { seed: 6 });
  });
});
