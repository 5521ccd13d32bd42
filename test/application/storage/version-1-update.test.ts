import { MINUTE_MS } from '../../../src/domain/time/units';
import { createIosWidgets } from '../../../src/platform/widgets/ios-widgets';
import { START_MS } from '../../fakes/fake-clock';
import { FakeWidgetsModule } from '../../fakes/fake-widgets-module';
import { VALUES } from '../../fixtures/version-1/device-state';
import pendingIds from '../../fixtures/version-1/pending-notification-ids.json';
import queuedCommands from '../../fixtures/version-1/queued-commands.json';
import snapshot from '../../fixtures/version-1/surface-snapshot.json';
import watchState from '../../fixtures/version-1/watch-state.json';
import { createFakeServices, type FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { openFixtureDatabase } from '../../harness/open-fixtures';

// The first launch after an update that arrived during a session.

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function launchAtMinute(minute: number, nativeModule = new FakeWidgetsModule()) {
  services.clock.jumpTime(minute * MINUTE_MS);
  return launchApplication({
    ...services,
    ...createIosWidgets(nativeModule, services.device),
    database: await openFixtureDatabase(1),
  });
}

test('replaces each pending alert with one that rings the chosen bell', async () => {
  const { notifications } = services;
  notifications.access = 'granted';
  for (const id of pendingIds) {
    const timestampMs = Number(id.split('_')[1]);
    await notifications.scheduleNotification({
      id,
      timestampMs,
      title: '',
      body: '',
      sound: 'bowl',
    });
  }

  await launchAtMinute(5);

  expect(notifications.pending).toMatchObject(
    [30, 35, 65, 70, 100, 120, 150].map((minute) => ({
      timestampMs: START_MS + minute * MINUTE_MS,
      sound: 'tingsha',
    })),
  );
});

test('logs the session with the pause of 15 minutes that a widget queued', async () => {
  const { storage } = await launchAtMinute(190, new FakeWidgetsModule(queuedCommands));

  expect(storage.getRecord('sessions', VALUES.activeSession.id)).toMatchObject({
    endedAt: '2026-06-15T15:45:00.000Z',
    actualSec: 9300,
  });
});

test('continues the session that a widget started, as the widget showed it', async () => {
  const nativeModule = new FakeWidgetsModule(queuedCommands);
  const { plan, ...session } = snapshot.session;
  const phases = plan.phases.map(({ startMs, endMs }) => ({ startMs, endMs }));

  await launchAtMinute(190, nativeModule);

  expect(nativeModule.published).toMatchObject({ session: { ...session, plan: { phases } } });
});

test("stores the sessions of the watch's outbox", async () => {
  const { outbox } = watchState;
  services.watchLink.isWatchAppInstalled = true;
  for (const session of outbox) services.watchLink.inbox.set(session.id, JSON.stringify(session));

  const { storage } = await launchAtMinute(190);

  expect(outbox.map(({ id }) => storage.getRecord('sessions', id))).toMatchObject([
    { mode: 'focus', actualSec: 3000, status: 'completed', device: 'watch' },
    { mode: 'breathe', actualSec: 120, status: 'abandoned', device: 'watch' },
  ]);
});
