import { createSqlJsClient } from '@test/fakes/sql-js-client';
import { Asset } from 'expo-asset';
import type { Database } from 'sql.js';
// The package's default entry imports node:fs, which fails the dev entry's phone bundles.
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type {
  DatabaseFile,
  DatabaseStorage,
  SqliteClient,
} from '@/services/storage/database-storage';

import {
  type DatabaseLog,
  deleteDatabaseLog,
  type LoggedStatement,
  openDatabaseLog,
} from './database-log';

const READ_STATEMENT_PATTERN = /^\s*select\b/i;

function getLogName({ directory, name }: DatabaseFile): string {
  return `${directory}/${name}`;
}

async function restoreDatabase(log: DatabaseLog): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const [snapshot, ...batches] = await log.readEntries();
  const database = new sqlJs.Database(snapshot);
  for (const { sql, params } of batches.flat()) {
    database.run(sql, params);
  }
  // `export` resets every PRAGMA, so it runs only before the app gets the connection.
  await log.replaceWithSnapshot(database.export());
  return database;
}

async function openClient(logName: string): Promise<SqliteClient> {
  const log = await openDatabaseLog(logName);
  const database = await restoreDatabase(log);
  const pendingStatements: LoggedStatement[] = [];

  return createSqlJsClient(database, (sql, params) => {
    if (READ_STATEMENT_PATTERN.test(sql)) {
      return;
    }
    // Transactions are synchronous, so a batch never ends inside one.
    if (pendingStatements.length === 0) {
      queueMicrotask(() => log.appendBatch(pendingStatements.splice(0)));
    }
    pendingStatements.push({ sql, params });
  });
}

export function createPreviewDatabaseStorage(): DatabaseStorage {
  const clients = new Map<string, Promise<SqliteClient>>();

  return {
    openDatabase(file) {
      const logName = getLogName(file);
      const client = clients.get(logName) ?? openClient(logName);
      clients.set(logName, client);
      return client;
    },
    async deleteDatabase(file) {
      const logName = getLogName(file);
      clients.delete(logName);
      await deleteDatabaseLog(logName);
    },
  };
}
