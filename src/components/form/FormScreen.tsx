import { Formik } from 'formik';
import mapValues from 'lodash/mapValues';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Mode } from '../../../common/records/enums';
import type { FieldName } from '../../domain/forms/formFields';
import type { FormValues } from '../../domain/forms/formValues';
import { validateForm } from '../../domain/validation/formSchema';
import { ModeContext } from '../../hooks/useAccent';
import { useFieldScrolling } from '../../hooks/forms/useFieldScrolling';
import { getFormIssueMessage } from '../../i18n/errorMessages';
import { Screen } from '../ui/Screen';
import { FormActionsProvider } from './FormActionsProvider';
import type { FormErrors } from './formContext';
import { FormController, type FormLifecycle } from './FormController';

export interface FormScreenProps {
  mode: Mode;
  title: string;
  /** The fields to validate on Save. */
  getFieldNames: (values: FormValues) => readonly FieldName[];
  /** The field to scroll to when the screen opens. */
  focusField?: string;
  footer: ReactNode;
  children: ReactNode;
}

interface Props extends FormScreenProps, FormLifecycle {
  startValues: FormValues;
  /** Finds the errors that depend on more than the form. */
  getOtherErrors?: (values: FormValues) => FormErrors;
  onSave: (values: FormValues) => Promise<void>;
}

/** A screen with one Formik form. Its fields and footer reach the form through `useFormActions`. */
export function FormScreen({
  mode,
  title,
  getFieldNames,
  focusField,
  footer,
  children,
  startValues,
  getOtherErrors,
  onSave,
  ...lifecycle
}: Props): ReactElement {
  const { t } = useTranslation();
  const { scrollRef, contentRef, registerField, scrollToFirst } = useFieldScrolling();
  const pendingFocusField = useRef(focusField);

  const scrollToFocusField = () => {
    if (pendingFocusField.current) scrollToFirst([pendingFocusField.current]);
    pendingFocusField.current = undefined;
  };
  const getErrors = (values: FormValues) => ({
    ...getOtherErrors?.(values),
    ...mapValues(validateForm(values, getFieldNames(values)), issue =>
      getFormIssueMessage(issue, t),
    ),
  });

  return (
    <ModeContext value={mode}>
      <Formik
        initialValues={startValues}
        validate={getErrors}
        validateOnChange={false}
        validateOnBlur={false}
        onSubmit={onSave}
      >
        <FormActionsProvider registerField={registerField} focusField={focusField}>
          <FormController onErrors={scrollToFirst} {...lifecycle}>
            <Screen
              mode={mode}
              title={title}
              exitKind="close"
              backdrop="form"
              scrollRef={scrollRef}
              footer={footer}
            >
              <View ref={contentRef} onLayout={scrollToFocusField} style={styles.content}>
                {children}
              </View>
            </Screen>
          </FormController>
        </FormActionsProvider>
      </Formik>
    </ModeContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
});
