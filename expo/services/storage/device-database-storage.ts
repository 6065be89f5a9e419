import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import { CONNECTION_PRAGMAS } from './connection-pragmas';
import type { DatabaseFile, DatabaseStorage } from './database-storage';
import { deleteIfExists } from './delete-if-exists';
import { createFinalizingClient } from './finalizing-client';

const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];

function getDirectory({ directory }: DatabaseFile): Directory {
  return new Directory(directory === 'cache' ? Paths.cache : Paths.document, 'SQLite');
}

function getConnectionKey({ directory, name }: DatabaseFile): string {
  return `${directory}/${name}`;
}

export function createDeviceDatabaseStorage(): DatabaseStorage {
  const connections = new Map<string, SQLiteDatabase>();

  return {
    async openDatabase(file) {
      const key = getConnectionKey(file);
      const connection =
        connections.get(key) ?? openDatabaseSync(file.name, {}, getDirectory(file).uri);
      connections.set(key, connection);
      CONNECTION_PRAGMAS.forEach((pragma) => connection.execSync(pragma));
      return createFinalizingClient(connection);
    },
    async deleteDatabase(file) {
      const key = getConnectionKey(file);
      connections.get(key)?.closeSync();
      connections.delete(key);
      // expo-sqlite's `deleteDatabaseSync` leaves the write-ahead log behind.
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        deleteIfExists(new File(getDirectory(file), `${file.name}${suffix}`));
      }
    },
  };
}
