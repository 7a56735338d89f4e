import memoize from 'lodash/memoize';
import Papa from 'papaparse';

import type { Mode } from '../../../common/records/enums';
import { FIELD_RULES } from '../../../common/records/fieldRules';
import type { UntypedFields } from '../../../common/records/types';
import type { Language } from '../../types/language';
import type { Listing } from '../listings/types';
import { getExportHeader, isUsualInMode, MODE_FIELDS, MODE_HEADER } from './fields/modeFields';
import { createLabel } from './fields/types';
import { MODE_LABELS } from './fields/valueLabels';

/** Without it, Excel on Windows reads the file in the system's encoding and garbles Chinese. */
const BYTE_ORDER_MARK = '\uFEFF';
const SCORE_HEADER = createLabel('综合得分', 'Overall score');

export interface ScoredListing {
  listing: Listing;
  score: number | null;
}

/** A file is `header` followed by the rows, which a caller can format a part at a time. */
export interface CsvFormatter {
  header: string;
  formatRows: (scoredListings: readonly ScoredListing[]) => string;
}

function getValue(listing: Listing, key: string): unknown {
  if (listing.type === 'car' || key in FIELD_RULES.home) {
    return (listing.fields as object as UntypedFields)[key];
  }
  return key === 'communityName'
    ? listing.community.name
    : (listing.community as UntypedFields)[key];
}

function formatLines(rows: unknown[][]): string {
  return `${Papa.unparse(rows)}\r\n`;
}

/** A field of the other home mode gets a column only if one of `scoredListings` has a value for it. */
export function createCsvFormatter(
  scoredListings: readonly ScoredListing[],
  mode: Mode,
  language: Language,
): CsvFormatter {
  const columns = MODE_FIELDS[mode].flatMap(field => {
    const { key, format } = field;
    if (!format) return [];
    if (
      !isUsualInMode(field, mode) &&
      scoredListings.every(({ listing }) => getValue(listing, key) == null)
    ) {
      return [];
    }
    const formatValue = memoize((value: unknown) => format(value as never, language));
    // Without a JIT compiler, lodash's own cache is several times slower than the engine's.
    formatValue.cache = new Map();
    return [{ key, header: getExportHeader(field, language), formatValue }];
  });

  const formatRow = ({ listing, score }: ScoredListing) => [
    ...columns.map(({ key, formatValue }) => {
      const value = getValue(listing, key);
      return value == null ? null : formatValue(value);
    }),
    score,
    MODE_LABELS[mode][language],
  ];
  const headers = [
    ...columns.map(({ header }) => header),
    SCORE_HEADER[language],
    MODE_HEADER[language],
  ];
  return {
    header: BYTE_ORDER_MARK + formatLines([headers]),
    formatRows: part => formatLines(part.map(formatRow)),
  };
}

/** A header row to fill in. It lacks the mode column, so it is imported like any other file. */
export function createCsvTemplate(mode: Mode, language: Language): string {
  const fields = MODE_FIELDS[mode].filter(
    field => field.format && isUsualInMode(field, mode) && !field.isOwnExportOnly,
  );
  return BYTE_ORDER_MARK + formatLines([fields.map(field => getExportHeader(field, language))]);
}
