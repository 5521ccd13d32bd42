import { createStore as createTinybaseStore } from 'tinybase/store';

import type { TableChange } from '../../services/database';
import type { Unsubscribe } from '../runtime/emitter';

// A record is one JSON cell, because tinybase drops a string cell that starts with U+FFFD.
const JSON_CELL_ID = 'json';

/** The getters return the same object until the record or the table changes. */
export interface ReactiveTables {
  getRecord: (tableName: string, id: string) => unknown;
  getRecords: (tableName: string) => readonly unknown[];
  /** Listeners run once, after the last change. */
  applyChanges: (changes: TableChange[]) => void;
  subscribeToTable: (tableName: string, listener: () => void) => Unsubscribe;
  subscribeToRecord: (tableName: string, id: string, listener: () => void) => Unsubscribe;
}

export function createReactiveTables(): ReactiveTables {
  const tinybase = createTinybaseStore();
  const parsedTables = new Map<string, Map<string, unknown>>();
  const recordLists = new Map<string, unknown[]>();

  function updateCaches(tableName: string, id: string, json: unknown): void {
    const parsedTable = parsedTables.get(tableName) ?? new Map<string, unknown>();
    if (typeof json === 'string') parsedTable.set(id, JSON.parse(json));
    else parsedTable.delete(id);
    parsedTables.set(tableName, parsedTable);
    recordLists.delete(tableName);
  }

  // tinybase calls mutator listeners before all others, so that subscribers read fresh caches.
  const isMutator = true;
  tinybase.addCellListener(
    null,
    null,
    JSON_CELL_ID,
    (_store, tableName, id, _cellId, json) => updateCaches(tableName, id, json),
    isMutator,
  );

  function applyChange(change: TableChange): void {
    const { tableName } = change;
    switch (change.type) {
      case 'put':
        for (const { id, json } of change.rows) tinybase.setCell(tableName, id, JSON_CELL_ID, json);
        break;
      case 'delete':
        for (const id of change.ids) tinybase.delRow(tableName, id);
        break;
      case 'clear':
        tinybase.delTable(tableName);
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
    applyChanges: (changes) => tinybase.transaction(() => changes.forEach(applyChange)),
    subscribeToTable: (tableName, listener) => {
      const listenerId = tinybase.addTableListener(tableName, () => listener());
      return () => tinybase.delListener(listenerId);
    },
    subscribeToRecord: (tableName, id, listener) => {
      const listenerId = tinybase.addRowListener(tableName, id, () => listener());
      return () => tinybase.delListener(listenerId);
    },
  };
}
