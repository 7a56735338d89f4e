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

export interface Comparison {
  title: string;
  columns: ComparedColumn[];
  sections: CompareSection[];
  verdict: VerdictText;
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
    const columns = buildColumns(listings, t, formatters);
    return {
      title: t(`compare.title.${listings[0].type}`, { count: listings.length }),
      columns,
      sections: buildCompareSections({ listings, destinations, weights, context }),
      verdict: describeVerdict(calculateVerdict(listings, weights, context), columns, t),
    };
  }, [listings, destinationRecords, weights, context, t, formatters]);
}
