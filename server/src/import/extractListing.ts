import type { Mode } from '../../../common/records/enums';
import { extractCar } from './car/extractCar';
import { keepValidFindings } from './extraction';
import type { Findings } from './fields';
import { extractHome } from './home/extractHome';
import { findAll, findFirst, keepToken, maskSpans } from './text/findings';
import { normalizeSource } from './text/normalizeSource';
import { removePageFooter } from './text/pageFooter';
import { regex } from './text/patterns';

const URL_CHARACTER = String.raw`[\w\-./?=&%#~+:]`;
const URL_PATTERN = regex`https?://${URL_CHARACTER}{4,2000}(?<![.?:])`;
const URL_PATH_PATTERN = regex`/(?<=https?://[\w\-.]{1,60}/)${URL_CHARACTER}{1,2000}`;

/** The built-in extractor. Its spans are offsets in `source`, and text that is no listing gives none. */
export function extractListing(mode: Mode, source: string): Findings {
  const { text: page, getSourceSpan } = normalizeSource(source);
  const text = removePageFooter(page);
  // The digits of an address are not prices, but its host does name the platform.
  const prose = maskSpans(text, findAll(text, URL_PATH_PATTERN, keepToken));
  const listing = mode === 'car' ? extractCar(prose) : extractHome(prose, mode);
  if (Object.keys(listing).length === 0) return {};
  const findings = keepValidFindings(mode, {
    ...listing,
    sourceUrl: findFirst(text, [URL_PATTERN], keepToken),
  });
  return Object.fromEntries(
    Object.entries(findings).map(([key, finding]) => [
      key,
      { value: finding.value, ...getSourceSpan(finding) },
    ]),
  );
}
