import type { ReactNode } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from './date-time-picker';

export function DeviceDateTimePicker({
  value,
  confirmLabel,
  cancelLabel,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  return (
    <DateTimePickerModal
      {...pickerProps}
      date={value}
      confirmTextIOS={confirmLabel}
      cancelTextIOS={cancelLabel}
      positiveButton={{ label: confirmLabel }}
      negativeButton={{ label: cancelLabel }}
    />
  );
}
