import { trackDailySeconds } from '../../../src/application/history/history-stats';
import type { Transaction } from '../../../src/application/storage/transaction';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/settings';
import { buildSession } from '../../builders/records';
import { FakeDatabase } from '../../fakes/fake-database';
import { openStorage, seedDatabase } from '../../harness/launch-application';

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
