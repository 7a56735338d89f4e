import { foldCarName } from './carSeries';

/** `text.slice(start, end)` is the name as it was written. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface NameMatch<Item> extends TextSpan {
  /** The folded name. */
  name: string;
  item: Item;
}

/** Maps each folded name to its items, and each of its shorter prefixes to an empty list. */
export type NameIndex<Item> = ReadonlyMap<string, readonly Item[]>;

const LATIN_OR_DIGIT = /[a-z0-9]/;
const DIGIT = /\d/;
// Text that may follow a name with no space: a model year, or a power train such as DM-i.
const ATTACHED_SUFFIX = /^(?:(?:20)?\d\d[款年]|dm|ev|phev|hev)/;

export function buildNameIndex<Item>(
  items: readonly Item[],
  getFoldedNames: (item: Item) => readonly string[],
): NameIndex<Item> {
  const index = new Map<string, Item[]>();
  for (const item of items) {
    for (const name of new Set(getFoldedNames(item))) {
      for (let length = 1; length <= name.length; length += 1) {
        const prefix = name.slice(0, length);
        if (!index.has(prefix)) index.set(prefix, []);
      }
      index.get(name)?.push(item);
    }
  }
  return index;
}

/** Whether a name that ends before `index` would cut a word or number, as A4 does in A4L. */
function isInsideWord(characters: readonly string[], index: number): boolean {
  const [previous = '', next = ''] = [characters[index - 1], characters[index]];
  if (DIGIT.test(previous) && /^[万元款年]$/.test(next)) return true;
  return (
    LATIN_OR_DIGIT.test(previous) &&
    LATIN_OR_DIGIT.test(next) &&
    !ATTACHED_SUFFIX.test(characters.slice(index, index + 5).join(''))
  );
}

function findMatchesAt<Item>(
  text: string,
  characters: readonly string[],
  start: number,
  index: NameIndex<Item>,
): NameMatch<Item>[] {
  const matches: NameMatch<Item>[] = [];
  let name = '';
  for (let end = start + 1; end <= text.length && text[end - 1] !== '\n'; end += 1) {
    if (characters[end - 1] === '') continue;
    name += characters[end - 1];
    const items = index.get(name);
    if (items === undefined) break;
    if (isInsideWord(characters, end)) continue;
    matches.unshift(...items.map(item => ({ item, name, start, end })));
  }
  return matches;
}

/**
 * The names of `index` that occur in `text`, left to right and without overlap, ignoring case, width,
 * spaces and hyphens. `chooseMatch` gets the matches that start at one position, longest first.
 */
export function findNames<Item>(
  text: string,
  index: NameIndex<Item>,
  chooseMatch: (matches: NameMatch<Item>[]) => NameMatch<Item> | undefined,
): NameMatch<Item>[] {
  const characters = text.split('').map(foldCarName);
  const chosenMatches: NameMatch<Item>[] = [];
  let start = 0;
  while (start < text.length) {
    const continuesWord =
      LATIN_OR_DIGIT.test(characters[start - 1] ?? '') && LATIN_OR_DIGIT.test(characters[start]);
    const canStart = index.has(characters[start]) && !continuesWord;
    const match = canStart ? chooseMatch(findMatchesAt(text, characters, start, index)) : undefined;
    if (match) chosenMatches.push(match);
    start = match?.end ?? start + 1;
  }
  return chosenMatches;
}
