import {
  findCarBrandMentions,
  type CarBrandMention,
} from '../../../../common/catalogs/carMentions';
import { findCarBrand } from '../../../../common/catalogs/carSeries';
import { parseYear } from '../../../../common/parsers/date';
import type { Findings } from '../fields';
import { findAll, findFirst, hasMatch, type Finding, type Span } from '../text/findings';
import { buildLabelSource, HAN, regex } from '../text/patterns';
import { findSeries, isMainCar, type SeriesMention } from './series';
import { findTrim } from './trim';

const FULL_YEAR = String.raw`(?<!\d\.?)((?:19|20)\d{2})(?!\d)`;
// A year with 年 alone is the registration year, so every pattern needs 款 or its English equivalent.
const MODEL_YEAR_PATTERNS = [
  regex`${FULL_YEAR} ?[年新]?款`,
  regex`(?<![a-z\d]\.?)([012]\d) ?[年新]?款`,
  regex`(?<!registration |reg\. )${buildLabelSource('年款 车型年份 model_year year')}${FULL_YEAR}`,
  regex`${FULL_YEAR} model\b(?! [3sxy]\b)`,
];
const ENGLISH_YEAR = regex`(?<!(?:in|since|registered) )\b20\d{2}(?=[ ,](?![\d年]|yuan|rmb|km))`;
const CHINESE_TEXT = regex`${HAN}`;

/** A brand in Latin letters stays as written. Any other gets the catalog's name in the text's language. */
function readBrand(text: string, span: Span, catalogName: string): Finding<string> {
  const written = text.slice(span.start, span.end).trim();
  if (!hasMatch(written, CHINESE_TEXT) && findCarBrand(written) && !text.includes(catalogName))
    return { ...span, value: written };
  const englishName = hasMatch(text, CHINESE_TEXT)
    ? undefined
    : findCarBrand(catalogName)?.englishName;
  return { ...span, value: englishName ?? catalogName };
}

function findBrand(
  text: string,
  brands: CarBrandMention[],
  series: SeriesMention | undefined,
): Finding<string> | undefined {
  const prefix = series && { start: series.start, end: series.name.start };
  const prefixBrand = prefix && findCarBrand(text.slice(prefix.start, prefix.end));
  if (prefixBrand) return readBrand(text, prefix, prefixBrand.name);
  const mention = brands.find(({ brand }) => brand.name === (series?.brand ?? brand.name));
  if (mention)
    return readBrand(text, { start: mention.start, end: mention.end }, mention.brand.name);
  return series?.brand ? readBrand(text, series.name, series.brand) : undefined;
}

function findModelYear(text: string, brand?: Span, series?: Span): Finding<number> | undefined {
  const parseModelYear = (year: string): number | null => parseYear(`${year}款`);
  const nameStart = Math.min(brand?.start ?? Infinity, series?.start ?? Infinity);
  // English has no 款, and puts the year next to the name: 2024 BMW X3, BYD Seal 2025.
  const isNextToName = (year: Span): boolean =>
    year.end + 1 === nameStart || year.start - 1 === series?.end;
  return (
    findFirst(text, MODEL_YEAR_PATTERNS, parseModelYear) ??
    findAll(text, ENGLISH_YEAR, parseModelYear).find(isNextToName)
  );
}

/** The four parts of a car's name: brand, series, model year and trim. */
export function extractModel(text: string): Findings {
  const brands = findCarBrandMentions(text).filter(mention => isMainCar(text, mention));
  const series = findSeries(text, brands.at(0)?.brand.name);
  const brand = findBrand(text, brands, series);
  const modelYear = findModelYear(text, brand, series);
  return { brand, series: series?.name, modelYear, trim: findTrim(text, series, modelYear) };
}
