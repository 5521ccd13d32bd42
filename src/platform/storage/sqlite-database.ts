/* eslint-disable translation/no-literal-text -- SQL */
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import { StorageError } from '../../domain/storage/storage-fault';
import type { Database, StoredRow, TableChange } from '../../services/database';
import { salvageTable, SCAN_SQL } from './sqlite-salvage';

/** The part of expo-sqlite's `SQLiteDatabase` that this file uses, without the overloads. */
export interface SqliteConnection extends Pick<SQLiteDatabase, 'execAsync' | 'closeAsync'> {
  runAsync: (sql: string, parameters: SQLiteBindValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SQLiteBindValue[]) => Promise<Row[]>;
}

/** The script at index `n` upgrades schema version `n`. A released script must never change. */
const MIGRATIONS = [
  `CREATE TABLE records (
    table_name TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL CHECK (json_valid(json)),
    PRIMARY KEY (table_name, id)
  ) WITHOUT ROWID`,
  '-- Records gain fields that version 1 would drop.',
];

/** A database of this version is read without an upgrade, which a full disk would block. */
const MIN_READABLE_VERSION = 1;

// SQLite binds at most 32,766 parameters to a statement.
const ROWS_PER_STATEMENT = 500;

/**
 * SQLite rolls back by itself on a full disk. `ROLLBACK` then fails too, and expo-sqlite's
 * `withTransactionAsync` would reject with that error instead of the cause.
 */
async function runInTransaction(
  connection: SqliteConnection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync('BEGIN');
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}

async function readSchemaVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new StorageError(
      'newer-version',
      `schemaVersion must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
  return schemaVersion;
}

function migrateSchema(connection: SqliteConnection, schemaVersion: number): Promise<void> {
  return runInTransaction(connection, async () => {
    for (const script of MIGRATIONS.slice(schemaVersion)) await connection.execAsync(script);
    await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

async function writeChange(connection: SqliteConnection, change: TableChange): Promise<void> {
  const { tableName } = change;
  switch (change.type) {
    case 'put':
      for (const rows of splitIntoBatches(change.rows)) {
        const placeholders = rows.map(() => '(?, ?, ?)').join();
        await connection.runAsync(
          `INSERT OR REPLACE INTO records (table_name, id, json) VALUES ${placeholders}`,
          rows.flatMap(({ id, json }) => [tableName, id, json]),
        );
      }
      break;
    case 'delete':
      for (const ids of splitIntoBatches(change.ids)) {
        const placeholders = ids.map(() => '?').join();
        await connection.runAsync(
          `DELETE FROM records WHERE table_name = ? AND id IN (${placeholders})`,
          [tableName, ...ids],
        );
      }
      break;
    case 'clear':
      await connection.runAsync('DELETE FROM records WHERE table_name = ?', [tableName]);
  }
}

function writeChanges(connection: SqliteConnection, changes: TableChange[]): Promise<void> {
  return runInTransaction(connection, async () => {
    for (const change of changes) await writeChange(connection, change);
  });
}

/** Uses no write-ahead log, so that the file is complete once this resolves. */
export async function fillNewDatabase(
  connection: SqliteConnection,
  changes: TableChange[],
): Promise<void> {
  await migrateSchema(connection, 0);
  // A row that is no longer JSON is kept as it is.
  await connection.execAsync('PRAGMA ignore_check_constraints = ON');
  await writeChanges(connection, changes);
}

interface SqliteDatabase extends Database {
  /** The next operation opens a new connection. */
  closeConnection: () => Promise<void>;
}

export function createSqliteDatabase(
  openConnection: () => Promise<SqliteConnection>,
): SqliteDatabase {
  // A failed migration keeps its connection. expo-sqlite shares one native database between the
  // connections to a file, and closes it when any of them is garbage collected.
  let currentConnection: SqliteConnection | undefined;
  let schemaVersion: number | undefined;

  async function getConnection(): Promise<SqliteConnection> {
    currentConnection ??= await openConnection();
    return currentConnection;
  }

  async function getMigratedConnection(minVersion: number): Promise<SqliteConnection> {
    const connection = await getConnection();
    if (schemaVersion === undefined) {
      // FULL makes a commit survive a power loss.
      await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
      schemaVersion = await readSchemaVersion(connection);
    }
    if (schemaVersion < minVersion) {
      await migrateSchema(connection, schemaVersion);
      schemaVersion = MIGRATIONS.length;
    }
    return connection;
  }

  return {
    readRows: async (tableName, afterId, limit) => {
      const connection = await getMigratedConnection(MIN_READABLE_VERSION);
      return connection.getAllAsync<StoredRow>(SCAN_SQL.forward, [tableName, afterId, limit]);
    },
    salvageRows: async (tableName) => {
      const connection = await getConnection();
      // Without this, SQLite fails to read any page of a truncated file.
      await connection.execAsync('PRAGMA writable_schema = ON');
      return salvageTable(
        (sql, parameters) => connection.getAllAsync(sql, parameters),
        tableName,
      ).finally(() => connection.execAsync('PRAGMA writable_schema = OFF'));
    },
    writeChanges: async (changes) =>
      writeChanges(await getMigratedConnection(MIGRATIONS.length), changes),
    closeConnection: async () => {
      const connection = currentConnection;
      currentConnection = undefined;
      schemaVersion = undefined;
      await connection?.closeAsync();
    },
  };
}
