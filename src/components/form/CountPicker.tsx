import range from 'lodash/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionTitle } from '../ui/SectionTitle';
import { ChipGroup } from '../ui/ChipGroup';

interface Props {
  label: string;
  firstCount: number;
  count: number | null;
  onChange: (count: number | null) => void;
}

const USUAL_OPTION_COUNT = 5;

/** Chips for a small count. Selecting the last one adds the next, and the selected one clears it. */
export function CountPicker({ label, firstCount, count, onChange }: Props): ReactElement {
  const lastCount = Math.max(firstCount + USUAL_OPTION_COUNT - 1, (count ?? 0) + 1);
  const counts = range(Math.min(firstCount, count ?? firstCount), lastCount + 1);
  return (
    <View>
      <SectionTitle title={label} />
      <ChipGroup
        label={label}
        options={counts.map(value => ({ value, label: String(value) }))}
        selection={count}
        isSegmented={counts.length === USUAL_OPTION_COUNT}
        onSelect={value => onChange(value === count ? null : value)}
      />
    </View>
  );
}
