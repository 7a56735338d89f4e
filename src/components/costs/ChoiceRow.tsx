import type { ReactElement } from 'react';

import { ControlRow } from '../form/ControlRow';
import { ChipGroup, type Option } from '../ui/ChipGroup';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice that always has a value. */
export function ChoiceRow<Value extends string | boolean>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <ControlRow label={label}>
      <ChipGroup label={label} options={options} selection={value} onSelect={onChange} />
    </ControlRow>
  );
}
