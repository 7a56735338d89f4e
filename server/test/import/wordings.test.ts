import { describe, expect, it } from 'vitest';
import { extractListing } from '../../src/import/extractListing';
import { getValues } from './getValues';

const extractValues = (mode, text) => getValues(extractListing(mode, text));

/** Each opening makes the text a listing, and states none of the keys under test. */
const OPENINGS = { buy: '出售 三室两厅\n', rent: '出租 三室两厅\n', car: '本田雅阁 2023款\n' };

function testWordings(mode, rows) {
  it.each(rows)('reads %s', (_name, text, key, expected) => {
    expect(extractValues(mode, OPENINGS[mode] + text)[key]).toBe(expected);
  });
}

describe('the wording of a sale', () => {
  testWordings('buy', [
    ['a reserve price as the only price', '底价310万', 'price', 3_100_000],
    ['the asking price before the reserve price', '底价310万，报价330万', 'price', 3_300_000],
    ["this year's price after last year's", '去年挂650 今年只要560万', 'price', 5_600_000],
    ['a price in a row of slashes', '简装 / 152万 / 14035元/㎡', 'price', 1_520_000],
    ['no price from a spaced unit price', '5.8万 / 平', 'price', undefined],
    ["no price from a parking space's value", '带车位(价值12万)', 'price', undefined],
    ['a tax after its rate', '契税1.5%大概6万', 'taxFee', 60_000],
    ['the answer to a question', '满二了吗\n还不满二', 'ownershipYears', 'under2'],
    ['no denied holding period', '不是满五，刚满两年', 'ownershipYears', 'over2'],
    ['no decoration from a question', '精装吗', 'decoration', undefined],
    ["a family's only home", '满五年家庭唯一', 'isSellersOnlyHome', true],
    ['no denied floor', '非一楼，在14层', 'floor', 14],
    ['a total in parentheses', '25楼(总32)', 'totalFloors', 32],
    ['a floor after the type of building', '洋房 2/7', 'floor', 2],
    ["a certificate's floor", '层次:12/18', 'floor', 12],
    ['a year before the number of floors', '1996年的六层板楼', 'buildYear', 1996],
    ['two rooms that face south', '双南', 'orientation', 'S'],
    ['a district after a verb', '看中海淀枫林东里', 'district', '海淀'],
    ['a community before its area', '枫林湾 138平', 'communityName', '枫林湾'],
    ["a community in a table's first column", '云水长天\t3室2厅', 'communityName', '云水长天'],
    ['no community from an entrance garden', '送入户花园', 'communityName', undefined],
  ]);
});

describe('the wording of a rental', () => {
  testWordings('rent', [
    ['a haggled rent', '开价三千八，讲到三千五', 'price', 3_500],
    ['the lowest rent', '整租3900，最低3800', 'price', 3_800],
    ['the rent that the owner will sign for', '报5k，4800能签', 'price', 4_800],
    ['no rent from a future rise', '明年涨到5500，还是原价5000', 'price', 5_000],
    ["the whole flat's rent before a room's", '整租3600，单租主卧2000', 'price', 3_600],
    ['an annual payment as a monthly rent', '年付42000', 'price', 3_500],
    ['a monthly rent that is paid annually', '年付3500', 'price', 3_500],
    ['r as yuan', '4500r/月', 'price', 4_500],
    ['no payment cycle that is open to negotiation', '半年付另议', 'paymentMonths', undefined],
    ['no rental type from a question', '是合租吗\n整租', 'rentalType', 'whole'],
    ['no denied rental type', '不是合租，独门独户', 'rentalType', 'whole'],
    ['the reply about an elevator', '我:有电梯吗\n中介:没有', 'hasElevator', false],
    ['stairs before a floor', '楼梯3楼', 'hasElevator', false],
    ['no stairs from a denial', '电梯房不用爬楼', 'hasElevator', true],
    ['an approximate area', '五十来平', 'areaSqm', 50],
    ['a station before a spaced distance', '5号线-星火路 812m', 'metroStation', '星火路'],
    ['a name before its role', '张丽(经纪人)', 'agent', '张丽'],
    ['a name after its role', '管家 孙悦', 'agent', '孙悦'],
    ['a name after its platform', '我是安居客的小郑', 'agent', '小郑'],
    ['an English name after its phone', '13800000000 (Kevin)', 'agent', 'Kevin'],
    ["a contact's landline", '联系周老师:0731-80000000', 'agentPhone', '073180000000'],
  ]);
});

describe('the wording of a car offer', () => {
  testWordings('car', [
    ['an only price with no label', '星空灰 17.68万', 'salePrice', 176_800],
    ['no price from an unlabelled code', '星空灰 208371', 'salePrice', undefined],
    ["an owner's price with no label", '没事故，3万8', 'salePrice', 38_000],
    ['a price before its verb', '指导价21万，18.4w开走', 'salePrice', 184_000],
    ['a price that ends in 成交', '报价9万8，还到9万5成交', 'salePrice', 95_000],
    ['the lowest price', '报价七万八，最低七万五', 'salePrice', 75_000],
    ['a spoken price with a zero', '指导价20万零9百', 'guidePrice', 200_900],
    ['no price from a number of cars', '已交付46万辆', 'salePrice', undefined],
    ['insurance as the sum of its parts', '交强险950 商业险3800', 'insurance', 4_750],
    ['no insurance from one part', '商业险3800', 'insurance', undefined],
    ['insurance with both parts in its label', '商业险+交强险:5,800', 'insurance', 5_800],
    ["the reply about the first year's insurance", '保险多少\n销售:第一年7000', 'insurance', 7_000],
    ['a mileage after the registration year', '2021年/4.53万公里', 'mileageKm', 45_300],
    ['an electric range with no 续航', '纯电705km', 'rangeKm', 705],
    ["a motor's horsepower", '电动机(Ps):299', 'powerKw', 220],
    ['a share after its amount', '首付 ¥19,470(15%)', 'downPaymentPct', 15],
    ['a down payment of 0 yuan', '首付0元', 'downPaymentPct', 0],
    ['a term in a row of slashes', '贷款 100,000 / 5年 / 年费率 4.5%', 'loanYears', 5],
  ]);

  it("reads a friend's car that is for sale", () => {
    expect(extractValues('car', '朋友的途观L想出，十一万五').series).toBe('途观L');
  });
});

describe('text that only resembles a listing', () => {
  it.each([
    ['furniture', 'buy', '出售餐桌，适合两室一厅，现800自提'],
    ['policy news', 'buy', '公积金新政:最高可贷120万，二套100万，满两年免征增值税'],
    ['a parking space', 'rent', '地下车位出租，江畔花园，350元/月'],
    ["a mover's quote", 'rent', '搬家公司 无电梯每层加20 两室一厅约800'],
    ['a service bill', 'car', '卡罗拉在4S店保养花了480'],
    ['spare parts', 'car', '转让轮胎4条 途观L拆下来的 跑了2万公里'],
  ])('gives no fields for %s', (_name, mode, text) => {
    expect(extractValues(mode, text)).toEqual({});
  });

  it.each([
    ['a parking space', '带车位出售 三室两厅 230万'],
    [
      'a renovation budget',
      '终于定了，江畔花园，一百三十平四室两厅，毛坯，12楼，总价230万，装修预算25万',
    ],
  ])('keeps a home that comes with %s', (_name, text) => {
    expect(extractValues('buy', text).price).toBe(2_300_000);
  });
});
