import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeCity } from '../../domain/forms/communityForm';
import { formatCityName } from '../../i18n/describeCommunity';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PickerRow } from '../form/PickerRow';
import { CityPicker } from '../pickers/CityPicker';

export function CityField(): ReactElement {
  const { t, i18n } = useTranslation();
  const { getValues, setValues } = useFormActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FormField names={['cityCode']}>
      {({ values: { cityCode }, ...status }) => (
        <>
          <PickerRow
            label={t('fields.city')}
            {...status}
            value={formatCityName(cityCode, i18n.language)}
            onPress={() => setIsPickerOpen(true)}
          />
          {isPickerOpen && (
            <CityPicker
              selectedCityCode={cityCode}
              onSelect={selection => setValues(changeCity(getValues(), selection))}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
