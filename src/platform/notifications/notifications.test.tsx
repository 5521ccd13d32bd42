import * as NotifyKit from 'react-native-notify-kit';

import soundFileNames from '../../../test/vectors/widget-sounds.json';
import type { AlertSound } from '../../domain/notifications/phase-notifications';
import { BELLS } from '../../domain/sound/bell';
import { createNotificationEvents } from './notification-events';
import { createNotifications } from './notifications';

const {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} = NotifyKit;

const NOTICE = { id: 'notice', title: 'Title', body: 'Body' };

function createSystem(
  {
    authorizationStatus = AuthorizationStatus.AUTHORIZED,
    alarm = AndroidNotificationSetting.ENABLED,
    sound = IOSNotificationSetting.ENABLED,
    lockScreen = IOSNotificationSetting.ENABLED,
    channel = { id: 'phase-end-gong', importance: AndroidImportance.HIGH },
    isRestricted = false,
    hasDeniedPrompt = false,
  } = {},
  os: 'ios' | 'android' = 'android',
) {
  const notifee = {
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotification: jest.fn(),
    createChannel: jest.fn(async ({ id }: NotifyKit.AndroidChannel) => id),
    createTriggerNotification: jest.fn(
      async (_notification: NotifyKit.Notification, _trigger: NotifyKit.Trigger) => '',
    ),
    displayNotification: jest.fn(async (_notification: NotifyKit.Notification) => ''),
    getChannels: jest.fn().mockResolvedValue([channel]),
    getDisplayedNotifications: async () => [
      {
        id: 'phase-end_1',
        notification: {},
        trigger: { type: NotifyKit.TriggerType.TIMESTAMP as const, timestamp: 1 },
      },
    ],
    getNotificationSettings: jest
      .fn()
      .mockResolvedValue({ authorizationStatus, android: { alarm }, ios: { sound, lockScreen } }),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    getTriggerNotificationIds: jest.fn(),
    onBackgroundEvent: jest.fn((_observer: (event: NotifyKit.Event) => unknown) => {}),
    onForegroundEvent: jest.fn((_observer: (event: NotifyKit.Event) => unknown) => () => {}),
    openAlarmPermissionSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(),
  };
  const linking = { openSettings: jest.fn() };
  const isBackgroundRestricted = async () => isRestricted;
  return {
    notifee,
    linking,
    notifications: createNotifications({
      os,
      notifee,
      linking,
      addEventListener: createNotificationEvents(notifee),
      enums: NotifyKit,
      isBackgroundRestricted,
      hasDeniedPrompt: async () => hasDeniedPrompt,
    }),
  };
}

async function scheduleAlert(sound: AlertSound) {
  const { notifee, notifications } = createSystem();
  await notifications.scheduleNotification({
    ...NOTICE,
    id: 'phase-end_1',
    sound,
    timestampMs: 1_900_000_000_123,
  });
  const [{ android, ios, data }, trigger] = notifee.createTriggerNotification.mock.lastCall!;
  return { android, ios, data, trigger, channel: notifee.createChannel.mock.lastCall![0] };
}

test.each([
  [{}, 'granted'],
  [{ alarm: AndroidNotificationSetting.NOT_SUPPORTED }, 'granted'],
  [{ alarm: AndroidNotificationSetting.DISABLED }, 'inexact'],
  [{ authorizationStatus: AuthorizationStatus.DENIED }, 'denied'],
  [{ authorizationStatus: AuthorizationStatus.NOT_DETERMINED }, 'unrequested'],
  [{ sound: IOSNotificationSetting.DISABLED }, 'soundOff'],
  [{ lockScreen: IOSNotificationSetting.DISABLED }, 'lockScreenOff'],
  [{ isRestricted: true }, 'batteryRestricted'],
  [{ channel: { id: 'phase-end-gong', importance: AndroidImportance.NONE } }, 'channelMuted'],
  [{ channel: { id: 'phase-end-gong', importance: AndroidImportance.LOW } }, 'channelMuted'],
  [{ channel: { id: 'phase-end-silent', importance: AndroidImportance.LOW } }, 'granted'],
  [{ channel: { id: 'session', importance: AndroidImportance.NONE } }, 'granted'],
])('reads the system settings %j as %s', async (settings, expectedAccess) => {
  expect(await createSystem(settings).notifications.getAccess()).toBe(expectedAccess);
});

test('schedules an alarm clock at the exact millisecond', async () => {
  const { trigger } = await scheduleAlert('gong');

  expect(trigger).toMatchObject({
    timestamp: 1_900_000_000_123,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

test('does not end Do Not Disturb with an alarm clock for a silent notification', async () => {
  const { trigger } = await scheduleAlert('silent');

  expect(trigger).toMatchObject({
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

describe('an iOS alert', () => {
  test.each([...BELLS, 'vibration'] as const)('plays the file for "%s"', async (sound) => {
    const { ios } = await scheduleAlert(sound);

    expect(ios).toEqual({ interruptionLevel: 'timeSensitive', sound: soundFileNames[sound] });
  });

  test('has an interval trigger, which no time zone moves', async () => {
    expect((await scheduleAlert('bowl')).data).toEqual({ iosTrigger: 'interval' });
  });

  test('is passive when it is silent', async () => {
    expect((await scheduleAlert('silent')).ios).toEqual({ interruptionLevel: 'passive' });
  });
});

describe('an Android alert', () => {
  test.each(BELLS)('has a channel that plays the %s', async (bell) => {
    const { android, channel } = await scheduleAlert(bell);

    expect(android?.channelId).toBe(`phase-end-${bell}`);
    expect(channel).toMatchObject({ id: `phase-end-${bell}`, sound: `alert_${bell}` });
  });

  test.each(['gong', 'vibration'] as const)('vibrates for "%s"', async (sound) => {
    const { channel } = await scheduleAlert(sound);

    expect(channel).toMatchObject({ importance: AndroidImportance.HIGH, vibration: true });
  });

  test('does not vibrate when it is silent', async () => {
    const { channel } = await scheduleAlert('silent');

    expect(channel).toMatchObject({ importance: AndroidImportance.LOW, vibration: false });
  });

  test.each(['vibration', 'silent'] as const)('plays nothing for "%s"', async (sound) => {
    const { android, channel } = await scheduleAlert(sound);

    expect([channel.sound, android?.sound]).toEqual([undefined, undefined]);
    expect(android?.defaults).toEqual([AndroidDefaults.LIGHTS]);
  });

  test('names its bell and vibration itself for Android 7', async () => {
    const { android } = await scheduleAlert('gong');

    expect(android).toMatchObject({ sound: 'alert_gong', vibrationPattern: [1, 400, 200, 400] });
  });

  test('has a group of its own', async () => {
    expect((await scheduleAlert('gong')).android?.groupId).toBe('phase-end_1');
  });

  test('opens the session from a tap', async () => {
    const { android } = await scheduleAlert('gong');

    expect(android?.pressAction?.launchActivity).toBe('focustimer.surfaces.OpenSessionActivity');
  });
});

describe('a notice', () => {
  test("has the system's sound", async () => {
    const { notifee, notifications } = createSystem();

    await notifications.showNotice(NOTICE);

    expect(notifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      ...NOTICE,
      android: { sound: 'default' },
      ios: { sound: 'default' },
    });
  });

  test('is not requested without the permission', async () => {
    const { notifee, notifications } = createSystem({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    await notifications.showNotice(NOTICE);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('lists the ids of the displayed notifications', async () => {
  expect(await createSystem().notifications.listDisplayedIds()).toEqual(['phase-end_1']);
});

test.each([
  ['NOT_DETERMINED', 1],
  ['DENIED', 1],
  ['AUTHORIZED', 0],
] as const)(
  'with the status %s, two requests in one launch ask the system %i times',
  async (status, expectedCount) => {
    const { notifee, notifications } = createSystem({
      authorizationStatus: AuthorizationStatus[status],
    });

    await notifications.requestAccess();
    await notifications.requestAccess();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not prompt a user who has denied the permission on this device', async () => {
  const { notifee, notifications } = createSystem({
    authorizationStatus: AuthorizationStatus.DENIED,
    hasDeniedPrompt: true,
  });

  await notifications.requestAccess();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('opens the alarm page when only exact alarms are missing', async () => {
  const { notifee, notifications } = createSystem({ alarm: AndroidNotificationSetting.DISABLED });

  await notifications.openSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});

test("opens the app's settings page when battery use is restricted", async () => {
  const { linking, notifications } = createSystem({ isRestricted: true });

  await notifications.openSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});

test("opens the app's settings page on iOS", async () => {
  const { linking, notifications } = createSystem({}, 'ios');

  await notifications.openSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});

describe('a reminder', () => {
  async function scheduleReminder() {
    const { notifee, notifications } = createSystem();
    await notifications.scheduleReminder({ ...NOTICE, timestampMs: 1_900_000_000_000 });
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall!;
    return { ...notification, trigger, channel: notifee.createChannel.mock.lastCall![0] };
  }

  test('is exact, but not an alarm clock', async () => {
    expect((await scheduleReminder()).trigger).toMatchObject({
      timestamp: 1_900_000_000_000,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('keeps the calendar trigger of iOS, which holds a local time', async () => {
    expect((await scheduleReminder()).data?.iosTrigger).toBeUndefined();
  });

  test('is not time-sensitive on iOS', async () => {
    expect((await scheduleReminder()).ios?.interruptionLevel).toBe('active');
  });

  test('has an Android channel of its own', async () => {
    const { android, channel } = await scheduleReminder();

    expect([android?.channelId, channel.id]).toEqual(['reminders', 'reminders']);
  });

  test('launches the main activity', async () => {
    expect((await scheduleReminder()).android?.pressAction?.launchActivity).toBe('default');
  });
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'] as const)('%s', (functionName) => {
  test.each([
    ['PRESS', [['notice']]],
    ['DISMISSED', []],
  ] as const)('of type %s calls the press listener with %j', async (typeName, expectedCalls) => {
    const { notifee, notifications } = createSystem();
    const listener = jest.fn();
    notifications.setPressListener(listener);
    const [sendEvent] = notifee[functionName].mock.lastCall!;

    await sendEvent({ type: NotifyKit.EventType[typeName], detail: { notification: NOTICE } });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

test('returns the id of the notification that launched the app', async () => {
  const { notifee, notifications } = createSystem();
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTICE });

  expect(await notifications.getInitialNotificationId()).toBe('notice');
});

test('renames only the channels that exist', async () => {
  const { notifee, notifications } = createSystem();

  await notifications.renameChannels();

  expect(notifee.createChannel.mock.calls).toMatchObject([
    [{ id: 'phase-end-gong', name: 'Timer alerts: Temple gong' }],
  ]);
});
