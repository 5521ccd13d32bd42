import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';
import { z } from 'zod';

import { parseRow } from '../../../src/application/storage/load-table';
import type { Storage } from '../../../src/application/storage/storage';
import {
  DEFAULT_VALUES,
  type TableName,
  type ValueName,
} from '../../../src/application/storage/storage-schema';
import { presetSchema } from '../../../src/domain/presets/preset';
import { sessionSchema } from '../../../src/domain/session/session';
import { settingsSchema } from '../../../src/domain/settings/settings';
import { mixRecipeSchema } from '../../../src/domain/sound/mix-recipe';
import { HOUR_MS } from '../../../src/domain/time/units';
import { EPOCH_ISO } from '../../../src/domain/time/updated-at';
import { createSqliteDatabase } from '../../../src/platform/storage/sqlite-database';
import { createNodeCipher } from '../../fakes/node-cipher';
import { createSqlJsConnection } from '../../fakes/sql-js-connection';
import { TABLES, VALUES } from '../../fixtures/version-1/device-state';
import { USER_DATA } from '../../fixtures/version-1/user-data';
import { restoreBytes } from '../../harness/backup-bytes';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication, openStorage } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../../fixtures/version-1', fileName)));
}

async function openDatabase() {
  const sqlite = new (await initSqlJs()).Database(readFixture('device.db'));
  return createSqliteDatabase(async () => createSqlJsConnection(sqlite));
}

async function loadStorage() {
  const storage = openStorage(await openDatabase());
  await storage.loadHistory();
  return storage;
}

/** Leaves out the unedited built-in records, which a release may change. */
function listUserRecords(storage: Storage, tableName: TableName) {
  return storage
    .getRecords(tableName)
    .filter((record) => !('updatedAt' in record) || record.updatedAt !== EPOCH_ISO)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

/** Returns `record` as the app loads it: `kind` has replaced an active session's `isFinalBreak`. */
function upgradeRecord(record: object) {
  if (!('isFinalBreak' in record)) return record;
  const { isFinalBreak, ...fields } = record;
  return { ...fields, kind: isFinalBreak ? 'finalBreak' : 'practice' };
}

// Each table and value that came after version 1 is listed here with its default.
const EXPECTED_TABLES: Record<TableName, unknown[]> = { ...TABLES };
const EXPECTED_VALUES: Record<ValueName, unknown> = {
  ...VALUES,
  activeSession: upgradeRecord(VALUES.activeSession),
  dismissedInvalidRowKeys: [],
  hasSeenCheckIn: false,
  hasAnalyticsConsent: false,
  selectedLabels: {},
  historyDigest: undefined,
};

describe('the version 1 database', () => {
  test.each(Object.keys(EXPECTED_TABLES) as TableName[])('has the table %s', async (tableName) => {
    expect(listUserRecords(await loadStorage(), tableName)).toEqual(EXPECTED_TABLES[tableName]);
  });

  test.each(Object.keys(EXPECTED_VALUES) as ValueName[])('has the value %s', async (valueName) => {
    expect((await loadStorage()).getValue(valueName)).toEqual(EXPECTED_VALUES[valueName]);
  });

  test('has no invalid row', async () => {
    const storage = await loadStorage();

    expect(storage.invalidRowKeys.get()).toEqual([]);
  });

  test('has a running session that the app finishes and logs', async () => {
    const services = { ...createFakeServices(), database: await openDatabase() };
    services.clock.jumpTime(3 * HOUR_MS);

    const { storage } = await launchApplication(services);

    expect(storage.getRecord('sessions', VALUES.activeSession.id)).toMatchObject({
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
    const { storage } = application;

    await restoreBytes(application, readFixture('backup.fbk'), mode, 'sérénité 108');

    expect({
      sessions: listUserRecords(storage, 'sessions'),
      presets: listUserRecords(storage, 'presets'),
      mixes: listUserRecords(storage, 'mixes'),
      settings: storage.getValue('settings'),
    }).toEqual(USER_DATA);
  },
);

// Version 1 stored these without a check: from a CSV file, under a wrong clock, or by editing a
// record whose `updatedAt` was the last instant of the year 9999.
describe('an extreme version 1 row', () => {
  const YEAR_10000 = '+010000-01-01T00:00:00.000Z';
  const LONG_NAME = '🧘'.repeat(40);
  const LATE_PRESET = { ...VALUES.lastPreset, name: LONG_NAME, updatedAt: YEAR_10000 };
  const EARLY_EVENT = {
    ...VALUES.eventQueue.events[1],
    occurredAt: '1969-12-31T23:59:59.000Z',
    properties: { mode: 'meditate', actualSec: 400 * 24 * 3600 },
  };

  test.each<[keyof typeof TABLES, object]>([
    ['sessions', { utcOffsetMin: 18 * 60 }],
    ['sessions', { utcOffsetMin: -18 * 60 }],
    ['sessions', { startedAt: '0001-01-01T00:00:00.000Z' }],
    ['sessions', { startedAt: '-000001-12-31T23:00:00.000Z' }],
    ['sessions', { startedAt: '2026-06-12T13:00:00Z' }],
    ['sessions', { endedAt: '1970-01-01T00:00:00.000Z' }],
    ['sessions', { endedAt: YEAR_10000, updatedAt: YEAR_10000 }],
    ['sessions', { updatedAt: '9999-12-31T23:59:59.999Z' }],
    ['sessions', { actualSec: 0 }],
    ['sessions', { actualSec: Number.MAX_SAFE_INTEGER }],
    ['sessions', { id: 'ABCDEF00-0000-0000-0000-000000000000' }],
    ['sessions', { note: '🧘'.repeat(500) }],
    ['sessions', { note: ' \0\uD83D\r\n' }],
    ['presets', { name: LONG_NAME, order: -1, updatedAt: YEAR_10000 }],
    ['mixes', { name: LONG_NAME, updatedAt: '9999-12-31T23:59:59.999Z' }],
    ['setups', { preset: LATE_PRESET, mix: undefined }],
    ['receivedWatchIds', { id: 'ABCDEF00-0000-0000-0000-000000000000' }],
  ])('of the table %s is valid (case %#)', (tableName, fields) => {
    const record = { ...TABLES[tableName][0]!, ...fields };
    const row = { id: record.id, json: JSON.stringify(record) };

    expect(parseRow(tableName, row)).toEqual({
      ...row,
      isValid: true,
      record: JSON.parse(row.json) as object,
    });
  });

  test.each([
    ['settings', { updatedAt: YEAR_10000, defaultMixId: undefined }],
    ['activeSession', { startedAtMs: -1, anchorAtMs: -1, preset: LATE_PRESET, mix: undefined }],
    ['activeSession', { durationOverrides: { 1: 0 }, status: 'paused', isFinalBreak: true }],
    ['sessionResult', { outcome: 'discarded', actualSec: 0, plannedSec: undefined, endedAtMs: -1 }],
    ['lastPreset', LATE_PRESET],
    ['entitlement', { lifetime: false, adFreeUntil: YEAR_10000, purchaseToken: undefined }],
    ['flags', { adFrequency: 1000 }],
    ['eventQueue', { events: [EARLY_EVENT] }],
    ['eventQueue', { events: [] }],
  ] as const)('of the value %s is valid (case %#)', (valueName, fields) => {
    const row = { id: valueName, json: JSON.stringify({ ...VALUES[valueName], ...fields }) };

    expect(parseRow('values', row)).toEqual({
      ...row,
      isValid: true,
      record: upgradeRecord(JSON.parse(row.json) as object),
    });
  });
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

const FIELDS_AFTER_VERSION_1 = [
  'isEdited',
  'isUnsaved',
  'playsInBreaks',
  'waitsBetweenPhases',
  'isOpenEnded',
  'startStrikeCount',
  'endStrikeCount',
  'chosenIntervalMin',
  'usesTimedBells',
  'timedBells',
  'vibratesWithBells',
  'chosenCycles',
  'keepsScreenOn',
  'digitsHidden',
  'original',
  'label',
  'dailyGoalMin',
  'ringsWhenSilenced',
  'breathToneVolume',
  'reminders',
];

type Fields = Record<string, unknown>;

function listMissingFields(schema: z.ZodObject, records: Fields[]): string[] {
  return Object.entries<unknown>(schema.shape).flatMap(([fieldName, fieldSchema]) => {
    if (FIELDS_AFTER_VERSION_1.includes(fieldName)) return [];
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
])('the fixtures hold every version 1 field of %s', (_name, schema, records) => {
  expect(listMissingFields(schema, records)).toEqual([]);
});
