import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nameNewCommunity, pickSavedCommunity } from '../../domain/forms/communityForm';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PickerRow } from '../form/PickerRow';
import { CommunityPicker } from '../pickers/CommunityPicker';

export function CommunityField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues, markTouched } = useFormActions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    markTouched(['name']);
    setIsPickerOpen(true);
  };

  return (
    <FormField names={['name', 'linkedCommunity']}>
      {({ values: { name, linkedCommunity }, ...status }) => (
        <>
          <PickerRow
            label={t('fields.community')}
            {...status}
            value={name}
            placeholder={t('editor.required')}
            onPress={openPicker}
          />
          {isPickerOpen && (
            <CommunityPicker
              initialQuery={linkedCommunity ? '' : name}
              selectedId={linkedCommunity?.id}
              onSelect={community => setValues(pickSavedCommunity(getValues(), community))}
              onCreate={newName => setValues(nameNewCommunity(getValues(), newName))}
              onClose={() => setIsPickerOpen(false)}
            />
          )}
        </>
      )}
    </FormField>
  );
}
