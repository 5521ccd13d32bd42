import { changeNotificationAccess } from '../../../src/application/notifications/notification-access';
import { MINUTE_MS } from '../../../src/domain/time/units';
import type { NotificationAccess } from '../../../src/services/notifications';
import { buildFocusPreset } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const ONE_ROUND = buildFocusPreset({ name: 'Writing', workMin: 25, cycles: 1 });

describe.each<NotificationAccess>([
  'soundOff',
  'lockScreenOff',
  'batteryRestricted',
  'channelMuted',
  'inexact',
])('with the access "%s"', (access) => {
  function launchWithAccess() {
    const services = createFakeServices();
    services.notifications.access = access;
    return launchWithSession(ONE_ROUND, services);
  }

  test('the status names the cause', async () => {
    const { application } = await launchWithAccess();

    expect(application.notificationStatus.get()).toBe(access);
  });

  test('alerts are still scheduled', async () => {
    const { services } = await launchWithAccess();

    expect(services.notifications.pending).toHaveLength(1);
  });
});

describe('after a device restore, which brings back the database without the permission', () => {
  async function restoreDevice() {
    const { services } = await launchWithSession(ONE_ROUND);
    await services.clock.advanceTime(30 * MINUTE_MS);
    return { ...createFakeServices(), database: services.database };
  }

  test('Start shows the prompt', async () => {
    const services = await restoreDevice();

    await launchWithSession(ONE_ROUND, services);

    expect(services.notifications.promptCount).toBe(1);
  });

  test('a widget offers no Start', async () => {
    const services = await restoreDevice();

    await launchApplication(services);

    expect(services.widgets.snapshot.lastPlan).toBeUndefined();
  });

  test('a widget offers Start once the user allows notifications in Settings', async () => {
    const services = await restoreDevice();
    const application = await launchApplication(services);

    await changeNotificationAccess(application, application.notificationStatus.get());
    await flushPromises();

    expect(services.widgets.snapshot.lastPlan?.name).toBe('Writing');
  });
});

test('the status follows a change that the user made while the app was inactive', async () => {
  const { application, services } = await launchWithSession(ONE_ROUND);
  services.appState.setInactive(true);
  await flushPromises();

  services.notifications.access = 'denied';
  services.appState.setInactive(false);
  await flushPromises();

  expect(application.notificationStatus.get()).toBe('denied');
});
