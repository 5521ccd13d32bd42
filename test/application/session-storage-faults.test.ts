import { MINUTE_MS } from '../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand } from '../builders/records';
import { START_MS } from '../fakes/fake-clock';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';
import { launchWithSession } from '../harness/launch-with-session';

test('logs the stored session when a write, not a refresh, retried the failed load', async () => {
  const { services } = await launchWithSession(buildFocusPreset({ workMin: 25, cycles: 1 }));
  services.database.unreadableTableName = 'values';
  const { store } = await launchApplication(services);
  services.database.unreadableTableName = undefined;

  await store.runTransaction((transaction) => transaction.setValue('lastMode', 'breathe'));
  await services.clock.advanceTime(25 * MINUTE_MS);

  expect(store.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 1500 }]);
});

test("keeps the notification of a widget's session that cannot be stored yet", async () => {
  const services = createFakeServices();
  await launchApplication(services);
  const timestampMs = START_MS + 25 * MINUTE_MS;
  const notification = {
    id: `phase-end_${timestampMs}_native`,
    timestampMs,
    title: 'Time for a break',
    body: '',
    isSilent: false,
  };
  await services.notifications.scheduleNotification(notification);
  services.database.failsWrites = true;

  await services.commandQueue.sendCommand(buildQueuedCommand('start', START_MS));

  expect(services.notifications.pending).toEqual([notification]);
});
