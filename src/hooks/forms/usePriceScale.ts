import { TEN_THOUSAND } from '../../../common/parsers/number';
import { useFormatters } from '../useFormatters';

/** Chinese types the price of a home or car in 万, and English in CNY. */
export function usePriceScale(): number {
  return useFormatters().language === 'zh' ? TEN_THOUSAND : 1;
}
