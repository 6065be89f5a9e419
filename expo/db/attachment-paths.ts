import { eq } from 'drizzle-orm';

import type { Database } from './database';
import { attachments } from './schema';

/** Also `true` for an expired attachment whose file is not deleted yet. */
export function isPathAttached(database: Database, path: string): boolean {
  const row = database.orm.select().from(attachments).where(eq(attachments.path, path)).get();
  return row !== undefined;
}
