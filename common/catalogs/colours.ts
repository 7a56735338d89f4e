export const COLOUR_FAMILIES = [
  'white',
  'black',
  'grey',
  'silver',
  'blue',
  'red',
  'green',
  'purple',
  'pink',
  'yellow',
  'orange',
  'brown',
  'gold',
  'beige',
] as const;
export type ColourFamily = (typeof COLOUR_FAMILIES)[number];

/** The words that name each family, in Chinese and in lower-case English. */
export const COLOUR_WORDS: Readonly<Record<ColourFamily, readonly string[]>> = {
  white: ['白', 'white', 'ivory'],
  black: ['黑', 'black'],
  grey: ['灰', 'grey', 'gray', 'graphite', 'charcoal'],
  silver: ['银', '银灰', 'silver', 'quicksilver'],
  blue: ['蓝', 'blue', 'navy'],
  red: ['红', '赤', 'red', 'burgundy', 'maroon'],
  green: ['绿', '青', '翠', 'green', 'teal'],
  purple: ['紫', 'purple', 'violet'],
  pink: ['粉', '粉红', 'pink'],
  yellow: ['黄', 'yellow'],
  orange: ['橙', '橘', '橘黄', '橘红', 'orange'],
  brown: ['棕', '褐', '咖', 'brown', 'bronze'],
  gold: ['金', '香槟', 'gold', 'champagne'],
  beige: ['米', '卡其', 'beige', 'cream', 'khaki'],
};

const FAMILY_BY_WORD = new Map(
  COLOUR_FAMILIES.flatMap(family => COLOUR_WORDS[family].map(word => [word, family] as const)),
);

const COLOUR_WORD_PATTERN = new RegExp(
  [...FAMILY_BY_WORD.keys()]
    .sort((left, right) => right.length - left.length)
    .map(word => (/^[a-z]/.test(word) ? `\\b${word}\\b` : word))
    .join('|'),
  'g',
);

// 金属 is a finish, and what follows a separator is a second colour, and 内 marks the interior's.
const IGNORED_TEXT = /金属|[/+(,、;].*|.内饰?$|内.*/g;

/** The family of a paint name. Its last colour word decides: 雪山白, 白金灰 and Pearl White. */
export function getColourFamily(text: string | null | undefined): ColourFamily | undefined {
  const paintName = (text ?? '').normalize('NFKC').toLowerCase().replace(IGNORED_TEXT, '');
  const lastWord = paintName.match(COLOUR_WORD_PATTERN)?.pop();
  return lastWord === undefined ? undefined : FAMILY_BY_WORD.get(lastWord);
}
