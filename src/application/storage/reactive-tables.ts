import { createStore as createTinybaseStore } from 'tinybase/store';

import { createEmitter, type Unsubscribe } from '../../primitives/observable';
import type { StoredRow, TableChange } from '../../services/database';

// A record is one JSON cell, because tinybase drops a string cell that starts with U+FFFD.
const JSON_CELL_ID = 'json';

/** `previous` is undefined for an added record, and `current` for a deleted one. */
export interface RecordChange<Item> {
  previous: Item | undefined;
  current: Item | undefined;
}

/** The getters return the same object until the record or the table changes. */
export interface ReactiveTables {
  getRecord: (tableName: string, id: string) => unknown;
  getRecords: (tableName: string) => readonly unknown[];
  /** `record` is the parsed form of `json`. */
  loadRows: (tableName: string, rows: (StoredRow & { record: unknown })[]) => void;
  /** Returns the changes that write every row to another database. */
  listPutChanges: () => TableChange[];
  /** Listeners run once, after the last change. */
  applyChanges: (changes: TableChange[]) => void;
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

  // A tinybase cell listener could keep the caches, but it doubles the time that a load takes.
  function writeRow(tableName: string, id: string, json?: string, record?: unknown): void {
    if (tinybase.getCell(tableName, id, JSON_CELL_ID) === json) return;
    const parsedTable = parsedTables.get(tableName) ?? new Map<string, unknown>();
    const previous = parsedTable.get(id);
    if (json === undefined) {
      parsedTable.delete(id);
      tinybase.delRow(tableName, id);
    } else {
      parsedTable.set(id, record);
      tinybase.setCell(tableName, id, JSON_CELL_ID, json);
    }
    parsedTables.set(tableName, parsedTable);
    recordLists.delete(tableName);
    recordChanges.emit({ tableName, previous, current: parsedTable.get(id) });
  }

  function applyChange(change: TableChange): void {
    const { tableName } = change;
    if (change.type === 'put') {
      for (const { id, json } of change.rows) writeRow(tableName, id, json, JSON.parse(json));
    } else {
      const ids = change.type === 'delete' ? change.ids : tinybase.getRowIds(tableName);
      for (const id of ids) writeRow(tableName, id);
    }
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
        for (const { id, json, record } of rows) writeRow(tableName, id, json, record);
      }),
    listPutChanges: () =>
      Object.entries(tinybase.getTables()).map(([tableName, table]) => ({
        type: 'put',
        tableName,
        rows: Object.entries(table).map(([id, row]) => ({ id, json: row[JSON_CELL_ID] as string })),
      })),
    applyChanges: (changes) => tinybase.transaction(() => changes.forEach(applyChange)),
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
