import initSqlJs from 'sql.js';

import type { SqliteLibraries } from '../../src/platform/storage/sqlite-storage';
import { createSqlJsConnection } from './sql-js-connection';

export const DATABASE_PATH = '/SQLite/focus-timer.db';

/** Real SQLite files in memory. A connection's changes reach its file when it closes. */
export function createFakeSqliteDisk() {
  const files = new Map<string, Buffer>();
  const closeFunctions = new Set<() => void>();

  function readFile(path: string) {
    const bytes = files.get(path);
    if (!bytes) throw new Error(`ENOENT: ${path}`);
    return bytes;
  }

  async function openDatabaseAsync(databaseName: string) {
    const path = `/SQLite/${databaseName}`;
    const sqlite = new (await initSqlJs()).Database(new Uint8Array(files.get(path) ?? []));
    const connection = createSqlJsConnection(sqlite);
    // sql.js cannot export a file whose header is damaged.
    let hasCommitted = false;
    async function execAsync(sql: string) {
      await connection.execAsync(sql);
      hasCommitted ||= sql === 'COMMIT';
    }
    function closeDatabase() {
      closeFunctions.delete(closeDatabase);
      if (hasCommitted) files.set(path, Buffer.from(sqlite.export()));
      sqlite.close();
    }
    closeFunctions.add(closeDatabase);
    return { ...connection, execAsync, closeAsync: async () => closeDatabase() };
  }

  const libraries: SqliteLibraries = {
    sqlite: { defaultDatabaseDirectory: '/SQLite', openDatabaseAsync },
    base64: { toByteArray: (text) => Buffer.from(text, 'base64') },
    fs: {
      exists: async (path) => files.has(path),
      mv: async (path, destination) => {
        // As on iOS.
        if (files.has(destination)) throw new Error(`EEXIST: ${destination}`);
        return files.set(destination, readFile(path)).delete(path);
      },
      readFile: async (path) => readFile(path).toString('base64'),
      slice: async (path, destination, start, end) => {
        files.set(destination, readFile(path).subarray(start, end));
        return destination;
      },
      stat: async (path) => ({ size: readFile(path).length, lastModified: 0 }),
      unlink: async (path) => void files.delete(path),
    },
  };

  return { files, libraries, closeConnections: () => closeFunctions.forEach((close) => close()) };
}
