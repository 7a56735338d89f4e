import { parseMoney } from '../../../../common/parsers/money';
import { scaleNumber, TEN_THOUSAND } from '../../../../common/parsers/number';
import {
  findAll,
  getTextAfter,
  getTextBefore,
  hasMatch,
  type Finding,
  type Span,
  type WordTable,
} from './findings';
import { buildAlternation, DIGITS, HAN, HAN_DIGIT, HAN_NUMERAL, regex } from './patterns';

/** A figure that could be money. `value` is as written: `裸车29.4` has the value 29.4. */
export interface Amount<Role> extends Finding<number> {
  /** Whether it has 万, k, 元 or ¥, so that its scale is certain. */
  hasUnit: boolean;
  /** What the nearest label says it is. */
  role?: Role;
  /** Where the label starts, if it comes before the figure. */
  labelStart?: number;
}

const MEASURE_UNIT = buildAlternation('平米 平方 ㎡ 米 公里 千米 % 马力 千瓦 里程 三者 辆 美元');
/** These also start words (楼层, 户型), so they count only directly after a figure that has no 万. */
const COUNTER = buildAlternation(`
  平 室 厅 卫 层 楼 号 弄 栋 幢 单元 期 年 款 个月 个点 个油 日 天 周 分 秒 小时 点 岁 成 折 人 次 座 匹
  度 牛 站 路 线 梯 户 间 台 条 居 系 级 房一 房两 房二
`);
const NON_MONEY_UNIT = `(?: ?${MEASURE_UNIT}|(?<![万w])${COUNTER}(?![付租卧]|(?<=成)交))`;
const MONTH_OF_DATE = String.raw`(?<=(?<!\d)\d{1,2})月`;
const CURRENCY_SUFFIX = buildAlternation('元 块钱 块 rmb cny yuan r');
const NOT_BEFORE_UNIT = String.raw`(?![多来]?${NON_MONEY_UNIT}|${MONTH_OF_DATE}|[a-z]|房\d)`;
const MAGNITUDE = `(?:[百千]万|[万千亿]|[wk](?![a-z]))`;
// The digits that speech puts after a magnitude: the 7 of 33万7, the 9千9 of 20万9千9.
const REMAINDER = String.raw`(?<!\.\d{1,4} ?${MAGNITUDE})(?:零[1-9]百|\d{1,4}|${HAN_DIGIT})(?:千\d?${HAN_DIGIT}?)?(?!\.?\d|[万w房口])`;
// A distance in metres has no decimals, so 4.28m is money.
const MILLION = String.raw`(?:${buildAlternation('million mil')}|(?<=\.\d{1,3})m(?![a-z\d²]))`;
// Digits after a letter, a colon or a slash belong to a code, a time or a date.
const NOT_IN_CODE = String.raw`(?<![\d_@#]|\d[./:]|[a-z](?<!rmb|cny))`;
const ARABIC_AMOUNT = `${NOT_IN_CODE}${DIGITS}(?:多? ?${MAGNITUDE}(?:${REMAINDER})?| ?${MILLION})?`;
const HAN_AMOUNT = `(?<!${HAN_NUMERAL}|[万几])${HAN_NUMERAL}{1,6}(?:点${HAN_DIGIT}{1,2})?(?:多?万(?:${HAN_NUMERAL}{1,4})?)?`;
// Stops the pattern from backtracking to the start of a longer figure, as to the 3 of 3万公里.
const AMOUNT_END = String.raw`(?!多? ?${MAGNITUDE}|${HAN_NUMERAL}(?<=${HAN_NUMERAL}{2})(?!口|个月|年|[室房居])|[/:]\d|几)`;
const AMOUNT = regex`(?:(?:¥|rmb|cny) ?)?(${ARABIC_AMOUNT}|${HAN_AMOUNT})${AMOUNT_END}(?: ?多?${CURRENCY_SUFFIX}|${NOT_BEFORE_UNIT})`;

const UNIT = regex`[万千亿wk元块¥]|rmb|cny|yuan|m`;
const SPOKEN_AMOUNT = regex`\d|${HAN_NUMERAL}[百千万]`;
const RANGE_BEFORE = regex`\d[万wk元]?(?:-| ?[~–—至到] ?)$`;
const RANGE_AFTER = regex`^(?:(?:-| ?[~–—至到] ?)¥?\d|起(?!租))`;

const LABEL_WINDOW_LENGTH = 36;
const FILLER = buildAlternation(`
  约 大约 大概 是 为 有 在 仅 仅需 仅售 只要 只需 才 要 需 共 合计 了 的 费 费用 价 价格 格 钱 金额 总额 另 另加 另算 另计
  预计 预估 差不多 左右 款 啊 就 也 还 每月 一个月 月 标 又 给 元 万 万元
`);
/** A parenthesis, or the rate of `契税1.5%约4万`, may stand between a label and its figure. */
const REMARK = regex`\([^()]{0,12}\)|[\d.]{1,4}%(?=约|大约|大概)`;
const TIGHT_GAP = regex`^(?:${FILLER}|[\s:=≈→~"】[\]]){0,8}$`;
const CHINESE_GAP = regex`^[: ]{0,2}(?:${HAN}|\d{1,2}年){1,10}(?::|[，, ](?:大概|大约|约|差不多))?$`;
/** In a chat the label is in the question, and the figure starts the answer. */
const ANSWER_GAP = regex`^${HAN}{0,2}?(?:多少钱?|呢|什么价)[?呢啊]?\n[^\n:]{1,4}: ?(?:第一年|首年)?${FILLER}?$`;
const ENGLISH_GAP = regex`^[a-z :]{1,22}$`;
/** `无中介费 2200` and `带车位 350万` name something included, and the figure is the price. */
const INCLUDED_PREFIX = regex`[无免包含带送低没]有?$`;
const INCLUDED_LIST_PREFIX = regex`[无免包含带送没]${HAN}{0,8}$`;
const TRAILING_GAP = String.raw`^(?:多|左右)?(?:的?(?![免无包含送])${HAN}{0,2}?|\(| (?=[a-z]))`;
/** A label that is followed by a figure belongs to that figure. */
const NOT_BEFORE_FIGURE = String.raw`(?!${HAN}{0,3}[ :]{0,2}[\d¥]|${HAN}{0,2}${HAN_NUMERAL}[千万百十])`;

function parseAmount(token: string): number | null {
  if (!hasMatch(token, SPOKEN_AMOUNT)) return null;
  const millionCount = /^(.+?) ?m/i.exec(token)?.[1];
  const value = parseMoney(millionCount ?? token.replace('多', ''));
  return value !== null && millionCount ? scaleNumber(value, 1_000_000) : value;
}

function isRangeBound(text: string, span: Span): boolean {
  const before = getTextBefore(text, span, 5);
  return hasMatch(before, RANGE_BEFORE) || hasMatch(getTextAfter(text, span, 5), RANGE_AFTER);
}

function isIncludedItem(before: string, label: Span): boolean {
  const prefix = before.slice(0, label.start);
  const isSeparated = /^费?\s/.test(before.slice(label.end));
  return hasMatch(prefix, isSeparated ? INCLUDED_LIST_PREFIX : INCLUDED_PREFIX);
}

/** Returns the function that finds every amount of a text, each with the role of its label. */
export function createAmountFinder<Role extends string>(
  labels: WordTable<Role>,
): (text: string) => Amount<Role>[] {
  const labelPattern = regex`${labels.source}`;
  const trailingLabelPattern = regex`(?:^多?的|${TRAILING_GAP}(?=${labels.source}${NOT_BEFORE_FIGURE}))(${labels.source})`;

  function findLabel(text: string, figure: Span, windowStart: number): Partial<Amount<Role>> {
    const before = text
      .slice(windowStart, figure.start)
      .replace(REMARK, remark => ' '.repeat(remark.length));
    const label = findAll(before, labelPattern, labels.getValue).at(-1);
    const gap = before.slice(label?.end).replace(/ +/g, ' ');
    const leading = label &&
      !isIncludedItem(before, label) && {
        role: label.value,
        labelStart: windowStart + label.start,
      };
    if (leading && (hasMatch(gap, TIGHT_GAP) || hasMatch(gap, ANSWER_GAP))) return leading;
    const [trailing] = findAll(
      getTextAfter(text, figure, 20),
      trailingLabelPattern,
      labels.getValue,
    );
    if (trailing) return { role: trailing.value };
    const looseGap = /[a-z]/i.test(before.slice(label?.start, label?.end))
      ? ENGLISH_GAP
      : CHINESE_GAP;
    return leading && hasMatch(gap, looseGap) ? leading : {};
  }

  return text => {
    const figures = findAll(text, AMOUNT, parseAmount);
    return figures.flatMap((figure, index) => {
      if (isRangeBound(text, figure)) return [];
      const windowStart = Math.max(
        figures[index - 1]?.end ?? 0,
        figure.start - LABEL_WINDOW_LENGTH,
      );
      const hasUnit = hasMatch(text.slice(figure.start, figure.end), UNIT);
      return [{ ...figure, hasUnit, ...findLabel(text, figure, windowStart) }];
    });
  };
}

export interface AmountRange {
  min: number;
  max: number;
}

/**
 * Returns the amount in CNY if it lies in `range`. People leave out 万 (`裸车29.4`), so a figure
 * without a unit is also tried in 万.
 */
function resolveAmount(amount: Amount<unknown>, range: AmountRange): Finding<number> | undefined {
  const readings = amount.hasUnit
    ? [amount.value]
    : [amount.value, scaleNumber(amount.value, TEN_THOUSAND)];
  const value = readings.find(reading => reading >= range.min && reading <= range.max);
  return value === undefined ? undefined : { value, start: amount.start, end: amount.end };
}

/** The amounts with `role` that lie in `range`, in text order. */
export function selectAmounts<Role>(
  amounts: readonly Amount<Role>[],
  role: Role | undefined,
  range: AmountRange,
): Finding<number>[] {
  return amounts.flatMap(amount => (amount.role === role && resolveAmount(amount, range)) || []);
}
