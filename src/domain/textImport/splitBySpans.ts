import sortBy from 'lodash/sortBy';

export interface TextSegment {
  text: string;
  start: number;
  isMarked: boolean;
}

/** Splits `text` into marked and unmarked segments. Spans may overlap and come in any order. */
export function splitBySpans(
  text: string,
  spans: readonly (readonly [number, number])[],
): TextSegment[] {
  const segments: TextSegment[] = [];
  let position = 0;

  function addSegment(end: number, isMarked: boolean): void {
    const segmentText = text.slice(position, end);
    if (segmentText === '') return;
    segments.push({ text: segmentText, start: position, isMarked });
    position += segmentText.length;
  }

  for (const [start, end] of sortBy(spans, ([spanStart]) => spanStart)) {
    addSegment(start, false);
    addSegment(end, true);
  }
  addSegment(text.length, false);
  return segments;
}
