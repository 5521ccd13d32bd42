import type { TableChange } from '../../services/database';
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

export function buildPutChange(
  tableName: TableName,
  records: readonly { id: string }[],
): TableChange {
  const rows = records.map((record) => ({ id: record.id, json: JSON.stringify(record) }));
  return { type: 'put', tableName, rows };
}

/** Returns a transaction that appends to `changes`. */
export function createTransaction(changes: TableChange[]): Transaction {
  function resetValue(valueName: ValueName): void {
    changes.push({ type: 'delete', tableName: VALUES_TABLE_NAME, ids: [valueName] });
  }

  return {
    putRecords: (tableName, records) => changes.push(buildPutChange(tableName, records)),
    deleteRecords: (tableName, ids) => changes.push({ type: 'delete', tableName, ids }),
    resetTable: (tableName) => {
      changes.push({ type: 'clear', tableName });
      changes.push(buildPutChange(tableName, DEFAULT_RECORDS[tableName]));
    },
    setValue: (valueName, value) => {
      if (value === undefined) return resetValue(valueName);
      const row = { id: valueName, json: JSON.stringify(value) };
      changes.push({ type: 'put', tableName: VALUES_TABLE_NAME, rows: [row] });
    },
    resetValue,
  };
}
