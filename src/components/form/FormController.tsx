import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { FormValues } from '../../domain/forms/formValues';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { SubmitContext, type SubmitForm } from './formContext';
import { LeaveSheet } from './LeaveSheet';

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
  onErrors: (names: readonly string[]) => void;
  children: ReactNode;
}

/** Reports changes, submits the form, and asks before the screen is left with changes. */
export function FormController({
  unchangedValues,
  onChange,
  onDiscard,
  onKeepDraft,
  onErrors,
  children,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { values, isValid, isSubmitting, validateForm, submitForm } =
    useFormikContext<FormValues>();
  const { runAction } = useAsyncAction();
  const hasChanges = !isEqual(values, unchangedValues);
  const guard = useDiscardGuard(hasChanges);
  // An input that loses focus as the screen closes must not bring the draft back.
  const isFinishedRef = useRef(false);

  const reportChange = useEffectEvent(() => {
    if (isFinishedRef.current) return;
    // Errors first appear on Save, and then go as they are corrected.
    if (!isValid) validateForm(values);
    onChange?.(values, hasChanges);
  });
  useEffect(() => reportChange(), [values]);

  const submit: SubmitForm = onSaved =>
    runAction(async () => {
      Keyboard.dismiss();
      const errorPaths = Object.keys(await validateForm());
      if (errorPaths.length > 0) {
        onErrors(errorPaths.map(path => path.split('.')[0]));
        return;
      }
      await submitForm();
      isFinishedRef.current = true;
      guard.keepEditing();
      guard.allowLeaving();
      if (navigation.isFocused()) onSaved();
    });
  const discardAndLeave = () => {
    isFinishedRef.current = true;
    onDiscard?.(values);
    guard.discardChanges();
  };
  const keepDraftAndLeave = () =>
    runAction(async () => {
      await onKeepDraft?.(values);
      guard.discardChanges();
    });

  return (
    <SubmitContext value={submit}>
      {children}
      {guard.isAsking && !isSubmitting && (
        <LeaveSheet
          onDiscard={discardAndLeave}
          onKeepDraft={onKeepDraft && keepDraftAndLeave}
          onStay={guard.keepEditing}
        />
      )}
    </SubmitContext>
  );
}
