import { useFormikContext } from 'formik';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { memo, type ReactElement, type ReactNode } from 'react';

import type { FormValues } from '../../domain/forms/formValues';
import type { FormErrors, FormName } from './formContext';

export interface Slice<Name extends FormName> {
  values: Pick<FormValues, Name>;
  errors: FormErrors;
  /** The first of `errors`. */
  error: string | undefined;
  isExtracted: boolean;
}

interface Props<Name extends FormName> {
  names: readonly Name[];
  children: (slice: Slice<Name>) => ReactNode;
}

interface ContentProps {
  slice: Slice<FormName>;
  render: (slice: Slice<FormName>) => ReactNode;
}

const SliceContent = memo(({ slice, render }: ContentProps) => render(slice), isEqual);

/**
 * Renders its children again only when one of `names` changes. Formik's context changes with every
 * keystroke, and its FastField watches a single name.
 */
export function FormSlice<Name extends FormName>({ names, children }: Props<Name>): ReactElement {
  const form = useFormikContext<FormValues>();
  const errors = pickBy(form.errors as FormErrors, (_message, path) =>
    names.includes(path.split('.')[0] as Name),
  );
  const slice = {
    values: pick(form.values, names) as FormValues,
    errors,
    error: Object.values(errors)[0],
    isExtracted: names.some(name => form.values.extractedFields.includes(name)),
  };
  return <SliceContent slice={slice} render={children} />;
}
