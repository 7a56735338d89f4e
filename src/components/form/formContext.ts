import { createContext, useContext } from 'react';
import type { View } from 'react-native';

import type { FormValues } from '../../domain/forms/formValues';

export type FormName = keyof FormValues;

/** Error messages by field name, or by a path such as `extraCosts.0.label`. */
export type FormErrors = Partial<Record<string, string>>;

/** None of these changes identity, so a component that only acts on the form never re-renders for it. */
export interface FormActions {
  getValues: () => FormValues;
  /** Changes fields, and removes their mark of the text import. */
  setValues: (changes: Partial<FormValues>) => void;
  markTouched: (names: readonly string[]) => void;
  /** Holds back Save while a value, such as a picked photo, is still being prepared. */
  setIsBusy: (isBusy: boolean) => void;
  /** Makes `view` the target for scrolling to any of `names`. Returns the function that undoes it. */
  registerField: (names: readonly string[], view: View) => () => void;
  /** The field that the screen was opened for. */
  focusField?: string;
}

/** Validates and saves, then calls `onSaved`. The form stays as it is if either step fails. */
export type SubmitForm = (onSaved: () => void) => void;

export const SubmitContext = createContext<SubmitForm | null>(null);

export const FormContext = createContext<FormActions | null>(null);

export function useFormActions(): FormActions {
  const actions = useContext(FormContext);
  if (!actions) throw new Error('useFormActions requires a FormScreen above it');
  return actions;
}
