import fc from 'fast-check';

import { createApplication } from '../../../src/application/create-application';
import {
  loadHistoryStats,
  trackDailySeconds,
} from '../../../src/application/history/history-stats';
import { updateSettings } from '../../../src/application/settings/update-settings';
import type { Transaction } from '../../../src/application/storage/transaction';
import { sumDailySeconds } from '../../../src/domain/history/daily-totals';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { buildSessionAt, dayStartHourArbitrary, historyArbitrary } from '../../builders/history';
import { buildSession } from '../../builders/records';
import { FakeDatabase } from '../../fakes/fake-database';
import { openStorage, seedDatabase } from '../../harness/launch-application';
import { createSeededServices, launchWithData } from '../../harness/launch-with-data';

const JUNE_15 = 20_619;
const SESSION = buildSession({ startedAt: '2026-06-15T02:00:00.000Z', actualSec: 600 });

test.each<[string, (transaction: Transaction) => void, [day: number, totalSec: number][]]>([
  ['a load', () => {}, [[JUNE_15, 600]]],
  [
    'a new session',
    ({ putRecords }) => putRecords('sessions', [buildSession({ actualSec: 90 })]),
    [[JUNE_15, 690]],
  ],
  [
    'an abandoned session',
    ({ putRecords }) => putRecords('sessions', [buildSession({ status: 'abandoned' })]),
    [[JUNE_15, 600]],
  ],
  [
    'an edit',
    ({ putRecords }) => putRecords('sessions', [{ ...SESSION, note: 'Calm' }]),
    [[JUNE_15, 600]],
  ],
  ['a deletion', ({ deleteRecords }) => deleteRecords('sessions', [SESSION.id]), []],
  ['a reset', ({ resetTable }) => resetTable('sessions'), []],
  [
    'a later day start',
    ({ setValue }) => setValue('settings', { ...DEFAULT_SETTINGS, dayStartHour: 4 }),
    [[JUNE_15 - 1, 600]],
  ],
])('caches the daily totals after %s', async (_name, collectChanges, expected) => {
  const database = new FakeDatabase();
  await seedDatabase({ database }, ({ putRecords }) => putRecords('sessions', [SESSION]));
  const storage = openStorage(database);
  const getDailySeconds = trackDailySeconds(storage);
  await storage.loadHistory();

  await storage.runTransaction(collectChanges);

  expect([...getDailySeconds()]).toEqual(expected);
});

test('the cached daily totals equal a full sum after any additions and deletions', async () => {
  const property = fc.asyncProperty(
    historyArbitrary,
    historyArbitrary,
    fc.nat(10),
    dayStartHourArbitrary,
    async (sessions, addedSessions, deletedCount, dayStartHour) => {
      const { storage, getDailySeconds } = await launchWithData({
        sessions,
        settings: { dayStartHour },
      });
      const deletedIds = sessions.slice(0, deletedCount).map(({ id }) => id);

      await storage.runTransaction((transaction) => {
        transaction.putRecords('sessions', addedSessions);
        transaction.deleteRecords('sessions', deletedIds);
      });

      expect(getDailySeconds()).toEqual(
        sumDailySeconds(storage.getRecords('sessions'), dayStartHour),
      );
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

describe('the statistics', () => {
  test('wait for the whole history right after launch', async () => {
    const services = await createSeededServices({
      sessions: Array.from({ length: 1200 }, () => buildSession()),
    });

    const stats = await loadHistoryStats(createApplication(services));

    expect(stats.sessions).toHaveLength(1200);
  });

  test('are computed once while the history is unchanged', async () => {
    const application = await launchWithData({ sessions: [buildSession()] });

    expect(await loadHistoryStats(application)).toBe(await loadHistoryStats(application));
  });

  test('follow a change of the hour at which a day starts', async () => {
    const application = await launchWithData({
      sessions: [buildSessionAt('2026-06-12T22:00Z'), buildSessionAt('2026-06-14T01:00Z')],
    });
    await loadHistoryStats(application);

    await updateSettings(application, { dayStartHour: 4 });

    expect((await loadHistoryStats(application)).longestStreak).toBe(2);
  });

  test('are not mutated by a later write', async () => {
    const application = await launchWithData({ sessions: [SESSION] });
    const { dailySeconds } = await loadHistoryStats(application);

    await application.sessionDeletion.deleteSession(SESSION.id);

    expect([...dailySeconds]).toEqual([[JUNE_15, 600]]);
  });
});
