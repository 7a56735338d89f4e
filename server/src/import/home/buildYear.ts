import { parseYear } from '../../../../common/parsers/date';
import type { Findings } from '../fields';
import { findFirst } from '../text/findings';
import {
  buildAlternation,
  buildLabelSource,
  COUNT,
  regex,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';

const FULL_YEAR = String.raw`(?<![\d.])(?:19|20)\d{2}(?!\d)`;
const SPOKEN_DIGITS = '零一二三四五六七八九';
const SPOKEN_YEAR = `(?:[零一八九][${SPOKEN_DIGITS}]|二[零一二三四五六七])`;
// Of two-digit figures, 30 to 79 are ages and leases: 70年的房 is a 70-year title.
const YEAR = String.raw`(?:${FULL_YEAR}|(?<![\d.])[01289]\d(?=年)|${SPOKEN_YEAR}(?=年))`;
const YEAR_LABEL = buildLabelSource(`
  建筑年代 建造年代 建成年代 建筑年份 建造年份 建成年份 建筑时间 建造时间 建成时间 竣工时间 竣工日期 交房时间 交付时间
  建成于 建于 年代 年份 房龄 楼龄 建成 竣工 次新 year_built built_in completed_in built completed
`);
const BUILT = buildAlternation('建 竣工 交付 交房 交的房 盖 落成 封顶');
const BUILDING = buildAlternation(
  '房 小区 楼 次新 新房 新小区 老房 老小区 老公房 电梯房 社区 商品房 板楼 塔楼 公房 盘 一手',
);
const OTHER_DATE_LABEL = buildAlternation('挂牌 交易 发布 维护 入住 装修 购入 到期 时间 日期 ©');

const YEAR_PATTERNS = [
  regex`${YEAR_LABEL}(${FULL_YEAR})年?`,
  regex`(${YEAR}) ?年?[底初]?${BUILT}[成造的]?`,
  regex`(?<![满住了用龄])(${YEAR})年的?(?:${COUNT}层)?${BUILDING}(?![本产贷租东主]|(?<=[^\d]\d\d年的?[房楼])龄)子?`,
  regex`(?:小区|房子|楼)是?(${YEAR})年的`,
  regex`${TOKEN_START}(${YEAR})年的${TOKEN_END}`,
  regex`(?<!${OTHER_DATE_LABEL}[\s:]{0,2})${TOKEN_START}(${FULL_YEAR})年${TOKEN_END}(?! ?\d{1,2} ?月)`,
];

function parseBuildYear(year: string): number | null {
  const digits = year.replace(/\D/g, digit => String(SPOKEN_DIGITS.indexOf(digit)));
  return parseYear(`${digits}年建`);
}

export function extractBuildYear(text: string): Findings {
  return { buildYear: findFirst(text, YEAR_PATTERNS, parseBuildYear) };
}
