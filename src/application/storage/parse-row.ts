import type { z } from 'zod';

import { recoverSettings } from '../../domain/settings/recover-settings';
import type { StoredRow } from '../../services/database';
import { TABLE_SCHEMAS, VALUE_SCHEMAS, VALUES_TABLE_NAME, type TableName } from './storage-schema';

export type StoredTableName = TableName | typeof VALUES_TABLE_NAME;

export interface ParsedRow extends StoredRow {
  isValid: boolean;
  /** What the app uses of the row. Of the invalid rows, only the settings have one. */
  record: unknown;
}

const valueSchemas = new Map<string, z.ZodType>(Object.entries(VALUE_SCHEMAS));

export function isValueName(id: string): boolean {
  return valueSchemas.has(id);
}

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
