import { isPathAttached } from '@/db/attachments';

import type { Session } from './open-session';

/** Deletes an imported file that no meal refers to, because the write of its draft failed. */
export async function deleteUnattachedFile(
  { database, services }: Session,
  path: string,
): Promise<void> {
  if (!isPathAttached(database, path)) {
    await services.fileStorage.deleteFile(path);
  }
}
