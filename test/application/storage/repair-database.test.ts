import { createHash } from 'node:crypto';
import * as fc from 'fast-check';
import initSqlJs from 'sql.js';

import { updateSettings } from '../../../src/application/settings/update-settings';
import { repairDatabase, saveDatabaseCopy } from '../../../src/application/storage/repair-database';
import { deleteAllData } from '../../../src/application/transfer/user-data';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { createSqliteStorage } from '../../../src/platform/storage/sqlite-storage';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { createFakeSqliteDisk, DATABASE_PATH } from '../../fakes/fake-sqlite-disk';
import { createBackupBytes, restoreBytes } from '../../harness/backup-bytes';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication, seedDatabase } from '../../harness/launch-application';

const PAGE_BYTE_COUNT = 4096;
const PRESET = buildFocusPreset();
const SESSIONS = Array.from({ length: 400 }, (_, index) => {
  const prefix = createHash('sha256').update(String(index)).digest('hex').slice(0, 8);
  return buildSession({ id: `${prefix}-0000-4000-8000-000000000000` });
});
const SESSION_IDS = SESSIONS.map(({ id }) => id).sort();

type Disk = ReturnType<typeof createFakeSqliteDisk>;

let intactFile: Buffer;

beforeAll(async () => {
  const disk = createFakeSqliteDisk();
  await seedDatabase(createSqliteStorage(disk.libraries), (transaction) => {
    transaction.putRecords('sessions', SESSIONS);
    transaction.putRecords('presets', [PRESET]);
    transaction.setValue('settings', { ...DEFAULT_SETTINGS, theme: 'dark', analyticsOn: false });
    transaction.setValue('entitlement', { lifetime: true });
  });
  disk.closeConnections();
  intactFile = disk.files.get(DATABASE_PATH)!;
});

function listLeafPages(file: Buffer) {
  const leafPageType = 0x0a;
  return Array.from({ length: file.length / PAGE_BYTE_COUNT }, (_, index) =>
    file.subarray(index * PAGE_BYTE_COUNT, (index + 1) * PAGE_BYTE_COUNT),
  ).filter((page) => page[0] === leafPageType);
}

function getRowCount(page: Buffer) {
  return page.readUInt16BE(3);
}

/** Zeroes the leaf pages at `indexes`, of those that hold only sessions. */
function eraseSessionPages(indexes = [5]) {
  const file = Buffer.from(intactFile);
  const pages = listLeafPages(file)
    .filter((page) => !page.includes('values') && !page.includes('presets'))
    .filter((_, index) => indexes.includes(index));
  const lostCount = pages.reduce((count, page) => count + getRowCount(page), 0);
  for (const page of pages) page.fill(0);
  return { file, readableCount: SESSIONS.length - lostCount };
}

async function launchOnDisk(disk: Disk) {
  disk.closeConnections();
  const services = Object.assign(createFakeServices(), createSqliteStorage(disk.libraries));
  const application = await launchApplication(services);
  await application.storage.loadHistory();
  return { ...application, services, disk };
}

function launchOnFile(file: Buffer) {
  const disk = createFakeSqliteDisk();
  disk.files.set(DATABASE_PATH, file);
  return launchOnDisk(disk);
}

describe('a database with unreadable pages', () => {
  test('is reported as corrupt', async () => {
    const { storage } = await launchOnFile(eraseSessionPages().file);

    expect(storage.isCorrupt.get()).toBe(true);
  });

  test('opens with every session outside the unreadable page, whichever it is', async () => {
    for (const index of listLeafPages(intactFile).keys()) {
      const { file, readableCount } = eraseSessionPages([index]);

      const { storage } = await launchOnFile(file);

      expect(storage.getRecords('sessions')).toHaveLength(readableCount);
    }
  });

  test('opens with the sessions between several unreadable pages', async () => {
    const { file, readableCount } = eraseSessionPages([2, 9, 17]);

    const { storage } = await launchOnFile(file);

    expect(storage.getRecords('sessions')).toHaveLength(readableCount);
  });

  test('keeps analytics off when the page of the settings is lost', async () => {
    const file = Buffer.from(intactFile);
    for (const page of listLeafPages(file)) if (page.includes('analyticsOn')) page.fill(0);
    const application = await launchOnFile(file);

    await repairDatabase(application);

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getValue('settings')).toMatchObject({ theme: 'system', analyticsOn: false });
  });

  test('opens with the sessions of a file that lost its last page', async () => {
    const lostCount = getRowCount(intactFile.subarray(-PAGE_BYTE_COUNT));

    const { storage } = await launchOnFile(intactFile.subarray(0, -PAGE_BYTE_COUNT));

    expect(storage.getRecords('sessions').length).toBeGreaterThanOrEqual(
      SESSIONS.length - lostCount,
    );
  });

  test('saves an exact copy of the file', async () => {
    const file = Buffer.from(intactFile).fill('x', 0, 100);
    const application = await launchOnFile(file);

    await saveDatabaseCopy(application);

    const [copy] = application.services.files.savedFiles;
    expect(file.equals(copy!.bytes)).toBe(true);
  });

  test('is emptied by Delete all data, which keeps the purchase', async () => {
    const application = await launchOnFile(eraseSessionPages().file);

    await deleteAllData(application);

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getRecords('sessions')).toEqual([]);
    expect(storage.getValue('entitlement').lifetime).toBe(true);
  });

  test('gets every session back by Replace', async () => {
    const application = await launchOnFile(eraseSessionPages().file);

    await restoreBytes(application, await createBackupBytes({ sessions: SESSIONS }), 'replace');

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getRecords('sessions').map(({ id }) => id)).toEqual(SESSION_IDS);
  });

  test('gets every session back by Merge after a repair', async () => {
    const application = await launchOnFile(eraseSessionPages().file);
    await repairDatabase(application);

    await restoreBytes(application, await createBackupBytes({ sessions: SESSIONS }), 'merge');

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getRecords('sessions').map(({ id }) => id)).toEqual(SESSION_IDS);
  });

  test('is not replaced by Merge, so that a copy can still be saved', async () => {
    const application = await launchOnFile(eraseSessionPages().file);
    const bytes = await createBackupBytes({ sessions: SESSIONS });

    await expect(restoreBytes(application, bytes, 'merge')).rejects.toThrow('malformed');

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.isCorrupt.get()).toBe(true);
  });
});

describe('a repair', () => {
  test('keeps every readable row', async () => {
    const { file, readableCount } = eraseSessionPages();
    const application = await launchOnFile(file);

    await repairDatabase(application);

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.isCorrupt.get()).toBe(false);
    expect(storage.getRecords('sessions')).toHaveLength(readableCount);
    expect(storage.getRecord('presets', PRESET.id)).toEqual(PRESET);
    expect(storage.getValue('settings').theme).toBe('dark');
  });

  test('keeps a row that is not JSON as it is', async () => {
    const { file } = eraseSessionPages();
    const damagedText = file.toString('latin1').replaceAll('"workMin":', '"workMin"!');
    const application = await launchOnFile(Buffer.from(damagedText, 'latin1'));

    await repairDatabase(application);

    expect(application.disk.files.get(DATABASE_PATH)?.includes('"workMin"!')).toBe(true);
  });

  test('makes a file that is not a database writable again', async () => {
    const application = await launchOnFile(Buffer.from(intactFile).fill('x', 0, 100));

    await repairDatabase(application);
    await updateSettings(application, { theme: 'black' });

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getValue('settings').theme).toBe('black');
  });

  test.each([1, 2])('loses nothing when it stops at rename %i', async (failingCallNumber) => {
    const { file, readableCount } = eraseSessionPages();
    const application = await launchOnFile(file);
    const { fs } = application.disk.libraries;
    const { mv } = fs;
    let callCount = 0;
    fs.mv = (...paths) =>
      ++callCount === failingCallNumber ? Promise.reject(new Error('killed')) : mv(...paths);

    await expect(repairDatabase(application)).rejects.toThrow('killed');

    const { storage } = await launchOnDisk(application.disk);
    expect(storage.getRecords('sessions')).toHaveLength(readableCount);
  });

  test('writes a valid file with the loaded sessions, wherever bytes were overwritten', async () => {
    const { Database } = await initSqlJs();
    // Past the file header, whose `user_version` would ask for an update instead.
    const offsetArbitrary = fc.integer({ min: 100, max: intactFile.length - 1 });
    const bytesArbitrary = fc.uint8Array({ minLength: 1, maxLength: 6000, size: 'max' });

    await fc.assert(
      fc.asyncProperty(offsetArbitrary, bytesArbitrary, async (offset, bytes) => {
        const file = Buffer.from(intactFile);
        Buffer.from(bytes).copy(file, offset);
        const application = await launchOnFile(file);

        await repairDatabase(application);

        const { storage, disk } = await launchOnDisk(application.disk);
        const sqlite = new Database(new Uint8Array(disk.files.get(DATABASE_PATH)!));
        const [integrityCheck] = sqlite.exec(
          'PRAGMA ignore_check_constraints = ON; PRAGMA integrity_check',
        );
        expect(integrityCheck?.values).toEqual([['ok']]);
        expect(storage.getRecords('sessions').length).toBe(
          application.storage.getRecords('sessions').length,
        );
      }),
      { seed: 1, numRuns: 20, endOnFailure: true },
    );
  });
});
