import type { SQLiteStatement } from 'expo-sqlite';
import type { Database, SqlValue, Statement } from 'sql.js';

import type { SqliteClient } from '@/services/storage/database-storage';

/** Adapts sql.js to the part of expo-sqlite's API that drizzle's driver calls. */
export function createSqlJsClient(
  database: Database,
  onExecuted?: (sql: string, params: SqlValue[]) => void,
): SqliteClient {
  function executeQuery<Row>(
    sql: string,
    params: SqlValue[],
    readRow: (statement: Statement) => Row,
  ) {
    const statement = database.prepare(sql, params);
    const rows: Row[] = [];
    try {
      while (statement.step()) {
        rows.push(readRow(statement));
      }
    } finally {
      statement.free();
    }
    onExecuted?.(sql, params);
    return {
      changes: database.getRowsModified(),
      getAllSync: () => rows,
      getFirstSync: () => rows[0] ?? null,
    };
  }

  return {
    prepareSync: (sql) =>
      ({
        executeSync: (params: SqlValue[]) =>
          executeQuery(sql, params, (statement) => statement.getAsObject()),
        executeForRawResultSync: (params: SqlValue[]) =>
          executeQuery(sql, params, (statement) => statement.get()),
      }) as unknown as SQLiteStatement,
  };
}
