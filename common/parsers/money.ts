import { COUNT_SOURCE, parseNumber } from './number';
import { parseQuantity, type UnitTable } from './quantity';
import { findInVocabulary, foldText, type Vocabulary } from './text';

const CURRENCY_UNITS: UnitTable = [
  [/^(?:¥|rmb|cny|人民币) ?|(?:元整?|块钱?|rmb|cny|yuan|人民币|¥)$/g, 1],
];

const MONTHS_BY_RENT_PERIOD: Vocabulary<number> = [
  [/ ?(?:\/|每|一个?|per |a ) ?(?:月|month|mo)起?$/, 1],
  [/ ?(?:\/|每|一个?|per |a ) ?(?:季度?|quarter)$/, 3],
  [/ ?(?:\/|每) ?半年$/, 6],
  [/ ?(?:\/|每|一|per |a ) ?(?:年|year|yr)$/, 12],
];

const PAYMENT_MONTHS: Vocabulary<number> = [
  [/半年付/, 6],
  [/季度?付|quarterly/, 3],
  [/年付|yearly|annually/, 12],
  [/[双两]月付/, 2],
  [/月付|monthly/, 1],
];

const DEPOSIT_PATTERN = new RegExp(`押 ?(${COUNT_SOURCE}|半)(?![\\d百千万])`);
const PAYMENT_PATTERN = new RegExp(`付 ?(${COUNT_SOURCE})(?![\\d百千万成年%])`);

export interface PaymentTerms {
  depositMonths?: number;
  paymentMonths?: number;
}

/**
 * Parses an amount into CNY: `183万`, `11.90万元`, `¥3,780,000`, `九十八万五`. A bare number is
 * multiplied by `bareScale`, which is 10,000 for a field that is typed in 万.
 */
export function parseMoney(text: string, bareScale = 1): number | null {
  return parseQuantity(foldText(text).replace(/\/套起?$/, ''), CURRENCY_UNITS, bareScale);
}

/** Parses a rent into CNY a month: `1800 元/月`, `6k/月`, `四千五一个月`, `6万/年`. */
export function parseRent(text: string, bareScale = 1): number | null {
  const foldedText = foldText(text);
  const period = MONTHS_BY_RENT_PERIOD.find(([pattern]) => pattern.test(foldedText));
  if (!period) return parseMoney(foldedText, bareScale);
  const [pattern, monthCount] = period;
  const amount = parseMoney(foldedText.replace(pattern, ''));
  return amount === null ? null : Math.round((amount / monthCount) * 100) / 100;
}

/** Finds rental payment terms in `text`: `押一付三`, `付3押1`, `季付`. */
export function parsePaymentTerms(text: string): PaymentTerms | null {
  const foldedText = foldText(text);
  const deposit = DEPOSIT_PATTERN.exec(foldedText)?.[1];
  const payment = PAYMENT_PATTERN.exec(foldedText)?.[1];
  const depositMonths = deposit === '半' ? 0.5 : parseNumber(deposit ?? '');
  const paymentMonths = parseNumber(payment ?? '') ?? findInVocabulary(foldedText, PAYMENT_MONTHS);
  if (depositMonths === null && paymentMonths === null) return null;
  return {
    ...(depositMonths !== null && { depositMonths }),
    ...(paymentMonths !== null && { paymentMonths }),
  };
}
