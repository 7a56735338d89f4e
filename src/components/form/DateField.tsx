import type { ReactElement } from 'react';

import type { FieldName } from '../../domain/forms/formFields';
import { DateRow } from './DateRow';
import { useFormActions } from './formContext';
import { FormField } from './FormField';

interface Props {
  name: FieldName;
  label: string;
}

export function DateField({ name, label }: Props): ReactElement {
  const { setValues } = useFormActions();
  return (
    <FormField names={[name]}>
      {({ values, error, isExtracted }) => (
        <DateRow
          label={label}
          error={error}
          isExtracted={isExtracted}
          value={values[name]}
          onChange={date => setValues({ [name]: date })}
          onClear={() => setValues({ [name]: '' })}
        />
      )}
    </FormField>
  );
}
