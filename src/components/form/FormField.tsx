import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAccent } from '../../hooks/useAccent';
import { useFormActions, type FormName } from './formContext';
import { FormSlice, type Slice } from './FormSlice';

interface Props<Name extends FormName> {
  names: readonly Name[];
  children: (slice: Slice<Name>) => ReactNode;
}

/** The row that edits `names`. The form scrolls to it, and tints it while the text import fills it. */
export function FormField<Name extends FormName>({ names, children }: Props<Name>): ReactElement {
  const { registerField } = useFormActions();
  const accent = useAccent();
  return (
    <View ref={view => (view ? registerField(names, view) : undefined)} collapsable={false}>
      <FormSlice names={names}>
        {slice => (
          <View style={slice.isExtracted && { backgroundColor: accent.fill }}>
            {children(slice)}
          </View>
        )}
      </FormSlice>
    </View>
  );
}
