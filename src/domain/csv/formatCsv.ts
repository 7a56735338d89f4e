import Papa from 'papaparse';

import type { Mode } from '../../../common/records/enums';
import type { UntypedFields } from '../../../common/records/types';
import type { Language } from '../../types/language';
import type { Listing } from '../listings/types';
import { getExportHeader, isUsualInMode, MODE_FIELDS, MODE_HEADER } from './fields/modeFields';
import { createLabel } from './fields/types';
import { MODE_LABELS } from './fields/valueLabels';

const BYTE_ORDER_MARK = '\uFEFF';
const SCORE_HEADER = createLabel('综合得分', 'Overall score');

export interface ScoredListing {
  listing: Listing;
  score: number | null;
}

function getValues(listing: Listing): UntypedFields {
  // The community comes first, because its record has a createdAt of its own.
  return listing.type === 'car'
    ? { ...listing.fields }
    : { ...listing.community, communityName: listing.community.name, ...listing.fields };
}

/** The BOM makes Excel read the file as UTF-8. */
function writeCsv(rows: unknown[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows)}\r\n`;
}

/** Writes listings of one mode, in the order given. */
export function formatListingsAsCsv(
  scoredListings: readonly ScoredListing[],
  mode: Mode,
  language: Language,
): string {
  const valueRows = scoredListings.map(({ listing }) => getValues(listing));
  const fields = MODE_FIELDS[mode].filter(
    field =>
      field.format &&
      (isUsualInMode(field, mode) || valueRows.some(values => values[field.key] != null)),
  );
  const headers = [
    ...fields.map(field => getExportHeader(field, language)),
    SCORE_HEADER[language],
    MODE_HEADER[language],
  ];
  const rows = valueRows.map((values, index) => [
    ...fields.map(({ key, format }) =>
      values[key] == null ? null : format?.(values[key] as never, language),
    ),
    scoredListings[index].score,
    MODE_LABELS[mode][language],
  ]);
  return writeCsv([headers, ...rows]);
}

/** A header row to fill in. It lacks the mode column, so it is imported like any other file. */
export function createCsvTemplate(mode: Mode, language: Language): string {
  const fields = MODE_FIELDS[mode].filter(
    field => field.format && isUsualInMode(field, mode) && !field.isOwnExportOnly,
  );
  return writeCsv([fields.map(field => getExportHeader(field, language))]);
}
