import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { COLOUR_FAMILIES } from '../../../common/catalogs/colours';
import { useAppSelector } from '../../hooks/storeHooks';
import { selectPreferences } from '../../store/ranking/rankingSelectors';
import { PickerRow } from '../form/PickerRow';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { useSavePreferences } from '../../hooks/scoring/useSavePreferences';

export function PreferredColoursRow(): ReactElement {
  const { t } = useTranslation();
  const saveChoice = useSavePreferences();
  const { preferredColours } = useAppSelector(selectPreferences);
  // Null while the sheet is closed.
  const [selection, setSelection] = useState<string[] | null>(null);
  const label = t('scoring.preferences.colours');
  const options = COLOUR_FAMILIES.map(family => ({
    value: family as string,
    label: t(`editor.colours.${family}`),
  }));
  const preferredLabels = options
    .filter(({ value }) => preferredColours.includes(value))
    .map(option => option.label);

  const saveAndClose = () => {
    saveChoice({ preferredColours: selection });
    setSelection(null);
  };

  return (
    <>
      <PickerRow
        label={label}
        value={preferredLabels.join(t('scoring.preferences.separator'))}
        placeholder={t('scoring.preferences.none')}
        onPress={() => setSelection(preferredColours)}
      />
      {selection && (
        <BottomSheet isVisible title={label} onClose={saveAndClose}>
          <ChipGroup
            label={label}
            options={options}
            selection={selection}
            onSelect={family => setSelection(xor(selection, [family]))}
          />
          <Button label={t('common.done')} onPress={saveAndClose} />
        </BottomSheet>
      )}
    </>
  );
}
