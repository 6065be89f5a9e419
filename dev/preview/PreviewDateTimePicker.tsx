import { toLocalDate } from '@miska/core/calendar/local-date';
import { FIELD_LABELS, formatFields } from '@test/fakes/date-time-picker.fake';
import { parseISO } from 'date-fns/parseISO';
import type { CSSProperties, ReactNode } from 'react';
import { Modal } from 'react-native';

import { lightColors } from '@/design-system/colors';
import type { DateTimePickerProps } from '@/services/date-time-picker/date-time-picker';

/** The browser's own date or time input in place of the phone's picker. */
export function PreviewDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, maximumDate } = props;
  const initialFields = formatFields(value);

  function submitValue(formData: FormData): void {
    const fields = { ...initialFields, [mode]: formData.get(mode) };
    props.onConfirm(parseISO(`${fields.date}T${fields.time}`));
  }

  return (
    <Modal transparent visible={props.isVisible} onRequestClose={props.onCancel}>
      <div style={styles.backdrop}>
        <form action={submitValue} style={styles.form}>
          <input
            required
            type={mode}
            name={mode}
            aria-label={FIELD_LABELS[mode]}
            defaultValue={initialFields[mode]}
            max={mode === 'date' && maximumDate ? toLocalDate(maximumDate) : undefined}
            style={styles.control}
          />
          <button type="submit" style={styles.control}>
            {props.confirmLabel}
          </button>
          <button type="button" onClick={props.onCancel} style={styles.control}>
            {props.cancelLabel}
          </button>
        </form>
      </div>
    </Modal>
  );
}

const styles = {
  backdrop: { display: 'grid', flex: 1, alignItems: 'end', background: lightColors.scrim },
  form: { display: 'grid', gap: 8, padding: 16, background: lightColors.card },
  control: { minHeight: 44, fontSize: 17 },
} satisfies Record<string, CSSProperties>;
