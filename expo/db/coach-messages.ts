import type { CoachResponse } from '@miska/core/contract/coach';
import { desc, eq } from 'drizzle-orm';

import type { Database, DatabaseChange } from './database';
import { hasProfile } from './record-queries';
import { coachMessages } from './schema';

const CHANGE: DatabaseChange = { resources: ['coachMessage'], origin: 'local' };

export type CoachMessage = typeof coachMessages.$inferSelect;

interface CoachExchange extends Pick<CoachResponse, 'reply' | 'isReferral'> {
  question: string;
}

/** Lists at most `limit` messages, newest first. */
export function listLatestCoachMessages(
  database: Database,
  profileId: string,
  limit: number,
): CoachMessage[] {
  return database.orm
    .select()
    .from(coachMessages)
    .where(eq(coachMessages.profileId, profileId))
    .orderBy(desc(coachMessages.sequence))
    .limit(limit)
    .all();
}

/** Stores nothing if the profile was deleted while the request was pending. */
export function saveCoachExchange(
  database: Database,
  profileId: string,
  { question, reply, isReferral }: CoachExchange,
): void {
  if (!hasProfile(database, profileId)) {
    return;
  }
  const at = database.getNow().toISOString();
  database.write(CHANGE, () => {
    database.orm
      .insert(coachMessages)
      .values([
        { id: database.createId(), profileId, at, role: 'user', text: question, isReferral: false },
        { id: database.createId(), profileId, at, role: 'coach', text: reply, isReferral },
      ])
      .run();
  });
}

export function clearCoachThread(database: Database, profileId: string): void {
  database.write(CHANGE, () => {
    database.orm.delete(coachMessages).where(eq(coachMessages.profileId, profileId)).run();
  });
}
