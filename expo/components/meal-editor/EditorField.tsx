import type { FieldValue } from '@miska/core/meals/item-form';
import type { FieldPath } from '@miska/core/meals/meal-validation';
import { type ReactNode, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField, type TextFieldProps } from '@/design-system/TextField';
import { useFormatter } from '@/providers/contexts';

import { useEditor } from './editor-context';

interface EditorFieldProps extends FieldPath, Omit<TextFieldProps, 'value'> {
  value: FieldValue;
}

/** A field that takes the focus on request. The screen scrolls a focused field into view. */
export function EditorField({ itemId, field, value, ...props }: EditorFieldProps): ReactNode {
  const { formatDecimal } = useFormatter();
  const inputRef = useRef<TextInput>(null);
  const ownFocusRequest = useEditor(({ focusRequest }) =>
    focusRequest?.field === field && focusRequest.itemId === itemId ? focusRequest : null,
  );

  useEffect(() => {
    if (ownFocusRequest) {
      inputRef.current?.focus();
    }
  }, [ownFocusRequest]);

  return (
    <TextField
      {...props}
      ref={inputRef}
      value={typeof value === 'number' ? formatDecimal(value) : value}
      autoFocus={ownFocusRequest !== null}
      inputMode={field === 'name' ? 'text' : 'decimal'}
      // Android also selects on the next layout, so with typed text a digit would be overwritten.
      selectTextOnFocus={typeof value === 'number'}
    />
  );
}
