import { type SQL, sql } from 'drizzle-orm';

/** A subquery for `inArray`. It binds one parameter, so SQLite's variable limit does not apply. */
export function toJsonList(values: readonly string[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}
