import memoize from 'lodash/memoize';

import { normalizeText } from '../../../../common/normalizeText';
import { getCarPrice } from '../../listings/derivedValues';
import type { ImportedListing, ImportedRow } from './types';

export interface Duplicate {
  line: number;
  /** The earlier line that the row repeats, or null if it repeats a saved listing. */
  originalLine: number | null;
}

/** Two listings are likely the same if they share one of their keys. */
function getKeys(listing: ImportedListing, normalize: (text: string) => string): string[] {
  if (listing.type === 'car') {
    const { brand, series, trim, modelYear, mileageKm, colour, dealer } = listing.fields;
    const names = [brand, series, trim, colour, dealer].map(name => normalize(name ?? ''));
    return [[...names, modelYear, mileageKm, getCarPrice(listing.fields)].join('\n')];
  }
  const { price, areaSqm, floor, floorLevel, listingNo } = listing.fields;
  const communityName = normalize(listing.community.name);
  const factsKey = [communityName, price, areaSqm, floor, floorLevel].join('\n');
  // The listing number identifies a home whose price has changed since the last import.
  return listingNo ? [factsKey, `${communityName}\n${listingNo}`] : [factsKey];
}

/**
 * Returns a function that takes the saved listings first, then the file's rows in order, and says
 * what each row repeats.
 */
export function createDuplicateFinder(): (
  listing: ImportedListing | ImportedRow,
) => Duplicate | null {
  const normalize = memoize(normalizeText);
  const lineByKey = new Map<string, number | null>();
  return listing => {
    const line = 'line' in listing ? listing.line : null;
    const keys = getKeys(listing, normalize);
    const knownKey = keys.find(key => lineByKey.has(key));
    const originalLine = knownKey === undefined ? line : (lineByKey.get(knownKey) ?? null);
    keys.filter(key => !lineByKey.has(key)).forEach(key => lineByKey.set(key, originalLine));
    return line === null || knownKey === undefined ? null : { line, originalLine };
  };
}

export function omitDuplicates(
  rows: readonly ImportedRow[],
  duplicates: readonly Duplicate[],
): ImportedRow[] {
  const duplicateLines = new Set(duplicates.map(({ line }) => line));
  return rows.filter(({ line }) => !duplicateLines.has(line));
}
