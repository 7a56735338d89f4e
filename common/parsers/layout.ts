import { parseNumber } from './number';
import { foldText } from './text';

export interface Layout {
  layoutRooms?: number;
  layoutHalls?: number;
  layoutBathrooms?: number;
}

// The lookbehinds reject a door number (302室), a decimal (1.5室) and the end of a range (1-3室).
const COUNT = String.raw`(?:(?<!\d[-.]?)\d{1,2}|十[一二三四五六七八九]?|[零一二两三四五六七八九单双])`;
const ROOM_UNIT = String.raw`(?:居室|卧室|房间|室|房|居|卧|bed(?:room)?s?|br(?![a-z]))`;
const HALL_UNIT = String.raw`(?:客?厅|living(?: rooms?)?|halls?)`;
const BATHROOM_UNIT = String.raw`(?:卫生间|卫|浴|bath(?:room)?s?|ba(?![a-z]))`;

const STUDIO_PATTERN = /开间|studio/;
const PART_PATTERNS = [
  ['layoutRooms', new RegExp(`(${COUNT})[ -]?${ROOM_UNIT}`)],
  ['layoutHalls', new RegExp(`(${COUNT})[ -]?${HALL_UNIT}`)],
  ['layoutBathrooms', new RegExp(`(${COUNT})[ -]?${BATHROOM_UNIT}`)],
] as const;

/** Finds the room counts in `text`: `3室2厅1厨2卫`, `三房两厅`, `两居`, `开间`, `2 bed 1 bath`. */
export function parseLayout(text: string): Layout | null {
  const foldedText = foldText(text);
  const layout: Layout = STUDIO_PATTERN.test(foldedText) ? { layoutRooms: 1, layoutHalls: 0 } : {};
  for (const [field, pattern] of PART_PATTERNS) {
    const countText = pattern.exec(foldedText)?.[1];
    const count = countText ? parseNumber(countText.replace('单', '1').replace('双', '2')) : null;
    if (count !== null) layout[field] = count;
  }
  return Object.keys(layout).length > 0 ? layout : null;
}
