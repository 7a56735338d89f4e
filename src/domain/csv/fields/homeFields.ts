import { parseLayout } from '../../../../common/parsers/layout';
import { parseArea } from '../../../../common/parsers/measures';
import { parseOrientation } from '../../../../common/parsers/orientation';
import { parseDecoration, parseHasElevator } from '../../../../common/parsers/words';
import {
  defineBooleanField,
  defineCombinedField,
  defineCountField,
  defineEnumField,
  defineNumberField,
  defineTextField,
  isShortText,
} from './defineField';
import { parseHomeDetails, parseHomeTags, parseHomeTitle } from './homeText';
import { createLabel, type CsvField } from './types';
import { DECORATION_LABELS, ORIENTATION_LABELS } from './valueLabels';

export const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:\.\d+)?e\+\d+$/i;

/** A spreadsheet has discarded the digits of 1.07102E+11, and pandas appends `.0` to a whole number. */
function parseIdentifier(text: string): string | null {
  return SCIENTIFIC_NOTATION_PATTERN.test(text) ? null : text.replace(/^(\d+)\.0$/, '$1');
}

function isLayout(cell: string): boolean {
  return /^(?:[\d一二两三四五六七八九]{1,2} ?(?:居室|房间|[室房居厅厨卫]) ?)+$/.test(cell);
}

/** A slogan can mention a layout and an area too, but it has punctuation or no separators. */
function isSummaryLine(cell: string): boolean {
  const isList =
    /[|/丨㎡]|(?:^|\s)\d+室(?:\d[厅卫厨])*\s*[\d.]+平/.test(cell) && !/[，。！]/.test(cell);
  return (
    cell.length < 150 &&
    isList &&
    /\d(?:室|房间)/.test(cell) &&
    parseHomeDetails(cell)?.areaSqm !== undefined
  );
}

function isSiteTitle(cell: string): boolean {
  return cell.length < 80 && parseHomeTitle(cell) !== null && !isSummaryLine(cell);
}

export const SIZE_FIELDS: readonly CsvField[] = [
  defineNumberField(
    {
      key: 'areaSqm',
      label: createLabel('建筑面积', 'Floor area'),
      exportUnit: createLabel('㎡', 'm²'),
      names: '面积 建面 area size sqm square mianji acreage',
      hint: /^(?!.*(?:价|公摊|占地|price|ft|feet)).*(?:面积|大小|平米|平方|area|size|square|meter|space|m2)/,
      isSignature: cell => /^[\d.]+ ?(?:㎡|平|m[2²])/.test(cell) && parseArea(cell) !== null,
    },
    parseArea,
  ),
  defineCountField({
    key: 'layoutRooms',
    label: createLabel('室', 'Bedrooms'),
    names: '室数 卧室 卧室数 卧室数量 房间数 居室 bedroom bedroomnum rooms room roomnum beds',
    hint: /户型|房型/,
    isTypical: (cell, isNamed) => isNamed || /[室房居]$/.test(cell),
  }),
  defineCountField({
    key: 'layoutHalls',
    label: createLabel('厅', 'Living rooms'),
    names: '厅数 客厅 客厅数 客厅数量 livingroom livingroomnum halls hall hallnum',
  }),
  defineCountField({
    key: 'layoutBathrooms',
    label: createLabel('卫', 'Bathrooms'),
    names: '卫数 卫生间 卫生间数 卫生间数量 bathroom bathroomnum baths toilet',
  }),
  defineCombinedField(
    {
      key: 'layout',
      label: createLabel('户型', 'Layout'),
      example: '3室2厅1卫',
      names: '房型 格局 厅室 huxing floorplan',
      hint: /户型|房型|类型|type|room|model|layout/,
      // A column of room counts alone, such as 三居, must not displace a full layout.
      isTypical: cell => cell.length < 25 && !/平|㎡|^.(?:居室?|[室房])\+?$/.test(cell),
      isSignature: isLayout,
      owns: ['layoutRooms', 'layoutHalls'],
    },
    parseLayout,
  ),
];

export const FEATURE_FIELDS: readonly CsvField[] = [
  defineEnumField(
    {
      key: 'orientation',
      label: createLabel('朝向', 'Orientation'),
      names: '方向 方位 direction toward towards facing aspect chaoxiang',
      hint: /朝向|orient|direct|toward|face/,
      isSignature: cell => /^朝?[东南西北][东南西北向 /]*$/.test(cell),
    },
    ORIENTATION_LABELS,
    parseOrientation,
  ),
  defineCombinedField(
    {
      key: 'secondOrientation',
      label: createLabel('第二朝向', 'Second orientation'),
      names: '朝向2 direction2 directions2 orientation2',
      owns: [],
    },
    cell =>
      parseOrientation(cell) === null ? null : { secondOrientation: parseOrientation(cell) },
  ),
  defineEnumField(
    {
      key: 'decoration',
      label: createLabel('装修', 'Decoration'),
      noValuePattern: /^(?:其[他它]|other)$/i,
      hint: /装修|decorat|renovat|fitment|zhuangxiu/,

      isSignature: cell => cell.length < 6 && parseDecoration(cell) !== null,
    },
    DECORATION_LABELS,
    parseDecoration,
  ),
  defineBooleanField(
    {
      key: 'hasElevator',
      label: createLabel('电梯', 'Lift'),
      names: '配备电梯 是否配备电梯 有无电梯 是否有电梯 elevator dianti',
      isSignature: cell => /^[有无]电梯$/.test(cell),
    },
    parseHasElevator,
  ),
];

export const SOURCE_FIELDS: readonly CsvField[] = [
  defineTextField({
    key: 'platform',
    label: createLabel('平台', 'Platform'),
    names: '来源平台 信息来源 来源 渠道 source',
    isTypical: isShortText,
  }),
  defineTextField(
    {
      key: 'listingNo',
      label: createLabel('房源编号', 'Listing number'),
      names: '链家编号 贝壳编号 房源编码 房源id 房源号 房屋编号 listingid houseid housecode',
      hint: /^(?:编号|(?:lianjia|beike|lj)?id|code|number)$/,
      isTypical: (cell, isNamed) => isNamed || /^[a-z]{0,6}\d{6,}(?:\.0)?$/i.test(cell),
    },
    parseIdentifier,
  ),
  defineTextField({
    key: 'agent',
    label: createLabel('经纪人', 'Agent'),
    names: '经纪人姓名 联系人 中介 broker contact',
    isTypical: isShortText,
  }),
  defineTextField(
    {
      key: 'agentPhone',
      label: createLabel('联系电话', 'Agent phone'),
      names: '经纪人电话 电话 手机 手机号 联系方式 phone tel telephone mobile',
    },
    parseIdentifier,
  ),
];

/** Their values apply only to fields that have no column of their own. */
export const DESCRIPTION_FIELDS: readonly CsvField[] = [
  defineCombinedField(
    {
      key: 'details',
      label: createLabel('房源概况', 'Summary line'),
      example: '3室2厅 | 89平米 | 南 | 精装',
      isSignature: isSummaryLine,
      owns: [],
    },
    parseHomeDetails,
  ),
  defineCombinedField(
    {
      key: 'title',
      label: createLabel('房源标题', 'Listing title'),
      example: '整租·美立方 1室1厅 西',
      isTypical: isSiteTitle,
      isSignature: isSiteTitle,
      owns: [],
    },
    cell => parseHomeTitle(cell) ?? {},
  ),
  defineCombinedField(
    { key: 'tags', label: createLabel('标签', 'Tags'), names: 'tag label labels', owns: [] },
    parseHomeTags,
  ),
];
