import {
  findCitiesByDistrict,
  findCityByName,
  findDistrict,
  getShortDistrictName,
  type City,
} from '../../../../common/catalogs/cities';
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
  buildAlternation,
  buildLabelSource,
  caseSensitiveRegex,
  HAN,
  regex,
  startsWithHan,
  TOKEN_START,
} from '../text/patterns';
import {
  AMBIGUOUS_REGION_NAMES,
  CITY,
  COMMUNITY_CONTINUATION,
  isDistrictOfMajorCity,
  LANDMARK_CONTINUATION,
  MAJOR_CITIES,
  REGION_LEAD_IN,
} from './city';

/** How sure a mention is to name the district. The surest mention wins. */
const CERTAINTY = { none: 0, joinedName: 1, separateName: 2, fullName: 3 };

const NAME_START = regex`(?:(?<!${HAN})|(?<=${REGION_LEAD_IN}|${CITY}))(?=(${HAN}{2,6}))`;
const NAME_LENGTHS = [6, 5, 4, 3, 2];
/** 朝阳 also means that a room faces the sun. */
const FACING_THE_SUN = regex`^朝阳(?:[的面房]|大?[主次]?卧)`;
const ENDS_WITH_CITY = regex`${CITY}市?$`;
/** Listing sites treat these as districts, though the catalog of divisions has none of them. */
const DEVELOPMENT_ZONE = regex`(?:${TOKEN_START}|(?<=${CITY}市?))(${buildAlternation('高新 经开')})区`;

const ENGLISH_WORD = "[A-Z][a-z'’]{2,14}";
const STATED_ENGLISH_PATTERNS = [
  caseSensitiveRegex`\b(${ENGLISH_WORD}) (?:[Dd]istrict|New Area)`,
  caseSensitiveRegex`${buildLabelSource('District')}(${ENGLISH_WORD})`,
];
const SEPARATE_ENGLISH_WORD = caseSensitiveRegex`(?<![a-z] (?<!\bin )|[a-z])${ENGLISH_WORD}(?=[,.:\n)]|$)`;
const PINYIN_WORD = /^(?:(?:[zcs]h|[b-df-hj-np-tw-z])?[aeiou]{1,3}(?:ng|n)?['’]?){2,3}$/i;

/** With no city and no 区, only an urban district of a major city is likelier than a namesake. */
function isWellKnownDistrict(name: string): boolean {
  const isUrban = [`${name}区`, `${name}新区`].some(isDistrictOfMajorCity);
  return isUrban && !AMBIGUOUS_REGION_NAMES.has(name);
}

function rateShortName(text: string, mention: Finding<string>, city: City | undefined): number {
  const name = mention.value;
  if (/[区县]$/.test(name) || MAJOR_CITIES.has(name) || name === city?.shortName)
    return CERTAINTY.none;
  if (!city && !isWellKnownDistrict(name)) return CERTAINTY.none;
  const after = getTextAfter(text, mention, 6);
  if (!startsWithHan(after)) return CERTAINTY.separateName;
  if (hasMatch(name + after, FACING_THE_SUN)) return CERTAINTY.none;
  const followsCity = hasMatch(getTextBefore(text, mention, 5), ENDS_WITH_CITY);
  const continuesName =
    hasMatch(after, LANDMARK_CONTINUATION) ||
    (!followsCity && hasMatch(after, COMMUNITY_CONTINUATION));
  return continuesName ? CERTAINTY.none : CERTAINTY.joinedName;
}

function rateMention(text: string, mention: Finding<string>, city: City | undefined): number {
  const name = mention.value;
  if (city && !findDistrict(city, name)) return CERTAINTY.none;
  if (getShortDistrictName(name) === name) return rateShortName(text, mention, city);
  // The catalog lists towns and subdistricts for a few cities, and those names recur everywhere.
  return city || /[区县市]$/.test(name) ? CERTAINTY.fullName : CERTAINTY.none;
}

function findCatalogNames(text: string): Finding<string>[] {
  return findAll(text, NAME_START, run =>
    NAME_LENGTHS.map(length => run.slice(0, length)).find(
      name => findCitiesByDistrict(name).length > 0,
    ),
  ).map(name => ({ ...name, end: name.start + name.value.length }));
}

function findChineseDistrict(text: string, city: City | undefined): Finding<string> | undefined {
  const [best] = findCatalogNames(text)
    .map(mention => ({ mention, certainty: rateMention(text, mention, city) }))
    .filter(({ certainty }) => certainty > CERTAINTY.none)
    .sort((first, second) => second.certainty - first.certainty);
  return best && { ...best.mention, value: getShortDistrictName(best.mention.value) };
}

/** In `Nanshan, Shenzhen` the district is the one pinyin word next to the city. */
function findPinyinNextTo(text: string, city: Finding<string>): Finding<string> | undefined {
  return findAll(text, SEPARATE_ENGLISH_WORD, keepToken).find(
    word =>
      (word.end + 2 === city.start || word.start - 2 === city.end) && PINYIN_WORD.test(word.value),
  );
}

/** The district's name without 区 or 县. With a city, only that city's districts count. */
export function findDistrictName(
  text: string,
  cityName: Finding<string> | undefined,
): Finding<string> | undefined {
  return (
    findChineseDistrict(text, cityName && findCityByName(cityName.value)) ??
    findFirst(text, [DEVELOPMENT_ZONE, ...STATED_ENGLISH_PATTERNS], keepToken) ??
    (cityName && findPinyinNextTo(text, cityName))
  );
}
