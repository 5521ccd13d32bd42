import * as NotifyKit from 'react-native-notify-kit';

import { createNotifications } from './notifications';

const {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
} = NotifyKit;

const NOTIFICATION = {
  id: 'phase-end_1',
  title: 'Title',
  body: 'Body',
  sound: 'gong' as const,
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
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async (channel: NotifyKit.AndroidChannel) => channel.id),
    createTriggerNotification: jest.fn(
      async (_notification: NotifyKit.Notification, _trigger: NotifyKit.Trigger) => '',
    ),
    displayNotification: jest.fn(),
    getDisplayedNotifications: async () => [
      {
        id: 'phase-end_1',
        notification: {},
        trigger: { type: NotifyKit.TriggerType.TIMESTAMP as const, timestamp: 1 },
      },
    ],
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

  await notifications.scheduleNotification({
    ...NOTIFICATION,
    sound: isSilent ? 'silent' : 'gong',
  });

  expect(notifee.createTriggerNotification.mock.lastCall?.[0].ios).toEqual(expectedOptions);
});

test.each([
  [false, { importance: AndroidImportance.HIGH, sound: 'default' }],
  [true, { importance: AndroidImportance.LOW, vibration: false }],
])('with isSilent %s, the Android channel has %j', async (isSilent, expectedChannel) => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification({
    ...NOTIFICATION,
    sound: isSilent ? 'silent' : 'gong',
  });

  expect(notifee.createChannel.mock.lastCall?.[0]).toMatchObject(expectedChannel);
});

test('does not end Do Not Disturb with an alarm clock for a silent notification', async () => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification({ ...NOTIFICATION, sound: 'silent' });

  expect(notifee.createTriggerNotification.mock.lastCall?.[1]).toMatchObject({
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

test('gives a silent notification no sound on Android 7', async () => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification({ ...NOTIFICATION, sound: 'silent' });

  expect(notifee.createTriggerNotification.mock.lastCall?.[0].android?.defaults).toEqual([
    AndroidDefaults.LIGHTS,
  ]);
});

test('opens the session from a tap on Android', async () => {
  const { notifee, notifications } = createSystem();

  await notifications.scheduleNotification(NOTIFICATION);

  expect(notifee.createTriggerNotification.mock.lastCall?.[0].android?.pressAction).toMatchObject({
    launchActivity: 'focustimer.surfaces.OpenSessionActivity',
  });
});

test('lists the ids of the displayed notifications', async () => {
  expect(await createSystem().notifications.listDisplayedIds()).toEqual(['phase-end_1']);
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

test('shows the prompt instead of the settings page when iOS has never shown it', async () => {
  const { notifee, notifications } = createSystem(
    { authorizationStatus: AuthorizationStatus.NOT_DETERMINED },
    'ios',
  );

  await notifications.openSettings();

  expect(notifee.requestPermission).toHaveBeenCalled();
});
