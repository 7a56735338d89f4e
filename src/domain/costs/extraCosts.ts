import sumBy from 'lodash/sumBy';

import type { CostPeriod } from '../../../common/records/enums';
import type { SharedListingValues } from '../../../common/records/types';

/** Fees minus subsidies for one `period`. */
export function sumExtraCosts({ extraCosts }: SharedListingValues, period: CostPeriod): number {
  return sumBy(extraCosts, cost => (cost.period === period ? cost.amount : 0));
}
