import * as NotifyKit from 'react-native-notify-kit';

import { createNotificationEvents } from '../../src/platform/notifications/notification-events';
import { createNotifications } from '../../src/platform/notifications/notifications';

const {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} = NotifyKit;

export const NOTICE = { id: 'notice', title: 'Title', body: 'Body' };

/** The phone's notifications service, on mocks of its libraries. */
export function createMockedNotifications(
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
