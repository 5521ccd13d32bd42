import type { SQLiteBindValue } from 'expo-sqlite';
import type { Database, SqlValue } from 'sql.js';

import type { SqliteConnection } from '../../src/platform/storage/sqlite-database';

/** Runs the phone's SQL on sql.js, behind the interface of expo-sqlite. */
export function createSqlJsConnection(database: Database): SqliteConnection {
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters as SqlValue[]),
    getAllAsync: async <Row>(sql: string, parameters: SQLiteBindValue[]) => {
      const statement = database.prepare(sql, parameters as SqlValue[]);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
    closeAsync: async () => database.close(),
  };
}
