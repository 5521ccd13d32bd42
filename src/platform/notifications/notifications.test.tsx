import * as NotifyKit from 'react-native-notify-kit';

import { createMockedNotifications, NOTICE } from '../../../test/harness/mocked-notifications';

const {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} = NotifyKit;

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
  expect(await createMockedNotifications(settings).notifications.getAccess()).toBe(expectedAccess);
});

describe('a notice', () => {
  test("has the system's sound", async () => {
    const { notifee, notifications } = createMockedNotifications();

    await notifications.showNotice(NOTICE);

    expect(notifee.displayNotification.mock.lastCall?.[0]).toMatchObject({
      ...NOTICE,
      android: { sound: 'default' },
      ios: { sound: 'default' },
    });
  });

  test('is not requested without the permission', async () => {
    const { notifee, notifications } = createMockedNotifications({
      authorizationStatus: AuthorizationStatus.DENIED,
    });

    await notifications.showNotice(NOTICE);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

test('lists the ids of the displayed notifications', async () => {
  expect(await createMockedNotifications().notifications.listDisplayedIds()).toEqual([
    'phase-end_1',
  ]);
});

test.each([
  ['NOT_DETERMINED', 1],
  ['DENIED', 1],
  ['AUTHORIZED', 0],
] as const)(
  'with the status %s, two requests in one launch ask the system %i times',
  async (status, expectedCount) => {
    const { notifee, notifications } = createMockedNotifications({
      authorizationStatus: AuthorizationStatus[status],
    });

    await notifications.requestAccess();
    await notifications.requestAccess();

    expect(notifee.requestPermission).toHaveBeenCalledTimes(expectedCount);
  },
);

test('does not prompt a user who has denied the permission on this device', async () => {
  const { notifee, notifications } = createMockedNotifications({
    authorizationStatus: AuthorizationStatus.DENIED,
    hasDeniedPrompt: true,
  });

  await notifications.requestAccess();

  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('opens the alarm page when only exact alarms are missing', async () => {
  const { notifee, notifications } = createMockedNotifications({
    alarm: AndroidNotificationSetting.DISABLED,
  });

  await notifications.openSettings();

  expect(notifee.openAlarmPermissionSettings).toHaveBeenCalled();
});

test("opens the app's settings page when battery use is restricted", async () => {
  const { linking, notifications } = createMockedNotifications({ isRestricted: true });

  await notifications.openSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});

test("opens the app's settings page on iOS", async () => {
  const { linking, notifications } = createMockedNotifications({}, 'ios');

  await notifications.openSettings();

  expect(linking.openSettings).toHaveBeenCalled();
});

describe.each(['onBackgroundEvent', 'onForegroundEvent'] as const)('%s', (functionName) => {
  test.each([
    ['PRESS', [['notice']]],
    ['DISMISSED', []],
  ] as const)('of type %s calls the press listener with %j', async (typeName, expectedCalls) => {
    const { notifee, notifications } = createMockedNotifications();
    const listener = jest.fn();
    notifications.setPressListener(listener);
    const [sendEvent] = notifee[functionName].mock.lastCall!;

    await sendEvent({ type: NotifyKit.EventType[typeName], detail: { notification: NOTICE } });

    expect(listener.mock.calls).toEqual(expectedCalls);
  });
});

test('returns the id of the notification that launched the app', async () => {
  const { notifee, notifications } = createMockedNotifications();
  notifee.getInitialNotification.mockResolvedValue({ notification: NOTICE });

  expect(await notifications.getInitialNotificationId()).toBe('notice');
});

test('renames only the channels that exist', async () => {
  const { notifee, notifications } = createMockedNotifications();

  await notifications.renameChannels();

  expect(notifee.createChannel.mock.calls).toMatchObject([
    [{ id: 'phase-end-gong', name: 'Timer alerts: Temple gong' }],
  ]);
});
