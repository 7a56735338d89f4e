import { useFormikContext } from 'formik';
import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard } from 'react-native';

import type { FormValues } from '../../domain/forms/formValues';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { FormContext, type FormActions } from './formContext';
import { LeaveGuard } from './LeaveGuard';

export interface FormLifecycle {
  /** The form has changes while its values differ from these. */
  unchangedValues: FormValues;
  onChange?: (values: FormValues, hasChanges: boolean) => void;
  /** Called before the user leaves and gives up the changes. */
  onDiscard?: (values: FormValues) => void;
  /** Offers to leave with a draft. It must reject if the draft was not stored. */
  onKeepDraft?: (values: FormValues) => Promise<void>;
}

interface Props extends FormLifecycle {
  registerField: FormActions['registerField'];
  scrollToFirst: (names: readonly string[]) => void;
  children: ReactNode;
}

/** Provides the form's actions, and asks before the screen is left with changes. */
export function FormController({
  unchangedValues,
  onChange,
  onDiscard,
  onKeepDraft,
  registerField,
  scrollToFirst,
  children,
}: Props): ReactElement {
  const { values, isValid, setFieldValue, validateForm, submitForm } =
    useFormikContext<FormValues>();
  const { runAction } = useAsyncAction();
  const valuesRef = useRef(values);
  const isFinishedRef = useRef(false);
  const hasChanges = !isEqual(values, unchangedValues);

  useLayoutEffect(() => {
    valuesRef.current = values;
  }, [values]);

  const handleChange = useEffectEvent(() => {
    if (isFinishedRef.current) return;
    // Errors first appear on Save, and then go as they are corrected.
    if (!isValid) validateForm(values);
    onChange?.(values, hasChanges);
  });
  useEffect(() => handleChange(), [values]);

  const actions = useMemo<FormActions>(() => {
    const markTouched: FormActions['markTouched'] = names => {
      const { extractedFields } = valuesRef.current;
      const untouchedFields = difference(extractedFields, names);
      if (untouchedFields.length < extractedFields.length)
        setFieldValue('extractedFields', untouchedFields);
    };
    return {
      registerField,
      markTouched,
      getValues: () => valuesRef.current,
      setValues: changes => {
        Object.entries(changes).forEach(([name, value]) => setFieldValue(name, value));
        markTouched(Object.keys(changes));
      },
      submit: onSaved =>
        runAction(async () => {
          Keyboard.dismiss();
          const errorPaths = Object.keys(await validateForm());
          if (errorPaths.length > 0)
            return scrollToFirst(errorPaths.map(path => path.split('.')[0]));
          await submitForm();
          isFinishedRef.current = true;
          onSaved();
        }),
    };
  }, [registerField, runAction, scrollToFirst, setFieldValue, submitForm, validateForm]);

  const discardChanges = () => {
    isFinishedRef.current = true;
    onDiscard?.(values);
  };

  return (
    <FormContext value={actions}>
      {children}
      <LeaveGuard
        hasChanges={hasChanges}
        isFinishedRef={isFinishedRef}
        onDiscard={discardChanges}
        onKeepDraft={onKeepDraft && (() => onKeepDraft(values))}
      />
    </FormContext>
  );
}
