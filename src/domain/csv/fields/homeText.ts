import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import { findCitiesByDistrict, findCityByName } from '../../../../common/catalogs/cities';
import { parseFloor } from '../../../../common/parsers/floor';
import { parseLayout } from '../../../../common/parsers/layout';
import { parseArea, parseDistance } from '../../../../common/parsers/measures';
import { parsePaymentTerms } from '../../../../common/parsers/money';
import { parseOrientation } from '../../../../common/parsers/orientation';
import { takeLowerBound } from '../../../../common/parsers/quantity';
import { foldText } from '../../../../common/parsers/text';
import {
  parseDecoration,
  parseHasElevator,
  parseIsOnlyHome,
  parseOwnershipYears,
  parseRentalType,
} from '../../../../common/parsers/words';
import type { UntypedFields } from '../../../../common/records/types';

const COMMUNITY_SUFFIX_PATTERN =
  /(?:[园苑城府里村湾庭期院居庄邸寓厦坊郡墅都阁轩岸界际境舍座弄]|小区|社区|[东南西北一二三四五六A-Z]区|公馆|广场|中心|人家|世家|[一壹]号)(?:[(（].*[)）])?$/;
const SLOGAN_PATTERN = /[，,。！!+|\s]|精装|地铁|拎包|急[售租]|出[售租]|[整合]租/;
const LAYOUT_PATTERN = /[\d一二两三四五][室房居厅]/;
/** Lianjia's `community - neighbourhood`. */
const SPACED_PAIR_PATTERN =
  /^([^\s-]*[\u4e00-\u9fff][^\s-]*(?:[ -][^\s-]+)?)\s+-\s*([\u4e00-\u9fff][^\s-]*)$/;
const METRO_PATTERN =
  /^(?:小区|地铁: ?)?距?离?(?:地铁)?(\d{1,2}号线(?:\([^)]*\))?|[\u4e00-\u9fff]{2,4}线)? ?(\D+?)(?:地铁)?站? ?(?:步行)?约?([\d.]+ ?(?:米|m|公里|km))$/;
const CHAIN_START_PATTERN = /(?:^|\s)([\u4e00-\u9fff]{2}[区县]?)-[\u4e00-\u9fff]/;
const LOCATION_SEPARATOR_PATTERN = /[\s\-–—/|>,，[\]]+/;
const LEASE_TITLE_PATTERN =
  /^(?:[整合直]租|友家)\s*[·•・]\s*(?:(.+?)(?:(?:\s+\d{1,2}|\d)(?:居|室|房)|\s*(?:未知室|开间))|([^\s，,！!]{2,12})$)/;
const PRICED_TITLE_PATTERN = /^([^\s，,·]{2,20}?) ?\d室\d厅 ?[\d.]+[万元]$/;
const SALE_TITLE_PATTERN = /^(\S+)\s+\d{1,2}室\d厅/;
const AREA_PATTERN = /(?<![\d.]|套内\D{0,3})\d+(?:\.\d+)?(?:-[\d.]+)? ?(?:m2|平)/;
const ORIENTATION_PATTERN =
  /(?:^|m2|[|/,丨 ])朝?([东南西北]{1,2}(?:[ /][东南西北]{1,2})*)向?(?=$|[|/,丨 \d])/;
const FLOOR_PATTERN = /(?:[低中高底顶]楼?层|地下室)(?: ?[(/] ?共?\d+层\)?)?|\d+\/\d+[层楼]|共\d+层/;
const BARE_TOTAL_FLOORS_PATTERN = /\| ?(\d{1,2})层 ?(?:\||$)/;

/** Returns null, which marks a cell as unreadable, if `values` has only blanks. */
function omitBlanks(values: object): UntypedFields | null {
  const filledValues = omitBy(values, isNil);
  return Object.keys(filledValues).length > 0 ? filledValues : null;
}

/** In a listing, 商水 is a commercial water supply and not the county in Henan. */
export function isDistrictName(text: string): boolean {
  return (
    (text !== '商水' && findCitiesByDistrict(text).length > 0) ||
    /^(?:高新|经开|园区|[^\d小社]{1,4}(?:新|开发|园|高新|经开)区)$/.test(text)
  );
}

/** Whether `text` ends as the names of residential communities do, such as 花园, 苑 or 二期. */
export function isCommunityName(text: string): boolean {
  return (
    text.length <= 30 &&
    COMMUNITY_SUFFIX_PATTERN.test(text) &&
    !SLOGAN_PATTERN.test(text) &&
    !LAYOUT_PATTERN.test(text) &&
    !isDistrictName(text)
  );
}

/** Whether `text` is several place names, as opposed to one name with a dash or a space in it. */
export function isLocation(text: string): boolean {
  const parts = text.split(LOCATION_SEPARATOR_PATTERN);
  return (parts.length > 1 && parts.some(isDistrictName)) || SPACED_PAIR_PATTERN.test(text);
}

/** The catalog lacks abolished districts such as 江干, but sites put the district first in a chain. */
function findDistrictIndex(text: string, parts: string[]): number {
  const index = parts.findIndex(isDistrictName);
  return index === -1 ? parts.indexOf(CHAIN_START_PATTERN.exec(text)?.[1] ?? '') : index;
}

/**
 * Splits a location such as `朝阳-管庄-朗廷`, `金城华庭 - 螺岭` or `东原启城 洪山-白沙洲-烽胜路` around its
 * district. The one name in `余杭-乔司` can be a street or a community, so it is offered as both.
 */
export function parseLocation(text: string): UntypedFields | null {
  const allParts = text
    .split(LOCATION_SEPARATOR_PATTERN)
    .filter(part => part !== '' && !/^距.*\d/.test(part));
  const city =
    allParts.length > 1 && !isDistrictName(allParts[0]) ? findCityByName(allParts[0]) : undefined;
  const parts = city ? allParts.slice(1) : allParts;
  const districtIndex = findDistrictIndex(text, parts);
  if (districtIndex === -1) {
    const [, communityName, street] = SPACED_PAIR_PATTERN.exec(text) ?? [];
    return street ? { communityName, street } : null;
  }
  const leadingName = parts.slice(0, districtIndex).join(' ');
  const [street, ...trailingParts] = parts.slice(districtIndex + 1);
  return omitBlanks({
    cityCode: city?.code,
    district: parts[districtIndex],
    communityName: leadingName || trailingParts.join('-') || street,
    street: leadingName && street ? [street, ...trailingParts].join(' ') : street,
  });
}

function findPrefix(text: string, isMatch: (prefix: string) => boolean): string {
  return [4, 3, 2].map(length => text.slice(0, length)).find(isMatch) ?? '';
}

/** Splits a location that has no separator: `怀柔雁栖京加线`, `北京市朝阳区`. 朝阳路 is a road, not in 朝阳. */
export function parseJoinedLocation(text: string): UntypedFields | null {
  const isDistrict = (name: string) => findCitiesByDistrict(name).length > 0;
  const cityName = findPrefix(text, isDistrict)
    ? ''
    : findPrefix(text, name => findCityByName(name) !== undefined);
  const district = findPrefix(text.slice(cityName.length), isDistrict);
  const street = text.slice(cityName.length + district.length).trim();
  if (district === '' || /^(?:[东南西北中大]?[路街道门]|.$)/.test(street)) return null;
  if (cityName === '' && street === '') return null;
  return omitBlanks({ cityCode: findCityByName(cityName)?.code, district, street: street || null });
}

/** Reads a title that a site generated, such as `整租·美立方 1室1厅 西`. A seller's slogan gives null. */
export function parseHomeTitle(text: string): UntypedFields | null {
  const [, nameBeforeLayout, soleName] = LEASE_TITLE_PATTERN.exec(text) ?? [];
  const saleName = SALE_TITLE_PATTERN.exec(text)?.[1];
  const communityName =
    nameBeforeLayout ??
    soleName ??
    PRICED_TITLE_PATTERN.exec(text)?.[1] ??
    (saleName && isCommunityName(saleName) ? saleName : null);
  if (communityName === null || /[，,！!+]|精装|拎包/.test(communityName)) return null;
  const description = text.slice(text.indexOf(communityName) + communityName.length);
  return omitBlanks({
    communityName,
    ...parseLayout(description),
    orientation: parseOrientation(/[东南西北][东南西北卧/ ]*$/.exec(description)?.[0] ?? ''),
    rentalType: parseRentalType(text.slice(0, 2)),
  });
}

/** Reads `距10号线巴沟站500米`. */
export function parseMetro(text: string): UntypedFields | null {
  const [, metroLine, metroStation, distance] = METRO_PATTERN.exec(foldText(text)) ?? [];
  if (!distance) return null;
  const isNamed = !/^(?:距?离?|地铁站?|距离?地铁站?)$/.test(metroStation);
  return omitBlanks({
    metroLine,
    metroStation: isNamed ? metroStation : null,
    metroDistanceM: parseDistance(distance),
  });
}

/** The floor in a longer text, in which a name such as 中区 could pass for a level. */
export function findFloorText(text: string): string | undefined {
  return FLOOR_PATTERN.exec(foldText(text))?.[0];
}

export function findBuildYear(text: string): number | null {
  const year = /(?<!\d)((?:19|20)\d{2})年(?!\d|代)/.exec(text)?.[1];
  return year ? Number(year) : null;
}

/** Reads a list of facts, such as `3室2厅 | 89.73平米 | 南 | 毛坯 | 低楼层(共17层) | 2003年建`. */
export function parseHomeDetails(text: string): UntypedFields | null {
  const foldedText = foldText(text);
  const [firstPart = '', secondPart = ''] = text
    .split(/[|/丨]|\s+(?=\d+室)/)
    .map(part => part.trim())
    .filter(part => part !== '');
  const startsWithCommunity =
    /^\d+室|别墅$/.test(secondPart) &&
    !/^\d+[室平]|[㎡层]|平米/.test(firstPart) &&
    !SLOGAN_PATTERN.test(firstPart);
  const floorText = findFloorText(text) ?? BARE_TOTAL_FLOORS_PATTERN.exec(foldedText)?.[1];
  // A community's name can contain 一居 or 南, so it is not searched for facts.
  const facts = startsWithCommunity ? foldText(text.slice(firstPart.length)) : foldedText;
  return omitBlanks({
    communityName: startsWithCommunity ? firstPart : null,
    ...parseLayout(facts),
    ...parseFloor(floorText ?? '', 'totalFloors'),
    areaSqm: parseArea(takeLowerBound(AREA_PATTERN.exec(facts)?.[0] ?? '')),
    orientation: parseOrientation(ORIENTATION_PATTERN.exec(facts)?.[1] ?? ''),
    buildYear: findBuildYear(facts),
    ...parseHomeTags(facts),
  });
}

/** Reads the terms in a list of tags, such as `近地铁,精装,押一付一`. Other tags are ignored. */
export function parseHomeTags(text: string): UntypedFields {
  return omitBy(
    {
      decoration: parseDecoration(text),
      hasElevator: parseHasElevator(text),
      ownershipYears: parseOwnershipYears(text),
      isSellersOnlyHome: parseIsOnlyHome(text),
      rentalType: parseRentalType(/[整合]租/.exec(text)?.[0] ?? ''),
      ...parsePaymentTerms(/押.付./.exec(text)?.[0] ?? ''),
    },
    isNil,
  );
}
