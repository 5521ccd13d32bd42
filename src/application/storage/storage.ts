import { getStorageFault } from '../../domain/storage/storage-fault';
import { runSynchronously, type BatchedTask, type StepRunner } from '../../primitives/batched-task';
import { createLoader, type LoadStatus } from '../../primitives/loader';
import {
  createObservable,
  subscribeToAll,
  type Observable,
  type Unsubscribe,
} from '../../primitives/observable';
import { createTaskQueue } from '../../primitives/task-queue';
import type { Database, DatabaseFile } from '../../services/database';
import { createInvalidRows } from './invalid-rows';
import { loadTable } from './load-table';
import { createReactiveTables, type RecordChange, type RecordTableChange } from './reactive-tables';
import {
  DEFAULT_RECORDS,
  DEFAULT_VALUES,
  VALUES_TABLE_NAME,
  type TableName,
  type Tables,
  type ValueName,
  type Values,
} from './storage-schema';
import {
  copyToRow,
  createTransaction,
  moveToRow,
  serializeChanges,
  type PendingChange,
  type Transaction,
} from './transaction';

const TABLE_NAMES = Object.keys(DEFAULT_RECORDS) as TableName[];

/** A getter throws until its data has loaded, so that no caller reads a partly loaded table. */
export interface Storage {
  loadStatus: Observable<LoadStatus>;
  historyStatus: Observable<LoadStatus>;
  /** Why `loadStatus` is `failed`. */
  getLoadError: () => unknown;
  /** Identifies the rows that failed their schema. They are left out, and stay in the database. */
  invalidRowKeys: Observable<readonly string[]>;
  /** True from when SQLite cannot read a page until `rebuildDatabase`. Writes may fail meanwhile. */
  isCorrupt: Observable<boolean>;
  /** Resolves when everything but the sessions is loaded. It retries a failed load. */
  loadLaunchData: () => Promise<void>;
  /** Resolves when the sessions are loaded too. It retries a failed load. */
  loadHistory: () => Promise<void>;
  /** Returns the records in no particular order, as the same array until the table changes. */
  getRecords: <Name extends TableName>(tableName: Name) => readonly Tables[Name][];
  getRecord: <Name extends TableName>(tableName: Name, id: string) => Tables[Name] | undefined;
  getValue: <Name extends ValueName>(valueName: Name) => Values[Name];
  /**
   * Calls `collectChanges` once every earlier write has settled, commits its changes to the
   * database, and only then applies them in memory. When it rejects, nothing has changed.
   * A listener that throws does not make it reject.
   */
  runTransaction: <Result>(collectChanges: (transaction: Transaction) => Result) => Promise<Result>;
  /**
   * `runTransaction` for thousands of records. The getters still see all of its changes or none.
   * It stores the records without copying them, so they must have no undefined field.
   */
  runBulkTransaction: <Result>(
    collectChanges: (transaction: Transaction) => BatchedTask<Result>,
    runStep: StepRunner,
  ) => Promise<Result>;
  /** Runs a transaction that sets one value. */
  saveValue: <Name extends ValueName>(valueName: Name, value: Values[Name]) => Promise<void>;
  readDatabaseFile: (databaseFile: DatabaseFile) => Promise<Uint8Array>;
  /** Replaces the database with a new one that has every readable row, valid or not. */
  rebuildDatabase: (databaseFile: DatabaseFile) => Promise<void>;
  /** The listener runs after any record, value or load status has changed. */
  subscribe: (listener: () => void) => Unsubscribe;
  subscribeToTable: (tableName: TableName, listener: () => void) => Unsubscribe;
  subscribeToValue: (valueName: ValueName, listener: () => void) => Unsubscribe;
  /** The listener runs for each session that is loaded or changed, before any table listener. */
  subscribeToSessionChanges: (
    listener: (change: RecordChange<Tables['sessions']>) => void,
  ) => Unsubscribe;
}

export function createStorage(database: Database, reportError: (error: unknown) => void): Storage {
  const tables = createReactiveTables(reportError);
  const invalidRows = createInvalidRows();
  const isCorrupt = createObservable(false);
  const runSerially = createTaskQueue();
  const loadContext = { database, enqueueTask, tables, invalidRows };
  for (const tableName of TABLE_NAMES) {
    const rows = DEFAULT_RECORDS[tableName].map((record) => copyToRow(record.id, record));
    runSynchronously(tables.applyChanges([{ type: 'put', tableName, rows }]));
  }

  /** Every database operation runs through this, so that any of them can detect corruption. */
  async function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    try {
      return await runSerially(task);
    } catch (error) {
      if (getStorageFault(error) === 'corrupt' && !isCorrupt.get()) {
        isCorrupt.set(true);
        reportError(error);
      }
      throw error;
    }
  }

  const launchLoader = createLoader(async () => {
    await loadTable(loadContext, VALUES_TABLE_NAME);
    for (const tableName of TABLE_NAMES) {
      if (tableName !== 'sessions') await loadTable(loadContext, tableName);
    }
  });

  const historyLoader = createLoader(async () => {
    await launchLoader.load();
    await loadTable(loadContext, 'sessions');
  });

  function isLoaded(tableName: string): boolean {
    return (tableName === 'sessions' ? historyLoader : launchLoader).status.get() === 'loaded';
  }

  function assertLoaded(tableName: string): void {
    if (!isLoaded(tableName)) throw new Error(`table "${tableName}" was read before it loaded`);
  }

  async function commitChanges(changes: RecordTableChange[], runStep: StepRunner): Promise<void> {
    if (changes.length === 0) return;
    await database.writeChanges(changes);
    await runStep(0.6, 1, tables.applyChanges(changes));
    invalidRows.removeChangedRows(changes);
  }

  const runTransaction: Storage['runTransaction'] = async (collectChanges) => {
    await launchLoader.load();
    return enqueueTask(async () => {
      const pendingChanges: PendingChange[] = [];
      const result = collectChanges(createTransaction(pendingChanges));
      const changes = runSynchronously(serializeChanges(pendingChanges, copyToRow));
      await commitChanges(changes, async (_start, _end, task) => runSynchronously(task));
      return result;
    });
  };

  const runBulkTransaction: Storage['runBulkTransaction'] = async (collectChanges, runStep) => {
    await launchLoader.load();
    return enqueueTask(async () => {
      const pendingChanges: PendingChange[] = [];
      const result = await runStep(0, 0.2, collectChanges(createTransaction(pendingChanges)));
      const changes = await runStep(0.2, 0.5, serializeChanges(pendingChanges, moveToRow));
      await commitChanges(changes, runStep);
      return result;
    });
  };

  return {
    loadStatus: launchLoader.status,
    historyStatus: historyLoader.status,
    getLoadError: launchLoader.getError,
    invalidRowKeys: invalidRows.keys,
    isCorrupt,
    loadLaunchData: launchLoader.load,
    loadHistory: historyLoader.load,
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
    runTransaction,
    runBulkTransaction,
    saveValue: (valueName, value) => runTransaction(({ setValue }) => setValue(valueName, value)),
    readDatabaseFile: (databaseFile) => enqueueTask(() => databaseFile.readBytes()),
    rebuildDatabase: async (databaseFile) => {
      await historyLoader.load();
      await enqueueTask(async () => {
        await databaseFile.replaceFile([
          ...tables.listPutChanges(),
          ...invalidRows.listPutChanges(),
        ]);
        isCorrupt.set(false);
      });
    },
    subscribe: (listener) =>
      subscribeToAll(
        [tables.subscribe, launchLoader.status.subscribe, historyLoader.status.subscribe],
        listener,
      ),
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
