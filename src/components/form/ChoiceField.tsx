import { useState, type ReactElement } from 'react';

import type { FieldName } from '../../domain/forms/formFields';
import { BottomSheet } from '../ui/BottomSheet';
import { ChipGroup, type Option } from '../ui/ChipGroup';
import { ControlRow } from './ControlRow';
import { useFormActions } from './formContext';
import { FormField } from './FormField';
import { PickerRow } from './PickerRow';

interface Props {
  name: FieldName;
  label: string;
  options: readonly Option<string>[];
  /** The option that applies while the field is blank. */
  blankMeaning?: string;
}

const MAX_INLINE_OPTION_COUNT = 5;

/** A few options are chips in the row, and more open in a sheet. Pressing the selected one clears it. */
export function ChoiceField({ name, label, options, blankMeaning = '' }: Props): ReactElement {
  const { setValues, markTouched } = useFormActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <FormField names={[name]}>
      {({ values, ...status }) => {
        const selection = values[name] || blankMeaning;
        const selectOption = (value: string) => {
          setValues({ [name]: value === selection ? '' : value });
          setIsSheetOpen(false);
        };
        const chips = (
          <ChipGroup
            label={label}
            options={options}
            selection={selection}
            onSelect={selectOption}
          />
        );
        if (options.length <= MAX_INLINE_OPTION_COUNT) {
          return (
            <ControlRow label={label} {...status}>
              {chips}
            </ControlRow>
          );
        }
        return (
          <>
            <PickerRow
              label={label}
              {...status}
              value={options.find(option => option.value === selection)?.label}
              onPress={() => {
                markTouched([name]);
                setIsSheetOpen(true);
              }}
            />
            {isSheetOpen && (
              <BottomSheet isVisible title={label} onClose={() => setIsSheetOpen(false)}>
                {chips}
              </BottomSheet>
            )}
          </>
        );
      }}
    </FormField>
  );
}
