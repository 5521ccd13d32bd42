import { FALLBACK_SETTINGS } from '../../domain/settings/recover-settings';
import { getStorageFault, StorageError } from '../../domain/storage/storage-fault';
import type { TaskQueue } from '../../primitives/task-queue';
import type { Database, StoredRow } from '../../services/database';
import type { InvalidRows } from './invalid-rows';
import { isValueName, parseRow, type ParsedRow, type StoredTableName } from './parse-row';
import type { ReactiveTables } from './reactive-tables';
import { VALUES_TABLE_NAME } from './storage-schema';

// One batch is parsed between two frames.
const BATCH_ROW_COUNT = 250;

const FALLBACK_SETTINGS_ROW = { id: 'settings', json: JSON.stringify(FALLBACK_SETTINGS) };

interface LoadContext {
  database: Database;
  enqueueTask: TaskQueue;
  tables: ReactiveTables;
  invalidRows: InvalidRows;
}

/** Loads the valid rows of the table. Of a corrupt database, it loads those that can be read. */
export async function loadTable(
  { database, enqueueTask, tables, invalidRows }: LoadContext,
  tableName: StoredTableName,
): Promise<void> {
  const isValuesTable = tableName === VALUES_TABLE_NAME;
  let mayHaveLostValue = false;

  function loadRows(rows: StoredRow[]): ParsedRow[] {
    const parsedRows = rows.map((row) => parseRow(tableName, row));
    const usableRows = parsedRows.filter(({ record }) => record !== undefined);
    const failedRows = parsedRows.filter(({ isValid }) => !isValid);
    tables.loadRows(tableName, usableRows);
    invalidRows.addRows(tableName, failedRows);
    mayHaveLostValue ||= isValuesTable && failedRows.some(({ id }) => !isValueName(id));
    return parsedRows;
  }

  /** Resolves with the id that the next batch follows, or with undefined after the last batch. */
  function loadBatch(afterId: string): Promise<string | undefined> {
    return enqueueTask(async () => {
      const rows = loadRows(await database.readRows(tableName, afterId, BATCH_ROW_COUNT));
      // The id of an invalid row may be the damaged part, and would skip or repeat rows.
      const lastRow = rows.findLast(({ isValid }) => isValid) ?? rows.at(-1);
      if (!lastRow || rows.length < BATCH_ROW_COUNT) return undefined;
      if (lastRow.id > afterId) return lastRow.id;
      throw new StorageError('corrupt', `table "${tableName}" is unsorted after id "${afterId}"`);
    });
  }

  try {
    let afterId: string | undefined = '';
    while (afterId !== undefined) afterId = await loadBatch(afterId);
  } catch (error) {
    if (getStorageFault(error) !== 'corrupt') throw error;
    await enqueueTask(async () => loadRows(await database.salvageRows(tableName)));
    mayHaveLostValue = isValuesTable;
  }

  // Absent settings mean the defaults, with analytics on. Lost settings must not.
  if (mayHaveLostValue && !tables.getRecord(tableName, 'settings')) {
    loadRows([FALLBACK_SETTINGS_ROW]);
  }
}
