import type { ReactElement } from 'react';

import type { Listing } from '../../domain/listings/types';
import { BuyCostCards } from './BuyCostCards';
import { CarCostCards } from './CarCostCards';
import { RentCostCards } from './RentCostCards';

interface Props {
  listing: Listing;
}

/** The cards that explain the figures of `CostStrip`. The parent spaces them. */
export function CostSection({ listing }: Props): ReactElement {
  switch (listing.mode) {
    case 'buy':
      return <BuyCostCards listing={listing} />;
    case 'rent':
      return <RentCostCards listing={listing} />;
    case 'car':
      return <CarCostCards car={listing.fields} />;
  }
}
