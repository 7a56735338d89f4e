import type { Findings } from '../fields';
import { createAmountFinder, selectAmounts } from '../text/amounts';
import { createWordTable, getTextAfter, hasMatch } from '../text/findings';
import { regex } from '../text/patterns';

const PRICE_RANGE = { min: 50_000, max: 1_000_000_000 };
const TAX_RANGE = { min: 1_000, max: 10_000_000 };

const findAmounts = createAmountFinder(
  createWordTable({
    current: `
      现 现价 现在 现售 现报价 现挂 现在报价 现在挂 现在只要 现总价 现在卖 降到 降至 降为 调到 调至 调价到 调整为 调整到 改成 降价后 最新价
      最新报价 谈到 砍到 讲到 还到 最低 特价 急售价 只要 折后 now to reduced_to dropped_to
    `,
    asking: `
      总价 售价 挂牌价 挂牌 挂价 挂 报价 报 要价 叫价 开价 标价 一口价 打包价 价位 心理价 价格 房价 卖 售 出售 急售 房东要 业主要 房主要 到手 净得 实收
      price asking asking_price listed_at total_price for_sale_at
    `,
    original: `
      原价 原 原来 原先 原本 原报价 原挂 原来挂 原挂牌价 原售价 原总价 之前 之前挂 之前报价 之前卖 去年挂 从 was down_from reduced_from originally
    `,
    reserve: '底价',
    tax: '税费 税 契税 契税加个税 契税个税 税金 总税费 taxes tax',
    other: `
      单价 均价 每平 每平米 每平方 每平方售价 一平 首付 首期 净首付 月供 贷款 贷 按揭 抵押 欠款 公积金 评估 评估价 指导价 参考价 市场价 市价 价值
      成交 成交价 卖了 卖到 卖过 买的 买入 买入价 购入 购入价 原值 网签 降 降价 直降 降了 便宜 低于 优惠 让 亏 少 省 涨 差价 预算 定金 意向金
      中介费 佣金 物业 物业费 车位 车库 储藏室 装修 装修花 花了 花 租金 月租 年租 租 个税 增值税 邻居 隔壁 同户型 楼上 楼下
      down_payment deposit mortgage fee fees parking rent monthly unit_price loan
    `,
  }),
);

const RATE_SUFFIX = regex`^(?:/ ?(?!套|\s|\d)| / ?(?:[平㎡月年]|m²|m2|sq|mo)|[每一]个?[平方月年]| (?:per|a) (?:sq|m))`;

/** The total price of a home for sale, its price before a cut, and the taxes. */
export function extractSalePrice(text: string): Findings {
  const amounts = findAmounts(text).filter(
    amount => !hasMatch(getTextAfter(text, amount, 8), RATE_SUFFIX),
  );
  const amountsWithUnit = amounts.filter(amount => amount.hasUnit);
  const price =
    selectAmounts(amounts, 'current', PRICE_RANGE).at(-1) ??
    selectAmounts(amounts, 'asking', PRICE_RANGE).at(0) ??
    selectAmounts(amountsWithUnit, undefined, PRICE_RANGE).at(0) ??
    selectAmounts(amounts, 'reserve', PRICE_RANGE).at(0);
  return {
    price,
    originalPrice: selectAmounts(amounts, 'original', PRICE_RANGE).find(
      original => price && original.value > price.value,
    ),
    taxFee: selectAmounts(amounts, 'tax', TAX_RANGE).find(
      tax => !price || tax.value < price.value / 3,
    ),
  };
}
