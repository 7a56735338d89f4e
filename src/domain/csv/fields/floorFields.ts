import { parseFloor, parseFloorLevel } from '../../../../common/parsers/floor';
import { defineCombinedField, defineEnumField, defineParsedField } from './defineField';
import { findBuildYear, findFloorText } from './homeText';
import { createLabel, type CsvField } from './types';
import { FLOOR_LEVEL_LABELS } from './valueLabels';

const FLOOR_HEADER_PATTERN = /^(?!.*层高).*(?:楼层|层数|楼高|flo|storey|louceng|level|height)/;

function hasLevelAndTotal(cell: string): boolean {
  const floorInfo = cell.length < 50 && !/[|室]/.test(cell) ? parseFloor(cell) : null;
  return floorInfo?.floorLevel !== undefined && floorInfo.totalFloors !== undefined;
}

/** A column named 楼层 can hold any of these, so its values decide. */
export const FLOOR_FIELDS: readonly CsvField[] = [
  {
    // The cell can also give the total, as in 6/18, so it is read like a combined field.
    ...defineCombinedField(
      {
        key: 'floor',
        label: createLabel('楼层', 'Floor'),
        names: '层 第几层 floornumber',
        hint: /^(?!.*(?:总|级别|层[高数]|total|sum|all|max)).*(?:楼层|flo|louceng)/,
        isTypical: cell => parseFloor(cell)?.floor !== undefined,
        isSignature: cell => /^\d+\/\d+[层楼]$/.test(cell),
        owns: ['floor'],
      },
      parseFloor,
    ),
    format: String,
  },
  defineParsedField(
    {
      key: 'totalFloors',
      label: createLabel('总楼层', 'Total floors'),
      names:
        '楼层总数 总层数 总层高 总高 楼高 层数 楼层数 totalfloor floortotal floors floorcount storeys 楼层 floor',
      hint: /总.*层|层.*总|(?:total|sum|all|max).*flo|flo.*(?:total|sum)|(?:total|building|_t)_?height/,
      isTypical: cell =>
        Object.keys(parseFloor(cell, 'totalFloors') ?? {}).join() === 'totalFloors',
    },
    cell => parseFloor(cell, 'totalFloors')?.totalFloors ?? null,
    String,
  ),
  defineEnumField(
    {
      key: 'floorLevel',
      label: createLabel('楼层位置', 'Floor level'),
      names: '楼层 floor',
      noValuePattern: /^地下室/,
      hint: FLOOR_HEADER_PATTERN,
      isTypical: cell => parseFloorLevel(cell) !== null && !/\d/.test(cell),
      isSignature: cell => /^[低中高]楼层$/.test(cell),
    },
    FLOOR_LEVEL_LABELS,
    parseFloorLevel,
  ),
  defineCombinedField(
    {
      key: 'floorDescription',
      label: createLabel('楼层描述', 'Level and total floors'),
      example: '中楼层(共6层)',
      names: '楼层 floor',
      hint: FLOOR_HEADER_PATTERN,
      isTypical: hasLevelAndTotal,
      isSignature: cell => /(?:^|\/)[低中高](?:楼?层|区)/.test(cell) && hasLevelAndTotal(cell),
      owns: [],
    },
    cell => {
      // Lianjia gives a low building no level, only its height: 3层2001年建.
      const hasOtherFacts = cell.split('/').length > 2;
      const floorInfo = parseFloor((hasOtherFacts && findFloorText(cell)) || cell, 'totalFloors');
      const buildYear = findBuildYear(cell);
      return buildYear === null ? floorInfo : { ...floorInfo, buildYear };
    },
  ),
];
