import type { ReactElement } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DatePickerProps } from '../../types';

export function NativeDatePicker({
  isVisible,
  date,
  languageTag,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="date"
      isVisible={isVisible}
      date={date}
      locale={languageTag}
      isDarkModeEnabled
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
