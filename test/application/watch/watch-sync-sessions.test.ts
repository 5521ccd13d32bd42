import type { Application } from '../../../src/application/create-application';
import { loadHistoryStats } from '../../../src/application/history/history-stats';
import { editSession } from '../../../src/application/history/session-editing';
import { restoreBackup } from '../../../src/application/transfer/backup/backup';
import { deleteAllData, getUserData } from '../../../src/application/transfer/user-data';
import type { WatchMessage } from '../../../src/services/watch-link';
import { buildSession, buildUuid } from '../../builders/records';
import { buildWatchMessage } from '../../builders/watch';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication, seedDatabase } from '../../harness/launch-application';

const message = buildWatchMessage();
const invalidMessage = { id: buildUuid(), json: '{"id":' };
let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.watchLink.isWatchAppInstalled = true;
});

async function deliverMessages(...messages: WatchMessage[]) {
  for (const nextMessage of messages) services.watchLink.deliverMessage(nextMessage);
  await flushPromises();
}

function getAcknowledgedIds() {
  return services.watchLink.sentContexts.at(-1)?.acknowledgedIds;
}

test('stores a session as made on the watch', async () => {
  const { storage } = await launchApplication(services);

  await deliverMessages(message);

  expect(storage.getRecords('sessions')).toMatchObject([{ id: message.id, device: 'watch' }]);
});

test('acknowledges a stored session', async () => {
  await launchApplication(services);

  await deliverMessages(message);

  expect(getAcknowledgedIds()).toEqual([message.id]);
});

test('stores at launch a session that arrived while JavaScript was not running', async () => {
  services.watchLink.inbox.set(message.id, message.json);

  const { storage } = await launchApplication(services);

  expect(storage.getRecords('sessions')).toMatchObject([{ id: message.id }]);
});

test('unlocks a badge at the end of the watch session that earned it', async () => {
  const application = await launchApplication(services);

  await deliverMessages(message);

  const { badges } = await loadHistoryStats(application);
  expect(badges.map(({ unlockedAt }) => unlockedAt)).toContain('2026-06-15T13:55:00.250Z');
});

test('does not overwrite a session that a backup added first', async () => {
  const restoredSession = buildSession({ id: message.id, note: 'Edited on the old phone' });
  await seedDatabase(services, (transaction) =>
    transaction.putRecords('sessions', [restoredSession]),
  );
  const { storage } = await launchApplication(services);

  await deliverMessages(message);

  expect(storage.getRecords('sessions')).toEqual([restoredSession]);
});

describe('a redelivered session', () => {
  let application: Application;

  beforeEach(async () => {
    application = await launchApplication(services);
    await deliverMessages(message);
  });

  async function redeliverAfterRelaunch() {
    const { storage } = await launchApplication(services);
    await deliverMessages(message);
    return storage.getRecords('sessions');
  }

  test('does not overwrite an edit', async () => {
    await editSession(application, message.id, { note: 'On the train' });

    expect(await redeliverAfterRelaunch()).toMatchObject([{ note: 'On the train' }]);
  });

  test('does not restore a deleted session', async () => {
    await application.sessionDeletion.deleteSession(message.id);

    expect(await redeliverAfterRelaunch()).toEqual([]);
  });

  test('does not restore a session after Delete all data', async () => {
    await deleteAllData(application);

    expect(await redeliverAfterRelaunch()).toEqual([]);
  });

  test('does not restore a session after Replace', async () => {
    const userData = getUserData(application.storage);
    const backup = { ...userData, sessions: [], createdAt: '2026-06-01T00:00:00.000Z' };
    await restoreBackup(application, backup, 'replace');

    expect(await redeliverAfterRelaunch()).toEqual([]);
  });

  test('is acknowledged again after 200 newer sessions', async () => {
    await deliverMessages(...Array.from({ length: 200 }, () => buildWatchMessage()));
    expect(getAcknowledgedIds()).not.toContain(message.id);

    await deliverMessages(message);

    expect(getAcknowledgedIds()).toContain(message.id);
  });
});

describe('an invalid payload', () => {
  test('does not block the next one', async () => {
    const { storage } = await launchApplication(services);

    await deliverMessages(invalidMessage, message);

    expect(storage.getRecords('sessions')).toMatchObject([{ id: message.id }]);
  });

  test('is reported once', async () => {
    await launchApplication(services);

    await deliverMessages(invalidMessage);
    await launchApplication(services);

    expect(services.device.loggedErrors).toMatchObject([{ source: 'watch-session' }]);
  });

  test('gets no context that would make the watch send it again', async () => {
    await launchApplication(services);

    await deliverMessages(invalidMessage);

    expect(services.watchLink.sentContexts).toHaveLength(1);
  });
});

describe('a session that cannot be written', () => {
  beforeEach(async () => {
    await launchApplication(services);
    services.database.isDiskFull = true;
    await deliverMessages(message);
  });

  test('is not acknowledged', () => {
    expect(getAcknowledgedIds()).toEqual([]);
  });

  test('is stored at the next launch', async () => {
    services.database.isDiskFull = false;

    const { storage } = await launchApplication(services);

    expect(storage.getRecords('sessions')).toMatchObject([{ id: message.id }]);
  });
});

test('stores a waiting session when a failed load of the history is retried', async () => {
  services.database.unreadableTableName = 'sessions';
  const { storage } = await launchApplication(services);
  await deliverMessages(message);
  services.database.unreadableTableName = undefined;

  await storage.loadHistory();
  await flushPromises();

  expect(storage.getRecords('sessions')).toMatchObject([{ id: message.id }]);
});
