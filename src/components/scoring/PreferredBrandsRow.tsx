import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { PickerRow } from '../form/PickerRow';
import { BrandPicker } from '../pickers/BrandPicker';
import { useSavePreferences } from '../../hooks/scoring/useSavePreferences';

export function PreferredBrandsRow(): ReactElement {
  const { t } = useTranslation();
  const saveChoice = useSavePreferences();
  const { preferredBrands } = useAppSelector(selectPreferences);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerRow
        label={t('scoring.preferences.brands')}
        value={preferredBrands.join(t('scoring.preferences.separator'))}
        placeholder={t('scoring.preferences.none')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BrandPicker
          selectedBrands={preferredBrands}
          onConfirm={brands => saveChoice({ preferredBrands: brands })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
