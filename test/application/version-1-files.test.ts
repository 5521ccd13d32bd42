import { readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';

import { createStore, type Store } from '../../src/application/store/store';
import { DEFAULT_VALUES, type TableName } from '../../src/application/store/store-schema';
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

// `toMatchObject` requires every stored field, and allows the defaults of fields that came later.
describe('the version 1 database', () => {
  test.each(Object.keys(TABLES) as (keyof typeof TABLES)[])(
    'has the table %s',
    async (tableName) => {
      const store = await loadStore();

      expect(listUserRecords(store, tableName)).toMatchObject(TABLES[tableName]);
      expect(TABLES[tableName]).not.toHaveLength(0);
    },
  );

  test.each(Object.keys(VALUES) as (keyof typeof VALUES)[])(
    'has the value %s',
    async (valueName) => {
      const store = await loadStore();

      expect([store.getValue(valueName)]).toMatchObject([VALUES[valueName]]);
      expect(store.getValue(valueName)).not.toEqual(DEFAULT_VALUES[valueName]);
    },
  );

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
    }).toMatchObject(USER_DATA);
  },
);
