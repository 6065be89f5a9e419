import type { RecordType } from '@miska/core/contract/sync';
import { drizzle, type ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { SQLiteDatabase } from 'expo-sqlite';

/** What a write changes and a query depends on. */
export type Resource =
  RecordType | 'draft' | 'coachMessage' | 'account' | 'syncState' | 'watchReceipt' | 'healthDaily';

export interface DatabaseChange {
  resources: readonly Resource[];
  origin: 'local' | 'server';
}

type ChangeListener = (change: DatabaseChange) => void;

export interface Database {
  orm: ExpoSQLiteDatabase;
  createId: () => string;
  getNow: () => Date;
  /**
   * Runs `operation` in a transaction and emits `change` after the commit. A nested call joins the
   * outer transaction and its event. `operation` must be synchronous: an async one commits early.
   */
  write<Result>(change: DatabaseChange, operation: () => Result): Result;
  /** Returns the function that unsubscribes. */
  subscribe(listener: ChangeListener): () => void;
}

export interface DatabaseOptions extends Pick<Database, 'createId' | 'getNow'> {
  client: Pick<SQLiteDatabase, 'prepareSync'>;
  migrations: Parameters<typeof migrate>[1];
}

export async function createDatabase(options: DatabaseOptions): Promise<Database> {
  // The driver calls only prepareSync.
  const orm = drizzle(options.client as SQLiteDatabase);
  await migrate(orm, options.migrations);

  const listeners = new Set<ChangeListener>();
  let uncommittedResources: Resource[] | null = null;

  function write<Result>({ resources, origin }: DatabaseChange, operation: () => Result): Result {
    if (uncommittedResources) {
      uncommittedResources.push(...resources);
      return operation();
    }
    const changedResources = [...resources];
    let result: Result;
    try {
      uncommittedResources = changedResources;
      result = orm.transaction(operation);
    } finally {
      uncommittedResources = null;
    }
    const change = { resources: [...new Set(changedResources)], origin };
    listeners.forEach((listener) => listener(change));
    return result;
  }

  function subscribe(listener: ChangeListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { orm, createId: options.createId, getNow: options.getNow, write, subscribe };
}

/** Commits several repository calls together, with one change event. */
export function runTransaction<Result>(database: Database, operation: () => Result): Result {
  return database.write({ resources: [], origin: 'local' }, operation);
}
