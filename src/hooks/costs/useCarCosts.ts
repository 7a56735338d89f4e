import type { CarValues } from '../../../common/records/types';
import { calculateDraftCarCosts, type CarCosts } from '../../domain/costs/carCosts';
import { useAppSelector } from '../storeHooks';
import { selectCalculationContext } from '../../store/ranking/rankingSelectors';

/** Null while `car` has no valid price. */
export function useCarCosts(car: Partial<CarValues>): CarCosts | null {
  return calculateDraftCarCosts(car, useAppSelector(selectCalculationContext));
}
