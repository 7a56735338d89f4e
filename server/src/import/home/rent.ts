import type { Findings } from '../fields';
import { createAmountFinder, type Amount } from '../text/amounts';
import {
  createWordTable,
  findFirstCue,
  getTextAfter,
  getTextBefore,
  hasMatch,
  type Finding,
} from '../text/findings';
import { regex } from '../text/patterns';

const MIN_RENT = 300;
const MAX_RENT = 500_000;
/** A figure with no label and no period is a rent only in this narrower range. */
const MIN_BARE_RENT = 500;
const MAX_BARE_RENT = 50_000;
/** `年付3500` is the monthly rent if paid annually. From this figure on, it is the annual payment. */
const MIN_ANNUAL_PAYMENT = 10_000;

const LABELS = createWordTable({
  current: `
    现 现价 现在 现租 现转 降到 降至 降为 给你 算你 给到 最低 还是原价 能签 谈到 砍到 讲到 还到 特价 优惠价 转租价 促销价 折后 now reduced_to
  `,
  asking: `
    租金 租_金 月租 月租金 房租 价格 价钱 报价 开价 要价 挂 只租 要租 年租 年租金 整租 主卧 次卧 单间 仅需 只要 只需
    rent price asking
  `,
  original:
    '原价 原 原来 原先 原本 原租金 之前 签的 租的 当年 合同价 签约价 从 was down_from originally',
  other: `
    费 押金 押 定金 中介费 服务费 管理费 物业 物业费 取暖 取暖费 暖气费 供暖费 水费 电费 水电 水电费 网费 宽带 燃气 燃气费 卫生费 保洁 杂费
    车位 停车 停车费 转租费 转让费 违约金 减 立减 便宜 优惠 补贴 补 返 加 涨 涨到 预算 市场价 均价 隔壁 对门 同户型 编号 电话 微信 qq 尾号 工资
    deposit fee fees utilities parking bills internet
  `,
});
const findAmounts = createAmountFinder(LABELS);

const PERIOD_SUFFIXES = [
  [regex`^(?:左右)? ?(?:[/每一] ?个?)?月(?![供底初份])|^ ?(?:/ ?|per |a )mo|^ ?(?:monthly|pcm)`, 1],
  [regex`^ ?[/每一]个?季|^ ?(?:/|per |a )quarter`, 3],
  [regex`^ ?[/每]?半年(?![付起一交])`, 6],
  [regex`^ ?[/每一] ?年(?![起付一])|^ ?(?:/|per |a )(?:year|annum)`, 12],
] as const;
const PERIOD_PREFIXES = [
  [regex`(?:月租金?|每个?月|一个月)[^，,。\d]{0,4}$`, 1],
  [regex`(?:季度?租金?|每季度?|一个?季度)[^，,。\d]{0,3}$`, 3],
  [regex`半年(?:租金?)?[ :]?$`, 6],
  [regex`(?:年租金?|[一每全]年(?:租金|房租)?|annual rent(?: is| of)?)[ :是为共]{0,2}$`, 12],
] as const;
const ANNUAL_PAYMENT_PREFIX = regex`(?<!半)年付[ :]?$`;
const OTHER_RATE_SUFFIX = regex`^ ?[/每一] ?[天日晚平㎡度吨]`;

interface Rent extends Amount<ReturnType<typeof LABELS.getValue>> {
  hasPeriod: boolean;
}

function convertToMonthlyRent(text: string, amount: Omit<Rent, 'hasPeriod'>): Rent[] {
  const after = getTextAfter(text, amount, 12);
  const before = getTextBefore(text, amount, 18);
  const isAnnualPayment =
    amount.value >= MIN_ANNUAL_PAYMENT && hasMatch(before, ANNUAL_PAYMENT_PREFIX);
  const monthCount =
    findFirstCue(after, PERIOD_SUFFIXES)?.value ??
    findFirstCue(before, PERIOD_PREFIXES)?.value ??
    (isAnnualPayment ? 12 : undefined);
  const value = Math.round(amount.value / (monthCount ?? 1));
  if (value < MIN_RENT || value > MAX_RENT || hasMatch(after, OTHER_RATE_SUFFIX)) return [];
  return [{ ...amount, value, hasPeriod: monthCount !== undefined }];
}

/** Rents are round figures, which tells them from years, door numbers and codes. */
function isBareRent({ role, value, hasUnit }: Rent): boolean {
  const isYear = value > 1_950 && value < 2_040 && value % 100 !== 0 && value !== 1_999;
  const isRound = !isYear && (value % 10 === 0 || [88, 98, 99].includes(value % 100));
  return !role && value >= MIN_BARE_RENT && value <= MAX_BARE_RENT && (hasUnit || isRound);
}

function isStatedRent(rent: Rent): boolean {
  return (
    rent.role === 'asking' || (!rent.role && (rent.hasPeriod || (rent.hasUnit && isBareRent(rent))))
  );
}

function findRent(rents: Rent[]): Finding<number> | undefined {
  return (
    rents.findLast(rent => rent.role === 'current') ??
    rents.find(isStatedRent) ??
    rents.find(isBareRent)
  );
}

/** The monthly rent and the rent before a cut. A rent for a longer period is converted. */
export function extractRent(text: string): Findings {
  const rents = findAmounts(text).flatMap(amount => convertToMonthlyRent(text, amount));
  const price = findRent(rents);
  const originalPrice = rents.find(
    rent => rent.role === 'original' && price && rent.value > price.value,
  );
  return { price, originalPrice };
}
