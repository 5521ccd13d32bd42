import { startTestServer, type TestServer } from '../../server/test/test-server';
import { waitUntil } from '../../server/test/wait-until';
import { trackEvent } from '../../src/application/analytics/event-sender';
import type { Application } from '../../src/application/create-application';
import { exportSessions } from '../../src/application/transfer/export/export-sessions';
import { completeSession } from '../harness/launch-with-session';
import { createConnectedPhone } from './create-connected-phone';

const PURCHASE_EVENT = { name: 'purchase_done', properties: {} } as const;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.database.query('TRUNCATE events'));
afterAll(() => server.close());

function waitForEmptyQueue({ storage }: Application) {
  return waitUntil(() => storage.getValue('eventQueue')?.events.length === 0);
}

const countStoredEvents = () =>
  server.database.query('SELECT count(*)::int AS event_count FROM events');

describe('events', () => {
  test('of every kind are stored after an outage and a relaunch', async () => {
    const { services, launchApp } = createConnectedPhone();
    await server.stop();
    const application = await launchApp(server.url);
    await services.crashHandler.emitFatalError(new TypeError('Private'));
    await completeSession(application, services);
    await exportSessions(application, { format: 'csv' });
    await trackEvent(application, PURCHASE_EVENT);
    await server.restart();

    await waitForEmptyQueue(await launchApp(server.url));

    expect(
      await server.database.query('SELECT name, properties FROM events ORDER BY name'),
    ).toEqual([
      {
        name: 'crash',
        properties: { errorType: 'TypeError', isFatal: true, breadcrumbs: ['app_launched'] },
      },
      { name: 'export_done', properties: { format: 'csv' } },
      { name: 'purchase_done', properties: {} },
      { name: 'session_completed', properties: { mode: 'focus', actualSec: 60 } },
      { name: 'session_started', properties: { mode: 'focus' } },
    ]);
  });

  test('that need several batches are all stored', async () => {
    const application = await createConnectedPhone().launchApp(server.url);

    for (let index = 0; index < 120; index++) await trackEvent(application, PURCHASE_EVENT);
    await waitForEmptyQueue(application);

    expect(await countStoredEvents()).toEqual([{ event_count: 120 }]);
  });

  test('that are sent twice are stored once', async () => {
    const { services, launchApp, hasLoggedError } = createConnectedPhone();
    await trackEvent(await launchApp(server.url), PURCHASE_EVENT);
    // The acknowledged event cannot be removed from the queue.
    services.database.isDiskFull = true;
    await waitUntil(() => hasLoggedError('analytics'));
    services.database.isDiskFull = false;

    await waitForEmptyQueue(await launchApp(server.url));

    expect(await countStoredEvents()).toEqual([{ event_count: 1 }]);
  });
});

test("the server's flags are stored at launch", async () => {
  server.writeFlags({ adFrequency: 7, badgeCopyVariant: 'encouraging' });

  const { storage } = await createConnectedPhone().launchApp(server.url);
  await waitUntil(() => storage.getValue('flags').adFrequency !== 3);

  expect(storage.getValue('flags')).toEqual({ adFrequency: 7, badgeCopyVariant: 'encouraging' });
});
