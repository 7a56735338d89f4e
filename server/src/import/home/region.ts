import {
  findCitiesByDistrict,
  findCityByName,
  findDistrict,
  getCities,
  getShortDistrictName,
  type City,
} from '../../../../common/catalogs/cities';
import type { Findings } from '../fields';
import {
  findAll,
  findFirst,
  getTextAfter,
  getTextBefore,
  hasMatch,
  keepToken,
  type Finding,
} from '../text/findings';
import {
  anyOf,
  caseSensitiveRegex,
  HAN,
  labelOf,
  regex,
  splitWords,
  TOKEN_END,
  TOKEN_START,
} from '../text/patterns';
import { COMMUNITY_SUFFIX, WEAK_COMMUNITY_SUFFIX } from './nameVocabulary';

/** People name these cities and their districts with no 市 or 区 and no space: 朝阳百子湾. */
const MAJOR_CITIES = new Set(
  splitWords(`
    北京 上海 广州 深圳 天津 重庆 杭州 南京 苏州 成都 武汉 西安 长沙 郑州 济南 青岛 合肥 福州 厦门 宁波 无锡 佛山 东莞 沈阳 大连 昆明
    南昌 南宁 贵阳 太原 石家庄 哈尔滨 长春 珠海 常州
  `),
);
/** Place names that are everyday words, or that name a business area in other cities. */
const AMBIGUOUS_NAMES = new Set(
  splitWords(
    '和平 安居 方正 新城 城中 城东 城西 城南 城北 市中 江南 东湖 新华 长安 中原 金山 东方 中山 大同 合作 阿里 日照 来宾 北海 白银 资源 新市 太平',
  ),
);

const LEAD_IN = anyOf('在 于 有 是 坐标 省 市 自治区 出售 出租 急售 转租 整租 合租 推荐 城市 区域');
const NAME_START = `(?:(?<!${HAN})|(?<=${LEAD_IN}))`;
/** What makes a region's name the start of another place's name: 南京西路, 朝阳公园, 滨江壹号. */
const OTHER_PLACE_ENDING = regex`^(?:[东南西北中]?(?:路|街|大道|大街|站|门|桥)|地铁|公园|大学|医院|机场|火车站|客运站|大悦城|万达|科技园|北苑|黄庄|像素|实验|外国语|[一二三四五六七八九十]{1,2}[中小]|[小中]学|银行|户口|.?${COMMUNITY_SUFFIX}|.?${WEAK_COMMUNITY_SUFFIX}${TOKEN_END})`;

const CITY = anyOf(getCities().map(city => city.shortName));
const CITY_PATTERNS = [
  regex`${NAME_START}(${CITY})市(?![场中区])`,
  regex`(?<!${HAN})(${CITY})(?:${TOKEN_END}|(?=贝壳|链家|二手房|租房|安居客|58|的))`,
  regex`${NAME_START}(${CITY})(?![区县])`,
];
const ENGLISH_CITY = caseSensitiveRegex`\b${anyOf(getCities().map(city => city.englishName))}(?! (?:[A-Z]))`;

const HAN_RUN = regex`${HAN}{2,40}`;
const LEAD_IN_END = regex`(?:^|[^\u4e00-\u9fff]|${LEAD_IN}|${CITY})$`;
const DISTRICT_LENGTHS = [6, 5, 4, 3, 2];
const DEVELOPMENT_ZONE = regex`(?:${TOKEN_START}|(?<=${CITY}市?))(${anyOf('高新 经开 郑东新 天府新 工业园 光谷')})区`;
const ENGLISH_DISTRICT_PATTERNS = [
  caseSensitiveRegex`\b([A-Z][a-z'’]{2,14}) (?:[Dd]istrict|New Area)`,
  caseSensitiveRegex`${labelOf('District')}([A-Z][a-z'’]{2,14})`,
];
const WORD_BEFORE_CITY = caseSensitiveRegex`(?<![A-Z][a-z]{1,14} )\b[A-Z][a-z'’]{2,14}(?=, $)`;
const WORD_AFTER_CITY = caseSensitiveRegex`(?<=^,? )[A-Z][a-z'’]{2,14}(?=[,.:])`;
const PINYIN_WORD = /^(?:(?:[zcs]h|[b-df-hj-np-tw-z])?[aeiou]{1,3}(?:ng|n)?['’]?){2,3}$/i;

interface DistrictMention extends Finding<string> {
  /** Higher is more certain. */
  rank: number;
}

function isMajorDistrict(name: string): boolean {
  return findCitiesByDistrict(name).some(city => MAJOR_CITIES.has(city.shortName));
}

function isUrbanDistrict(name: string): boolean {
  return findCitiesByDistrict(`${name}区`).length > 0;
}

function findCity(text: string): Finding<string> | undefined {
  const city = findFirst(text, CITY_PATTERNS, (name, match) => {
    if (match[0].endsWith('市')) return name;
    // 朝阳 is a city in Liaoning, but nearly always means the district of Beijing.
    if (AMBIGUOUS_NAMES.has(name) || (isMajorDistrict(name) && !MAJOR_CITIES.has(name)))
      return null;
    const after = text.slice(match.index + name.length, match.index + name.length + 6);
    const namedCity = findCityByName(name);
    if (
      !/^[\u4e00-\u9fff]/.test(after) ||
      namedCity?.districts.some(district => after.startsWith(getShortDistrictName(district)))
    )
      return name;
    return MAJOR_CITIES.has(name) && !hasMatch(after, OTHER_PLACE_ENDING) ? name : null;
  });
  return city ?? findFirst(text, [ENGLISH_CITY], keepToken);
}

/** Ranks a catalog name at one position of the text. Zero means that it names no district there. */
function rankDistrict(text: string, mention: Finding<string>, city: City | undefined): number {
  const name = mention.value;
  if (city && !findDistrict(city, name)) return 0;
  if (!hasMatch(getTextBefore(text, mention, 5), LEAD_IN_END)) return 0;
  if (getShortDistrictName(name) !== name) return /[区县市]$/.test(name) || city ? 4 : 0;
  if (name.length === 2 && /[区县]$/.test(name)) return 0;
  if (!city && (AMBIGUOUS_NAMES.has(name) || MAJOR_CITIES.has(name))) return 0;
  if (name === city?.shortName) return 0;
  const isKnown = city !== undefined || isMajorDistrict(name);
  const after = getTextAfter(text, mention, 6);
  if (!/^[\u4e00-\u9fff]/.test(after)) return isKnown ? 3 : Number(isUrbanDistrict(name));
  return isKnown && !hasMatch(after, OTHER_PLACE_ENDING) ? 2 : 0;
}

function findDistrictMentions(text: string, city: City | undefined): DistrictMention[] {
  return findAll(text, HAN_RUN, keepToken).flatMap(run =>
    [...run.value].flatMap((_character, offset) => {
      const name = DISTRICT_LENGTHS.map(length => run.value.slice(offset, offset + length)).find(
        candidate => findCitiesByDistrict(candidate).length > 0,
      );
      if (!name) return [];
      const mention = {
        value: name,
        start: run.start + offset,
        end: run.start + offset + name.length,
      };
      const rank = rankDistrict(text, mention, city);
      return rank > 0 ? { ...mention, value: getShortDistrictName(name), rank } : [];
    }),
  );
}

/** In `Nanshan, Shenzhen` the district is the one pinyin word next to the city. */
function findEnglishDistrict(
  text: string,
  cityName?: Finding<string>,
): Finding<string> | undefined {
  const statedDistrict = findFirst(text, ENGLISH_DISTRICT_PATTERNS, keepToken);
  if (statedDistrict || !cityName) return statedDistrict;
  const keepPinyin = (word: string): string | null => (PINYIN_WORD.test(word) ? word : null);
  const wordBefore = findFirst(text.slice(0, cityName.start), [WORD_BEFORE_CITY], keepPinyin);
  const wordAfter = findFirst(getTextAfter(text, cityName, 20), [WORD_AFTER_CITY], keepPinyin);
  return (
    wordBefore ??
    (wordAfter && {
      ...wordAfter,
      start: cityName.end + wordAfter.start,
      end: cityName.end + wordAfter.end,
    })
  );
}

/** The city and the district, both without 市, 区 or 县. */
export function extractRegion(text: string): Findings {
  const cityName = findCity(text);
  const mentions = findDistrictMentions(text, cityName && findCityByName(cityName.value));
  const district =
    mentions.sort((first, second) => second.rank - first.rank).at(0) ??
    findFirst(text, [DEVELOPMENT_ZONE], keepToken) ??
    findEnglishDistrict(text, cityName);
  return { cityName, district };
}
