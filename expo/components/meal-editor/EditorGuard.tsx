import type { ReactNode } from 'react';

import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';

import { useEditor, useEditorStore } from './editor-context';

/** Only a saved meal can have unsaved changes: a draft stores each edit. */
export function EditorGuard(): ReactNode {
  const initialForm = useEditorStore().getInitialState().form;
  const hasChanges = useEditor(({ meal, form }) => meal.status === 'saved' && form !== initialForm);
  const isFinished = useEditor((state) => state.submitStatus === 'success');
  return <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} />;
}
