export interface StoredRow {
  id: string;
  json: string;
}

export type TableChange =
  | { type: 'put'; tableName: string; rows: StoredRow[] }
  | { type: 'delete'; tableName: string; ids: readonly string[] }
  | { type: 'clear'; tableName: string };

// The caller runs one operation of these two services at a time. `getStorageFault` gives the cause
// of a rejection.

export interface Database {
  /** Returns at most `limit` rows whose id sorts after `afterId`, in id order. */
  readRows: (tableName: string, afterId: string, limit: number) => Promise<StoredRow[]>;
  /** Returns every row that a corrupt database can still read. */
  salvageRows: (tableName: string) => Promise<StoredRow[]>;
  /** Applies all of the changes in order, or rejects and applies none. */
  writeChanges: (changes: TableChange[]) => Promise<void>;
}

export interface DatabaseFile {
  readBytes: () => Promise<Uint8Array>;
  /** Starts a new database with `changes`. A failure or a kill leaves the old or the new one, whole. */
  replaceFile: (changes: TableChange[]) => Promise<void>;
}
