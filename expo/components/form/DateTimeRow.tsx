import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system/ListRow';
import { useFormatter, useRuntime } from '@/providers/contexts';

interface DateTimeRowProps {
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
}

/** A list row that opens the system's picker. It offers no future date. */
export function DateTimeRow({ mode, value, valueText, onChange }: DateTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { localeTag } = useFormatter();
  const { DateTimePicker } = useRuntime().services;
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <ListRow
        title={t(`common.${mode}`)}
        value={valueText}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        maximumDate={mode === 'date' ? new Date() : undefined}
        locale={localeTag}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onConfirm={(pickedValue) => {
          setIsPickerVisible(false);
          onChange(pickedValue);
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
