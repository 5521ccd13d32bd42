import { mapItems, type BatchedTask } from '../../primitives/batched-task';
import type { RecordRow, RecordTableChange } from './reactive-tables';
import {
  DEFAULT_RECORDS,
  VALUES_TABLE_NAME,
  type TableName,
  type Tables,
  type ValueName,
  type Values,
} from './storage-schema';

/** Collects changes. The getters of `Storage` do not see them until the transaction has committed. */
export interface Transaction {
  putRecords: <Name extends TableName>(tableName: Name, records: readonly Tables[Name][]) => void;
  deleteRecords: (tableName: TableName, ids: readonly string[]) => void;
  /** Replaces all records of the table with its `DEFAULT_RECORDS`. */
  resetTable: (tableName: TableName) => void;
  setValue: <Name extends ValueName>(valueName: Name, value: Values[Name]) => void;
  resetValue: (valueName: ValueName) => void;
}

/** A put's records become rows later, in batches. */
export type PendingChange =
  | RecordTableChange
  | { type: 'putRecords'; tableName: TableName; records: readonly { id: string }[] };

/** The row holds a copy of `record` without undefined fields, as the next launch will load it. */
export function copyToRow(id: string, record: unknown): RecordRow {
  const json = JSON.stringify(record);
  return { id, json, record: JSON.parse(json) };
}

/** The row holds `record` itself, which saves the time and the memory of a copy. */
export function moveToRow(id: string, record: unknown): RecordRow {
  return { id, json: JSON.stringify(record), record };
}

export function* serializeChanges(
  pendingChanges: PendingChange[],
  buildRow: typeof copyToRow,
): BatchedTask<RecordTableChange[]> {
  const changes: RecordTableChange[] = [];
  for (const change of pendingChanges) {
    if (change.type === 'putRecords') {
      const rows = yield* mapItems(change.records, (record) => buildRow(record.id, record));
      changes.push({ type: 'put', tableName: change.tableName, rows });
    } else {
      changes.push(change);
    }
  }
  return changes;
}

/** Returns a transaction that appends to `changes`. */
export function createTransaction(changes: PendingChange[]): Transaction {
  function addTableChange(change: PendingChange): void {
    changes.push(change);
    // The digest is derived from the sessions, and the app can be killed before it is rebuilt.
    if (change.tableName === 'sessions') resetValue('historyDigest');
  }

  function putRecords(tableName: TableName, records: readonly { id: string }[]): void {
    addTableChange({ type: 'putRecords', tableName, records });
  }

  function resetValue(valueName: ValueName): void {
    changes.push({ type: 'delete', tableName: VALUES_TABLE_NAME, ids: [valueName] });
  }

  return {
    putRecords,
    deleteRecords: (tableName, ids) => addTableChange({ type: 'delete', tableName, ids }),
    resetTable: (tableName) => {
      addTableChange({ type: 'clear', tableName });
      putRecords(tableName, DEFAULT_RECORDS[tableName]);
    },
    setValue: (valueName, value) => {
      if (value === undefined) return resetValue(valueName);
      const row = copyToRow(valueName, value);
      changes.push({ type: 'put', tableName: VALUES_TABLE_NAME, rows: [row] });
    },
    resetValue,
  };
}
