import type { Database, DatabaseFile, StoredRow, TableChange } from '../../src/services/database';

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
export function createMemoryDatabase(storage: TableStorage): Database & DatabaseFile {
  async function readTable(tableName: string): Promise<StoredRow[]> {
    const table = (await storage.readTables())?.get(tableName) ?? [];
    return Array.from(table, ([id, json]) => ({ id, json }));
  }

  function writeChangedTables(tables: MemoryTables, changes: TableChange[]): Promise<void> {
    for (const change of changes) applyChange(tables, change);
    return storage.writeTables(tables);
  }

  return {
    readRows: async (tableName, afterId, limit) =>
      (await readTable(tableName))
        .filter(({ id }) => id > afterId)
        .sort((left, right) => (left.id < right.id ? -1 : 1))
        .slice(0, limit),
    salvageRows: readTable,
    writeChanges: async (changes) =>
      writeChangedTables(new Map(await storage.readTables()), changes),
    readBytes: async () => {
      const tables = Array.from((await storage.readTables()) ?? [], ([name, rows]) => [
        name,
        [...rows],
      ]);
      return new TextEncoder().encode(JSON.stringify(tables));
    },
    replaceFile: (changes) => writeChangedTables(new Map(), changes),
  };
}
