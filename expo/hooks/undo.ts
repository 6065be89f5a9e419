import { useTranslation } from 'react-i18next';

import type { Database } from '@/db/database';
import { showToast } from '@/design-system/Toast';

import { useDatabaseMutation } from './database';

type Write = (database: Database) => void;

/** Returns a function that shows `text` in a toast whose Undo button runs `undo`. */
export function useUndoToast(): (text: string, undo: Write) => void {
  const { t } = useTranslation();
  const { mutate: runUndo } = useDatabaseMutation((database, undo: Write) => undo(database));
  return (text, undo) =>
    showToast({ text, action: { label: t('common.undo'), onPress: () => runUndo(undo) } });
}
