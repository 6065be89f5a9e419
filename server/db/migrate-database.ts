import { fileURLToPath } from 'node:url';

import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { connectClient } from './connect-client';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url).href);

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // drizzle takes no lock, so instances that start together would apply a migration twice.
    // The lock is released when the connection closes.
    await client.query("SELECT pg_advisory_lock(hashtext('miska_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
