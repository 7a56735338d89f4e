import type { TFunction } from 'i18next';

import type { FactorKey } from '../../../common/records/enums';
import type { LeadVerdict, MissingFactor, Verdict } from '../../domain/compare/verdict';
import type { Listing } from '../../domain/listings/types';
import { formatScore } from '../../i18n/formatters';
import type { ComparedColumn } from './comparedColumns';

export interface VerdictText {
  title: string;
  message: string;
  /** The first blank that the verdict depends on. */
  missingFactor?: MissingFactor;
}

type GetName = (listing: Listing) => string;

/** A factor's name in the middle of a sentence. */
export function getInlineFactorName(factorKey: FactorKey, t: TFunction): string {
  return t(`scoring.factors.${factorKey}`).toLowerCase();
}

function describeCause(
  { missingFactors, leadingFactors }: LeadVerdict,
  getName: GetName,
  t: TFunction,
): string {
  if (missingFactors.length > 0) {
    const [{ listing, factorKey }] = missingFactors;
    return t('compare.verdict.missingData', {
      name: getName(listing),
      factor: getInlineFactorName(factorKey, t),
    });
  }
  const [first, second] = leadingFactors.map(factorKey => getInlineFactorName(factorKey, t));
  return second
    ? t('compare.verdict.twoFactors', { first, second })
    : t('compare.verdict.oneFactor', { first });
}

function describeReversal({ reversal }: LeadVerdict, getName: GetName, t: TFunction): string {
  if (!reversal) return t('compare.verdict.noReversal');
  const { factorKey, weight, previousWeight, newLeader } = reversal;
  return t(
    weight < previousWeight ? 'compare.verdict.lowerWeight' : 'compare.verdict.raiseWeight',
    {
      factor: getInlineFactorName(factorKey, t),
      weight,
      name: getName(newLeader),
    },
  );
}

export function describeVerdict(
  verdict: Verdict,
  columns: readonly ComparedColumn[],
  t: TFunction,
): VerdictText {
  const getName: GetName = listing =>
    columns.find(column => column.listing === listing)?.name ?? '';
  switch (verdict.kind) {
    case 'lead':
      return {
        title: t('compare.verdict.lead', {
          name: getName(verdict.leader),
          margin: formatScore(verdict.margin),
        }),
        message: t('compare.verdict.explanation', {
          cause: describeCause(verdict, getName, t),
          reversal: describeReversal(verdict, getName, t),
        }),
        missingFactor: verdict.missingFactors[0],
      };
    case 'tie': {
      const names = verdict.leaders.map(getName).join(t('compare.verdict.nameSeparator'));
      return {
        title: t('compare.verdict.tie', { names, score: formatScore(verdict.score) }),
        message: t('compare.verdict.tieHint'),
      };
    }
    case 'unscored': {
      const [missingFactor] = verdict.missingFactors;
      const message = missingFactor
        ? t('compare.verdict.unscoredListing', { name: getName(missingFactor.listing) })
        : t('scoring.breakdown.noWeights');
      return { title: t('compare.verdict.unscored'), message, missingFactor };
    }
  }
}
