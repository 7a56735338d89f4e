import type { Findings } from '../fields';
import { createAmountFinder, selectAmounts, type Amount } from '../text/amounts';
import {
  createWordTable,
  findFirst,
  getTextAfter,
  hasMatch,
  replaceValue,
  type Finding,
} from '../text/findings';
import { buildAlternation, regex } from '../text/patterns';

const CAR_PRICE_RANGE = { min: 8_000, max: 20_000_000 };
const NEW_CAR_PRICE_RANGE = { ...CAR_PRICE_RANGE, min: 30_000 };
const DISCOUNT_RANGE = { min: 500, max: 1_000_000 };
const INSURANCE_RANGE = { min: 1_500, max: 80_000 };
const COMPULSORY_INSURANCE_RANGE = { min: 400, max: 2_500 };
const PLATE_FEE_RANGE = { min: 50, max: 20_000 };
/** No new car sells for less than this share of its guide price. */
const MIN_NEW_CAR_SHARE = 1 / 3;
const MAX_BARE_PRICE_IN_TEN_THOUSANDS = 200;
const MIN_HAGGLED_SHARE = 0.6;

const LABELS = createWordTable({
  guide:
    '指导价 指导 厂商指导价 官方指导价 官方 官方价 官价 官方售价 零售价 统一价 统一售价 listed_at 厂价 官网价 msrp list_price guide_price sticker_price rrp',
  final: `
    现价 现售 现在 现 现报价 最终裸车 优惠后 优惠完 优惠之后 优惠下来 等于 做到 最低 谈到 给到 还到 砍到 降到 降至 成交价 成交 实际车价 开票价 开票 发票价
    our_price now after_discount
  `,
  bare: '裸车 裸车到手 裸车价 裸车购买价 净车价 净车',
  asking: `
    本店价 店内价 终端价 参考价 车价 车身价 最低价 惊爆价 权益价 限时价 促销价 车款 售价 报价 车主报价 一口价 卖价 标价 要价 特价 秒杀价 活动价 会员价 购入价 转让价 卖 仅售 只售 拿走 开走 带回家 开回家
    price asking sale_price selling_for offer offered
  `,
  unspecified: '价格 总价',
  original: '原价 新车价',
  discount:
    '优惠 现金优惠 直降 下调 立减 让利 让 减 少了 您少 你少 再少 能少 直接少 可以少 现金少 便宜 降 降了 降幅 折扣 discount off',
  insurance: '保险 保险花了 保费 交强险+商业险 商业险+交强险 全险 车险 首保险 insurance',
  compulsoryInsurance: '交强险 交强',
  commercialInsurance: '商业险 商业保险',
  plateFee:
    '上牌 上牌服务 上牌服务费 上牌费 上牌花了 上户 车牌 牌照 牌照费 挂牌 挂牌费 代上牌 registration plate plates',
  other: `
    落地 落地价 上路 到手 包牌 全款 合计 总计 总共 一共 共计 总花费 办完 办下来 算下来 购置税 购车税 税 稅 税费 车船税 三者 车损
    首付 首期 月供 贷 贷款 尾款 利息 息 分期 手续费 服务费 金融 出库 杂费 装潢 装饰 精品 加装 选装 保养 延保 双保 套餐 礼包 油卡 车衣 贴膜 膜
    定金 订金 意向金 押金 补贴 补 国补 省补 厂补 置换 置换优惠 置换价 报废 返 送 价值 抵 预算 工资 花 花了 油费 已降 已降价 省 比新车 比新车便宜 含税价
    续保 第二年保险 车商 收车 只给 估价 当年 当时买 买的时候 拍牌 牌价
    on-road on_the_road drive-away tax deposit down down_payment monthly loan subsidy trade-in total new
  `,
});
const findAmounts = createAmountFinder(LABELS);
type CarAmount = Amount<ReturnType<typeof LABELS.getValue>>;

/** `税保险上牌3.8` and `装潢+上牌8000` give one figure for several items. */
const LISTED_ITEM = regex`${buildAlternation('税 保险 装潢 装饰 精品 杂费 上牌 服务费 出库 裸车')}费?[+加和与、及]?$`;
const ADDED_ITEM = regex`^(?:费|价)?[+加和与、及]?${buildAlternation('购置税 税 保险 装潢 装饰 精品 杂费 上牌 出库')}|^费?[+加和与、及]服务费`;
const CONDITIONAL_LEAD_IN = regex`${buildAlternation('置换 报废 保险 增购 老客户 大客户 比')}[^，,。\s\d]{0,6}$`;
/** A monthly amount, or a price class such as 20万的车. */
const NOT_A_PRICE_SUFFIX = regex`^ ?(?:/|per |a )(?:月|mo)|^多?(?:的车(?!价)|级|以[内下上]|价位)`;
const FREE_PLATE = regex`(?:上牌|上户)费?[ :]{0,2}(?:免费|免了|全免|(?:我们|店里)?赠?送|0(?![\d.]))|(?:免费?|包|送)上牌|free registration`;
const PLATE_SERVICE = regex`(?<=(?:牌照|上牌)[^。\n\d]{0,12}(?:代办|自己)[^。\n\d]{0,8})\d{3,4}(?![\d年])`;

function isSingleItem(text: string, { role, labelStart, start }: CarAmount): boolean {
  if (labelStart === undefined) return true;
  const before = text.slice(Math.max(0, labelStart - 10), labelStart);
  if (role === 'discount') return !hasMatch(before, CONDITIONAL_LEAD_IN);
  if (role !== 'insurance' && role !== 'plateFee') return true;
  return !hasMatch(before, LISTED_ITEM) && !hasMatch(text.slice(labelStart + 2, start), ADDED_ITEM);
}

/** A price that was haggled down replaces the quoted one, unless it is some other, unrelated figure. */
function applyHaggling(
  quote: Finding<number> | undefined,
  finals: Finding<number>[],
): Finding<number> | undefined {
  const isPlausible = ({ value }: Finding<number>): boolean =>
    !quote || (value <= quote.value && value >= quote.value * MIN_HAGGLED_SHARE);
  return finals.findLast(isPlausible) ?? quote;
}

/** A bare 29.4 is a price in 万, but a bare 460 is some other expense and not 460万. */
function isPriceFigure({ value, hasUnit }: CarAmount): boolean {
  return hasUnit || value < MAX_BARE_PRICE_IN_TEN_THOUSANDS || value >= CAR_PRICE_RANGE.min;
}

function findSalePrice(
  amounts: CarAmount[],
  isUsed: boolean,
  guidePrice = 0,
): Finding<number> | undefined {
  // `优惠7万，砍到7.6` haggles over the discount.
  const min = Math.max(CAR_PRICE_RANGE.min, isUsed ? 0 : guidePrice * MIN_NEW_CAR_SHARE);
  const range = { ...CAR_PRICE_RANGE, min };
  const quote =
    selectAmounts(amounts, 'bare', range).at(0) ??
    selectAmounts(amounts, 'asking', range).at(0) ??
    selectAmounts(amounts, 'unspecified', range).at(0);
  return (
    applyHaggling(quote, selectAmounts(amounts, 'final', range)) ??
    (isUsed || !guidePrice ? findUnlabelledPrice(amounts, isUsed) : undefined)
  );
}

/** An advertisement often has no label for its price. That of a new car opens with the price. */
function findUnlabelledPrice(amounts: CarAmount[], isUsed: boolean): Finding<number> | undefined {
  // Prices are round figures, which tells them from codes.
  const candidates = amounts.filter(
    ({ hasUnit, value }) => hasUnit || (value >= NEW_CAR_PRICE_RANGE.min && value % 100 === 0),
  );
  return isUsed
    ? selectAmounts(candidates, undefined, CAR_PRICE_RANGE).at(0)
    : selectAmounts(candidates.slice(0, 1), undefined, NEW_CAR_PRICE_RANGE).at(0);
}

/** In `车价35万，优惠4万` the discount is still to come off, so the price is the guide price. */
function findPriceBeforeDiscount(
  amounts: CarAmount[],
  discount: Finding<number> | undefined,
): Finding<number> | undefined {
  const previousAmount = discount && amounts.findLast(amount => amount.start < discount.start);
  return selectAmounts(previousAmount ? [previousAmount] : [], 'asking', CAR_PRICE_RANGE).at(0);
}

function sumInsuranceParts(amounts: CarAmount[]): Finding<number> | undefined {
  const compulsory = selectAmounts(amounts, 'compulsoryInsurance', COMPULSORY_INSURANCE_RANGE).at(
    0,
  );
  const commercial = selectAmounts(amounts, 'commercialInsurance', INSURANCE_RANGE).at(0);
  return compulsory && commercial && replaceValue(commercial, compulsory.value + commercial.value);
}

function findPlateFee(text: string, amounts: CarAmount[]): Finding<number> | undefined {
  return (
    selectAmounts(amounts, 'plateFee', PLATE_FEE_RANGE).at(0) ??
    findFirst(text, [FREE_PLATE], () => 0) ??
    findFirst(text, [PLATE_SERVICE], Number)
  );
}

/** With both prices the discount is their difference, whatever figure the text gives for it. */
function findDiscount(
  stated: Finding<number> | undefined,
  guidePrice?: Finding<number>,
  salePrice?: Finding<number>,
): Finding<number> | undefined {
  const difference = guidePrice && salePrice ? guidePrice.value - salePrice.value : 0;
  return difference > 0 && difference !== stated?.value
    ? replaceValue(salePrice, difference)
    : stated;
}

export function extractCarPrices(text: string, isUsed: boolean): Findings {
  const amounts = findAmounts(text).filter(
    amount =>
      isSingleItem(text, amount) && !hasMatch(getTextAfter(text, amount, 8), NOT_A_PRICE_SUFFIX),
  );
  // A used car's 原价 includes tax, its 降价 is a cut of the asking price, and its 上牌 is a date.
  const newCarAmounts = isUsed ? [] : amounts;
  const statedDiscount = selectAmounts(newCarAmounts, 'discount', DISCOUNT_RANGE).at(0);
  const guidePrice =
    selectAmounts(amounts, 'guide', CAR_PRICE_RANGE).at(0) ??
    selectAmounts(newCarAmounts, 'original', CAR_PRICE_RANGE).at(0) ??
    findPriceBeforeDiscount(amounts, statedDiscount);
  const otherAmounts = amounts.filter(
    amount => isPriceFigure(amount) && amount.start !== guidePrice?.start,
  );
  const salePrice = findSalePrice(otherAmounts, isUsed, guidePrice?.value);
  return {
    guidePrice,
    salePrice,
    discount: findDiscount(statedDiscount, guidePrice, salePrice),
    insurance:
      selectAmounts(amounts, 'insurance', INSURANCE_RANGE).at(0) ?? sumInsuranceParts(amounts),
    plateFee: isUsed ? undefined : findPlateFee(text, amounts),
  };
}
