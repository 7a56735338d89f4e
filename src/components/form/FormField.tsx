import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '../../constants/theme';
import { useAccent } from '../../hooks/useAccent';
import { useFormActions, type FormName } from './formContext';
import { FormSlice, type Slice } from './FormSlice';

interface Props<Name extends FormName> {
  names: readonly Name[];
  children: (slice: Slice<Name>) => ReactNode;
}

/** Light enough for the dividers between tinted rows to stay visible. */
const TINT_OPACITY = 0.09;

/** The row that edits `names`. It is tinted if a text import filled it or a link led to it. */
export function FormField<Name extends FormName>({ names, children }: Props<Name>): ReactElement {
  const { registerField, focusField } = useFormActions();
  const accent = useAccent();
  const isFocusField = names.some(name => name === focusField);
  return (
    <View ref={view => (view ? registerField(names, view) : undefined)} collapsable={false}>
      <FormSlice names={names}>
        {slice => (
          // If the view were flattened when its tint goes, the input would be remounted and lose focus.
          <View
            collapsable={false}
            style={
              (slice.isExtracted || isFocusField) && {
                backgroundColor: applyOpacity(accent.color, TINT_OPACITY),
              }
            }
          >
            {children(slice)}
          </View>
        )}
      </FormSlice>
    </View>
  );
}
