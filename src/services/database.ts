export interface StoredRow {
  id: string;
  json: string;
}

export type TableChange =
  | { type: 'put'; tableName: string; rows: StoredRow[] }
  | { type: 'delete'; tableName: string; ids: readonly string[] }
  | { type: 'clear'; tableName: string };

/** The caller runs one operation at a time. */
export interface Database {
  /** Returns at most `limit` rows whose id sorts after `afterId`, in id order. */
  readRows: (tableName: string, afterId: string, limit: number) => Promise<StoredRow[]>;
  /** Applies all of the changes in order, or rejects and applies none. */
  writeChanges: (changes: TableChange[]) => Promise<void>;
}
