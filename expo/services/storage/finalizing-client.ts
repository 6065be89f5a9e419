import type { SQLiteBindParams, SQLiteExecuteSyncResult, SQLiteStatement } from 'expo-sqlite';

import type { SqliteClient } from './database-storage';

type QueryResult = Pick<
  SQLiteExecuteSyncResult<unknown>,
  'changes' | 'lastInsertRowId' | 'getAllSync' | 'getFirstSync'
>;

/**
 * drizzle prepares a statement for every query and finalizes none, and expo-sqlite frees them only
 * when the connection closes. This client finalizes each statement as soon as it has run.
 */
export function createFinalizingClient(database: SqliteClient): SqliteClient {
  function executeQuery(
    sql: string,
    execute: (statement: SQLiteStatement) => QueryResult,
  ): QueryResult {
    const statement = database.prepareSync(sql);
    try {
      const result = execute(statement);
      const rows = result.getAllSync();
      return {
        changes: result.changes,
        lastInsertRowId: result.lastInsertRowId,
        getAllSync: () => rows,
        getFirstSync: () => rows[0] ?? null,
      };
    } finally {
      statement.finalizeSync();
    }
  }

  return {
    // drizzle calls only these two methods of a statement.
    prepareSync: (sql) =>
      ({
        executeSync: (params: SQLiteBindParams) =>
          executeQuery(sql, (statement) => statement.executeSync(params)),
        executeForRawResultSync: (params: SQLiteBindParams) =>
          executeQuery(sql, (statement) => statement.executeForRawResultSync(params)),
      }) as SQLiteStatement,
  };
}
