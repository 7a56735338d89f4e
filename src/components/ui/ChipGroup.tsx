import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** The selected value, or a list of them if several can be selected. */
  selection: Value | null | readonly Value[];
  onSelect: (value: Value) => void;
  /** Shares one row equally instead of wrapping. */
  isSegmented?: boolean;
}

export function ChipGroup<Value extends string | number | boolean>({
  label,
  options,
  selection,
  onSelect,
  isSegmented = false,
}: Props<Value>): ReactElement {
  const isMultiple = Array.isArray(selection);
  return (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !isSegmented && styles.wrapping]}
    >
      {options.map(option => (
        <Chip
          key={String(option.value)}
          label={option.label}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? selection.includes(option.value) : selection === option.value}
          onPress={() => onSelect(option.value)}
          style={isSegmented && styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: 7 },
  wrapping: { flexWrap: 'wrap' },
  segment: { flex: 1 },
});
