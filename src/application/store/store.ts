import { createTaskQueue } from '../../domain/concurrency/task-queue';
import type { Database, StoredRow, TableChange } from '../../services/database';
import type { Unsubscribe } from '../runtime/emitter';
import type { Observable } from '../runtime/observable';
import { createLoader, type LoadStatus } from './loader';
import { createReactiveTables, type RecordChange } from './reactive-tables';
import {
  DEFAULT_RECORDS,
  DEFAULT_VALUES,
  VALUES_TABLE_NAME,
  type TableName,
  type Tables,
  type ValueName,
  type Values,
} from './store-schema';
import { buildPutChange, createTransaction, type Transaction } from './transaction';

// One batch is parsed between two frames.
const BATCH_ROW_COUNT = 250;

const TABLE_NAMES = Object.keys(DEFAULT_RECORDS) as TableName[];

/** A getter throws until its data has loaded, so that no caller reads a partly loaded table. */
export interface Store {
  loadStatus: Observable<LoadStatus>;
  historyStatus: Observable<LoadStatus>;
  /** Resolves when everything but the sessions is loaded. It retries a failed load. */
  loadEssentials: () => Promise<void>;
  /** Resolves when the sessions are loaded too. It retries a failed load. */
  loadHistory: () => Promise<void>;
  /** Returns the records in no particular order, as the same array until the table changes. */
  getRecords: <Name extends TableName>(tableName: Name) => readonly Tables[Name][];
  getRecord: <Name extends TableName>(tableName: Name, id: string) => Tables[Name] | undefined;
  getValue: <Name extends ValueName>(valueName: Name) => Values[Name];
  /**
   * Calls `collectChanges` once every earlier write has settled, commits its changes to the
   * database, and only then applies them in memory. When it rejects, nothing has changed.
   */
  runTransaction: <Result>(collectChanges: (transaction: Transaction) => Result) => Promise<Result>;
  subscribeToTable: (tableName: TableName, listener: () => void) => Unsubscribe;
  subscribeToValue: (valueName: ValueName, listener: () => void) => Unsubscribe;
  /** The listener runs for each session that is loaded or changed, before any table listener. */
  subscribeToSessionChanges: (
    listener: (change: RecordChange<Tables['sessions']>) => void,
  ) => Unsubscribe;
}

export function createStore(database: Database): Store {
  const tables = createReactiveTables();
  const enqueueTask = createTaskQueue();
  tables.applyChanges(TABLE_NAMES.map((name) => buildPutChange(name, DEFAULT_RECORDS[name])));

  function loadBatch(tableName: string, afterId: string): Promise<StoredRow[]> {
    return enqueueTask(async () => {
      const rows = await database.readRows(tableName, afterId, BATCH_ROW_COUNT);
      tables.applyChanges([{ type: 'put', tableName, rows }]);
      return rows;
    });
  }

  async function loadTable(tableName: string): Promise<void> {
    let afterId: string | undefined = '';
    while (afterId !== undefined) {
      const rows = await loadBatch(tableName, afterId);
      afterId = rows[BATCH_ROW_COUNT - 1]?.id;
    }
  }

  const essentials = createLoader(async () => {
    for (const tableName of [VALUES_TABLE_NAME, ...TABLE_NAMES]) {
      if (tableName !== 'sessions') await loadTable(tableName);
    }
  });

  const history = createLoader(async () => {
    await essentials.load();
    await loadTable('sessions');
  });

  function isLoaded(tableName: string): boolean {
    return (tableName === 'sessions' ? history : essentials).status.get() === 'loaded';
  }

  function assertLoaded(tableName: string): void {
    if (!isLoaded(tableName)) throw new Error(`table "${tableName}" was read before it loaded`);
  }

  return {
    loadStatus: essentials.status,
    historyStatus: history.status,
    loadEssentials: essentials.load,
    loadHistory: history.load,
    getRecords: <Name extends TableName>(tableName: Name) => {
      assertLoaded(tableName);
      return tables.getRecords(tableName) as Tables[Name][];
    },
    getRecord: <Name extends TableName>(tableName: Name, id: string) => {
      assertLoaded(tableName);
      return tables.getRecord(tableName, id) as Tables[Name] | undefined;
    },
    getValue: <Name extends ValueName>(valueName: Name) => {
      assertLoaded(VALUES_TABLE_NAME);
      const storedValue = tables.getRecord(VALUES_TABLE_NAME, valueName) as Values[Name];
      return storedValue ?? DEFAULT_VALUES[valueName];
    },
    runTransaction: async (collectChanges) => {
      await essentials.load();
      return enqueueTask(async () => {
        const changes: TableChange[] = [];
        const result = collectChanges(createTransaction(changes));
        if (changes.length > 0) await database.writeChanges(changes);
        tables.applyChanges(changes);
        return result;
      });
    },
    subscribeToTable: (tableName, listener) =>
      tables.subscribeToTable(tableName, () => {
        if (isLoaded(tableName)) listener();
      }),
    subscribeToValue: (valueName, listener) =>
      tables.subscribeToRecord(VALUES_TABLE_NAME, valueName, () => {
        if (isLoaded(VALUES_TABLE_NAME)) listener();
      }),
    subscribeToSessionChanges: (listener) =>
      tables.subscribeToChanges('sessions', (change) =>
        listener(change as RecordChange<Tables['sessions']>),
      ),
  };
}
