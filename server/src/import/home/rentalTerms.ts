import { parsePaymentTerms } from '../../../../common/parsers/money';
import { parseNumber } from '../../../../common/parsers/number';
import { parseRentalType } from '../../../../common/parsers/words';
import type { Findings } from '../fields';
import { findFirst, findFirstCue, hasMatch, replaceValue } from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  convertEnglishCount,
  COUNT,
  ENGLISH_COUNT,
  IN_CLAUSE,
  regex,
} from '../text/patterns';

const STATED_TYPE_PATTERNS = [
  regex`${buildLabelSource('租赁方式 出租方式 租赁类型')}([整合]租)`,
  regex`(?<![不可非拒绝能]|不是|接受|适合)([整合]租)(?!房?也?可|勿扰|的话|的?[吗么?]|还是)`,
];
/** Ziroom calls its shared flats 友家. */
const SHARED_PRODUCT = regex`友家(?=·)`;
const BEDROOM = '[主次]卧';
const SHARING = buildAlternation(`
  室友 舍友 合住 床位 隔断间 roommate roommates flatmate flatmates housemate housemates shared room_in room_for_rent
`);
const RENTAL_TYPE_CUES = [
  [
    regex`(?<!不)(?:整套出租|出租整套|整套转租|整套都|独门独户)|\b(?:whole|entire) (?:flat|apartment|unit|place)`,
    'whole',
  ],
  [regex`(?<![无没有])${SHARING}`, 'shared'],
  [
    regex`${BEDROOM}(?=${IN_CLAUSE}{0,6}[出转招直]租)|(?<=(?:[出转招直只就]租|转)${IN_CLAUSE}{0,8})${BEDROOM}`,
    'shared',
  ],
  // In the south, 单间公寓 and 单间配套 are studios.
  [regex`单间(?!公寓|配套)`, 'shared'],
  [regex`整套(?!家|房子?\d|\d)`, 'whole'],
] as const;
const BEDROOM_MENTION = regex`${BEDROOM}`;
/** A text that goes through the rooms of a flat names bedrooms without offering one. */
const FLAT_DESCRIPTION = regex`[室房].厅[^]{0,60}[，,。\n][^]{0,60}${BEDROOM}|客厅`;

const MONTH_COUNT = `(?:${COUNT}|半|零)`;
const COMBINED_TERMS = regex`(?:押 ?${MONTH_COUNT}[ ,，]?付 ?${COUNT}|(?<!首)付 ?${COUNT} ?押 ?${MONTH_COUNT})(?!.{0,2}[吗?])`;
/** Guangdong puts the counts first: 两押一付, 两按一租. */
const REVERSED_TERMS = regex`(${COUNT})[押按](${COUNT})[付租]`;
const DEPOSIT_PATTERNS = [
  regex`押金?[ :是为]{0,2}(${MONTH_COUNT})个?月`,
  regex`(${MONTH_COUNT})个?月的?(?:房租|租金)?(?:作为?)?押金`,
  regex`(?<!抵)押(${MONTH_COUNT})(?![\d百千万十年])`,
  regex`(${COUNT}|${ENGLISH_COUNT})[ -]months?(?:'s?)?(?: rent)?(?: as)?(?: security)? deposit`,
  regex`deposit(?: is| of|:)? (${COUNT}|${ENGLISH_COUNT}) months?`,
];
const NO_DEPOSIT = regex`[无免零0]押金|免押|no deposit`;
const PAYMENT_PERIOD_PATTERNS = [
  regex`(${COUNT})个月一?[付交]`,
  regex`(${COUNT}|${ENGLISH_COUNT}) months?'?(?: rent)? (?:up ?front|in advance)`,
  regex`(?:pay|paid|payable)(?: rent)? (?:every )?(${COUNT}|${ENGLISH_COUNT}) months`,
];
const PAYMENT_CYCLE_PATTERNS = [
  regex`(?<!不可|不能|不接受|不支持|\d|个(?=月))(?:半年|季度?|年|月)[一起]?[付交](?![通付易房款\d]|另议)`,
  regex`(?<!不可|不能|不接受|不支持|个)(?:半年|季度?|年|月)一?付(?!另议)`,
  regex`按(?:半年|季度?|年|月)(?:支?付|交)`,
  regex`(?:pay|paid|payable|payments?)(?: rent)?:? (?:monthly|quarterly|yearly|annually)|(?:monthly|quarterly) payments?`,
];

function parseMonthCount(token: string): number | null {
  return token === '半' ? 0.5 : parseNumber(convertEnglishCount(token));
}

function parsePaymentCycle(token: string): number | undefined {
  return parsePaymentTerms(token.replace(/[一起支]?[付交]/, '付'))?.paymentMonths;
}

export function extractRentalType(text: string): Findings {
  const rentalType =
    findFirst(text, [SHARED_PRODUCT], () => 'shared' as const) ??
    findFirst(text, STATED_TYPE_PATTERNS, parseRentalType) ??
    findFirstCue(text, RENTAL_TYPE_CUES);
  if (rentalType || hasMatch(text, FLAT_DESCRIPTION)) return { rentalType };
  return { rentalType: findFirst(text, [BEDROOM_MENTION], parseRentalType) };
}

export function extractPaymentTerms(text: string): Findings {
  const terms =
    findFirst(text, [COMBINED_TERMS], parsePaymentTerms) ??
    findFirst(text, [REVERSED_TERMS], (_token, [, deposit, payment]) =>
      parsePaymentTerms(`押${deposit}付${payment}`),
    );
  return {
    depositMonths:
      replaceValue(terms, terms?.value.depositMonths) ??
      findFirst(text, DEPOSIT_PATTERNS, parseMonthCount) ??
      findFirst(text, [NO_DEPOSIT], () => 0),
    paymentMonths:
      replaceValue(terms, terms?.value.paymentMonths) ??
      findFirst(text, PAYMENT_PERIOD_PATTERNS, parseMonthCount) ??
      findFirst(text, PAYMENT_CYCLE_PATTERNS, parsePaymentCycle),
  };
}
