import xor from 'lodash/xor';
import { useState } from 'react';

import { TEN_THOUSAND } from '../../../common/parsers/number';
import type { Mode } from '../../../common/records/enums';
import {
  clearFilter,
  type ChoiceFilterKey,
  type FilterKey,
  type ListingFilters,
  type NumberRange,
  type RangeFilterKey,
} from '../../domain/listings/filters';
import { parseRangeText, type RangeResult, type RangeText } from '../../domain/listings/parseRange';
import { usePriceScale } from '../forms/usePriceScale';

export interface RangeDraft {
  text: RangeText;
  error: RangeResult['error'];
  isInTenThousands: boolean;
}

interface FilterDraft {
  /** A range whose text has an error keeps its last valid value here. */
  filters: ListingFilters;
  getRangeDraft: (key: RangeFilterKey) => RangeDraft;
  setRangeText: (key: RangeFilterKey, text: RangeText) => void;
  toggleChoice: (key: ChoiceFilterKey, value: string) => void;
  resetFilters: (keys: readonly FilterKey[]) => void;
}

function toRangeText(range: NumberRange | undefined, scale: number): RangeText {
  const [min, max] = [range?.min, range?.max].map(bound =>
    bound == null ? '' : String(bound / scale),
  );
  return { min, max };
}

/** The filters as they are being edited. The list changes only when they are applied. */
export function useFilterDraft(mode: Mode, appliedFilters: ListingFilters): FilterDraft {
  const priceScale = usePriceScale();
  const [filters, setFilters] = useState(appliedFilters);
  const [typedRanges, setTypedRanges] = useState<Partial<Record<RangeFilterKey, RangeText>>>({});
  const getScale = (key: RangeFilterKey) => (key === 'price' && mode !== 'rent' ? priceScale : 1);

  return {
    filters,
    getRangeDraft(key) {
      const scale = getScale(key);
      const text = typedRanges[key] ?? toRangeText(filters.ranges[key], scale);
      return {
        text,
        error: parseRangeText(text, scale).error,
        isInTenThousands: scale === TEN_THOUSAND,
      };
    },
    setRangeText(key, text) {
      setTypedRanges({ ...typedRanges, [key]: text });
      const result = parseRangeText(text, getScale(key));
      if (!result.error) {
        setFilters({ ...filters, ranges: { ...filters.ranges, [key]: result.range } });
      }
    },
    toggleChoice(key, value) {
      setFilters({
        ...filters,
        choices: { ...filters.choices, [key]: xor(filters.choices[key], [value]) },
      });
    },
    resetFilters(keys) {
      setTypedRanges({});
      setFilters(keys.reduce(clearFilter, filters));
    },
  };
}
