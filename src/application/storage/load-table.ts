import type { z } from 'zod';

import { FALLBACK_SETTINGS, recoverSettings } from '../../domain/settings/settings';
import { getStorageFault, StorageError } from '../../domain/storage/storage-fault';
import type { TaskQueue } from '../../primitives/task-queue';
import type { Database, StoredRow } from '../../services/database';
import type { InvalidRows } from './invalid-rows';
import type { ReactiveTables } from './reactive-tables';
import { TABLE_SCHEMAS, VALUE_SCHEMAS, VALUES_TABLE_NAME, type TableName } from './storage-schema';

type StoredTableName = TableName | typeof VALUES_TABLE_NAME;

interface ParsedRow extends StoredRow {
  isValid: boolean;
  /** Undefined for an invalid row, except the settings, whose valid fields are recovered. */
  record: unknown;
}

const valueSchemas = new Map<string, z.ZodType>(Object.entries(VALUE_SCHEMAS));

/** Returns null, which no schema accepts, for text that is not JSON. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

export function parseRow(tableName: StoredTableName, { id, json }: StoredRow): ParsedRow {
  const content = parseJson(json);
  if (tableName !== VALUES_TABLE_NAME) {
    const record = TABLE_SCHEMAS[tableName].safeParse(content).data;
    // Under another id than its own, a record could be neither edited nor deleted.
    const isValid = record?.id === id;
    return { id, json, isValid, record: isValid ? record : undefined };
  }
  const record = valueSchemas.get(id)?.safeParse(content).data;
  const isValid = record !== undefined;
  const needsRecovery = !isValid && id === 'settings';
  return { id, json, isValid, record: needsRecovery ? recoverSettings(content) : record };
}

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
    mayHaveLostValue ||= isValuesTable && failedRows.some(({ id }) => !valueSchemas.has(id));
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
      // eslint-disable-next-line translation/no-literal-text -- only logged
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
