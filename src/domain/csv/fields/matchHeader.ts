import memoize from 'lodash/memoize';

import { foldText } from '../../../../common/parsers/text';
import { MODE_FIELDS } from './modeFields';
import type { CsvField } from './types';

export const MAX_HEADER_LENGTH = 60;
const UNIT_PATTERN =
  /[([【].*[)\]】]|[/_ ](?:万|元|平|m2|米|公里|(?:k?m|kw|w|wan|yuan|cny|rmb|sqm)\b).*$|(?<=价格?|金)万?元?$|(?<=面积)(?:m2|平方?米)$/g;
const PREFIX_PATTERN =
  /^(?:房屋|房源|房子|所在|所属|车辆|汽车|house|hourse|home|listing|location|car|vehicle)(?=.)/;
const SUFFIX_PATTERN = /(?<=.)(?:名称|名字|名|信息|情况|区间|范围|name|info|text|str)$/;

/** The header without case, punctuation or unit: `Total_Price (万元)` becomes `totalprice`. */
function foldHeader(header: string): string {
  return foldText(header.slice(0, MAX_HEADER_LENGTH))
    .replace(UNIT_PATTERN, '')
    .replace(/[^a-z\d\u4e00-\u9fff]/g, '');
}

/** The folded header, then the same without words that say nothing, as in 房屋朝向 or `brand_name`. */
export function getHeaderForms(header: string): string[] {
  const name = foldHeader(header);
  const unprefixedName = name.replace(PREFIX_PATTERN, '');
  return [
    ...new Set([
      name,
      unprefixedName,
      name.replace(SUFFIX_PATTERN, ''),
      unprefixedName.replace(SUFFIX_PATTERN, ''),
    ]),
  ];
}

/** The folded headers that mean `field`, best first. */
export const getFieldNames = memoize((field: CsvField): string[] => [
  ...[field.label.zh, field.label.en].map(foldHeader),
  ...(field.names?.split(' ') ?? []),
  // The stored name counts too, except `price`, which many files use for the unit price.
  ...(field.format && field.key !== 'price' ? [field.key.toLowerCase()] : []),
]);

const getKnownNames = memoize(
  () =>
    new Set([
      ...Object.values(MODE_FIELDS).flat().flatMap(getFieldNames),
      '标题',
      '名称',
      'title',
      'name',
    ]),
);

export function isKnownHeader(header: string): boolean {
  return header.length <= MAX_HEADER_LENGTH && getKnownNames().has(foldHeader(header));
}
