import { z } from 'zod';

import { parseRow } from '../../../src/application/storage/load-table';
import {
  DEFAULT_VALUES,
  type TableName,
  type ValueName,
} from '../../../src/application/storage/storage-schema';
import { presetSchema } from '../../../src/domain/presets/preset';
import { storedSetupSchema } from '../../../src/domain/presets/setup';
import { activeSessionSchema } from '../../../src/domain/session/active-session';
import { sessionSchema } from '../../../src/domain/session/session';
import { sessionResultSchema } from '../../../src/domain/session/session-result';
import { settingsSchema } from '../../../src/domain/settings/settings';
import { mixRecipeSchema } from '../../../src/domain/sound/mix-recipe';
import { HOUR_MS } from '../../../src/domain/time/units';
import {
  ACTIVE_SESSIONS,
  TABLES,
  UNSAVED_MIX,
  VALUES,
} from '../../fixtures/version-2/device-state';
import { USER_DATA } from '../../fixtures/version-2/user-data';
import {
  launchWithFixtureBackup,
  launchWithFixtureDatabase,
  listUserRecords,
  loadFixtureStorage,
} from '../../harness/open-fixtures';

const VERSION = 2;

// Each table and value that came after version 2 is listed here with its default.
const EXPECTED_TABLES: Record<TableName, unknown[]> = { ...TABLES };
const EXPECTED_VALUES: Record<ValueName, unknown> = { ...VALUES };

describe('the version 2 database', () => {
  test.each(Object.keys(EXPECTED_TABLES) as TableName[])('has the table %s', async (tableName) => {
    const storage = await loadFixtureStorage(VERSION);

    expect(listUserRecords(storage, tableName)).toEqual(EXPECTED_TABLES[tableName]);
  });

  test.each(Object.keys(EXPECTED_VALUES) as ValueName[])('has the value %s', async (valueName) => {
    const storage = await loadFixtureStorage(VERSION);

    expect(storage.getValue(valueName)).toEqual(EXPECTED_VALUES[valueName]);
  });

  test('has a running session that the app finishes and logs', async () => {
    const { storage } = await launchWithFixtureDatabase(VERSION, 3 * HOUR_MS);

    expect(storage.getRecord('sessions', VALUES.activeSession.id)).toMatchObject({
      endedAt: '2026-06-15T15:30:00.000Z',
      actualSec: 9300,
      label: 'Thèse 論文',
    });
  });
});

test('the version 2 backup restores its mode screens', async () => {
  const { storage } = await launchWithFixtureBackup(VERSION, 'replace');

  expect(listUserRecords(storage, 'setups')).toEqual(TABLES.setups);
  expect(storage.getValue('selectedLabels')).toEqual(VALUES.selectedLabels);
});

test.each(ACTIVE_SESSIONS)('a version 2 active session loads whole (case %#)', (record) => {
  const row = { id: 'activeSession', json: JSON.stringify(record) };

  expect(parseRow('values', row)).toEqual({ ...row, isValid: true, record });
});

test.each(Object.entries(TABLES))('the fixture of the table %s has records', (_name, records) => {
  expect(records).not.toHaveLength(0);
});

test.each(Object.entries(VALUES))(
  'the fixture of the value %s is not its default',
  (name, value) => {
    expect(value).not.toEqual(DEFAULT_VALUES[name as ValueName]);
  },
);

// Each field that came after version 2 is listed here. `endChoice` is never stored.
const FIELDS_WITHOUT_FIXTURE = ['endChoice'];

type Fields = Record<string, unknown>;

function listMissingFields(schema: z.ZodObject, records: Fields[]): string[] {
  return Object.entries<unknown>(schema.shape).flatMap(([fieldName, fieldSchema]) => {
    if (FIELDS_WITHOUT_FIXTURE.includes(fieldName)) return [];
    const values = records.flatMap((record) => record[fieldName] ?? []);
    if (values.length === 0) return [fieldName];
    return fieldSchema instanceof z.ZodObject
      ? listMissingFields(fieldSchema, values as Fields[])
      : [];
  });
}

const PRESETS = [...USER_DATA.presets, ...TABLES.setups.map(({ preset }) => preset)];

test.each<[string, z.ZodObject, Fields[]]>([
  ['a session', sessionSchema, USER_DATA.sessions],
  ['an active session', activeSessionSchema.options[0], ACTIVE_SESSIONS],
  ['a session result', sessionResultSchema, [VALUES.sessionResult]],
  ['a setup', storedSetupSchema.options[0], TABLES.setups],
  ['a mix', mixRecipeSchema, [...USER_DATA.mixes, UNSAVED_MIX]],
  ['the settings', settingsSchema, [USER_DATA.settings]],
  ...presetSchema.options.map((schema): [string, z.ZodObject, Fields[]] => [
    `a ${schema.shape.mode.value} preset`,
    schema,
    PRESETS.filter(({ mode }) => mode === schema.shape.mode.value),
  ]),
])('the fixtures hold every version 2 field of %s', (_name, schema, records) => {
  expect(listMissingFields(schema, records)).toEqual([]);
});
