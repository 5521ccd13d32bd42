import type { Database, TableChange } from '../../src/services/database';

/** JSON by row id, by table name. */
export type MemoryTables = Map<string, Map<string, string>>;

export interface TableStorage {
  readTables: () => Promise<MemoryTables | undefined>;
  writeTables: (tables: MemoryTables) => Promise<void>;
}

function applyChange(tables: MemoryTables, change: TableChange): void {
  const table = new Map(change.type === 'clear' ? [] : tables.get(change.tableName));
  if (change.type === 'put') for (const { id, json } of change.rows) table.set(id, json);
  if (change.type === 'delete') for (const id of change.ids) table.delete(id);
  tables.set(change.tableName, table);
}

/** A write replaces the stored tables with a changed copy, so it is atomic. */
export function createMemoryDatabase(storage: TableStorage): Database {
  return {
    readRows: async (tableName, afterId, limit) => {
      const table = (await storage.readTables())?.get(tableName) ?? [];
      return Array.from(table, ([id, json]) => ({ id, json }))
        .filter(({ id }) => id > afterId)
        .sort((left, right) => (left.id < right.id ? -1 : 1))
        .slice(0, limit);
    },
    writeChanges: async (changes) => {
      const tables = new Map(await storage.readTables());
      for (const change of changes) applyChange(tables, change);
      await storage.writeTables(tables);
    },
  };
}
