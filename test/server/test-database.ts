import { randomBytes } from 'node:crypto';

import {
  getDevDatabaseUrl,
  replaceDatabaseName,
  runAdminStatement,
} from '@dev/server/local-database';

interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `miska_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), name);
  await runAdminStatement(url, `CREATE DATABASE ${name}`);
  return { name, url, drop: () => runAdminStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}
