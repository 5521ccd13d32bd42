import { createStore as createTinybaseStore } from 'tinybase/store';

import { scaleProgress, visitItems, type BatchedTask } from '../../primitives/batched-task';
import { createEmitter, type Unsubscribe } from '../../primitives/observable';
import type { StoredRow, TableChange } from '../../services/database';

// A record is one JSON cell, because tinybase drops a string cell that starts with U+FFFD.
const JSON_CELL_ID = 'json';

/** `previous` is undefined for an added record, and `current` for a deleted one. */
export interface RecordChange<Item> {
  previous: Item | undefined;
  current: Item | undefined;
}

interface RowWrite {
  tableName: string;
  id: string;
  json: string | undefined;
}

interface RecordUpdate {
  tableName: string;
  id: string;
  record: unknown;
}

/** The getters return the same object until the record or the table changes. */
export interface ReactiveTables {
  getRecord: (tableName: string, id: string) => unknown;
  getRecords: (tableName: string) => readonly unknown[];
  /** `record` is the parsed form of `json`. */
  loadRows: (tableName: string, rows: (StoredRow & { record: unknown })[]) => void;
  /** Returns the changes that write every row to another database. */
  listPutChanges: () => TableChange[];
  /** The getters change only in the last batch, after which each listener runs once. */
  applyChanges: (changes: TableChange[]) => BatchedTask<void>;
  subscribe: (listener: () => void) => Unsubscribe;
  subscribeToTable: (tableName: string, listener: () => void) => Unsubscribe;
  subscribeToRecord: (tableName: string, id: string, listener: () => void) => Unsubscribe;
  subscribeToChanges: (
    tableName: string,
    listener: (change: RecordChange<unknown>) => void,
  ) => Unsubscribe;
}

/** A listener's error goes to `onListenerError`, and stops neither the change nor other listeners. */
export function createReactiveTables(onListenerError: (error: unknown) => void): ReactiveTables {
  const tinybase = createTinybaseStore();
  const parsedTables = new Map<string, Map<string, unknown>>();
  const recordLists = new Map<string, unknown[]>();
  const recordChanges = createEmitter<RecordChange<unknown> & { tableName: string }>();

  function callListener(listener: () => void): void {
    try {
      listener();
    } catch (error) {
      onListenerError(error);
    }
  }

  /** Returns whether the row changed. An undefined `json` deletes it. */
  function writeCell(tableName: string, id: string, json: string | undefined): boolean {
    if (tinybase.getCell(tableName, id, JSON_CELL_ID) === json) return false;
    if (json === undefined) tinybase.delRow(tableName, id);
    else tinybase.setCell(tableName, id, JSON_CELL_ID, json);
    return true;
  }

  // A tinybase cell listener could keep the caches, but it doubles the time that a load takes.
  function publishRecord({ tableName, id, record }: RecordUpdate): void {
    let parsedTable = parsedTables.get(tableName);
    if (!parsedTable) {
      parsedTable = new Map();
      parsedTables.set(tableName, parsedTable);
    }
    const previous = parsedTable.get(id);
    if (record === undefined) parsedTable.delete(id);
    else parsedTable.set(id, record);
    recordLists.delete(tableName);
    recordChanges.emit({ tableName, previous, current: record });
  }

  /** Returns the final content of each changed row, so that a cleared and rewritten one is kept. */
  function* listRowWrites(changes: TableChange[]): BatchedTask<RowWrite[]> {
    const tableWrites = new Map<string, Map<string, RowWrite>>();
    for (const change of changes) {
      const { tableName } = change;
      const writes = tableWrites.get(tableName) ?? new Map<string, RowWrite>();
      tableWrites.set(tableName, writes);
      if (change.type === 'put') {
        yield* visitItems(change.rows, ({ id, json }) => writes.set(id, { tableName, id, json }));
      } else {
        if (change.type === 'clear') writes.clear();
        const ids = change.type === 'delete' ? change.ids : tinybase.getRowIds(tableName);
        yield* visitItems(ids, (id) => writes.set(id, { tableName, id, json: undefined }));
      }
    }
    return [...tableWrites.values()].flatMap((writes) => [...writes.values()]);
  }

  function* applyChanges(changes: TableChange[]): BatchedTask<void> {
    const writes = yield* scaleProgress(0, 0.1, listRowWrites(changes));
    const updates: RecordUpdate[] = [];

    function writeRow({ tableName, id, json }: RowWrite): void {
      if (!writeCell(tableName, id, json)) return;
      updates.push({ tableName, id, record: json === undefined ? undefined : JSON.parse(json) });
    }

    tinybase.startTransaction();
    yield* scaleProgress(0.1, 1, visitItems(writes, writeRow));
    updates.forEach(publishRecord);
    tinybase.finishTransaction();
  }

  return {
    getRecord: (tableName, id) => parsedTables.get(tableName)?.get(id),
    getRecords: (tableName) => {
      const records = recordLists.get(tableName) ?? [
        ...(parsedTables.get(tableName)?.values() ?? []),
      ];
      recordLists.set(tableName, records);
      return records;
    },
    loadRows: (tableName, rows) =>
      tinybase.transaction(() => {
        for (const { id, json, record } of rows) {
          if (writeCell(tableName, id, json)) publishRecord({ tableName, id, record });
        }
      }),
    listPutChanges: () =>
      Object.entries(tinybase.getTables()).map(([tableName, table]) => ({
        type: 'put',
        tableName,
        rows: Object.entries(table).map(([id, row]) => ({ id, json: row[JSON_CELL_ID] as string })),
      })),
    applyChanges,
    subscribe: (listener) => {
      const listenerId = tinybase.addTablesListener(() => callListener(listener));
      return () => tinybase.delListener(listenerId);
    },
    subscribeToTable: (tableName, listener) => {
      const listenerId = tinybase.addTableListener(tableName, () => callListener(listener));
      return () => tinybase.delListener(listenerId);
    },
    subscribeToRecord: (tableName, id, listener) => {
      const listenerId = tinybase.addRowListener(tableName, id, () => callListener(listener));
      return () => tinybase.delListener(listenerId);
    },
    subscribeToChanges: (tableName, listener) =>
      recordChanges.subscribe((change) => {
        if (change.tableName === tableName) callListener(() => listener(change));
      }),
  };
}
