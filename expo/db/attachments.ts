import type { Meal } from '@miska/core/meals/meal';
import { and, eq, gt, inArray, isNull, lte, notExists, or, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { toJsonList } from './json-list';
import { attachments } from './schema';

export type Attachment = typeof attachments.$inferSelect;

export function listAttachments(database: Database, mealIds: string[]): Attachment[] {
  return database.orm
    .select()
    .from(attachments)
    .where(and(inArray(attachments.mealId, toJsonList(mealIds)), isNull(attachments.expiresAtMs)))
    .all();
}

/** Also `true` for an expired attachment whose file is not deleted yet. */
export function isPathAttached(database: Database, path: string): boolean {
  const row = database.orm.select().from(attachments).where(eq(attachments.path, path)).get();
  return row !== undefined;
}

/** Detaches the meals' files and allows their deletion after at most `retentionMs`. */
export function expireAttachments(
  database: Database,
  mealIds: string[] | SQLWrapper,
  retentionMs = 0,
): void {
  const expiresAtMs = database.getNow().getTime() + retentionMs;
  const isKeptLonger = or(
    isNull(attachments.expiresAtMs),
    gt(attachments.expiresAtMs, expiresAtMs),
  );
  database.orm
    .update(attachments)
    .set({ expiresAtMs })
    .where(and(inArray(attachments.mealId, mealIds), isKeptLonger))
    .run();
}

/** Attaches again the meals' files that are still within their retention. */
export function restoreAttachments(database: Database, mealIds: SQLWrapper): void {
  const isRetained = gt(attachments.expiresAtMs, database.getNow().getTime());
  database.orm
    .update(attachments)
    .set({ expiresAtMs: null })
    .where(and(inArray(attachments.mealId, mealIds), isRetained))
    .run();
}

function attachFile(database: Database, attachment: Omit<Attachment, 'expiresAtMs'>): void {
  database.orm
    .insert(attachments)
    .values(attachment)
    .onConflictDoUpdate({
      target: [attachments.mealId, attachments.path],
      set: { expiresAtMs: null },
    })
    .run();
}

export function replaceAttachments(database: Database, meal: Meal): void {
  expireAttachments(database, [meal.id]);
  if (meal.photoUri) {
    attachFile(database, { mealId: meal.id, path: meal.photoUri, kind: 'photo' });
  }
  if (meal.recordingUri) {
    attachFile(database, { mealId: meal.id, path: meal.recordingUri, kind: 'recording' });
  }
}

/** Lists the files whose every attachment has expired. */
export function listExpiredPaths(database: Database): string[] {
  const nowMs = database.getNow().getTime();
  const other = alias(attachments, 'other');
  const unexpiredAttachments = database.orm
    .select()
    .from(other)
    .where(
      and(
        eq(other.path, attachments.path),
        or(isNull(other.expiresAtMs), gt(other.expiresAtMs, nowMs)),
      ),
    );
  const rows = database.orm
    .select({ path: attachments.path })
    .from(attachments)
    .where(and(lte(attachments.expiresAtMs, nowMs), notExists(unexpiredAttachments)))
    .all();
  return [...new Set(rows.map((row) => row.path))];
}

export function deleteAttachmentsByPath(database: Database, path: string): void {
  database.orm.delete(attachments).where(eq(attachments.path, path)).run();
}
