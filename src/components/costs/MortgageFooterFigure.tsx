import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateBuyCosts } from '../../domain/costs/buyCosts';
import type { Preferences } from '../../domain/preferences';
import { useAppSelector } from '../../hooks/storeHooks';
import { useFormatters } from '../../hooks/useFormatters';
import { joinParts } from '../../i18n/formatters';
import { selectListing } from '../../store/listings/listingSelectors';
import { selectRanking } from '../../store/ranking/rankingSelectors';
import { FooterFigure } from './FooterFigure';

interface Props {
  /** Defaults to the home with the highest score. */
  listingId?: string;
  terms: Preferences;
}

/** One home's payment under unsaved terms. Renders nothing while there is no home to buy. */
export function MortgageFooterFigure({ listingId, terms }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const home = useAppSelector(state =>
    listingId === undefined
      ? selectRanking(state, 'buy')[0]?.listing
      : selectListing(state, 'buy', listingId),
  );
  if (home?.type !== 'home') return null;
  const { monthlyPayment, monthlyDecrease } = calculateBuyCosts(home.fields, terms);
  const label = t(monthlyDecrease > 0 ? 'costs.items.firstPayment' : 'costs.items.monthlyPayment');
  return (
    <FooterFigure
      label={joinParts([label, home.community.name])}
      quantity={formatters.formatMoney(monthlyPayment)}
    />
  );
}
