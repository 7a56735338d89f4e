import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SeriesOption } from '../../domain/forms/seriesOptions';
import { getCarTitle } from '../../domain/listings/derivedValues';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PickerRow } from '../form/PickerRow';
import { SeriesPicker } from '../pickers/SeriesPicker';

const NAMES = ['brand', 'series'] as const;

export function SeriesField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues, markTouched } = useFormActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    markTouched(NAMES);
    setIsPickerOpen(true);
  };
  const selectSeries = ({ brand, name, bodyType, powerTypes }: SeriesOption) => {
    const current = getValues();
    if (brand === current.brand && name === current.series) return;
    setValues({ brand, series: name, bodyType: bodyType ?? '', powerType: powerTypes[0] ?? '' });
  };

  return (
    <FormField names={NAMES}>
      {({ values, ...status }) => (
        <>
          <PickerRow
            label={t('editor.brandAndSeries')}
            {...status}
            value={values.series ? getCarTitle(values) : values.brand}
            placeholder={t('editor.required')}
            onPress={openPicker}
          />
          {isPickerOpen && (
            <SeriesPicker
              selection={values}
              onSelect={selectSeries}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
