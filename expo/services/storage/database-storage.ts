import type { SQLiteDatabase } from 'expo-sqlite';

export type SqliteClient = Pick<SQLiteDatabase, 'prepareSync'>;

export interface DatabaseFile {
  name: string;
  /** The system keeps `cache` out of device backups and can purge it. */
  directory: 'documents' | 'cache';
}

export interface DatabaseStorage {
  /** Creates the file if it is missing. Repeated calls return the same connection. */
  openDatabase(file: DatabaseFile): Promise<SqliteClient>;
  /** Closes the connection and deletes the file with its journal. A missing file is no error. */
  deleteDatabase(file: DatabaseFile): Promise<void>;
}
