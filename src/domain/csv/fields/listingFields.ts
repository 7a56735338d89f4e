import { parseDate } from '../../../../common/parsers/date';
import { parseRating } from '../../../../common/parsers/measures';
import { parseStatus } from '../../../../common/parsers/words';
import { isTimestamp } from '../../../../common/records/validateFields';
import { escapeText, unescapeText } from '../cellText';
import {
  defineDateField,
  defineEnumField,
  defineNumberField,
  defineParsedField,
  defineStoredField,
  defineTextField,
} from './defineField';
import { formatExtraCosts, parseExtraCosts } from './extraCostsCell';
import { createLabel, type CsvField } from './types';
import { STATUS_LABELS } from './valueLabels';

const IMAGE_URL_PATTERN = /\.(?:jpe?g|png|webp|gif)\b/i;

/** Scrapers often leave out the scheme, as in `//www.che168.com/…` or `bj.lianjia.com/…`. */
function parseUrl(text: string): string | null {
  if (/^https?:\/\/\S+$/i.test(text)) return text;
  return /^(?:\/\/)?[\w-]+(?:\.[\w-]+)*\.(?:com|cn|net)\/\S*$/i.test(text)
    ? `https://${text.replace(/^\/\//, '')}`
    : null;
}

/** A spreadsheet can rewrite a timestamp as a local date, which is then read as that day's start. */
function parseTimestamp(text: string): string | null {
  const date = parseDate(text);
  return isTimestamp(text) ? text : date && `${date}T00:00:00.000Z`;
}

/** The fields that homes and cars both have. */
export const LISTING_FIELDS: readonly CsvField[] = [
  defineEnumField(
    { key: 'status', label: createLabel('跟进状态', 'Follow-up status'), hint: /状态|status/ },
    STATUS_LABELS,
    parseStatus,
  ),
  defineDateField({
    key: 'viewingDate',
    label: createLabel('看房看车日期', 'Viewing date'),
    names: '看房日期 看车日期 试驾日期 约看日期 viewed',
    hint: /^(?:看房|看车|试驾)时间$/,
  }),
  defineNumberField(
    {
      key: 'userRating',
      label: createLabel('我的评分', 'My rating'),
      names: '个人评分 自评',
    },
    parseRating,
  ),
  defineStoredField(
    { key: 'extraCosts', label: createLabel('其他费用', 'Extra costs') },
    cell => parseExtraCosts(unescapeText(cell) ?? cell),
    (costs, language) => escapeText(formatExtraCosts(costs, language)),
  ),
  defineTextField(
    {
      key: 'sourceUrl',
      label: createLabel('来源链接', 'Source link'),
      names: '详情链接 详情页 detailurl',
      hint: /^(?!.*(?:图|img|image|pic|start|小区|community)).*(?:链接|网址|详情|url|link|href)/,
      isTypical: cell => parseUrl(cell) !== null && !IMAGE_URL_PATTERN.test(cell),
    },
    parseUrl,
  ),
  defineTextField({
    key: 'notes',
    label: createLabel('备注', 'Notes'),
    names: '笔记 note remark remarks memo comment comments 说明',
  }),
  defineParsedField(
    { key: 'createdAt', label: createLabel('添加时间', 'Added at'), isOwnExportOnly: true },
    parseTimestamp,
    timestamp => timestamp,
  ),
];
