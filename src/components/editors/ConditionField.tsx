import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeCondition } from '../../domain/forms/carForm';
import { ControlRow } from '../form/ControlRow';
import { useFormActions } from '../form/formContext';
import { FormField } from '../form/FormField';
import { ChipGroup } from '../ui/ChipGroup';

export function ConditionField(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValues } = useFormActions();
  const options = [
    { value: false, label: t('editor.newCar') },
    { value: true, label: t('editor.usedCar') },
  ];
  return (
    <FormField names={['isUsed']}>
      {({ values, ...status }) => {
        const selection = values.isUsed === 'true';
        return (
          <ControlRow label={t('editor.condition')} {...status}>
            <ChipGroup
              label={t('editor.condition')}
              options={options}
              selection={selection}
              onSelect={isUsed =>
                isUsed !== selection && setValues(changeCondition(getValues(), isUsed))
              }
            />
          </ControlRow>
        );
      }}
    </FormField>
  );
}
