import { createObservable, type Observable } from '../../primitives/observable';
import type { StoredRow, TableChange } from '../../services/database';

/** The rows of the database that failed their schema, until a write replaces or deletes them. */
export interface InvalidRows {
  /** `tableName/id` of each row. */
  keys: Observable<readonly string[]>;
  addRows: (tableName: string, rows: StoredRow[]) => void;
  removeChangedRows: (changes: TableChange[]) => void;
  /** Returns the changes that write the rows, as they are, to another database. */
  listPutChanges: () => TableChange[];
}

export function createInvalidRows(): InvalidRows {
  const tables = new Map<string, Map<string, StoredRow>>();
  const keys = createObservable<readonly string[]>([]);

  function publishKeys(): void {
    const currentKeys = [...tables].flatMap(([tableName, rows]) =>
      [...rows.keys()].map((id) => `${tableName}/${id}`),
    );
    if (currentKeys.length !== keys.get().length) keys.set(currentKeys);
  }

  return {
    keys,
    addRows: (tableName, rows) => {
      if (rows.length === 0) return;
      const table = tables.get(tableName) ?? new Map<string, StoredRow>();
      for (const { id, json } of rows) table.set(id, { id, json });
      tables.set(tableName, table);
      publishKeys();
    },
    removeChangedRows: (changes) => {
      for (const change of changes) {
        const table = tables.get(change.tableName);
        if (!table) continue;
        if (change.type === 'clear') table.clear();
        else if (change.type === 'put') change.rows.forEach(({ id }) => table.delete(id));
        else change.ids.forEach((id) => table.delete(id));
      }
      publishKeys();
    },
    listPutChanges: () =>
      [...tables].map(([tableName, rows]) => ({
        type: 'put',
        tableName,
        rows: [...rows.values()],
      })),
  };
}
