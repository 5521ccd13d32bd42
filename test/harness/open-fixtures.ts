import { readFileSync } from 'node:fs';
import path from 'node:path';
import initSqlJs from 'sql.js';

import type { Storage } from '../../src/application/storage/storage';
import type { TableName } from '../../src/application/storage/storage-schema';
import { EPOCH_ISO } from '../../src/domain/time/updated-at';
import type { RestoreMode } from '../../src/domain/transfer/backup/plan-restore';
import { createSqliteDatabase } from '../../src/platform/storage/sqlite-database';
import { createNodeCipher } from '../fakes/node-cipher';
import { createSqlJsConnection } from '../fakes/sql-js-connection';
import { restoreBytes } from './backup-bytes';
import { createFakeServices } from './fake-services';
import { launchApplication, openStorage } from './launch-application';
import { launchWithData } from './launch-with-data';

function readFixture(version: number, fileName: string) {
  return new Uint8Array(
    readFileSync(path.join(__dirname, `../fixtures/version-${version}`, fileName)),
  );
}

export async function openFixtureDatabase(version: number) {
  const sqlite = new (await initSqlJs()).Database(readFixture(version, 'device.db'));
  return createSqliteDatabase(async () => createSqlJsConnection(sqlite));
}

export async function loadFixtureStorage(version: number) {
  const storage = openStorage(await openFixtureDatabase(version));
  await storage.loadHistory();
  return storage;
}

/** Launches `elapsedMs` after `START_MS`. */
export async function launchWithFixtureDatabase(version: number, elapsedMs: number) {
  const services = { ...createFakeServices(), database: await openFixtureDatabase(version) };
  services.clock.jumpTime(elapsedMs);
  return launchApplication(services);
}

/** Leaves out the unedited built-in records, which a release may change. */
export function listUserRecords(storage: Storage, tableName: TableName) {
  return storage
    .getRecords(tableName)
    .filter((record) => !('updatedAt' in record) || record.updatedAt !== EPOCH_ISO)
    .sort((left, right) => (left.id < right.id ? -1 : 1));
}

export async function launchWithFixtureBackup(version: number, mode: RestoreMode) {
  const application = await launchWithData({}, { cipher: createNodeCipher() });
  await restoreBytes(application, readFixture(version, 'backup.fbk'), mode, 'sérénité 108');
  return application;
}

/** Restores the backup on a new phone, and returns that phone's user data. */
export async function restoreFixtureBackup(version: number, mode: RestoreMode) {
  const { storage } = await launchWithFixtureBackup(version, mode);
  return {
    sessions: listUserRecords(storage, 'sessions'),
    presets: listUserRecords(storage, 'presets'),
    mixes: listUserRecords(storage, 'mixes'),
    settings: storage.getValue('settings'),
  };
}
