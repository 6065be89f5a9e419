import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker';

export const FIELD_LABELS = { date: 'Picked date', time: 'Picked time' };

export function formatFields(value: Date): { date: string; time: string } {
  return { date: format(value, 'yyyy-MM-dd'), time: format(value, 'HH:mm') };
}

function PickerForm(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumDate } = props;
  const [fields, setFields] = useState(formatFields(value));
  const typedValue = parseISO(`${fields.date}T${fields.time}`);

  return (
    <View>
      <TextInput
        accessibilityLabel={FIELD_LABELS[mode]}
        value={fields[mode]}
        onChangeText={(text) => setFields({ ...fields, [mode]: text })}
      />
      <Button title={props.cancelLabel} onPress={props.onCancel} />
      <Button
        title={props.confirmLabel}
        disabled={!isValid(typedValue)}
        onPress={() => props.onConfirm(min([typedValue, maximumDate ?? typedValue]))}
      />
    </View>
  );
}

/** Type `2026-03-01` into "Picked date" or `08:30` into "Picked time", then press `confirmLabel`. */
export function FakeDateTimePicker(props: DateTimePickerProps): ReactNode {
  return props.isVisible ? <PickerForm {...props} /> : null;
}
