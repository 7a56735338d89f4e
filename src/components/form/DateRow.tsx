import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '../../../common/records/types';
import { useDevice } from '../../hooks/useDevice';
import { useFormatters } from '../../hooks/useFormatters';
import type { FieldStatus } from './FieldLabel';
import { PickerRow } from './PickerRow';

interface Props extends FieldStatus {
  /** Empty for no date. */
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  onClear?: () => void;
}

/** A date that is chosen with the system's picker. */
export function DateRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatDate } = useFormatters();
  const { DatePicker } = useDevice().views;
  const [startDate, setStartDate] = useState(() => new Date());
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const openPicker = () => {
    setStartDate(value ? parseISO(value) : new Date());
    setIsPickerOpen(true);
  };
  const confirmDate = (date: Date) => {
    setIsPickerOpen(false);
    onChange(format(date, 'yyyy-MM-dd'));
  };

  return (
    <>
      <PickerRow {...rowProps} value={value && formatDate(value)} onPress={openPicker} />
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
