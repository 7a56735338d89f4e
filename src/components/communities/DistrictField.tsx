import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PickerRow } from '../form/PickerRow';
import { DistrictPicker } from '../pickers/DistrictPicker';

export function DistrictField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues, markTouched } = useFormActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    markTouched(['district']);
    setIsPickerOpen(true);
  };

  return (
    <FormField names={['district']}>
      {({ values, ...status }) => (
        <>
          <PickerRow
            label={t('fields.district')}
            {...status}
            value={values.district}
            onPress={openPicker}
            onClear={() => setValues({ district: '' })}
          />
          {isPickerOpen && (
            <DistrictPicker
              cityCode={getValues().cityCode}
              selectedDistrict={values.district}
              onSelect={district => setValues({ district })}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
