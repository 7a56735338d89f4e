import type { CarValues } from '../../../common/records/types';
import { calculateDraftCarCosts, type CarCosts } from '../../domain/costs/carCosts';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectCalculationContext } from '../../store/ranking/selectors';

/** Null while `car` has no valid price. */
export function useCarCosts(car: Partial<CarValues>): CarCosts | null {
  return calculateDraftCarCosts(car, useAppSelector(selectCalculationContext));
}
