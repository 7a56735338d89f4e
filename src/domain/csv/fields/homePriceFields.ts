import { parsePaymentTerms, parseRent } from '../../../../common/parsers/money';

import {
  parseIsOnlyHome,
  parseOwnershipYears,
  parseRentalType,
} from '../../../../common/parsers/words';
import {
  defineBooleanField,
  defineCombinedField,
  defineCountField,
  defineEnumField,
  defineMoneyField,
  defineNumberField,
  YUAN,
} from './defineField';
import { createLabel, type CsvField } from './types';
import { defineMoneyUnits } from './units';
import { OWNERSHIP_LABELS, RENTAL_TYPE_LABELS } from './valueLabels';

const SALE_PRICE_UNITS = defineMoneyUnits(30_000, [10_000, 2_000_000_000]);
const RENT_UNITS = defineMoneyUnits(20, [50, 2_000_000]);

export const SALE_PRICE_FIELDS: readonly CsvField[] = [
  defineMoneyField({
    key: 'price',
    label: createLabel('总价', 'Total price'),
    names:
      '总价格 总售价 售价 挂牌价 挂牌价格 pricetotal askingprice saleprice zongjia 成交价 成交价格',
    hint: /^(?:价格|价钱|房价|报价|现价|price|total|money|jiage)$/,
    // Between these amounts, a bare number is a price a square metre or a rent.
    isTypical: (cell, isNamed) => isNamed || !/^(?:[4-9]|\d{2}),?\d{3}(?:\.\d+)?元?$/.test(cell),
    units: SALE_PRICE_UNITS,
  }),
  defineMoneyField({
    key: 'originalPrice',
    label: createLabel('原价', 'Original price'),
    units: SALE_PRICE_UNITS,
  }),
];

export const RENT_PRICE_FIELDS: readonly CsvField[] = [
  defineNumberField(
    {
      key: 'price',
      label: createLabel('月租金', 'Monthly rent'),
      exportUnit: YUAN,
      names: '租金 月租 房租 rent rental rentprice zujin 价格 price jiage',
      hint: /^(?!.*(?:area|size|unit|面积|押|方式)).*(?:租金|月租|rent)/,
      isSignature: cell => /^[\d,]+ ?元?\/月$/.test(cell),
      units: RENT_UNITS,
    },
    parseRent,
  ),
  defineNumberField(
    {
      key: 'originalPrice',
      label: createLabel('原价', 'Original price'),
      exportUnit: YUAN,
      units: RENT_UNITS,
    },
    parseRent,
  ),
];

export const SALE_TERM_FIELDS: readonly CsvField[] = [
  defineMoneyField({
    key: 'taxFee',
    label: createLabel('税费', 'Taxes and fees'),
    modes: ['buy'],
    names: '税费估算 预估税费 tax taxes',
    units: defineMoneyUnits(300),
  }),
  defineEnumField(
    {
      key: 'ownershipYears',
      label: createLabel('房屋年限', 'Years held'),
      modes: ['buy'],
      names: '房本年限',
      isSignature: cell => cell.length < 8 && parseOwnershipYears(cell) !== null,
    },
    OWNERSHIP_LABELS,
    parseOwnershipYears,
  ),
  defineBooleanField(
    {
      key: 'isSellersOnlyHome',
      label: createLabel('唯一住房', 'Only home of seller'),
      modes: ['buy'],
      names: '是否唯一 唯一',
    },
    parseIsOnlyHome,
  ),
];

export const RENT_TERM_FIELDS: readonly CsvField[] = [
  defineEnumField(
    {
      key: 'rentalType',
      label: createLabel('租赁方式', 'Rental type'),
      modes: ['rent'],
      names: '出租方式 租房方式 出租类型 renttype',
      isSignature: cell => /^[整合]租$/.test(cell),
    },
    RENTAL_TYPE_LABELS,
    parseRentalType,
  ),
  defineCountField({
    key: 'depositMonths',
    label: createLabel('押金月数', 'Deposit months'),
    modes: ['rent'],
    names: '押',
  }),
  defineCountField({
    key: 'paymentMonths',
    label: createLabel('付款月数', 'Payment months'),
    modes: ['rent'],
    names: '付',
  }),
  defineCombinedField(
    {
      key: 'paymentTerms',
      label: createLabel('付款方式', 'Payment terms'),
      example: '押一付三',
      modes: ['rent'],
      hint: /付|押|pay|deposit/,
      isSignature: cell => /^(?:押.付.|付.押.)$/.test(cell),
      owns: [],
    },
    parsePaymentTerms,
  ),
];
