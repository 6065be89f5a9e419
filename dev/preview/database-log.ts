import type { SqlValue } from 'sql.js';

const STORE_NAME = 'entries';

export interface LoggedStatement {
  sql: string;
  params: SqlValue[];
}

/** A database file, followed by the statements that have run since it was exported. */
type LogEntries = [snapshot?: Uint8Array, ...batches: LoggedStatement[][]];

export interface DatabaseLog {
  readEntries(): Promise<LogEntries>;
  appendBatch(statements: LoggedStatement[]): void;
  replaceWithSnapshot(snapshot: Uint8Array): Promise<void>;
}

function waitForResult<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

function waitForCommit(transaction: IDBTransaction): Promise<void> {
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve();
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Keeps the log in IndexedDB, in a database called `name`. */
export async function openDatabaseLog(name: string): Promise<DatabaseLog> {
  const request = indexedDB.open(name);
  request.onupgradeneeded = () =>
    request.result.createObjectStore(STORE_NAME, { autoIncrement: true });
  const connection = await waitForResult(request);
  // An open connection would block `deleteDatabaseLog`.
  connection.onversionchange = () => connection.close();

  function beginTransaction(): IDBObjectStore {
    return connection.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
  }

  return {
    readEntries: () => waitForResult(beginTransaction().getAll() as IDBRequest<LogEntries>),
    appendBatch(statements) {
      const store = beginTransaction();
      store.add(statements);
      // An explicit commit completes even if the page unloads right after it.
      store.transaction.commit();
    },
    replaceWithSnapshot(snapshot) {
      const store = beginTransaction();
      store.clear();
      store.add(snapshot);
      return waitForCommit(store.transaction);
    },
  };
}

export async function deleteDatabaseLog(name: string): Promise<void> {
  await waitForResult(indexedDB.deleteDatabase(name));
}
