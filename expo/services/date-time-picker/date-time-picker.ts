import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export type DateTimePickerComponent = ComponentType<DateTimePickerProps>;
