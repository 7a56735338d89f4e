import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CostPeriod } from '../../../common/records/enums';
import type { SharedListingValues } from '../../../common/records/types';
import { colors, radii } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { CostLine } from './CostLine';
import { usePartColors } from '../../hooks/costs/usePartColors';

export interface CostPart {
  label: string;
  note?: string;
  amount: number;
}

interface Props {
  parts: readonly CostPart[];
}

export function getExtraCostParts(
  { extraCosts }: SharedListingValues,
  period: CostPeriod,
): CostPart[] {
  return (extraCosts ?? []).filter(cost => cost.period === period);
}

/** A bar that divides a total into its parts, and a line for each. A subsidy has only its line. */
export function CostParts({ parts }: Props): ReactElement {
  const formatters = useFormatters();
  const partColors = usePartColors();
  const getColor = (index: number) => partColors[index % partColors.length];
  const barTotal = sumBy(parts, part => Math.max(part.amount, 0));
  return (
    <>
      <View style={styles.bar}>
        {parts.map(
          ({ amount }, index) =>
            amount > 0 && (
              <View
                key={index}
                style={[
                  styles.segment,
                  { flexGrow: (amount / barTotal) * 100, backgroundColor: getColor(index) },
                ]}
              />
            ),
        )}
      </View>
      {parts.map(({ label, note, amount }, index) => (
        <CostLine
          key={index}
          label={label}
          note={note}
          quantity={formatters.formatMoney(amount)}
          legendColor={amount > 0 ? getColor(index) : colors.strongBorder}
          valueColor={amount < 0 ? colors.success : undefined}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, flexDirection: 'row', gap: 2 },
  segment: { flexBasis: 4, borderRadius: radii.full },
});
