import { useNavigation } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { hideToast } from '@/design-system/Toast';

import { useEditor, useEditorStore } from './editor-context';

/** Only a saved meal can have unsaved changes: a draft stores each edit. */
export function EditorGuard(): ReactNode {
  const navigation = useNavigation();
  const initialForm = useEditorStore().getInitialState().form;
  const hasChanges = useEditor(({ meal, form }) => meal.status === 'saved' && form !== initialForm);
  const isFinished = useEditor((state) => state.submitStatus === 'success');

  // The Undo of a deleted item works only while the editor is open. The toast of Save stays.
  useEffect(() => {
    return isFinished ? undefined : navigation.addListener('beforeRemove', hideToast);
  }, [navigation, isFinished]);

  return <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} />;
}
