import type { Orientation } from '../records/enums';
import { foldText } from './text';

const FILLER_PATTERN = /坐[东南西北]|(?:房屋)?朝向?|通透|[向正纯全卧]|facing|faces?|[[\]'":]/g;
const SEPARATOR_PATTERN = /[\s/,、|+&;和及]+|\band\b/;
const LETTER_BY_DIRECTION: Record<string, string> = {
  东: 'e',
  南: 's',
  西: 'w',
  北: 'n',
  east: 'e',
  south: 's',
  west: 'w',
  north: 'n',
};

const ORIENTATION_BY_LETTERS = new Map<string, Orientation>([
  ['s', 'S'],
  ['n', 'N'],
  ['e', 'E'],
  ['w', 'W'],
  ['sn', 'SN'],
  ['ns', 'SN'],
  ['n s', 'SN'],
  ['ew', 'EW'],
  ['we', 'EW'],
  ['e w', 'EW'],
  ['se', 'SE'],
  ['es', 'SE'],
  ['sw', 'SW'],
  ['ws', 'SW'],
  ['ne', 'NE'],
  ['en', 'NE'],
  ['nw', 'NW'],
  ['wn', 'NW'],
]);

// Chinese names east or west first in a diagonal, so 南西 is two directions and 西南 is one.
const REVERSED_DIAGONAL_PATTERN = /[南北][东西]/;

/**
 * Parses text that is an orientation and nothing else: `朝南`, `南 北`, `南北通透`, `south-east`.
 * Several directions are `other`, except south with north and east with west.
 */
export function parseOrientation(text: string): Orientation | null {
  const foldedText = foldText(text).replace(FILLER_PATTERN, '');
  if (/^(?:其[他它]|other)$/.test(foldedText)) return 'other';
  const directions = foldedText
    .replace(/(south|north) (?=east|west)/g, '$1')
    .replace(/[东南西北]|east|south|west|north/g, direction => LETTER_BY_DIRECTION[direction])
    .replace(/[-–]/g, '')
    .split(SEPARATOR_PATTERN)
    .filter(direction => direction !== '');
  if (directions.length === 0 || !directions.every(letters => /^[nsew]+$/.test(letters))) {
    return null;
  }
  if (REVERSED_DIAGONAL_PATTERN.test(foldedText)) return 'other';
  const key = [...new Set(directions)].sort().join(' ');
  return ORIENTATION_BY_LETTERS.get(key) ?? (/[东南西北]|th|st/.test(foldedText) ? 'other' : null);
}
