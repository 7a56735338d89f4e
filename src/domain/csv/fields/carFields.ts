import { findCarBrand, findCarSeries } from '../../../../common/catalogs/carSeries';
import { parseYear } from '../../../../common/parsers/date';
import {
  parseMileage,
  parsePower,
  parseRange,
  parseRating,
  parseSeconds,
} from '../../../../common/parsers/measures';
import { parseBodyType, parseIsUsed, parsePowerType } from '../../../../common/parsers/words';
import {
  defineBooleanField,
  defineCombinedField,
  defineEnumField,
  defineNumberField,
  defineTextField,
  isShortText,
} from './defineField';
import { createLabel, type CsvField } from './types';
import { BODY_TYPE_LABELS, POWER_TYPE_LABELS } from './valueLabels';

// A year without 款 must be recent, because 标致 2008 is a series.
const MODEL_YEAR_PATTERN = /((?:19|20)\d{2}|(?<![\da-z])\d{2}) ?年?款|(?<= )(20[12]\d)(?= )/i;
const NAME_HEADER_PATTERN =
  /^(?:车型|型号|车名|名称|名字|标题|车辆|汽车|车|model|name|title|car|vehicle|full|chexing|cheming|mingcheng)$/;
const KILOMETRES = createLabel('公里', 'km');

/** Splits `奔驰GLC 2022款 GLC 300 L` into what precedes the model year, the year and the trim. */
function parseCarName(text: string): {
  seriesInName?: string;
  modelYearInName?: number;
  trim?: string;
} {
  const name = text.replace(/^(?:【[^】]*】|二手)\s*/, '').replace(/\s+/g, ' ');
  const match = MODEL_YEAR_PATTERN.exec(name);
  if (!match) return { seriesInName: name };
  const series = name.slice(0, match.index).trim();
  const trim = name.slice(match.index + match[0].length).trim();
  return {
    ...(series !== '' && { seriesInName: series }),
    ...(trim !== '' && { trim }),
    modelYearInName: parseYear(`${match[1] ?? match[2]}款`) ?? undefined,
  };
}

/** Names such as 001 and 911 are digits alone. */
function isModelName(cell: string, isNamed: boolean): boolean {
  const isBodyType = /^(?:[微小中大紧凑型]+(?:车|suv|mpv)?|suv|mpv|轿车|[两三]厢车?)$/i.test(cell);
  return (
    (isShortText(cell) || (isNamed ? /^\d{1,4}$/ : /^\d{3}$/).test(cell)) &&
    !isBodyType &&
    !MODEL_YEAR_PATTERN.test(cell)
  );
}

/** A number or a single letter is more often a count or a grade than a series. */
function isCatalogSeries(cell: string): boolean {
  return !/^(?:\d+|[a-z])$/i.test(cell) && findCarSeries(cell) !== undefined && !findCarBrand(cell);
}

/** Also finds the mileage in a list of facts, such as `2.8万公里／2022-02／厦门`. */
function parseMileageCell(text: string, scale: number): number | null {
  const facts = text.split(/[|/／丨]|(?<=[年月里]) /);
  const mileageText = facts.length > 1 ? facts.find(fact => /公里|km/i.test(fact)) : text;
  return parseMileage(mileageText ?? '', scale);
}

/** Sites round kilowatts that they convert from horsepower, so the import does too. */
function parsePowerCell(text: string, scale: number): number | null {
  const kilowatts = parsePower(text, scale);
  const isHorsepower = scale !== 1 || /马力|匹|ps|hp/i.test(text);
  return kilowatts !== null && isHorsepower ? Math.round(kilowatts) : kilowatts;
}

export const CAR_NAME_FIELDS: readonly CsvField[] = [
  defineTextField({
    key: 'brand',
    label: createLabel('品牌', 'Brand'),
    names: 'make marque pinpai',
    isTypical: cell => isModelName(cell, false) && cell.length <= 15 && !isCatalogSeries(cell),
    isSignature: cell => findCarBrand(cell) !== undefined,
  }),
  defineTextField({
    key: 'series',
    label: createLabel('车系', 'Series'),
    names: '系列 serie chexi',
    hint: NAME_HEADER_PATTERN,
    isTypical: isModelName,
    isSignature: isCatalogSeries,
  }),
  defineTextField({
    key: 'trim',
    label: createLabel('配置', 'Trim'),
    names: '款型 车款 版本 版型 车型配置 spec variant version',
    hint: /^(?:车型|型号|model|chexing)$/,
    isTypical: isModelName,
    isSignature: cell => isModelName(cell, false) && /..[型版]$/.test(cell),
  }),
  defineCombinedField(
    {
      key: 'carName',
      label: createLabel('完整车名', 'Full car name'),
      example: '凯美瑞 2026款 2.0HE 精英版',
      hint: NAME_HEADER_PATTERN,
      isTypical: cell => MODEL_YEAR_PATTERN.test(cell),
      // A second column of series fills the gaps of the first.
      isSignature: cell =>
        isCatalogSeries(cell) ||
        (cell.length > 6 && cell.length < 100 && MODEL_YEAR_PATTERN.test(cell)),
      owns: [],
    },
    parseCarName,
  ),
  defineCombinedField(
    {
      key: 'maker',
      label: createLabel('厂商', 'Manufacturer'),
      names: '厂家 生产厂商 maker factory group',
      isTypical: isShortText,
      owns: [],
    },
    maker => ({ maker }),
  ),
];

export const CAR_SPECIFICATION_FIELDS: readonly CsvField[] = [
  defineNumberField(
    {
      key: 'modelYear',
      label: createLabel('年款', 'Model year'),
      names: '款式年份 车型年款 车型年份',
      hint: /^(?:年份|year)$/,
      isSignature: cell => /^\d{4}款$/.test(cell),
    },
    parseYear,
  ),
  defineEnumField(
    {
      key: 'bodyType',
      label: createLabel('车身类型', 'Body type'),
      names: '车身结构 车身形式 body',
      // A size class says nothing about the body.
      noValuePattern: /^[微小中大紧凑]+型车$/,
      hint: /级别|类[型别]|车型|type|class|level|category/,
    },
    BODY_TYPE_LABELS,
    parseBodyType,
  ),
  defineEnumField(
    {
      key: 'powerType',
      label: createLabel('动力类型', 'Power type'),
      names:
        '能源类型 燃料类型 燃料形式 燃油类型 能源 燃料 fueltype energytype fuel energy powertrain',
      hint: /动力|能源|power|engine/,
      isSignature: cell => /^(?:汽油|纯电动|插电式混合动力|增程式|油电混合)$/.test(cell),
    },
    POWER_TYPE_LABELS,
    parsePowerType,
  ),
  defineTextField({
    key: 'colour',
    label: createLabel('颜色', 'Colour'),
    names: '车身颜色 外观颜色 color exteriorcolor exteriorcolour',
    isTypical: isShortText,
  }),
  defineBooleanField(
    {
      key: 'isUsed',
      label: createLabel('二手车', 'Used'),
      names: '是否二手 是否二手车',
      hint: /^(?:新旧|车况|condition)$/,
    },
    parseIsUsed,
  ),
  defineNumberField(
    {
      key: 'mileageKm',
      label: createLabel('表显里程', 'Mileage'),
      exportUnit: KILOMETRES,
      names:
        '行驶里程 里程 里程数 公里数 行驶公里数 行驶距离 行驶 odometer roadhaul licheng gonglishu',
      // Ranges, warranties, speeds and figures per 100 km also name kilometres.
      hint: /^(?!.*(?:续航|保|耗|[百每0]公里|时速|range|charge|per|km.?[hl]\b)).*(?:里程|公里|mileage|^miles?$|^kms?|kilomet)/,
      isSignature: cell => /(?:^|[|/／丨]\s*|\d[年月] +)[\d.]+万公里/.test(cell),
      units: {
        stored: 'kilometre',
        other: 'tenThousandKilometres',
        isOther: median => median < 30,
      },
    },
    parseMileageCell,
  ),
  defineNumberField(
    {
      key: 'powerKw',
      label: createLabel('最大功率', 'Power'),
      exportUnit: createLabel('kW', 'kW'),
      names:
        '功率 maxpower 系统综合功率 电动机总功率 电机总功率 最大马力 马力 horsepower maxhorsepower',
      units: { stored: 'kilowatt', other: 'horsepower', isOther: () => false },
    },
    parsePowerCell,
  ),
  defineNumberField(
    {
      key: 'accel0to100',
      label: createLabel('零百加速', 'Acceleration to 100'),
      exportUnit: createLabel('秒', 's'),
      names: '百公里加速 百公里加速时间 零百 acceleration',
      hint: /加速|^0100|accel/,
    },
    parseSeconds,
  ),
  defineNumberField(
    {
      key: 'rangeKm',
      label: createLabel('纯电续航', 'Electric range'),
      exportUnit: KILOMETRES,
      names: '纯电续航里程 续航里程 续航 range',
      hint: /^(?!.*综合).*续航/,
    },
    parseRange,
  ),
  defineNumberField(
    { key: 'trimLevel', label: createLabel('配置等级', 'Trim level') },
    parseRating,
  ),
  defineTextField({
    key: 'dealer',
    label: createLabel('经销商', 'Dealer'),
    names: '4s店 门店 商家 车商 店铺 dealership shop',
    isTypical: isShortText,
  }),
  defineNumberField(
    {
      key: 'dealerRating',
      label: createLabel('经销商评分', 'Dealer rating'),
      names: '门店评分 商家评分',
    },
    parseRating,
  ),
];
