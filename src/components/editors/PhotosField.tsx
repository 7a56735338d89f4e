import type { ReactElement } from 'react';

import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PhotoStrip } from '../photos/PhotoStrip';

export function PhotosField(): ReactElement {
  const { setValues, setIsBusy } = useFormActions();
  return (
    <FormField names={['photos']}>
      {({ values }) => (
        <PhotoStrip
          photos={values.photos}
          onChange={photos => setValues({ photos })}
          onImportingChange={setIsBusy}
        />
      )}
    </FormField>
  );
}
