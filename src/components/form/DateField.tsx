import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FieldName } from '../../domain/forms/formFields';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import { useFormActions } from './formContext';
import { FormField } from './FormField';
import { PickerRow } from './PickerRow';

interface Props {
  name: FieldName;
  label: string;
}

export function DateField({ name, label }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice().views;
  const { setValues } = useFormActions();
  const [startDate, setStartDate] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = (text: string) => {
    setStartDate(text ? parseISO(text) : new Date());
    setIsPickerOpen(true);
  };
  const confirmDate = (date: Date) => {
    setIsPickerOpen(false);
    setValues({ [name]: format(date, 'yyyy-MM-dd') });
  };

  return (
    <>
      <FormField names={[name]}>
        {({ values, ...status }) => (
          <PickerRow
            label={label}
            {...status}
            value={values[name] && formatDate(values[name])}
            onPress={() => openPicker(values[name])}
            onClear={() => setValues({ [name]: '' })}
          />
        )}
      </FormField>
      <DatePicker
        isVisible={isPickerOpen}
        date={startDate}
        languageTag={i18n.language}
        confirmLabel={t('common.confirm')}
        cancelLabel={t('common.cancel')}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  );
}
