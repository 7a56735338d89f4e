import {
  findCitiesByDistrict,
  findCityByName,
  getCities,
  getShortDistrictName,
} from '../../../../common/catalogs/cities';
import { findAll, findFirst, hasMatch, keepToken, type Finding } from '../text/findings';
import {
  buildAlternation,
  caseSensitiveRegex,
  HAN,
  regex,
  splitWords,
  startsWithHan,
  TOKEN_END,
} from '../text/patterns';
import { COMMUNITY_SUFFIX, WEAK_COMMUNITY_SUFFIX } from './nameVocabulary';

/** People name these cities and their districts with no 市 or 区 and no space: 朝阳百子湾. */
export const MAJOR_CITIES = new Set(
  splitWords(`
    北京 上海 广州 深圳 天津 重庆 杭州 南京 苏州 成都 武汉 西安 长沙 郑州 济南 青岛 合肥 福州
    厦门 宁波 无锡 佛山 东莞 沈阳 大连 昆明 南昌 南宁 贵阳 太原 石家庄 哈尔滨 长春 珠海 常州
  `),
);
/** Names of regions that are everyday words, or that name a business area in other cities. */
export const AMBIGUOUS_REGION_NAMES = new Set(
  splitWords(`
    和平 安居 方正 新城 城中 城东 城西 城南 城北 市中 江南 东湖 新华 长安 中原 东方 中山 大同
    合作 阿里 日照 来宾 北海 白银 资源 新市 太平
  `),
);

export const CITY = buildAlternation(getCities().map(city => city.shortName));
export const REGION_LEAD_IN = buildAlternation(
  '在 于 有 是 的 套 坐标 省 市 自治区 出售 出租 急售 转租 整租 合租 推荐 城市 区域 上车 入手 看中 看了',
);

const LANDMARK_ENDING = buildAlternation(`
  地铁 公园 大学 医院 机场 火车站 客运站 科技园 北苑 黄庄 像素 实验 外国语 小学 中学 银行 户口
`);
/** What makes a region's name the start of a road's or a landmark's: 南京西路, 朝阳公园. */
export const LANDMARK_CONTINUATION = regex`^(?:[东南西北中]?(?:[路街站门桥线村]|大[道街])|${LANDMARK_ENDING}|[一二三四五六七八九十]{1,2}[中小])`;
/** What makes it the start of a community's name: 上海花园, 滨江壹号. */
export const COMMUNITY_CONTINUATION = regex`^(?![果梨]园|园区).?(?:${COMMUNITY_SUFFIX}|${WEAK_COMMUNITY_SUFFIX}${TOKEN_END})`;

const NAME_START = `(?:(?<!${HAN})|(?<=${REGION_LEAD_IN}))`;
const SITE_SECTION = buildAlternation('贝壳 链家 二手房 租房 安居客 58 的');
const FULL_NAME = regex`${NAME_START}(${CITY})市(?![场中区])`;
const SEPARATE_NAME = regex`(?<!${HAN})(${CITY})(?:${TOKEN_END}|(?=${SITE_SECTION}))`;
const JOINED_NAME = regex`${NAME_START}(${CITY})(?![区县])`;
const ENGLISH_NAME = caseSensitiveRegex`${buildAlternation(getCities().map(city => city.englishName))}(?! (?:Road|Street|District|Station))`;

export function isDistrictOfMajorCity(name: string): boolean {
  return findCitiesByDistrict(name).some(city => MAJOR_CITIES.has(city.shortName));
}

/** 朝阳 is a city in Liaoning, but nearly always means the district of Beijing. */
function isUnambiguousCity(name: string): boolean {
  return (
    MAJOR_CITIES.has(name) || !(AMBIGUOUS_REGION_NAMES.has(name) || isDistrictOfMajorCity(name))
  );
}

function isCityBefore(name: string, after: string): boolean {
  if (!isUnambiguousCity(name)) return false;
  const districts = findCityByName(name)?.districts ?? [];
  if (!startsWithHan(after)) return true;
  if (districts.some(district => after.startsWith(getShortDistrictName(district)))) return true;
  const continuesName =
    hasMatch(after, LANDMARK_CONTINUATION) || hasMatch(after, COMMUNITY_CONTINUATION);
  return MAJOR_CITIES.has(name) && !continuesName;
}

/** The city's name without 市, in the language of the text. */
export function findCity(text: string): Finding<string> | undefined {
  return (
    findFirst(text, [FULL_NAME], keepToken) ??
    findFirst(text, [SEPARATE_NAME], name => (isUnambiguousCity(name) ? name : null)) ??
    findAll(text, JOINED_NAME, keepToken).find(({ value, end }) =>
      isCityBefore(value, text.slice(end, end + 6)),
    ) ??
    findAll(text, ENGLISH_NAME, keepToken).find(({ value }) =>
      isUnambiguousCity(findCityByName(value)?.shortName ?? ''),
    )
  );
}
