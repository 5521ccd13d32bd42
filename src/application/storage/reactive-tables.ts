import { createStore as createTinybaseStore } from 'tinybase/store';

import {
  mapBatches,
  scaleProgress,
  visitItems,
  type BatchedTask,
} from '../../primitives/batched-task';
import { createEmitter, type Unsubscribe } from '../../primitives/observable';
import type { StoredRow, TableChange } from '../../services/database';

// A record is one JSON cell, because tinybase drops a string cell that starts with U+FFFD.
const JSON_CELL_ID = 'json';

/** `previous` is undefined for an added record, and `current` for a deleted one. */
export interface RecordChange<Item> {
  previous: Item | undefined;
  current: Item | undefined;
}

/** A deleted row is undefined. */
type JsonById = Map<string, string | undefined>;

interface RecordUpdate {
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
    if (tinybase.getCell(tableName, id, JSON_CELL_ID) === json) return false;
    if (json === undefined) tinybase.delRow(tableName, id);
    else tinybase.setCell(tableName, id, JSON_CELL_ID, json);
    return true;
  }

  // A tinybase listener of a table, row or cell makes every changed cell cost several times more.
  function subscribeIf(hasChanged: () => boolean, listener: () => void): Unsubscribe {
    const listenerId = tinybase.addDidFinishTransactionListener(() => {
      if (hasChanged()) callListener(listener);
    });
    return () => tinybase.delListener(listenerId);
  }

  function publishUpdates(tableName: string, updates: RecordUpdate[]): void {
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
  function publishTables(updatesByTable: [string, RecordUpdate[]][]): void {
    tinybase.transaction(() => {
      for (const [tableName, updates] of updatesByTable) publishUpdates(tableName, updates);
    });
    changedIds.clear();
  }

  /** Writes the cells, and returns the records that changed. */
  function* writeRows(tableName: string, jsonById: JsonById): BatchedTask<RecordUpdate[]> {
    const updates: RecordUpdate[] = [];

    function writeRow(id: string): void {
      const json = jsonById.get(id);
      if (!writeCell(tableName, id, json)) return;
      updates.push({ id, record: json === undefined ? undefined : JSON.parse(json) });
    }

    // A tinybase transaction retains several maps for each of its rows.
    yield* mapBatches([...jsonById.keys()], (ids) =>
      tinybase.transaction(() => ids.forEach(writeRow)),
    );
    return updates;
  }

  /** Returns the final content of each changed row, so that a cleared and rewritten one is kept. */
  function* mergeChanges(changes: TableChange[]): BatchedTask<Map<string, JsonById>> {
    const writes = new Map<string, JsonById>();
    for (const change of changes) {
      const jsonById = writes.get(change.tableName) ?? new Map<string, string | undefined>();
      writes.set(change.tableName, jsonById);
      if (change.type === 'put') {
        yield* visitItems(change.rows, ({ id, json }) => jsonById.set(id, json));
      } else {
        if (change.type === 'clear') jsonById.clear();
        const ids = change.type === 'delete' ? change.ids : tinybase.getRowIds(change.tableName);
        yield* visitItems(ids, (id) => jsonById.set(id, undefined));
      }
    }
    return writes;
  }

  function* applyChanges(changes: TableChange[]): BatchedTask<void> {
    const writes = yield* scaleProgress(0, 0.1, mergeChanges(changes));
    const updatesByTable: [string, RecordUpdate[]][] = [];
    for (const [tableName, jsonById] of writes) {
      const updates = yield* scaleProgress(0.1, 1, writeRows(tableName, jsonById));
      updatesByTable.push([tableName, updates]);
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
    loadRows: (tableName, rows) => {
      const changedRows = tinybase.transaction(() =>
        rows.filter(({ id, json }) => writeCell(tableName, id, json)),
      );
      publishTables([[tableName, changedRows]]);
    },
    listPutChanges: () =>
      Object.entries(tinybase.getTables()).map(([tableName, table]) => ({
        type: 'put',
        tableName,
        rows: Object.entries(table).map(([id, row]) => ({ id, json: row[JSON_CELL_ID] as string })),
      })),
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
