import { parseLoanYears, parsePercentage } from '../../../../common/parsers/measures';
import type { Findings } from '../fields';
import { findFirst, replaceValue } from '../text/findings';
import { ABOUT, buildLabelSource, COUNT, HAN, IN_CLAUSE, NUMBER, regex } from '../text/patterns';

const PERCENTAGE = `(?:${NUMBER} ?%|${COUNT}成|百分之${NUMBER}|一半)`;
const DOWN_PAYMENT_PATTERNS = [
  regex`${buildLabelSource('首付 首付比例 首付款 down_payment')}(?:最低|低至|付|按)?${ABOUT}(${PERCENTAGE})`,
  regex`(${PERCENTAGE}) ?的?(?:首付|down|deposit)`,
  regex`首付[^，。\n%]{1,12}\((${PERCENTAGE})\)`,
  regex`(?<![\d.])([0零])首付`,
  regex`首付[ :]?(0)元`,
];

const YEARS = `${COUNT} ?年`;
const LOAN = '(?:贷款?|分期|按揭|金融|期限|年限)';
const NOT_ANOTHER_TERM = '(?![后内]|质保|保修|延保|保养|或|车龄|提前|可以?提|就?能?还清)';
const TERM_PATTERNS = [
  regex`(${COUNT} ?期)(?![间限房])`,
  regex`${LOAN}(?:(?!利息|满|还)${IN_CLAUSE}){0,12}?(${YEARS}|${COUNT} ?个月)${NOT_ANOTHER_TERM}(?!的?总?利息)`,
  regex`(?<![前满])(${YEARS}|${COUNT} ?个月)期?${HAN}{0,2}?(?:[免无]息|[0零]息|[0零]利率|低息|贷款|分期|月供|按揭|期限)`,
  regex`(?<![前满])(${YEARS})期?[，, /]{0,3}(?:年化|年?利率|年?费率|月供)`,
  regex`${LOAN}[^，,。\n]{0,12}[，, ](?:分|贷|做)?(${YEARS})(?=[，,。 ]|$|还清|期)`,
  regex`分(${YEARS})还`,
  // 两年利息 is often the interest up to an early repayment, so only a longer span is the term.
  regex`([三四五345]年)(?:总|总共)?的?利息`,
  regex`期数[ :]{0,2}(\d{2})(?!\d)`,
  regex`(?:over|for|term:?) (\d{1,2}[ -](?:months?|years?))(?! or| warranty)`,
  regex`(\d{1,2}[ -](?:months?|years?))(?= at |, interest|, [\d.]{1,5}%| loan| financ| term| interest)`,
];
const MAX_TERM_IN_YEARS = 10;

const RATE = String.raw`(?<![\d.])\d{1,2}(?:\.\d{1,3})?(?![\d.万w年期厘])`;
const RATE_PATTERNS = [
  regex`(?<!月)(?:利率|年化|年息|费率)[ :是为约才只有低至]{0,3}(${RATE}) ?%?`,
  regex`(${RATE}) ?%?的?(?:年化?)?(?:利率|费率|年化)`,
  regex`(?:利息|\bapr|interest(?: rate)?|\brate|\bat)[ :of]{0,4}(${RATE}) ?%(?! down)`,
  regex`(${RATE}) ?% ?(?:apr|interest|a year|per year|p\.a|annual)`,
];
const INTEREST_FREE = regex`(?<![不没无非]|没有)免息|(?<![\d.])[0零](?:利息|利率|息)|无息|interest[ -]free|zero interest`;

function parsePercentageToken(token: string): number | null {
  return parsePercentage(token.replace('百分之', '').replace('一半', '50%'));
}

function parseTerm(token: string): number | null {
  const term = parseLoanYears(token.replace('-', ' '));
  // A bare figure under 期数 counts instalments.
  return term !== null && term > MAX_TERM_IN_YEARS && /^\d+$/.test(token) ? term / 12 : term;
}

export function extractLoan(text: string): Findings {
  const rate = findFirst(text, RATE_PATTERNS, parsePercentageToken);
  // A 费率 is charged on the whole principal, so it costs about twice the same annual rate.
  const isFlatRate = rate && text.slice(rate.start, rate.end).includes('费率');
  return {
    downPaymentPct: findFirst(text, DOWN_PAYMENT_PATTERNS, parsePercentageToken),
    loanYears: findFirst(text, TERM_PATTERNS, parseTerm),
    annualRatePct: rate ?? findFirst(text, [INTEREST_FREE], () => 0),
    loanRateType: isFlatRate ? replaceValue(rate, 'flat' as const) : undefined,
  };
}
