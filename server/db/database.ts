import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';

import { isConnectionError } from './connection-error';

export const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 15_000;

export type Database = NodePgDatabase & { $client: Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/**
 * An `error` event with no listener ends the process. There is nothing else to do: a running query
 * rejects with the same error, and the pool replaces the connection.
 */
export function ignoreErrorEvent(): void {}

export function openDatabase(databaseUrl: string): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Enforced by the client, for a network that drops packets silently.
    query_timeout: STATEMENT_TIMEOUT_MS + 1000,
    // Releases the row locks of an instance that disappeared without closing its connections.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  pool.on('error', ignoreErrorEvent);
  pool.on('connect', (client) => client.on('error', ignoreErrorEvent));
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Replaces `database.transaction`, which never releases its connection if `BEGIN` fails. */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  let isConnectionBroken = false;
  try {
    return await drizzle(client).transaction(callback);
  } catch (error) {
    isConnectionBroken = isConnectionError(error);
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}
