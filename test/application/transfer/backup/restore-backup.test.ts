import fc from 'fast-check';
import initSqlJs from 'sql.js';

import { createApplication } from '../../../../src/application/create-application';
import { loadHistoryStats } from '../../../../src/application/history/history-stats';
import { getSetup, updateSetup } from '../../../../src/application/presets/setups';
import { startSession } from '../../../../src/application/session/start-session';
import { createBackup, restoreBackup } from '../../../../src/application/transfer/backup/backup';
import {
  importSessions,
  previewImport,
} from '../../../../src/application/transfer/import/import-sessions';
import { getUserData } from '../../../../src/application/transfer/user-data';
import { MINUTE_MS } from '../../../../src/domain/time/units';
import { planRestore } from '../../../../src/domain/transfer/backup/plan-restore';
import { runSynchronously } from '../../../../src/primitives/batched-task';
import { formatSessionCsv } from '../../../harness/format-session-csv';
import { createSqliteDatabase } from '../../../../src/platform/storage/sqlite-database';
import { buildFocusPreset, buildMix, buildSession, buildUuid } from '../../../builders/records';
import { noteArbitrary } from '../../../builders/transfer';
import { createSqlJsConnection } from '../../../fakes/sql-js-connection';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../../harness/backup-bytes';
import { createFakeServices } from '../../../harness/fake-services';
import { launchApplication, seedDatabase } from '../../../harness/launch-application';
import { createSeededServices, launchWithData } from '../../../harness/launch-with-data';

const RESTORE_MODES = ['merge', 'replace'] as const;

function buildSessions(length: number) {
  return Array.from({ length }, () => buildSession());
}

test('a backup made right after launch holds the whole history', async () => {
  const services = await createSeededServices({ sessions: buildSessions(1200) });
  const target = await launchWithData();

  await createBackup(createApplication(services), PASSWORD);

  await restoreBytes(target, services.files.getLastSharedFile().bytes, 'merge');
  expect(target.storage.getRecords('sessions')).toHaveLength(1200);
});

test('no backup is shared when the history cannot be loaded', async () => {
  const services = createFakeServices();
  services.database.unreadableTableName = 'sessions';

  await expect(createBackup(await launchApplication(services), PASSWORD)).rejects.toThrow('I/O');

  expect(services.files.sharedFiles).toEqual([]);
});

test('Merge on a new phone restores the settings', async () => {
  const application = await launchWithData();

  await restoreBytes(
    application,
    await createBackupBytes({ settings: { theme: 'black', dayStartHour: 4 } }),
    'merge',
  );

  expect(application.storage.getValue('settings')).toMatchObject({
    theme: 'black',
    dayStartHour: 4,
  });
});

test.each(RESTORE_MODES)('%s keeps presets and mixes over the free limit', async (mode) => {
  const presets = Array.from({ length: 5 }, () => buildFocusPreset());
  const mixes = Array.from({ length: 5 }, (_, index) => buildMix({ name: `Mix ${index}` }));
  const application = await launchWithData();

  await restoreBytes(application, await createBackupBytes({ presets, mixes }), mode);

  const restoredData = getUserData(application.storage);
  expect(
    [...restoredData.presets, ...restoredData.mixes].filter(({ builtIn }) => !builtIn),
  ).toEqual([...presets, ...mixes]);
});

test('the Merge preview lists a note that was rewritten after the backup and imported from CSV', async () => {
  const session = buildSession({ note: 'Original', updatedAt: '2026-06-15T14:00:00.000Z' });
  const application = await launchWithData();
  const csvText = formatSessionCsv([{ ...session, note: 'Rewritten' }]);
  await importSessions(application, (await previewImport(application, csvText)).sessions);
  const storedData = getUserData(application.storage);

  const plan = runSynchronously(
    planRestore(
      storedData,
      { ...storedData, sessions: [session] },
      'merge',
      application.services.clock.getNowMs(),
    ),
  );

  expect(plan.sessions.changes).toMatchObject([
    { before: { note: 'Rewritten' }, after: { note: 'Original' } },
  ]);
});

test('a restore re-evaluates the badges', async () => {
  const application = await launchWithData();
  await loadHistoryStats(application);

  await restoreBytes(application, await createBackupBytes({ sessions: buildSessions(1) }), 'merge');

  const { badges } = await loadHistoryStats(application);
  expect(badges.map(({ unlockedAt }) => unlockedAt)).toContain('2026-06-15T13:25:00.000Z');
});

test('Replace leaves only the sessions of the backup after a relaunch', async () => {
  const sessions = buildSessions(2);
  const application = await launchWithData({ sessions: [sessions[0]!, buildSession()] });

  await restoreBytes(application, await createBackupBytes({ sessions }), 'replace');

  const { storage } = await launchApplication(application.services);
  expect(storage.getRecords('sessions')).toEqual(sessions);
});

test('Replace resets a mode screen that shows a removed preset', async () => {
  const application = await launchWithData();
  await updateSetup(application, 'focus', (setup) => ({ ...setup, preset: buildFocusPreset() }));

  await restoreBytes(application, await createBackupBytes(), 'replace');

  expect(getSetup(application, 'focus').preset.name).toBe('Pomodoro');
});

test('a session that runs during Replace is logged when it ends', async () => {
  const application = await launchWithData();
  await startSession(application, { preset: buildFocusPreset({ workMin: 25, cycles: 1 }) });

  await restoreBytes(application, await createBackupBytes(), 'replace');
  await application.services.clock.advanceTime(25 * MINUTE_MS);

  expect(application.storage.getRecords('sessions')).toMatchObject([{ actualSec: 1500 }]);
});

test.each(RESTORE_MODES)('%s on a full disk changes nothing', async (mode) => {
  const application = await launchWithData({ sessions: buildSessions(1) });
  const dataBefore = getUserData(application.storage);
  const bytes = await createBackupBytes({
    sessions: buildSessions(2),
    settings: { theme: 'dark' },
  });
  application.services.database.isDiskFull = true;

  await expect(restoreBytes(application, bytes, mode)).rejects.toThrow('disk is full');

  expect(getUserData(application.storage)).toEqual(dataBefore);
});

test.each([1, 2, 4, 12, 14])(
  'a kill after %i SQL statements of Replace changes nothing',
  async (statementCount) => {
    const { Database } = await initSqlJs();
    const sqlDatabase = new Database();
    const connection = createSqlJsConnection(sqlDatabase);
    const services = {
      ...createFakeServices(),
      database: createSqliteDatabase(async () => connection),
    };
    await seedDatabase(services, (transaction) =>
      transaction.putRecords('sessions', buildSessions(3)),
    );
    const application = await launchApplication(services);
    const dataBefore = getUserData(application.storage);

    await new Promise<void>((resolve) => {
      const { runAsync } = connection;
      let remainingCount = statementCount;
      connection.runAsync = (sql, parameters) =>
        remainingCount-- > 0 ? runAsync(sql, parameters) : new Promise(() => resolve());
      void restoreBackup(application, { ...dataBefore, sessions: buildSessions(2000) }, 'replace');
    });

    // After a kill, SQLite discards the open transaction when the file is next opened.
    sqlDatabase.exec('ROLLBACK');
    const database = createSqliteDatabase(async () => createSqlJsConnection(sqlDatabase));
    const { storage } = await launchApplication({ ...services, database });
    expect(getUserData(storage)).toEqual(dataBefore);
  },
);

test('merging twice equals merging once', async () => {
  const sessionsArbitrary = fc.array(
    fc
      .record({
        id: fc.nat(5).map((index) => buildUuid(index)),
        note: noteArbitrary,
        updatedAt: fc.nat(2).map((timestampMs) => new Date(timestampMs).toISOString()),
      })
      .map((fields) => buildSession(fields)),
  );
  const property = fc.asyncProperty(
    sessionsArbitrary,
    sessionsArbitrary,
    async (storedData, restoredData) => {
      const application = await launchWithData({ sessions: storedData });
      const bytes = await createBackupBytes({
        sessions: restoredData,
        settings: { theme: 'dark' },
      });
      await restoreBytes(application, bytes, 'merge');
      const dataAfterOnce = getUserData(application.storage);

      await restoreBytes(application, bytes, 'merge');

      expect(getUserData(application.storage)).toEqual(dataAfterOnce);
    },
  );
  await fc.assert(property, { seed: 505, numRuns: 40 });
});
