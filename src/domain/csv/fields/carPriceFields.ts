import { parseLoanYears, parsePercentage } from '../../../../common/parsers/measures';
import { parseMoney } from '../../../../common/parsers/money';
import { parseLoanRateType } from '../../../../common/parsers/words';
import {
  defineDateField,
  defineEnumField,
  defineMoneyField,
  defineNumberField,
  YUAN,
} from './defineField';
import { createLabel, type CsvField } from './types';
import { defineMoneyUnits } from './units';
import { LOAN_RATE_TYPE_LABELS } from './valueLabels';

const PRICE_UNITS = defineMoneyUnits(2_000, [1_000, 100_000_000]);
const PERCENT = createLabel('%', '%');

const SALE_PRICE_FIELD = defineMoneyField({
  key: 'salePrice',
  label: createLabel('售价', 'Price after discount'),
  names:
    '裸车价 成交价 优惠后价格 优惠后价 优惠价 折后价 现价 报价 车主报价 经销商报价 经销商价 经销商参考价 最低经销商价 裸车购买价 二手价 二手车价 二手车价格 二手价格 当前价格 销售价格 一口价 定价 价格 车价 ' +
    'saleprice sellprice askingprice dealerprice usedprice currentprice nowprice pricenow shprice shoujia xianjia price jiage 最低价 最低价格 最低售价 最低报价 minprice',
  units: PRICE_UNITS,
});

export const CAR_PRICE_FIELDS: readonly CsvField[] = [
  defineMoneyField({
    key: 'guidePrice',
    label: createLabel('指导价', 'Guide price'),
    names:
      '厂商指导价 官方指导价 新车指导价 指导价格 官方价 新车价 新车价格 新车售价 原价 新车含税价 新车含税 ' +
      'msrp officialprice listprice newcarprice newprice originalprice originprice zhidaojia yuanjia',
    // A plain price is the sale price, unless another column is, such as a dealer's price.
    hint: /^(?!.*(?:最高|max)).*(?:指导价|guid.*price)|^(?:价格|price)$/,
    units: PRICE_UNITS,
  }),
  defineNumberField(
    {
      key: 'discount',
      label: createLabel('优惠', 'Discount'),
      exportUnit: YUAN,
      names: '优惠金额 现金优惠 优惠幅度 直降 降价 比新车便宜 比新车省 已省',
      hint: /^降幅$/,
      units: defineMoneyUnits(100),
    },
    (text, scale) => parseMoney(text.replace(/^[↓降省]\s*/, ''), scale),
  ),
  // The sale price is stored as a discount, so it is not exported.
  { ...SALE_PRICE_FIELD, format: undefined },
];

export const CAR_COST_FIELDS: readonly CsvField[] = [
  defineMoneyField({
    key: 'insurance',
    label: createLabel('保险', 'Insurance'),
    names: '保险费 保费 首年保险',
    units: defineMoneyUnits(10),
  }),
  defineMoneyField({
    key: 'plateFee',
    label: createLabel('上牌费', 'Plate fee'),
    names: '上牌费用 牌照费',
    units: defineMoneyUnits(20),
  }),
  defineDateField({
    key: 'purchaseDate',
    label: createLabel('购车日期', 'Purchase date'),
    names: '计划购车日期 开票日期',
  }),
  defineMoneyField({
    key: 'purchaseTaxOverride',
    label: createLabel('自填购置税', 'Purchase tax override'),
    names: '购置税 purchasetax',
    units: defineMoneyUnits(50),
  }),
  defineNumberField(
    {
      key: 'downPaymentPct',
      label: createLabel('首付比例', 'Down payment percentage'),
      exportUnit: PERCENT,
      hint: /^(?:首付|downpayment)$/,
      isTypical: cell => /[%成]$/.test(cell),
      units: { stored: 'percent', other: 'fraction', isOther: median => median <= 1 },
    },
    parsePercentage,
  ),
  defineNumberField(
    {
      key: 'loanYears',
      label: createLabel('贷款年限', 'Loan years'),
      names: '贷款期限 贷款期数 分期期数 分期 loanterm',
      units: { stored: 'year', other: 'month', isOther: median => median > 10 },
    },
    parseLoanYears,
  ),
  defineNumberField(
    {
      key: 'annualRatePct',
      label: createLabel('年利率', 'Annual rate'),
      exportUnit: PERCENT,
      names: '贷款利率 利率 interestrate',
      units: { stored: 'percent', other: 'fraction', isOther: median => median < 0.3 },
    },
    parsePercentage,
  ),
  defineEnumField(
    { key: 'loanRateType', label: createLabel('计息方式', 'Loan rate type') },
    LOAN_RATE_TYPE_LABELS,
    parseLoanRateType,
  ),
];
