import { deleteAttachmentsByPath, listExpiredPaths } from '@/db/attachments';

import type { Session } from './open-session';

/** Deletes the photos and recordings that no meal uses. A row goes last, so a failure is retried. */
export async function deleteExpiredFiles({ database, services }: Session): Promise<void> {
  for (const path of listExpiredPaths(database)) {
    await services.fileStorage.deleteFile(path);
    deleteAttachmentsByPath(database, path);
  }
}
