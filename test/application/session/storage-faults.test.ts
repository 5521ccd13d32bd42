import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildQueuedCommand } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const SINGLE_BLOCK = buildFocusPreset({ workMin: 25, cycles: 1 });

test('keeps running when a pause cannot be stored', async () => {
  const { services, application } = await launchWithSession(SINGLE_BLOCK);
  services.database.isDiskFull = true;

  await expect(application.sessionController.dispatchAction({ type: 'pause' })).rejects.toThrow(
    'disk is full',
  );

  expect(application.storage.getValue('activeSession')?.status).toBe('running');
});

test('logs a session that ended on a full disk once a write succeeds', async () => {
  const { services, application } = await launchWithSession(SINGLE_BLOCK);
  services.database.isDiskFull = true;
  await services.clock.advanceTime(26 * MINUTE_MS);

  services.database.isDiskFull = false;
  await services.clock.advanceTime(5000);

  expect(application.storage.getRecords('sessions')).toMatchObject([
    { endedAt: '2026-06-15T13:25:00.000Z' },
  ]);
});

test('logs the stored session when a write, not a refresh, retried the failed load', async () => {
  const { services } = await launchWithSession(SINGLE_BLOCK);
  services.database.unreadableTableName = 'values';
  const { storage } = await launchApplication(services);
  services.database.unreadableTableName = undefined;

  await storage.runTransaction((transaction) => transaction.setValue('lastMode', 'breathe'));
  await services.clock.advanceTime(25 * MINUTE_MS);

  expect(storage.getRecords('sessions')).toMatchObject([{ status: 'completed', actualSec: 1500 }]);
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
    sound: 'bowl' as const,
  };
  await services.notifications.scheduleNotification(notification);
  services.database.isDiskFull = true;

  await services.commandQueue.sendCommand(buildQueuedCommand('start', START_MS));

  expect(services.notifications.pending).toEqual([notification]);
});
