import type { Database, DatabaseFile } from '../../services/database';
import { readInChunks, type FileReadLibraries, type FileSystemLibraries } from './chunked-files';
import { createSqliteDatabase, fillNewDatabase, type SqliteConnection } from './sqlite-database';

const DATABASE_NAME = 'focus-timer.db';
// A replacement is written under the first name, and renamed to the second once it is complete.
const PARTIAL_NAME = 'focus-timer-partial.db';
const REPLACEMENT_NAME = 'focus-timer-replacement.db';

// SQLite would apply a leftover journal to the next file of the same name.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

export interface SqliteLibraries extends FileReadLibraries {
  fs: FileReadLibraries['fs'] & Pick<FileSystemLibraries['fs'], 'exists' | 'mv' | 'stat'>;
  sqlite: {
    defaultDatabaseDirectory: string;
    openDatabaseAsync: (databaseName: string) => Promise<SqliteConnection>;
  };
}

interface SqliteStorage {
  database: Database;
  databaseFile: DatabaseFile;
}

export function createSqliteStorage(libraries: SqliteLibraries): SqliteStorage {
  const { fs, sqlite } = libraries;
  const getPath = (fileName: string): string => `${sqlite.defaultDatabaseDirectory}/${fileName}`;

  async function deleteDatabase(databaseName: string): Promise<void> {
    for (const suffix of FILE_SUFFIXES) {
      const path = getPath(databaseName + suffix);
      if (await fs.exists(path)) await fs.unlink(path);
    }
  }

  /** `mv` cannot overwrite atomically. Each open runs this, so a kill between the steps is safe. */
  async function installReplacement(): Promise<void> {
    if (!(await fs.exists(getPath(REPLACEMENT_NAME)))) return;
    await deleteDatabase(DATABASE_NAME);
    await fs.mv(getPath(REPLACEMENT_NAME), getPath(DATABASE_NAME));
  }

  const database = createSqliteDatabase(async () => {
    await installReplacement();
    return sqlite.openDatabaseAsync(DATABASE_NAME);
  });

  const databaseFile: DatabaseFile = {
    readBytes: async () => {
      // Closing moves the write-ahead log into the file.
      await database.closeConnection();
      const path = getPath(DATABASE_NAME);
      return readInChunks(libraries, path, (await fs.stat(path)).size);
    },
    replaceFile: async (changes) => {
      await deleteDatabase(PARTIAL_NAME);
      const connection = await sqlite.openDatabaseAsync(PARTIAL_NAME);
      await fillNewDatabase(connection, changes).finally(() => connection.closeAsync());
      await database.closeConnection();
      await fs.mv(getPath(PARTIAL_NAME), getPath(REPLACEMENT_NAME));
      await installReplacement();
    },
  };

  return { database, databaseFile };
}
