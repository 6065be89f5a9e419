import { userInfo } from 'node:os';

import { connectClient } from '@miska/server/db/connect-client';
import { DatabaseError, escapeIdentifier } from 'pg';

const UNKNOWN_DATABASE_SQLSTATE = '3D000';

/** Returns `DATABASE_URL`, or by default `miska_dev` on the local PostgreSQL as the OS user. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) {
    return process.env.DATABASE_URL;
  }
  // pg's default user is $USER, which a container can leave unset.
  return `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/miska_dev`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function isUnknownDatabaseError(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof DatabaseError && cause.code === UNKNOWN_DATABASE_SQLSTATE;
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
  } catch (error) {
    if (!isUnknownDatabaseError(error)) {
      throw error;
    }
    const databaseName = decodeURI(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}
