import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter, useRuntime } from '@/providers/contexts';

interface DateTimeDialogProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  onClose: () => void;
}

/** The system's picker in the app's language. It offers no future date. */
export function DateTimeDialog({
  isVisible,
  mode,
  value,
  onChange,
  onClose,
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { localeTag } = useFormatter();
  const { DateTimePicker } = useRuntime().services;
  return (
    <DateTimePicker
      isVisible={isVisible}
      mode={mode}
      value={value}
      maximumDate={mode === 'date' ? new Date() : undefined}
      locale={localeTag}
      confirmLabel={t('common.done')}
      cancelLabel={t('common.cancel')}
      onConfirm={(pickedValue) => {
        onClose();
        onChange(pickedValue);
      }}
      onCancel={onClose}
    />
  );
}
