import { buildFocusPreset, buildSession } from '../../../test/builders/records';
import { FakeDatabase } from '../../../test/fakes/fake-database';
import { openStore, seedDatabase } from '../../../test/harness/launch-application';
import { BUILT_IN_PRESETS } from '../../domain/presets/built-in-presets';
import type { Session } from '../../domain/session/session';
import { createStore } from './store';

async function createStoreWithSessions(sessions: Session[]) {
  const database = new FakeDatabase();
  await seedDatabase({ database }, (transaction) => transaction.putRecords('sessions', sessions));
  return { database, store: openStore(database) };
}

test.each([0, 500, 1001])('loads all of %i sessions', async (sessionCount) => {
  const { store } = await createStoreWithSessions(
    Array.from({ length: sessionCount }, () => buildSession()),
  );

  await store.loadHistory();

  expect(store.getRecords('sessions')).toHaveLength(sessionCount);
});

test('refuses to return sessions before all of them have loaded', async () => {
  const { store } = await createStoreWithSessions([buildSession()]);

  await store.loadEssentials();

  expect(() => store.getRecords('sessions')).toThrow('table "sessions" was read before it loaded');
});

test('keeps an edit that is written while the history loads', async () => {
  const sessions = Array.from({ length: 1200 }, () => buildSession());
  const editedSession = { ...sessions.at(-1)!, note: 'Edited' };
  const { store } = await createStoreWithSessions(sessions);

  await Promise.all([
    store.loadHistory(),
    store.runTransaction((transaction) => transaction.putRecords('sessions', [editedSession])),
  ]);

  expect(store.getRecord('sessions', editedSession.id)?.note).toBe('Edited');
});

test.each(['\uFFFD starts with a replacement character', '\uFFFC'])(
  'keeps the note %j',
  async (note) => {
    const { store } = await createStoreWithSessions([buildSession({ note })]);

    await store.loadHistory();

    expect(store.getRecords('sessions')).toMatchObject([{ note }]);
  },
);

test('shows nothing of a write that failed', async () => {
  const { database, store } = await createStoreWithSessions([]);
  database.failsWrites = true;

  const write = store.runTransaction((transaction) => transaction.setValue('lastMode', 'breathe'));

  await expect(write).rejects.toThrow('disk is full');
  expect(store.getValue('lastMode')).toBe('focus');
});

test('blocks writes while the load fails', async () => {
  const { database, store } = await createStoreWithSessions([buildSession()]);
  database.unreadableTableName = 'presets';

  const write = store.runTransaction((transaction) => transaction.resetTable('sessions'));

  await expect(write).rejects.toThrow('disk I/O error');
  expect(database.tables.get('sessions')?.size).toBe(1);
});

test('retries a load that failed', async () => {
  const { database, store } = await createStoreWithSessions([buildSession()]);
  database.unreadableTableName = 'sessions';
  await expect(store.loadHistory()).rejects.toThrow('disk I/O error');
  database.unreadableTableName = undefined;

  await store.loadHistory();

  expect(store.getRecords('sessions')).toHaveLength(1);
});

test('lets each transaction read the result of the one before it', async () => {
  const store = openStore(new FakeDatabase());
  const appendId = (id: string) =>
    store.runTransaction((transaction) =>
      transaction.setValue('replayedCommandIds', [...store.getValue('replayedCommandIds'), id]),
    );

  await Promise.all([appendId('first'), appendId('second')]);

  expect(store.getValue('replayedCommandIds')).toEqual(['first', 'second']);
});

test('shows a listener every change of the transaction', async () => {
  const store = openStore(new FakeDatabase());
  const observedModes: string[] = [];
  store.subscribeToTable('presets', () => observedModes.push(store.getValue('lastMode')));

  await store.runTransaction((transaction) => {
    transaction.putRecords('presets', [buildFocusPreset(), buildFocusPreset()]);
    transaction.setValue('lastMode', 'breathe');
  });

  expect(observedModes).toEqual(['breathe']);
});

test('leaves the built-in records in a table that is reset', async () => {
  const store = openStore(new FakeDatabase());
  await store.runTransaction((transaction) =>
    transaction.putRecords('presets', [buildFocusPreset()]),
  );

  await store.runTransaction((transaction) => transaction.resetTable('presets'));

  expect(store.getRecords('presets')).toEqual(BUILT_IN_PRESETS);
});

describe('when listeners throw', () => {
  const listenerError = new Error('listener failed');

  async function commitWithFailingListeners() {
    const reportError = jest.fn();
    const laterListener = jest.fn();
    const store = createStore(new FakeDatabase(), reportError);
    await store.loadHistory();
    const throwError = () => {
      throw listenerError;
    };
    store.subscribeToSessionChanges(throwError);
    store.subscribeToTable('sessions', throwError);
    store.subscribeToValue('lastMode', throwError);
    store.subscribeToValue('lastMode', laterListener);

    await store.runTransaction((transaction) => {
      transaction.putRecords('sessions', [buildSession()]);
      transaction.setValue('lastMode', 'breathe');
    });
    return { store, reportError, laterListener };
  }

  test('applies the whole transaction', async () => {
    const { store } = await commitWithFailingListeners();

    expect(store.getValue('lastMode')).toBe('breathe');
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
