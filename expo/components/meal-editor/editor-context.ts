import { useStore } from 'zustand';

import { createRequiredContext } from '@/providers/create-required-context';

import type { EditorState, EditorStore } from './editor-store';

export const [EditorContext, useEditorStore] = createRequiredContext<EditorStore>('EditorContext');

/** Re-renders only when the selected value changes, which keeps a keystroke inside its row. */
export function useEditor<Value>(select: (state: EditorState) => Value): Value {
  return useStore(useEditorStore(), select);
}
