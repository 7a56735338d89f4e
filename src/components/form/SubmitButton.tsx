import { useFormikContext } from 'formik';
import { useContext, type ComponentProps, type ReactElement } from 'react';

import { Button } from '../ui/Button';
import { SubmitContext } from './formContext';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onSaved: () => void;
}

export function SubmitButton({ onSaved, ...buttonProps }: Props): ReactElement {
  const submit = useContext(SubmitContext);
  const { isSubmitting, status } = useFormikContext();
  return (
    <Button
      {...buttonProps}
      isDisabled={buttonProps.isDisabled || isSubmitting}
      isLoading={status?.isBusy}
      onPress={() => submit?.(onSaved)}
    />
  );
}
