import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';

import type { Database, StoredRow, TableChange } from '../services/database';

/** The part of expo-sqlite's `SQLiteDatabase` that this file uses, without the overloads. */
export interface SqliteConnection extends Pick<
  SQLiteDatabase,
  'execAsync' | 'withTransactionAsync'
> {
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
];

// SQLite binds at most 32,766 parameters to a statement.
const ROWS_PER_STATEMENT = 500;

async function migrateSchema(connection: SqliteConnection): Promise<void> {
  // FULL makes a commit survive a power loss.
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new RangeError(
      `schemaVersion must be at most ${MIGRATIONS.length}, received ${schemaVersion}`,
    );
  }
  if (schemaVersion === MIGRATIONS.length) return;

  await connection.withTransactionAsync(async () => {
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

export function createSqliteDatabase(openConnection: () => Promise<SqliteConnection>): Database {
  let migratedConnection: SqliteConnection | undefined;

  async function getConnection(): Promise<SqliteConnection> {
    if (!migratedConnection) {
      const connection = await openConnection();
      await migrateSchema(connection);
      migratedConnection = connection;
    }
    return migratedConnection;
  }

  return {
    readRows: async (tableName, afterId, limit) => {
      const connection = await getConnection();
      return connection.getAllAsync<StoredRow>(
        'SELECT id, json FROM records WHERE table_name = ? AND id > ? ORDER BY id LIMIT ?',
        [tableName, afterId, limit],
      );
    },
    writeChanges: async (changes) => {
      const connection = await getConnection();
      await connection.withTransactionAsync(async () => {
        for (const change of changes) await writeChange(connection, change);
      });
    },
  };
}
