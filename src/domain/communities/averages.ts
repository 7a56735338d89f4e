import meanBy from 'lodash/meanBy';
import partition from 'lodash/partition';

import { getUnitPrice } from '../listings/derivedValues';
import type { HomeListing } from '../listings/types';

/** In CNY. A figure is null if the community has no home of that mode. */
export interface CommunityAverages {
  unitPrice: number | null;
  rent: number | null;
}

export function calculateAverages(homes: readonly HomeListing[]): CommunityAverages {
  const [sales, rentals] = partition(homes, home => home.mode === 'buy');
  return {
    unitPrice: sales.length > 0 ? meanBy(sales, home => getUnitPrice(home.fields)) : null,
    rent: rentals.length > 0 ? meanBy(rentals, home => home.fields.price) : null,
  };
}
