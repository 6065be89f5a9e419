import { and, eq, inArray } from 'drizzle-orm';

import { expireAttachments } from './attachments';
import type { Database, DatabaseChange, Resource } from './database';
import { coachMessages, drafts, records } from './schema';

const UNMOVABLE_TYPES = ['goal', 'waterEntry', 'measurement'] as const;
const ERASED_RESOURCES: Resource[] = [...UNMOVABLE_TYPES, 'meal', 'draft', 'coachMessage'];

/**
 * A meal leaves a tombstone, because it can move between profiles: the server or another phone may
 * hold an older version of it under a profile that still exists.
 */
export function eraseProfileContent(
  database: Database,
  profileId: string,
  origin: DatabaseChange['origin'],
): void {
  const { orm } = database;
  const isOfProfile = eq(records.profileId, profileId);
  const isProfileMeal = and(eq(records.type, 'meal'), isOfProfile);
  const isProfileDraft = eq(drafts.profileId, profileId);

  database.write({ resources: ERASED_RESOURCES, origin }, () => {
    expireAttachments(database, orm.select({ id: records.id }).from(records).where(isProfileMeal));
    expireAttachments(database, orm.select({ id: drafts.id }).from(drafts).where(isProfileDraft));
    orm
      .update(records)
      .set({ data: null, localDate: null, rejectionCode: null })
      .where(isProfileMeal)
      .run();
    orm
      .delete(records)
      .where(and(inArray(records.type, UNMOVABLE_TYPES), isOfProfile))
      .run();
    orm.delete(drafts).where(isProfileDraft).run();
    orm.delete(coachMessages).where(eq(coachMessages.profileId, profileId)).run();
  });
}
