import isEqual from 'lodash/isEqual';
import round from 'lodash/round';

import type { FactorKey } from '../../../common/records/enums';
import { getListingValues, type ListingField, type ListingValues } from '../listings/listingValues';
import type { Listing } from '../listings/types';
import type { CalculationContext } from '../preferences';
import { evaluateFactor } from '../scoring/factors';
import { calculateScore } from '../scoring/score';
import { MODE_FACTORS, type Weights } from '../scoring/weights';
import { COMPARED_COSTS, getComparedCosts, type ComparedCost } from './comparedCosts';
import {
  BEST_DIRECTIONS,
  DETAIL_FIELDS,
  PRICE_FIELDS,
  PRIVATE_FIELDS,
  type BestDirection,
} from './comparedFields';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 5;

type NumberValues = (number | null)[];

type RowContent =
  | { kind: 'score'; key: 'score'; values: NumberValues }
  | { kind: 'field'; key: ListingField; values: ListingValues[ListingField][] }
  | { kind: 'cost'; key: ComparedCost; values: NumberValues }
  | { kind: 'destination'; key: string; name: string; values: NumberValues }
  | { kind: 'factor'; key: FactorKey; values: NumberValues };

/** `values` has one entry for each listing, and null where it is blank. */
export type CompareRow = RowContent & { bestIndexes: number[]; isUniform: boolean };

export interface CompareSection {
  key: 'overview' | 'costs' | 'commutes' | 'details' | 'factors';
  rows: CompareRow[];
}

export interface CompareInput {
  /** Two or more of one mode. */
  listings: readonly Listing[];
  destinations: readonly { id: string; name: string }[];
  weights: Weights;
  context: CalculationContext;
}

/** A value is the best only if it beats another known value. */
function findBestIndexes(
  values: readonly unknown[],
  direction: BestDirection | undefined,
): number[] {
  const numbers = values.filter(value => typeof value === 'number');
  if (!direction || new Set(numbers).size < 2) return [];
  const bestValue = direction === 'lowest' ? Math.min(...numbers) : Math.max(...numbers);
  return values.flatMap((value, index) => (value === bestValue ? index : []));
}

function createRow(content: RowContent, direction: BestDirection | undefined): CompareRow {
  const values: readonly unknown[] = content.values;
  return {
    ...content,
    bestIndexes: findBestIndexes(values, direction),
    isUniform: values.every(value => isEqual(value, values[0])),
  };
}

/** A difference of less than one yuan, minute or point is not a difference. */
function roundValue(value: number | null | undefined, precision = 0): number | null {
  return value == null ? null : round(value, precision);
}

function buildFieldRows(fields: readonly ListingField[], { listings }: CompareInput): CompareRow[] {
  const listingValues = listings.map(getListingValues);
  return fields.map(key => {
    const values = listingValues.map(entry =>
      key === 'unitPrice' ? roundValue(entry[key]) : (entry[key] ?? null),
    );
    return createRow({ kind: 'field', key, values }, BEST_DIRECTIONS[key]);
  });
}

function buildCostRows({ listings, context }: CompareInput): CompareRow[] {
  const listingCosts = listings.map(listing => getComparedCosts(listing, context));
  const rows = COMPARED_COSTS[listings[0].mode].map(key => {
    const values = listingCosts.map(costs =>
      roundValue(costs[key], key === 'equivalentRatePct' ? 2 : 0),
    );
    return createRow({ kind: 'cost', key, values }, 'lowest');
  });
  // A cost that no listing has is no more use than a blank row.
  return rows.filter(row => row.values.some(Boolean));
}

function buildDestinationRows({ listings, destinations }: CompareInput): CompareRow[] {
  return destinations.map(({ id, name }) => {
    const values = listings.map(listing =>
      listing.type === 'home' ? roundValue(listing.commuteMinutes[id]) : null,
    );
    return createRow({ kind: 'destination', key: id, name, values }, 'lowest');
  });
}

function buildFactorRows({ listings, weights, context }: CompareInput): CompareRow[] {
  return MODE_FACTORS[listings[0].mode]
    .filter(key => weights[key] > 0)
    .map(key => {
      const values = listings.map(listing =>
        roundValue(evaluateFactor(key, listing, context).value),
      );
      return createRow({ kind: 'factor', key, values }, 'highest');
    });
}

function buildScoreRow({ listings, weights, context }: CompareInput): CompareRow {
  const values = listings.map(listing => calculateScore(listing, weights, context));
  return createRow({ kind: 'score', key: 'score', values }, 'highest');
}

/** Keeps the rows that satisfy `predicate`, and the sections that still have one. */
export function filterRows(
  sections: readonly CompareSection[],
  predicate: (row: CompareRow) => boolean,
): CompareSection[] {
  return sections
    .map(section => ({ ...section, rows: section.rows.filter(predicate) }))
    .filter(section => section.rows.length > 0);
}

/** Leaves out each row that is blank for every listing. */
export function buildCompareSections(input: CompareInput): CompareSection[] {
  const { mode } = input.listings[0];
  const sections: CompareSection[] = [
    { key: 'overview', rows: [buildScoreRow(input), ...buildFieldRows(PRICE_FIELDS[mode], input)] },
    { key: 'costs', rows: buildCostRows(input) },
    { key: 'commutes', rows: buildDestinationRows(input) },
    { key: 'details', rows: buildFieldRows(DETAIL_FIELDS[mode], input) },
    { key: 'factors', rows: buildFactorRows(input) },
  ];
  return filterRows(sections, row => row.values.some(value => value !== null));
}

export function isPrivateRow(row: CompareRow): boolean {
  return row.kind === 'field' && PRIVATE_FIELDS.includes(row.key);
}
