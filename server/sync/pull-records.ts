import { and, eq, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { accounts } from '../db/schema';
import { ApiError } from '../http/api-error';

/** A phone parses a page's JSON in one synchronous call, so a page must stay small. */
const MAX_PAGE_RECORD_COUNT = 1000;

/** pg returns a bigint as a string. The last two columns are `null` on an empty page. */
type PageRow = {
  epoch: string;
  accountRevision: string;
  lastRevision: string | null;
  joinedBodies: string | null;
};

/**
 * One statement reads the account and its records, so both come from the same snapshot. A page is a
 * range of revisions: with only a LIMIT, stale statistics make PostgreSQL sort every remaining row.
 */
async function readPage(database: Database, accountId: string, cursor: number): Promise<PageRow> {
  const isAfterCursor = sql`account_id = ${accountId} AND revision > ${cursor}`;
  const firstRevision = sql`SELECT min(revision) FROM records WHERE ${isAfterCursor}`;
  const { rows } = await database.execute<PageRow>(sql`
    SELECT sync_epoch AS "epoch", sync_revision AS "accountRevision", page.*
    FROM accounts, (
      SELECT max(revision) AS "lastRevision", string_agg(body::text, ',') AS "joinedBodies"
      FROM (
        SELECT revision, body FROM records
        WHERE ${isAfterCursor} AND revision < (${firstRevision}) + ${MAX_PAGE_RECORD_COUNT}
        ORDER BY revision
      ) AS page_records
    ) AS page
    WHERE accounts.id = ${accountId}
  `);
  const [page] = rows;
  if (!page) {
    throw new ApiError('account_deleted');
  }
  return page;
}

/** Does nothing if a parallel request has already replaced `epoch`. */
async function replaceEpoch(database: Database, accountId: string, epoch: string): Promise<void> {
  await database
    .update(accounts)
    .set({ syncEpoch: sql`gen_random_uuid()` })
    .where(and(eq(accounts.id, accountId), eq(accounts.syncEpoch, epoch)));
}

/**
 * Returns a `PullResponse` as JSON text. The records were validated when they were pushed, and
 * parsing them again would cost more than the rest of the pull.
 */
export async function pullRecordsAsJson(
  database: Database,
  accountId: string,
  cursor: number,
): Promise<string> {
  const page = await readPage(database, accountId, cursor);
  const accountRevision = Number(page.accountRevision);
  if (cursor > accountRevision) {
    // The phone has seen revisions that the server lost, so a backup was restored.
    await replaceEpoch(database, accountId, page.epoch);
    return pullRecordsAsJson(database, accountId, 0);
  }
  const nextCursor = Number(page.lastRevision ?? accountRevision);
  // An upper bound, since a replaced version leaves its revision unused. Counting the remaining
  // rows for each page would make a whole pull quadratic.
  const remainingCount = accountRevision - nextCursor;
  return (
    `{"epoch":"${page.epoch}","cursor":${nextCursor},"remainingCount":${remainingCount},` +
    `"records":[${page.joinedBodies ?? ''}]}`
  );
}
