import { KILOWATTS_PER_HORSEPOWER } from '../../../../common/parsers/measures';
import { TEN_THOUSAND } from '../../../../common/parsers/number';
import { foldText } from '../../../../common/parsers/text';

/** `scale` converts to the stored unit. `headerPattern` finds the unit in a folded header. */
export const UNITS = {
  yuan: { scale: 1, headerPattern: /[(/_ ](?:元|¥|cny|rmb|yuan)|[^万]元$/ },
  tenThousandYuan: { scale: TEN_THOUSAND, headerPattern: /万|[(/_ ](?:w|wan|10k)\b/ },
  kilometre: { scale: 1, headerPattern: /km|[(/_ ](?:公里|千米)/ },
  tenThousandKilometres: { scale: TEN_THOUSAND, headerPattern: /万|[(/_ ](?:w|wan|10k)/ },
  metre: { scale: 1, headerPattern: /(?:[(/_ ]|distance)[m米]\)?$/ },
  thousandMetres: { scale: 1_000, headerPattern: /km|公里|千米/ },
  kilowatt: { scale: 1, headerPattern: /kw|千瓦/ },
  horsepower: {
    scale: KILOWATTS_PER_HORSEPOWER,
    headerPattern: /马力|horse ?_?power|(?:^|[(/_ ])(?:ps|hp)\b/,
  },
  percent: { scale: 1, headerPattern: /%|pct|percent/ },
  fraction: { scale: 100, headerPattern: /fraction|小数/ },
  year: { scale: 1, headerPattern: /年|year/ },
  month: { scale: 1 / 12, headerPattern: /月|期数|month/ },
} as const;

export type UnitKey = keyof typeof UNITS;

/** The two units that a bare number of a field can be in. */
export interface UnitRule {
  stored: UnitKey;
  other: UnitKey;
  /** Suggests `other` from the median of a column's bare numbers, if its header names no unit. */
  isOther: (median: number) => boolean;
  /** A bare number outside this range, in the stored unit, is evidently in the column's other unit. */
  plausibleRange?: readonly [number, number];
}

/** A bare amount below `tenThousandsBelow` is taken to be in 万. */
export function defineMoneyUnits(
  tenThousandsBelow: number,
  plausibleRange?: [number, number],
): UnitRule {
  return {
    stored: 'yuan',
    other: 'tenThousandYuan',
    isOther: median => median < tenThousandsBelow,
    plausibleRange,
  };
}

export function findHeaderUnit(header: string, { stored, other }: UnitRule): UnitKey | undefined {
  return [other, stored].find(unit => UNITS[unit].headerPattern.test(foldText(header)));
}
