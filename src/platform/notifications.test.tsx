import * as NotifyKit from 'react-native-notify-kit';

import { createNotifications } from './notifications';

const { AlarmType, AndroidImportance, AndroidNotificationSetting, AuthorizationStatus } = NotifyKit;

const NOTIFICATION = {
  id: 'phase-end_1',
  title: 'Title',
  body: 'Body',
  isSilent: false,
  timestampMs: 1_900_000_000_123,
};

function createSystem(
  {
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    alarm = AndroidNotificationSetting.ENABLED,
    isChannelBlocked = false,
  } = {},
  os: 'ios' | 'android' = 'android',
) {
  const notifee = {
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async (channel: NotifyKit.AndroidChannel) => channel.id),
    createTriggerNotification: jest.fn(
      async (_notification: NotifyKit.Notification, _trigger: NotifyKit.Trigger) => '',
    ),
    getNotificationSettings: jest
      .fn()
      .mockResolvedValue({ authorizationStatus, android: { alarm } }),
    getTriggerNotificationIds: jest.fn(),
    isChannelBlocked: async () => isChannelBlocked,
    openAlarmPermissionSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  const linking = { openSettings: jest.fn() };
  return {
    notifee,
    linking,
    notifications: createNotifications({ os, notifee, linking, enums: NotifyKit }),
  };
}

test.each([
  [{}, 'granted'],
  [{ alarm: AndroidNotificationSetting.NOT_SUPPORTED }, 'granted'],
  [{ alarm: AndroidNotificationSetting.DISABLED }, 'inexact'],
  [{ authorizationStatus: AuthorizationStatus.DENIED }, 'denied'],
  [{ authorizationStatus: AuthorizationStatus.NOT_DETERMINED }, 'denied'],
  [{ isChannelBlocked: true }, 'denied'],
])('reads the system settings %j as %s', async (settings, expectedAccess) => {
  expect(await createSystem(settings).notifications.getAccess()).toBe(expectedAccess);
});

test('schedules an alarm clock at the exact millisecond', async () => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    timestamp: 1_900_000_000_123,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

test.each([
  [false, { interruptionLevel: 'timeSensitive', sound: 'default' }],
  [true, { interruptionLevel: 'passive' }],
])('with isSilent %s, the iOS options are %j', async (isSilent, expectedOptions) => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification({ ...NOTIFICATION, isSilent });

  expect(notifee.createTriggerNotification.mock.lastCall?.[0].ios).toEqual(expectedOptions);
});

test.each([
  [false, { importance: AndroidImportance.HIGH, sound: 'default' }],
  [true, { importance: AndroidImportance.LOW, vibration: false }],
])('with isSilent %s, the Android channel has %j', async (isSilent, expectedChannel) => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification({ ...NOTIFICATION, isSilent });

  expect(notifee.createChannel.mock.lastCall?.[0]).toMatchObject(expectedChannel);
});

test('opens the alarm page when only exact alarms are missing', async () => {
  const { notifee, notifications } = createSystem({ alarm: AndroidNotificationSetting.DISABLED });

  await notifications.openSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});

test("opens the app's settings page on iOS", async () => {
  const { linking, notifications } = createSystem({}, 'ios');

  await notifications.openSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});
