import { parseRow } from '../../../src/application/storage/load-table';
import type { TableName, ValueName } from '../../../src/application/storage/storage-schema';
import { HOUR_MS } from '../../../src/domain/time/units';
import { TABLES, VALUES } from '../../fixtures/version-1/device-state';
import {
  launchWithFixtureDatabase,
  listUserRecords,
  loadFixtureStorage,
} from '../../harness/open-fixtures';

const VERSION = 1;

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
  consentQuestionSessionId: undefined,
  hasAnalyticsConsent: false,
  selectedLabels: {},
  historyDigest: undefined,
};

describe('the version 1 database', () => {
  test.each(Object.keys(EXPECTED_TABLES) as TableName[])('has the table %s', async (tableName) => {
    expect(listUserRecords(await loadFixtureStorage(VERSION), tableName)).toEqual(
      EXPECTED_TABLES[tableName],
    );
  });

  test.each(Object.keys(EXPECTED_VALUES) as ValueName[])('has the value %s', async (valueName) => {
    expect((await loadFixtureStorage(VERSION)).getValue(valueName)).toEqual(
      EXPECTED_VALUES[valueName],
    );
  });

  test('has a running session that the app finishes and logs', async () => {
    const { storage } = await launchWithFixtureDatabase(VERSION, 3 * HOUR_MS);

    expect(storage.getRecord('sessions', VALUES.activeSession.id)).toMatchObject({
      startedAt: '2026-06-15T12:24:00.000Z',
      endedAt: '2026-06-15T15:30:00.000Z',
      actualSec: 9300,
      status: 'completed',
      preClarity: 5,
    });
  });
});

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
