import { createStore as createTinybaseStore } from 'tinybase/store';

import {
  mapBatches,
  scaleProgress,
  visitItems,
  type BatchedTask,
} from '../../primitives/batched-task';
import { createEmitter, type Unsubscribe } from '../../primitives/observable';
import type { StoredRow, TableChange } from '../../services/database';

// A record is one JSON cell, because tinybase drops a string cell that starts with U+FFFD. All the
// cells of a table share one tinybase row, because a new row allocates three maps.
const RECORDS_ROW_ID = 'records';

/** `previous` is undefined for an added record, and `current` for a deleted one. */
export interface RecordChange<Item> {
  previous: Item | undefined;
  current: Item | undefined;
}

/** `record` is the parsed form of `json`. */
export interface RecordRow extends StoredRow {
  record: unknown;
}

export type RecordTableChange =
  Exclude<TableChange, { type: 'put' }> | { type: 'put'; tableName: string; rows: RecordRow[] };

/** A deleted row has only its id. */
interface RowUpdate extends Partial<RecordRow> {
  id: string;
}

/** The getters return the same object until the record or the table changes. */
export interface ReactiveTables {
  getRecord: (tableName: string, id: string) => unknown;
  getRecords: (tableName: string) => readonly unknown[];
  loadRows: (tableName: string, rows: RecordRow[]) => void;
  /** Returns the changes that write every row to another database. */
  listPutChanges: () => TableChange[];
  /** The getters change only in the last batch, after which each listener runs once. */
  applyChanges: (changes: RecordTableChange[]) => BatchedTask<void>;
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
  const recordChanges = createEmitter<{ tableName: string; changes: RecordChange<unknown>[] }>();
  // By table, for the transaction that is finishing.
  const changedIds = new Map<string, string[]>();

  function callListener(listener: () => void): void {
    try {
      listener();
    } catch (error) {
      onListenerError(error);
    }
  }

  /** Returns whether the row changed. An undefined `json` deletes it. */
  function writeCell(tableName: string, id: string, json: string | undefined): boolean {
    if (tinybase.getCell(tableName, RECORDS_ROW_ID, id) === json) return false;
    if (json === undefined) tinybase.delCell(tableName, RECORDS_ROW_ID, id);
    else tinybase.setCell(tableName, RECORDS_ROW_ID, id, json);
    return true;
  }

  // A tinybase listener of a table, row or cell makes every changed cell cost several times more.
  function subscribeIf(hasChanged: () => boolean, listener: () => void): Unsubscribe {
    const listenerId = tinybase.addDidFinishTransactionListener(() => {
      if (hasChanged()) callListener(listener);
    });
    return () => tinybase.delListener(listenerId);
  }

  function publishUpdates(tableName: string, updates: RowUpdate[]): void {
    if (updates.length === 0) return;
    const parsedTable = parsedTables.get(tableName) ?? new Map<string, unknown>();
    parsedTables.set(tableName, parsedTable);
    const changes = updates.map(({ id, record }) => {
      const previous = parsedTable.get(id);
      if (record === undefined) parsedTable.delete(id);
      else parsedTable.set(id, record);
      return { previous, current: record };
    });
    recordLists.delete(tableName);
    changedIds.set(
      tableName,
      updates.map(({ id }) => id),
    );
    recordChanges.emit({ tableName, changes });
  }

  /** Changes what the getters return, and then runs the listeners. */
  function publishTables(updatesByTable: [string, RowUpdate[]][]): void {
    tinybase.transaction(() => {
      for (const [tableName, updates] of updatesByTable) publishUpdates(tableName, updates);
    });
    changedIds.clear();
  }

  /** Writes the cells, and returns the updates that changed one. */
  function writeCells(tableName: string, updates: RowUpdate[]): RowUpdate[] {
    return tinybase.transaction(() =>
      updates.filter(({ id, json }) => writeCell(tableName, id, json)),
    );
  }

  /** Returns the last update of each row, so that a cleared and rewritten row can stay as it is. */
  function* mergeChanges(
    changes: RecordTableChange[],
  ): BatchedTask<Map<string, Map<string, RowUpdate>>> {
    const tables = new Map<string, Map<string, RowUpdate>>();
    for (const change of changes) {
      const updatesById = tables.get(change.tableName) ?? new Map<string, RowUpdate>();
      tables.set(change.tableName, updatesById);
      if (change.type === 'put') {
        yield* visitItems(change.rows, (row) => updatesById.set(row.id, row));
      } else {
        if (change.type === 'clear') updatesById.clear();
        const ids =
          change.type === 'delete'
            ? change.ids
            : tinybase.getCellIds(change.tableName, RECORDS_ROW_ID);
        yield* visitItems(ids, (id) => updatesById.set(id, { id }));
      }
    }
    return tables;
  }

  function* applyChanges(changes: RecordTableChange[]): BatchedTask<void> {
    const updatesByTable: [string, RowUpdate[]][] = [];
    for (const [tableName, updatesById] of yield* scaleProgress(0, 0.1, mergeChanges(changes))) {
      const writes = mapBatches([...updatesById.values()], (batch) => writeCells(tableName, batch));
      updatesByTable.push([tableName, (yield* scaleProgress(0.1, 1, writes)).flat()]);
    }
    publishTables(updatesByTable);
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
    loadRows: (tableName, rows) => publishTables([[tableName, writeCells(tableName, rows)]]),
    listPutChanges: () =>
      tinybase.getTableIds().map((tableName) => {
        const cells = Object.entries(tinybase.getRow(tableName, RECORDS_ROW_ID));
        const rows = cells.map(([id, json]) => ({ id, json: json as string }));
        return { type: 'put', tableName, rows };
      }),
    applyChanges,
    subscribe: (listener) => subscribeIf(() => changedIds.size > 0, listener),
    subscribeToTable: (tableName, listener) =>
      subscribeIf(() => changedIds.has(tableName), listener),
    subscribeToRecord: (tableName, id, listener) =>
      subscribeIf(() => changedIds.get(tableName)?.includes(id) ?? false, listener),
    subscribeToChanges: (tableName, listener) =>
      recordChanges.subscribe((event) => {
        if (event.tableName !== tableName) return;
        for (const change of event.changes) callListener(() => listener(change));
      }),
  };
}
