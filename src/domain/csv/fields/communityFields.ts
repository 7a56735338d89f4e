import {
  findCitiesByDistrict,
  findCityByName,
  getCityByCode,
} from '../../../../common/catalogs/cities';
import { parseYear } from '../../../../common/parsers/date';
import { parseDistance, parseRating } from '../../../../common/parsers/measures';
import { parseNumber } from '../../../../common/parsers/number';
import type { Language } from '../../../types/language';
import { escapeText, unescapeText } from '../cellText';
import {
  defineCombinedField,
  defineNumberField,
  defineStoredField,
  defineTextField,
  isShortText,
} from './defineField';
import {
  isCommunityName,
  isDistrictName,
  isLocation,
  parseHomeTitle,
  parseJoinedLocation,
  parseLocation,
  parseMetro,
} from './homeText';
import { createLabel, type CsvField } from './types';

const WGS_84 = createLabel('WGS-84', 'WGS-84');
const PLACE_HEADER_PATTERN =
  /^(?!.*[小社学]区$).*(?:区|地[址段点]|位置|area|region|zone|city|dis|addr|loc|pos|place)/;
const CITY_CODE_PATTERN = /^\d{6}$/;

/** A county-level city such as 义乌 is a district of its prefecture. */
function parseCity(cell: string): string | null {
  const text = unescapeText(cell) ?? cell;
  if (CITY_CODE_PATTERN.test(text)) return text;
  const prefectures = findCitiesByDistrict(text);
  return (
    (findCityByName(text) ?? (prefectures.length === 1 ? prefectures[0] : undefined))?.code ?? null
  );
}

/** Writes the code where the name would be read back as another city, as with the two Suzhous. */
function formatCity(code: string, language: Language): string {
  const city = getCityByCode(code);
  const names = language === 'zh' ? [city?.shortName, city?.name] : [city?.englishName, city?.name];
  return names.find(name => name !== undefined && parseCity(name) === code) ?? escapeText(code);
}

function parseAnyLocation(cell: string): object | null {
  return parseLocation(cell) ?? parseJoinedLocation(cell);
}

function isSinglePlace(cell: string, isNamed: boolean): boolean {
  return (
    isShortText(cell) &&
    !/^\d+室/.test(cell) &&
    !isLocation(cell) &&
    (isNamed || !isDistrictName(cell))
  );
}

export const COMMUNITY_NAME_FIELD = defineTextField({
  key: 'communityName',
  label: createLabel('小区', 'Community'),
  names:
    '楼盘 所在小区 社区 公寓 项目 xiaoqu loupan complex compound estate residence resblock village residential buildingname garden',
  hint: /^(?!.*(?:[价介址型率]|链接|位置|url|link|id$|addr)).*(?:小区|楼盘|communit|xiaoqu)/,
  isTypical: (cell, isNamed) => isSinglePlace(cell, isNamed) && parseHomeTitle(cell) === null,
  isSignature: cell => isCommunityName(cell) && isSinglePlace(cell, false),
});

export const COMMUNITY_FIELDS: readonly CsvField[] = [
  defineStoredField(
    {
      key: 'cityCode',
      label: createLabel('城市', 'City'),
      names: '市 chengshi',
      isTypical: cell => findCityByName(cell) !== undefined,
    },
    parseCity,
    formatCity,
  ),
  defineTextField({
    key: 'district',
    label: createLabel('行政区', 'District'),
    names: '区县 城区 区 市区 县区 行政区域 区域',
    hint: PLACE_HEADER_PATTERN,
    isTypical: (cell, isNamed) => isDistrictName(cell) || (isNamed && /^[a-z' ]+$/i.test(cell)),
    isSignature: isDistrictName,
  }),
  defineTextField({
    key: 'street',
    label: createLabel('街道', 'Street'),
    names: '地址 详细地址 小区地址 address addr road 商圈 板块 地段 区内地段 bizcircle',
    // Whatever the header says, a column of districts is the district.
    isTypical: cell => isSinglePlace(cell, false),
  }),
  defineTextField({
    key: 'metroStation',
    label: createLabel('地铁站', 'Metro station'),
    names: '邻近地铁站 最近地铁站 附近地铁站 subwaystation station',
    hint: /^(?!.*(?:线|line)).*(?:地铁|metro|subway)/,
    isTypical: cell =>
      isShortText(cell) && cell.length > 1 && !/\d|地铁$|^(?:yes|no|true|false)$/i.test(cell),
  }),
  defineTextField({
    key: 'metroLine',
    label: createLabel('地铁线路', 'Metro line'),
    names: '地铁线 线路 subwayline',
  }),
  defineNumberField(
    {
      key: 'metroDistanceM',
      label: createLabel('距地铁', 'Metro distance'),
      exportUnit: createLabel('米', 'm'),
      names: '地铁距离 距地铁站 地铁站距离',
      hint: /地铁.*距|[距离].*地铁|(?:metro|subway).*dist|dist.*(?:metro|subway)/,
      units: { stored: 'metre', other: 'thousandMetres', isOther: median => median < 10 },
    },
    parseDistance,
  ),
  defineCombinedField(
    {
      key: 'metro',
      label: createLabel('地铁信息', 'Metro line, station and distance'),
      example: '距10号线巴沟站500米',
      hint: /交通|地铁|metro|subway|traffic/,
      isSignature: cell => /^(?:小区)?距/.test(cell) && parseMetro(cell) !== null,
      owns: [],
    },
    parseMetro,
  ),
  defineTextField({
    key: 'schoolDistrict',
    label: createLabel('学区', 'School district'),
    names: '对口学校 对口小学 学校 school',
    isTypical: cell => isShortText(cell) && cell.length > 1,
  }),
  defineNumberField(
    { key: 'schoolRating', label: createLabel('学区评分', 'School rating'), names: '学校评分' },
    parseRating,
  ),
  defineNumberField(
    {
      key: 'buildYear',
      label: createLabel('建成年份', 'Build year'),
      names:
        '建筑年代 建造年代 建成年代 建造年份 建筑年份 建造时间 建成时间 建筑时间 竣工时间 竣工年份 yearbuilt builtyear buildtime',
      hint: /^(?:年[代份]|[房楼]龄|years?|age)$|^建|建[成造]|竣工|buil[dt]|construct|nian(?:dai|fen)/,
      isSignature: cell => /^\d{4}年建/.test(cell),
    },
    text => parseYear(text.replace(/^建[\u4e00-\u9fff]{1,3}[:：]/, '')),
  ),
  defineNumberField(
    {
      key: 'lat',
      label: createLabel('纬度', 'Latitude'),
      exportUnit: WGS_84,
      isOwnExportOnly: true,
    },
    parseNumber,
  ),
  defineNumberField(
    {
      key: 'lng',
      label: createLabel('经度', 'Longitude'),
      exportUnit: WGS_84,
      isOwnExportOnly: true,
    },
    parseNumber,
  ),
  defineCombinedField(
    {
      key: 'location',
      label: createLabel('区域与小区', 'District and community'),
      example: '朝阳-管庄-朗廷',
      hint: PLACE_HEADER_PATTERN,
      isTypical: cell => !isDistrictName(cell) && parseAnyLocation(cell) !== null,
      isSignature: cell => cell.length < 60 && isLocation(cell),
      owns: [],
    },
    parseAnyLocation,
  ),
];
