import { readFileSync } from 'node:fs';
import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type {
  DatabaseFile,
  DatabaseStorage,
  SqliteClient,
} from '@/services/storage/database-storage';

import { createSqlJsClient } from './sql-js-client';

export interface FakeDatabaseStorage extends DatabaseStorage {
  listFiles(): DatabaseFile[];
  /** Makes SQLite reject every write to the databases that exist. Reads still work. */
  setWritesFailing(isFailing: boolean): void;
}

interface Connection {
  file: DatabaseFile;
  database: Database;
  client: SqliteClient;
}

/** Compiles synchronously, so a database also opens while Jest's fake timers are on. */
function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({
    instantiateWasm(imports, onInstantiated) {
      const binary = readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm'));
      const instance = new WebAssembly.Instance(new WebAssembly.Module(binary), imports);
      onInstantiated(instance);
      return instance.exports;
    },
  });
}

function getFilePath({ directory, name }: DatabaseFile): string {
  return `${directory}/${name}`;
}

export function createFakeDatabaseStorage(): FakeDatabaseStorage {
  const connections = new Map<string, Connection>();

  return {
    async openDatabase(file) {
      const sqlJs = await loadSqlJs();
      let connection = connections.get(getFilePath(file));
      if (!connection) {
        const database = new sqlJs.Database();
        connection = { file, database, client: createSqlJsClient(database) };
        connections.set(getFilePath(file), connection);
      }
      return connection.client;
    },
    async deleteDatabase(file) {
      connections.get(getFilePath(file))?.database.close();
      connections.delete(getFilePath(file));
    },
    listFiles: () => [...connections.values()].map(({ file }) => file),
    setWritesFailing(isFailing) {
      connections.forEach(({ database }) => database.run(`PRAGMA query_only = ${isFailing}`));
    },
  };
}
