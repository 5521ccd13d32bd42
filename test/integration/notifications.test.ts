import * as NotifyKit from 'react-native-notify-kit';

import { startSession } from '../../src/application/session/start-session';
import { updateSettings } from '../../src/application/settings/update-settings';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { createNotificationEvents } from '../../src/platform/notifications/notification-events';
import { createNotifications } from '../../src/platform/notifications/notifications';
import { createSessionNotification } from '../../src/platform/notifications/session-notification';
import { buildFocusPreset, buildMix } from '../builders/records';
import { START_MS } from '../fakes/fake-clock';
import { FakeNotifyKit } from '../fakes/fake-notify-kit';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';

const { AlarmType, EventType } = NotifyKit;

const ONE_ROUND = buildFocusPreset({ workMin: 25, cycles: 1 });
const RAIN = buildMix({ ambience: { kind: 'rain', vol: 50 } });

async function launchOnAndroid() {
  const notifee = new FakeNotifyKit();
  const libraries = {
    os: 'android' as const,
    notifee,
    enums: NotifyKit,
    addEventListener: createNotificationEvents(notifee),
    linking: { openSettings: async () => {} },
    isBackgroundRestricted: async () => false,
    hasDeniedPrompt: async () => false,
  };
  const application = await launchApplication({
    ...createFakeServices(),
    notifications: createNotifications(libraries),
    sessionNotification: createSessionNotification(libraries),
  });
  return { application, notifee };
}

test('a session sets an alarm clock with the chosen bell', async () => {
  const { application, notifee } = await launchOnAndroid();
  await updateSettings(application, { phaseBell: 'gong' });

  await startSession(application, { preset: ONE_ROUND });
  await flushPromises();

  expect([...notifee.scheduled.values()]).toMatchObject([
    {
      android: { channelId: 'phase-end-gong' },
      ios: { sound: 'alert_gong.wav' },
      trigger: {
        timestamp: START_MS + 25 * MINUTE_MS,
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    },
  ]);
  expect(notifee.channels.get('phase-end-gong')?.sound).toBe('alert_gong');
});

test('a reminder is scheduled at its local time, on its own channel', async () => {
  const { application, notifee } = await launchOnAndroid();
  const mondayAtTen = { isOn: true, minuteOfDay: 600, weekdays: [1] };

  await updateSettings(application, { reminders: { meditate: mondayAtTen } });
  await flushPromises();

  expect([...notifee.scheduled.values()][0]).toMatchObject({
    android: { channelId: 'reminders' },
    trigger: { timestamp: START_MS + HOUR_MS },
  });
});

test('a session with sound runs the foreground service', async () => {
  const { application, notifee } = await launchOnAndroid();

  await startSession(application, { preset: ONE_ROUND, mix: RAIN });
  await flushPromises();

  expect(notifee.displayed).toMatchObject([
    { android: { asForegroundService: true, timestamp: START_MS + 25 * MINUTE_MS } },
  ]);
});

test("the notification's Pause cancels the alarm before its background task ends", async () => {
  const { application, notifee } = await launchOnAndroid();
  await startSession(application, { preset: ONE_ROUND });
  await flushPromises();

  await notifee.sendBackgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id: 'pause' } },
  });

  expect(notifee.scheduled.size).toBe(0);
});
