import type { ReactElement, ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import type { FieldName } from '../../domain/forms/formFields';
import { InputRow } from '../ui/InputRow';
import { ExtractedMark } from './ExtractedMark';
import { useFormActions } from './formContext';
import { FormField } from './FormField';

interface Props extends Pick<TextInputProps, 'inputMode' | 'multiline' | 'placeholder'> {
  name: FieldName;
  label: string;
  /** Shown below the input, given its text. */
  renderSuggestions?: (text: string) => ReactNode;
}

export function TextField({ name, renderSuggestions, ...inputProps }: Props): ReactElement {
  const { setValues, markTouched } = useFormActions();
  const isProse = inputProps.multiline === true;
  return (
    <FormField names={[name]}>
      {({ values, error, isExtracted }) => (
        <>
          <InputRow
            {...inputProps}
            labelAccessory={isExtracted && <ExtractedMark />}
            value={values[name]}
            error={error}
            autoCorrect={isProse}
            autoCapitalize={inputProps.inputMode ? 'none' : 'sentences'}
            onChangeText={text => setValues({ [name]: text })}
            onFocus={() => markTouched([name])}
          />
          {renderSuggestions?.(values[name])}
        </>
      )}
    </FormField>
  );
}
