import { createStorage } from '../../../src/application/storage/storage';
import { BUILT_IN_PRESETS } from '../../../src/domain/presets/built-in-presets';
import type { Session } from '../../../src/domain/session/session';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { FakeDatabase } from '../../fakes/fake-database';
import { openStorage, seedDatabase } from '../../harness/launch-application';

async function createStorageWithSessions(sessions: Session[]) {
  const database = new FakeDatabase();
  await seedDatabase({ database }, (transaction) => transaction.putRecords('sessions', sessions));
  return { database, storage: openStorage(database) };
}

test.each([0, 500, 1001])('loads all of %i sessions', async (sessionCount) => {
  const { storage } = await createStorageWithSessions(
    Array.from({ length: sessionCount }, () => buildSession()),
  );

  await storage.loadHistory();

  expect(storage.getRecords('sessions')).toHaveLength(sessionCount);
});

test('throws when sessions are read before all of them have loaded', async () => {
  const { storage } = await createStorageWithSessions([buildSession()]);

  await storage.loadLaunchData();

  expect(() => storage.getRecords('sessions')).toThrow(
    'table "sessions" was read before it loaded',
  );
});

test('keeps an edit that is written while the history loads', async () => {
  const sessions = Array.from({ length: 1200 }, () => buildSession());
  const editedSession = { ...sessions.at(-1)!, note: 'Edited' };
  const { storage } = await createStorageWithSessions(sessions);

  await Promise.all([
    storage.loadHistory(),
    storage.runTransaction((transaction) => transaction.putRecords('sessions', [editedSession])),
  ]);

  expect(storage.getRecord('sessions', editedSession.id)?.note).toBe('Edited');
});

test.each(['\uFFFD starts with a replacement character', '\uFFFC'])(
  'keeps the note %j',
  async (note) => {
    const { storage } = await createStorageWithSessions([buildSession({ note })]);

    await storage.loadHistory();

    expect(storage.getRecords('sessions')).toMatchObject([{ note }]);
  },
);

test('applies no change of a failed write', async () => {
  const { database, storage } = await createStorageWithSessions([]);
  database.isDiskFull = true;

  const write = storage.runTransaction((transaction) =>
    transaction.setValue('lastMode', 'breathe'),
  );

  await expect(write).rejects.toThrow('disk is full');
  expect(storage.getValue('lastMode')).toBe('focus');
});

test('rejects writes while the load fails', async () => {
  const { database, storage } = await createStorageWithSessions([buildSession()]);
  database.unreadableTableName = 'presets';

  const write = storage.runTransaction((transaction) => transaction.resetTable('sessions'));

  await expect(write).rejects.toThrow('disk I/O error');
  expect(database.tables.get('sessions')?.size).toBe(1);
});

test('retries a load that failed', async () => {
  const { database, storage } = await createStorageWithSessions([buildSession()]);
  database.unreadableTableName = 'sessions';
  await expect(storage.loadHistory()).rejects.toThrow('disk I/O error');
  database.unreadableTableName = undefined;

  await storage.loadHistory();

  expect(storage.getRecords('sessions')).toHaveLength(1);
});

test('lets each transaction read the result of the one before it', async () => {
  const storage = openStorage(new FakeDatabase());
  const appendId = (id: string) =>
    storage.runTransaction((transaction) =>
      transaction.setValue('replayedCommandIds', [...storage.getValue('replayedCommandIds'), id]),
    );

  await Promise.all([appendId('first'), appendId('second')]);

  expect(storage.getValue('replayedCommandIds')).toEqual(['first', 'second']);
});

test('calls a listener once, after every change of the transaction', async () => {
  const storage = openStorage(new FakeDatabase());
  const observedModes: string[] = [];
  storage.subscribeToTable('presets', () => observedModes.push(storage.getValue('lastMode')));

  await storage.runTransaction((transaction) => {
    transaction.putRecords('presets', [buildFocusPreset(), buildFocusPreset()]);
    transaction.setValue('lastMode', 'breathe');
  });

  expect(observedModes).toEqual(['breathe']);
});

test('leaves the built-in records in a table that is reset', async () => {
  const storage = openStorage(new FakeDatabase());
  await storage.runTransaction((transaction) =>
    transaction.putRecords('presets', [buildFocusPreset()]),
  );

  await storage.runTransaction((transaction) => transaction.resetTable('presets'));

  expect(storage.getRecords('presets')).toEqual(BUILT_IN_PRESETS);
});

describe('when listeners throw', () => {
  const listenerError = new Error('listener failed');

  async function commitWithFailingListeners() {
    const reportError = jest.fn();
    const laterListener = jest.fn();
    const storage = createStorage(new FakeDatabase(), reportError);
    await storage.loadHistory();
    const throwError = () => {
      throw listenerError;
    };
    storage.subscribeToSessionChanges(throwError);
    storage.subscribeToTable('sessions', throwError);
    storage.subscribeToValue('lastMode', throwError);
    storage.subscribeToValue('lastMode', laterListener);

    await storage.runTransaction((transaction) => {
      transaction.putRecords('sessions', [buildSession()]);
      transaction.setValue('lastMode', 'breathe');
    });
    return { storage, reportError, laterListener };
  }

  test('applies the whole transaction', async () => {
    const { storage } = await commitWithFailingListeners();

    expect(storage.getValue('lastMode')).toBe('breathe');
  });

  test('runs the other listeners', async () => {
    const { laterListener } = await commitWithFailingListeners();

    expect(laterListener).toHaveBeenCalledTimes(1);
  });

  test('reports each error', async () => {
    const { reportError } = await commitWithFailingListeners();

    expect(reportError.mock.calls).toEqual([[listenerError], [listenerError], [listenerError]]);
  });
});
