import { describe, expect, it } from 'vitest';
import { extractSchool, extractStreet } from '../../src/import/home/address';
import { findCity } from '../../src/import/home/city';
import { findCommunityInProse } from '../../src/import/home/communityInProse';
import { extractContact } from '../../src/import/home/contact';
import { findDistrictName } from '../../src/import/home/district';
import { extractMetro } from '../../src/import/home/metro';
import { findStatedCommunity } from '../../src/import/home/statedCommunity';
import { getValues } from './getValues';

describe('findCity and findDistrictName', () => {
  it.each([
    ['洛阳市洛龙区', ['洛阳', '洛龙']],
    ['上海闵行 莘庄', ['上海', '闵行']],
    ['浦东新区张江', [undefined, '浦东']],
    ['朝阳百子湾', [undefined, '朝阳']],
    ['肥西县的房子', [undefined, '肥西']],
    ['Xuhui District, Shanghai', ['Shanghai', 'Xuhui']],
    ['in Chaoyang, Beijing.', ['Beijing', 'Chaoyang']],
    ['南京西路', [undefined, undefined]],
    ['您看的普陀区那套', [undefined, '普陀']],
    ['主卧是朝阳的', [undefined, undefined]],
    ['滨江壹号', [undefined, undefined]],
    ['户型 方正', [undefined, undefined]],
    ['金色家园新城东区', [undefined, undefined]],
  ])('reads %s', (text, expected) => {
    const city = findCity(text);
    expect([city?.value, findDistrictName(text, city)?.value]).toEqual(expected);
  });
});

describe('findStatedCommunity', () => {
  it.each([
    ['小区名称 云栖雅苑 地图', '云栖雅苑'],
    ['【小区】江畔花园', '江畔花园'],
    ['整租·枫林里2室1厅 南', '枫林里'],
    ['采光好\n天赋海棠 | 3室2厅', '天赋海棠'],
    ['有钥匙_杭州云栖雅苑二手房', '云栖雅苑'],
    ['小区名称 暂无数据', undefined],
    ['小区环境好', undefined],
  ])('reads %j as %s', (text, expected) => {
    expect(findStatedCommunity(text)?.value).toBe(expected);
  });
});

describe('findCommunityInProse', () => {
  it.each([
    ['by its suffix', '急售江畔花园二期南北通透', '江畔花园二期'],
    ['by its developer', '推荐 万科星辰 精装', '万科星辰'],
    ['by the words around it', '今天看了云上江南那套', '云上江南'],
    ['by its cell in a row', '整租 燕归来 2室1厅', '燕归来'],
    ['without its building number', '枫林西里12号楼', '枫林西里'],
    ['with the phase of a later mention', '翠湖城那套还在吗\n在的，翠湖城三期', '翠湖城三期'],
    ['in English', 'A flat at Maple Garden, near the river', 'Maple Garden'],
    ['not in a neighbouring community', '紧邻江畔花园', undefined],
    ['not in a landmark', '楼下就是人民公园', undefined],
    ['not in a description', '高档小区，环境安静', undefined],
  ])('finds the name %s', (_name, text, expected) => {
    expect(findCommunityInProse(text, [])?.value).toBe(expected);
  });
});

describe('extractMetro', () => {
  it.each([
    ['距2号线文新站420米', ['文新', '2号线', 420]],
    ['离十号线双井站三百米', ['双井', '10号线', 300]],
    ['距3号线星火路676米', ['星火路', '3号线', 676]],
    ['紧邻龙翔桥地铁口', ['龙翔桥', undefined, undefined]],
    ['地铁口大概1.2公里', [undefined, undefined, 1_200]],
    ['450 m to Wenxin Station on Line 2', ['Wenxin', '2号线', 450]],
    ['到地铁站步行5分钟', [undefined, undefined, undefined]],
    ['公交站100米', [undefined, undefined, undefined]],
  ])('reads %s', (text, [metroStation, metroLine, metroDistanceM]) => {
    expect(getValues(extractMetro(text))).toEqual({ metroStation, metroLine, metroDistanceM });
  });
});

describe('extractStreet', () => {
  it.each([
    ['位于文三路128号', '文三路128号'],
    ['所属街道 古荡', '古荡'],
    ['直达大望路', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractStreet(text).street?.value).toBe(expected);
  });
});

describe('extractSchool', () => {
  it.each([
    ['对口文澜小学', '文澜小学'],
    ['带滨河一小学区', '滨河一小'],
    ['对口重点小学', undefined],
    ['附近有文澜小学', undefined],
  ])('reads %s as %s', (text, expected) => {
    expect(extractSchool(text).schoolDistrict?.value).toBe(expected);
  });
});

describe('extractContact', () => {
  it.each([
    ['看房找周经理 138-0000-0000', { agent: '周经理', agentPhone: '13800000000' }],
    ['小唐:13800000000', { agent: '小唐', agentPhone: '13800000000' }],
    ['Call Ms Chen', { agent: 'Ms Chen' }],
    ['13800000000，打不通打13900000000', { agentPhone: '13800000000' }],
    ['链家编号 001234567890', { platform: '链家', listingNo: '001234567890' }],
    ['王先生您好', {}],
    ['自如装修风格', {}],
  ])('reads %s', (text, expected) => {
    expect(getValues(extractContact(text))).toEqual(expected);
  });
});
