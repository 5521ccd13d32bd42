import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';
import { z } from 'zod';

import { createStore, type Store } from '../../src/application/store/store';
import {
  DEFAULT_RECORDS,
  DEFAULT_VALUES,
  type TableName,
  type ValueName,
} from '../../src/application/store/store-schema';
import { presetSchema } from '../../src/domain/presets/preset';
import { sessionSchema } from '../../src/domain/session/session';
import { settingsSchema } from '../../src/domain/settings/settings';
import { mixRecipeSchema } from '../../src/domain/sound/mix-recipe';
import { HOUR_MS } from '../../src/domain/time/units';
import { EPOCH_ISO } from '../../src/domain/time/updated-at';
import { createSqliteDatabase } from '../../src/platform/sqlite-database';
import { createNodeCipher } from '../fakes/node-cipher';
import { createSqlJsConnection } from '../fakes/sql-js-connection';
import { TABLES, VALUES } from '../fixtures/version-1/device-state';
import { USER_DATA } from '../fixtures/version-1/user-data';
import { restoreBytes } from '../harness/backup-bytes';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';
import { launchWithData } from '../harness/launch-with-data';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/version-1', fileName)));
}

async function openDatabase() {
  const sqlite = new (await initSqlJs()).Database(readFixture('device.db'));
  return createSqliteDatabase(async () => createSqlJsConnection(sqlite));
}

async function loadStore() {
  const store = createStore(await openDatabase());
  await store.loadHistory();
  return store;
}

/** Leaves out the unedited built-in records, which a release may change. */
function listUserRecords(store: Store, tableName: TableName) {
  return store
    .getRecords(tableName)
    .filter((record) => !('updatedAt' in record) || record.updatedAt !== EPOCH_ISO)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

// The cases come from store-schema.ts, so a table or a value without a fixture fails.
describe('the version 1 database', () => {
  test.each(Object.keys(DEFAULT_RECORDS) as TableName[])('has the table %s', async (tableName) => {
    const store = await loadStore();

    expect(listUserRecords(store, tableName)).toEqual(TABLES[tableName]);
    expect(TABLES[tableName]).not.toHaveLength(0);
  });

  test.each(Object.keys(DEFAULT_VALUES) as ValueName[])('has the value %s', async (valueName) => {
    const store = await loadStore();

    expect(store.getValue(valueName)).toEqual(VALUES[valueName]);
    expect(store.getValue(valueName)).not.toEqual(DEFAULT_VALUES[valueName]);
  });

  test('has a running session that the app finishes and logs', async () => {
    const services = { ...createFakeServices(), database: await openDatabase() };
    services.clock.jumpTime(3 * HOUR_MS);

    const { store } = await launchApplication(services);

    expect(store.getRecord('sessions', VALUES.activeSession.id)).toMatchObject({
      startedAt: '2026-06-15T12:24:00.000Z',
      endedAt: '2026-06-15T15:30:00.000Z',
      actualSec: 9300,
      status: 'completed',
      preClarity: 5,
    });
  });
});

test.each(['merge', 'replace'] as const)(
  'the version 1 backup restores whole by %s',
  async (mode) => {
    const application = await launchWithData({}, { cipher: createNodeCipher() });
    const { store } = application;

    await restoreBytes(application, readFixture('backup.fbk'), mode, 'sérénité 108');

    expect({
      sessions: listUserRecords(store, 'sessions'),
      presets: listUserRecords(store, 'presets'),
      mixes: listUserRecords(store, 'mixes'),
      settings: store.getValue('settings'),
    }).toEqual(USER_DATA);
  },
);

type Fields = Record<string, unknown>;

function listMissingFields(schema: z.ZodObject, records: Fields[]): string[] {
  return Object.entries<unknown>(schema.shape).flatMap(([fieldName, fieldSchema]) => {
    const values = records.flatMap((record) => record[fieldName] ?? []);
    if (values.length === 0) return [fieldName];
    return fieldSchema instanceof z.ZodObject
      ? listMissingFields(fieldSchema, values as Fields[])
      : [];
  });
}

test.each<[string, z.ZodObject, Fields[]]>([
  ['a session', sessionSchema, USER_DATA.sessions],
  ['a mix', mixRecipeSchema, USER_DATA.mixes],
  ['the settings', settingsSchema, [USER_DATA.settings]],
  ...presetSchema.options.map((schema): [string, z.ZodObject, Fields[]] => [
    `a ${schema.shape.mode.value} preset`,
    schema,
    USER_DATA.presets.filter(({ mode }) => mode === schema.shape.mode.value),
  ]),
])('the fixtures hold every field of %s', (_name, schema, records) => {
  expect(listMissingFields(schema, records)).toEqual([]);
});
