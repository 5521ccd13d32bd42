import type { LinkingImpl, PlatformOSType } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';

import type { PhaseNotification } from '../../domain/notifications/phase-notifications';
import type {
  Notice,
  NotificationAccess,
  Notifications,
  ReminderNotification,
} from '../../services/notifications';
import type { AddEventListener } from './notification-events';
import {
  buildAlert,
  buildAllChannels,
  buildChannel,
  buildReminder,
  buildReminderChannel,
  isAlertChannelMuted,
  type AlertEnums,
} from './notification-options';

type NotifyKitFunction =
  | 'cancelDisplayedNotification'
  | 'cancelTriggerNotification'
  | 'createChannel'
  | 'createTriggerNotification'
  | 'displayNotification'
  | 'getChannels'
  | 'getDisplayedNotifications'
  | 'getInitialNotification'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'openAlarmPermissionSettings'
  | 'openNotificationSettings'
  | 'requestPermission';

type NotifyKitEnum =
  | 'AlarmType'
  | 'AndroidNotificationSetting'
  | 'AuthorizationStatus'
  | 'EventType'
  | 'IOSNotificationSetting'
  | 'TriggerType';

interface NotificationLibraries {
  os: PlatformOSType;
  notifee: Pick<typeof NotifyKit.default, NotifyKitFunction>;
  enums: AlertEnums & Pick<typeof NotifyKit, NotifyKitEnum>;
  addEventListener: AddEventListener;
  linking: Pick<LinkingImpl, 'openSettings'>;
  isBackgroundRestricted: () => Promise<boolean>;
  /** True after a denial on this device, while the system would still repeat its prompt. */
  hasDeniedPrompt: () => Promise<boolean>;
}

export function createNotifications({
  os,
  notifee,
  enums,
  addEventListener,
  linking,
  isBackgroundRestricted,
  hasDeniedPrompt,
}: NotificationLibraries): Notifications {
  const { AlarmType, AndroidNotificationSetting, AuthorizationStatus, IOSNotificationSetting } =
    enums;
  let hasRequestedSinceLaunch = false;

  /** The library reports the other system's settings as enabled. The most severe cause comes first. */
  async function getAccess(): Promise<NotificationAccess> {
    const [{ authorizationStatus, android, ios }, channels, isRestricted] = await Promise.all([
      notifee.getNotificationSettings(),
      notifee.getChannels(),
      isBackgroundRestricted(),
    ]);
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unrequested';
    if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return 'denied';
    if (isRestricted) return 'batteryRestricted';
    if (channels.some((channel) => isAlertChannelMuted(channel, enums))) return 'channelMuted';
    if (android.alarm === AndroidNotificationSetting.DISABLED) return 'inexact';
    if (ios.sound === IOSNotificationSetting.DISABLED) return 'soundOff';
    if (ios.lockScreen === IOSNotificationSetting.DISABLED) return 'lockScreenOff';
    return 'granted';
  }

  async function isAuthorized(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return authorizationStatus === AuthorizationStatus.AUTHORIZED;
  }

  /**
   * The status `DENIED` does not prove a denial: on Android the library infers it from a preference
   * that a device restore brings back.
   */
  async function requestAccess(): Promise<void> {
    if (hasRequestedSinceLaunch || (await isAuthorized()) || (await hasDeniedPrompt())) return;
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
    hasRequestedSinceLaunch = true;
  }

  async function openSettings(): Promise<void> {
    const access = await getAccess();
    if (os === 'ios' || access === 'batteryRestricted') await linking.openSettings();
    else if (access === 'inexact') await notifee.openAlarmPermissionSettings();
    else await notifee.openNotificationSettings();
  }

  async function scheduleNotification(notification: PhaseNotification): Promise<void> {
    const { sound, timestampMs } = notification;
    // An alarm clock ends a scheduled Do Not Disturb, which must stay on after a drift-off meditation.
    const alarmType =
      sound === 'silent' ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_ALARM_CLOCK;
    await notifee.createChannel(buildChannel(sound, enums));
    await notifee.createTriggerNotification(buildAlert(notification, sound, enums), {
      type: enums.TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      alarmManager: { type: alarmType },
    });
  }

  async function scheduleReminder(reminder: ReminderNotification): Promise<void> {
    await notifee.createChannel(buildReminderChannel(enums));
    await notifee.createTriggerNotification(buildReminder(reminder, enums), {
      type: enums.TriggerType.TIMESTAMP,
      timestamp: reminder.timestampMs,
      // An alarm clock would show as the phone's next alarm.
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  }

  /** Creating a channel again changes its name and keeps the user's settings. */
  async function renameChannels(): Promise<void> {
    const existingIds = (await notifee.getChannels()).map(({ id }) => id);
    const channels = buildAllChannels(enums).filter(({ id }) => existingIds.includes(id));
    await Promise.all(channels.map((channel) => notifee.createChannel(channel)));
  }

  function setPressListener(listener: (notificationId: string) => void): void {
    addEventListener(({ type, detail: { notification } }) => {
      if (type === enums.EventType.PRESS && notification?.id) listener(notification.id);
    });
  }

  async function showNotice(notice: Notice): Promise<void> {
    if (!(await isAuthorized())) return;
    await notifee.createChannel(buildChannel('default', enums));
    await notifee.displayNotification(buildAlert(notice, 'default', enums));
  }

  return {
    getAccess,
    requestAccess,
    openSettings,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    scheduleReminder,
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    renameChannels,
    showNotice,
    listDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    setPressListener,
    getInitialNotificationId: async () => (await notifee.getInitialNotification())?.notification.id,
  };
}
