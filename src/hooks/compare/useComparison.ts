import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildCompareSections, type CompareSection } from '../../domain/compare/compareRows';
import { calculateVerdict } from '../../domain/compare/verdict';
import type { Listing } from '../../domain/listings/types';
import { useAppSelector } from '../storeHooks';
import { useFormatters } from '../useFormatters';
import { selectCalculationContext, selectWeights } from '../../store/ranking/rankingSelectors';
import { selectDestinations } from '../../store/records/recordSelectors';
import { buildColumns, type ComparedColumn } from '../../components/compare/comparedColumns';
import { describeVerdict, type VerdictText } from '../../components/compare/describeVerdict';
import { formatCompareRow } from '../../components/compare/formatCompareRow';

export interface Comparison {
  title: string;
  columns: ComparedColumn[];
  sections: CompareSection[];
  verdict: VerdictText;
  /** The character count of the longest numeric cell. */
  maxNumberLength: number;
}

/** `listings` must be two or more of one mode. */
export function useComparison(listings: readonly Listing[]): Comparison {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const weights = useAppSelector(state => selectWeights(state, listings[0].mode));
  const context = useAppSelector(selectCalculationContext);
  const destinationRecords = useAppSelector(selectDestinations);

  return useMemo(() => {
    const destinations = destinationRecords.map(({ id, fields }) => ({ id, name: fields.name }));
    const input = { listings, destinations, weights, context };
    const columns = buildColumns(input, t, formatters);
    const sections = buildCompareSections(input);
    const numberLengths = sections
      .flatMap(section => section.rows)
      .filter(row => row.values.some(value => typeof value === 'number'))
      .flatMap(row => formatCompareRow(row, listings[0].mode, t, formatters).cells)
      .map(text => text?.length ?? 0);
    return {
      title: t(`compare.title.${listings[0].type}`, { count: listings.length }),
      columns,
      sections,
      maxNumberLength: Math.max(0, ...numberLengths),
      verdict: describeVerdict(calculateVerdict(listings, weights, context), columns, t),
    };
  }, [listings, destinationRecords, weights, context, t, formatters]);
}
