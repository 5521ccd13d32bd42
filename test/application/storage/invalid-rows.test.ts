import * as fc from 'fast-check';

import { parseRow } from '../../../src/application/storage/load-table';
import {
  DEFAULT_RECORDS,
  DEFAULT_VALUES,
  type TableName,
  type ValueName,
} from '../../../src/application/storage/storage-schema';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import { buildLoggedSession } from '../../../src/domain/session/session-result';
import { runCommand, type SessionState } from '../../../src/domain/session/session-state';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { actionArbitrary, delayMsArbitrary, presetArbitrary } from '../../builders/arbitraries';
import {
  buildActiveSession,
  buildSession,
  buildUuid,
  SESSION_CONTEXT,
} from '../../builders/records';
import { FakeDatabase } from '../../fakes/fake-database';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { openStorage } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';

const SESSION = buildSession();
const DAMAGED_ID = buildUuid();
const OPTED_OUT_JSON = JSON.stringify({ ...DEFAULT_SETTINGS, analyticsOn: false, theme: 'dark' });

function createDatabase(tableName: string, jsonById: Record<string, string>) {
  const database = new FakeDatabase();
  database.tables.set(tableName, new Map(Object.entries(jsonById)));
  return database;
}

async function loadStorage(tableName: string, jsonById: Record<string, string>) {
  const storage = openStorage(createDatabase(tableName, jsonById));
  await storage.loadHistory();
  return storage;
}

test.each([
  ['is not JSON', '{"id":'],
  ['is null', 'null'],
  ['has an invalid field', JSON.stringify({ ...SESSION, id: DAMAGED_ID, status: 'bompleted' })],
  ['holds another id', JSON.stringify({ ...SESSION, id: buildUuid() })],
])('leaves out and counts a session row that %s', async (_, json) => {
  const storage = await loadStorage('sessions', {
    [SESSION.id]: JSON.stringify(SESSION),
    [DAMAGED_ID]: json,
  });

  expect(storage.getRecords('sessions')).toEqual([SESSION]);
  expect(storage.invalidRowKeys.get()).toEqual([`sessions/${DAMAGED_ID}`]);
});

test.each(Object.keys(DEFAULT_RECORDS) as TableName[])(
  'leaves an invalid row out of the table %s',
  async (tableName) => {
    const storage = await loadStorage(tableName, { [DAMAGED_ID]: '{}' });

    expect(storage.getRecords(tableName)).toEqual(DEFAULT_RECORDS[tableName]);
  },
);

test.each(Object.keys(DEFAULT_VALUES).filter((name) => name !== 'settings') as ValueName[])(
  'uses the default for an invalid %s',
  async (valueName) => {
    const storage = await loadStorage('values', { [valueName]: '[[]]' });

    expect(storage.getValue(valueName)).toEqual(DEFAULT_VALUES[valueName]);
  },
);

test('uses the original of a built-in preset whose row is invalid', async () => {
  const storage = await loadStorage('presets', { [DEFAULT_PRESETS.focus.id]: '{' });

  expect(storage.getRecord('presets', DEFAULT_PRESETS.focus.id)).toEqual(DEFAULT_PRESETS.focus);
});

test('keeps the other settings when one is invalid', async () => {
  const settings = JSON.stringify({ ...DEFAULT_SETTINGS, bellVolume: 800, theme: 'dark' });

  const storage = await loadStorage('values', { settings });

  expect(storage.getValue('settings')).toEqual({ ...DEFAULT_SETTINGS, theme: 'dark' });
});

test('keeps analytics off, whichever character of the settings changes', async () => {
  for (let index = 0; index < OPTED_OUT_JSON.length; index++) {
    const settings = `${OPTED_OUT_JSON.slice(0, index)}x${OPTED_OUT_JSON.slice(index + 1)}`;

    const storage = await loadStorage('values', { settings });

    expect(storage.getValue('settings').analyticsOn).toBe(false);
  }
});

test('keeps analytics off when the id of the settings row changes', async () => {
  const storage = await loadStorage('values', { sattings: OPTED_OUT_JSON });

  expect(storage.getValue('settings').analyticsOn).toBe(false);
});

test.each(['settings', 'activeSession'])('a launch leaves an invalid %s unchanged', async (id) => {
  const database = createDatabase('values', { [id]: '{"damaged' });

  await launchWithData({}, { database });

  expect(database.tables.get('values')?.get(id)).toBe('{"damaged');
});

test.each(['merge', 'replace'] as const)(
  '%s restores the session of an invalid row',
  async (mode) => {
    const database = createDatabase('sessions', { [SESSION.id]: '{' });
    const application = await launchWithData({}, { database });

    await restoreBytes(application, await createBackupBytes({ sessions: [SESSION] }), mode);

    expect(application.storage.getRecords('sessions')).toEqual([SESSION]);
    expect(application.storage.invalidRowKeys.get()).toEqual([]);
  },
);

test('loads every state that a session can reach, unchanged', () => {
  function expectRoundTrip(tableName: 'values' | 'sessions', id: string, record: unknown) {
    if (record === undefined) return;
    expect(parseRow(tableName, { id, json: JSON.stringify(record) }).record).toEqual(record);
  }
  const stepsArbitrary = fc.array(fc.tuple(actionArbitrary, delayMsArbitrary));

  fc.assert(
    fc.property(presetArbitrary, stepsArbitrary, (preset, steps) => {
      const session = buildActiveSession(preset);
      let state: SessionState = { activeSession: session, events: [] };
      let timestampMs = session.startedAtMs;
      for (const [action, delayMs] of steps) {
        timestampMs += delayMs;
        state = runCommand(state, { ...action, timestampMs }, SESSION_CONTEXT);
        expectRoundTrip('values', 'activeSession', state.activeSession);
      }
      for (const event of runCommand(state, { type: 'end', timestampMs }, SESSION_CONTEXT).events) {
        if (event.type !== 'finished') continue;
        expectRoundTrip('values', 'sessionResult', event.result);
        expectRoundTrip('sessions', session.id, buildLoggedSession(event.session, event.result));
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
