import { useFormikContext } from 'formik';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../ui/Button';
import { useFormActions } from './formContext';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  onSaved: () => void;
}

export function SubmitButton({ onSaved, ...buttonProps }: Props): ReactElement {
  const { submit } = useFormActions();
  const { isSubmitting } = useFormikContext();
  return (
    <Button
      {...buttonProps}
      isDisabled={buttonProps.isDisabled || isSubmitting}
      onPress={() => submit(onSaved)}
    />
  );
}
