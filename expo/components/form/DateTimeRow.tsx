import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system/ListRow';

import { DateTimeDialog } from './DateTimeDialog';

interface DateTimeRowProps {
  mode: 'date' | 'time';
  value: Date;
  valueText: string;
  onChange: (value: Date) => void;
}

/** A list row that opens the system's picker. It offers no future date. */
export function DateTimeRow({ mode, value, valueText, onChange }: DateTimeRowProps): ReactNode {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <ListRow
        title={t(`common.${mode}`)}
        value={valueText}
        onPress={() => setIsPickerVisible(true)}
      />
      <DateTimeDialog
        isVisible={isPickerVisible}
        mode={mode}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
