import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LAYOUT_FIELDS } from '../../domain/forms/formFields';
import { parseFields } from '../../domain/validation/formSchema';
import { useFormatters } from '../../hooks/useFormatters';
import { CountPicker } from '../form/CountPicker';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { PickerRow } from '../form/PickerRow';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

const FIRST_COUNTS = { layoutRooms: 1, layoutHalls: 0, layoutBathrooms: 0 };

export function LayoutField(): ReactElement {
  const { t } = useTranslation();
  const { formatLayout } = useFormatters();
  const { setValues, markTouched } = useFormActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    markTouched(LAYOUT_FIELDS);
    setIsSheetOpen(true);
  };
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <FormField names={LAYOUT_FIELDS}>
      {({ values, ...status }) => {
        const layout = parseFields({ ...values, priceScale: 1 }, LAYOUT_FIELDS);
        return (
          <>
            <PickerRow
              label={t('fields.layout')}
              {...status}
              value={formatLayout(layout)}
              onPress={openSheet}
            />
            {isSheetOpen && (
              <BottomSheet isVisible title={t('fields.layout')} onClose={closeSheet}>
                {LAYOUT_FIELDS.map(name => (
                  <CountPicker
                    key={name}
                    label={t(`fields.${name}`)}
                    firstCount={FIRST_COUNTS[name]}
                    count={layout[name] ?? null}
                    onChange={count => setValues({ [name]: String(count ?? '') })}
                  />
                ))}
                <Button label={t('common.done')} onPress={closeSheet} />
              </BottomSheet>
            )}
          </>
        );
      }}
    </FormField>
  );
}
