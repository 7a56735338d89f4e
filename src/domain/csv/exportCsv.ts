import Papa from 'papaparse';

import type { Mode } from '../../../common/records/enums';
import type { UntypedFields } from '../../../common/records/types';
import type { Listing } from '../listings/types';
import { getExportHeader, isUsualInMode, MODE_FIELDS, MODE_HEADER } from './fields/modeFields';
import { createLabel, type CsvLanguage } from './fields/types';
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

/** Writes listings of one mode, in the order given. The BOM makes Excel read the file as UTF-8. */
export function exportCsv(
  scoredListings: readonly ScoredListing[],
  mode: Mode,
  language: CsvLanguage,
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
  return `${BYTE_ORDER_MARK}${Papa.unparse([headers, ...rows])}\r\n`;
}
