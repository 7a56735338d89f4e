import { useFormikContext } from 'formik';
import difference from 'lodash/difference';
import { useLayoutEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';

import type { FormValues } from '../../domain/forms/formValues';
import { FormContext, type FormActions } from './formContext';

interface Props extends Pick<FormActions, 'registerField' | 'focusField'> {
  children: ReactNode;
}

export function FormActionsProvider({ registerField, focusField, children }: Props): ReactElement {
  const { values, setFieldValue, setStatus } = useFormikContext<FormValues>();
  const valuesRef = useRef(values);
  useLayoutEffect(() => {
    valuesRef.current = values;
  }, [values]);

  const actions = useMemo<FormActions>(() => {
    const markTouched: FormActions['markTouched'] = names => {
      const { extractedFields } = valuesRef.current;
      const untouchedFields = difference(extractedFields, names);
      if (untouchedFields.length < extractedFields.length) {
        setFieldValue('extractedFields', untouchedFields);
      }
    };
    const setValues: FormActions['setValues'] = changes => {
      Object.entries(changes).forEach(([name, value]) => setFieldValue(name, value));
      markTouched(Object.keys(changes));
    };
    return {
      getValues: () => valuesRef.current,
      setValues,
      markTouched,
      setIsBusy: isBusy => setStatus({ isBusy }),
      registerField,
      focusField,
    };
  }, [focusField, registerField, setFieldValue, setStatus]);

  return <FormContext value={actions}>{children}</FormContext>;
}
