import type { LinkingImpl, PlatformOSType } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';

import type { PhaseNotification } from '../domain/session/phase-notifications';
import type { Notice, NotificationAccess, Notifications } from '../services/notifications';
import { ANDROID_NOTIFICATION_OPTIONS } from './android-notification-options';

// Android fixes a channel's sound when the channel is created. A new sound needs a new id.
const SOUND_CHANNEL_ID = 'phase-end';
const SILENT_CHANNEL_ID = 'phase-end-silent';

type NotifyKitFunction =
  | 'cancelDisplayedNotification'
  | 'cancelTriggerNotification'
  | 'createChannel'
  | 'createTriggerNotification'
  | 'displayNotification'
  | 'getDisplayedNotifications'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'isChannelBlocked'
  | 'openAlarmPermissionSettings'
  | 'openNotificationSettings'
  | 'requestPermission';

type NotifyKitEnum =
  | 'AlarmType'
  | 'AndroidCategory'
  | 'AndroidDefaults'
  | 'AndroidImportance'
  | 'AndroidNotificationSetting'
  | 'AndroidVisibility'
  | 'AuthorizationStatus'
  | 'TriggerType';

interface NotificationLibraries {
  os: PlatformOSType;
  notifee: Pick<typeof NotifyKit.default, NotifyKitFunction>;
  enums: Pick<typeof NotifyKit, NotifyKitEnum>;
  linking: Pick<LinkingImpl, 'openSettings'>;
}

export function createNotifications({
  os,
  notifee,
  enums,
  linking,
}: NotificationLibraries): Notifications {
  const soundChannel: NotifyKit.AndroidChannel = {
    id: SOUND_CHANNEL_ID,
    name: 'Timer alerts',
    importance: enums.AndroidImportance.HIGH,
    sound: 'default',
  };
  const silentChannel: NotifyKit.AndroidChannel = {
    id: SILENT_CHANNEL_ID,
    name: 'Silent timer alerts',
    importance: enums.AndroidImportance.LOW,
    vibration: false,
    lights: false,
  };

  async function getAccess(): Promise<NotificationAccess> {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    if (authorizationStatus !== enums.AuthorizationStatus.AUTHORIZED) return 'denied';
    if (await notifee.isChannelBlocked(SOUND_CHANNEL_ID)) return 'denied';
    return android.alarm === enums.AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
  }

  async function scheduleNotification(notification: PhaseNotification): Promise<void> {
    const { id, title, body, sound, timestampMs } = notification;
    const isSilent = sound === 'silent' || sound === 'vibration';
    const channel = isSilent ? silentChannel : soundChannel;
    // An alarm clock ends a scheduled Do Not Disturb, which must stay on after a drift-off sit.
    const alarmType = isSilent
      ? enums.AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : enums.AlarmType.SET_ALARM_CLOCK;
    await notifee.createChannel(channel);
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          ...ANDROID_NOTIFICATION_OPTIONS,
          channelId: channel.id,
          category: enums.AndroidCategory.ALARM,
          visibility: enums.AndroidVisibility.PUBLIC,
          showTimestamp: true,
          // Android 7 has no channels, and reads these two instead.
          importance: channel.importance,
          defaults: [isSilent ? enums.AndroidDefaults.LIGHTS : enums.AndroidDefaults.ALL],
        },
        ios: isSilent
          ? { interruptionLevel: 'passive' }
          : { interruptionLevel: 'timeSensitive', sound: 'default' },
      },
      {
        type: enums.TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        alarmManager: { type: alarmType },
      },
    );
  }

  async function showNotice(notice: Notice): Promise<void> {
    if ((await getAccess()) === 'denied') return;
    await notifee.createChannel(soundChannel);
    await notifee.displayNotification({
      ...notice,
      android: { ...ANDROID_NOTIFICATION_OPTIONS, channelId: soundChannel.id },
      ios: { interruptionLevel: 'timeSensitive', sound: 'default' },
    });
  }

  async function requestAccess(): Promise<void> {
    await notifee.requestPermission({ alert: true, sound: true, badge: false });
  }

  async function openIosSettings(): Promise<void> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    // iOS has no notification settings for an app that has not shown the prompt on this device.
    if (authorizationStatus === enums.AuthorizationStatus.NOT_DETERMINED) await requestAccess();
    else await linking.openSettings();
  }

  async function openAndroidSettings(): Promise<void> {
    if ((await getAccess()) === 'inexact') await notifee.openAlarmPermissionSettings();
    else await notifee.openNotificationSettings();
  }

  return {
    getAccess,
    requestAccess,
    openSettings: os === 'ios' ? openIosSettings : openAndroidSettings,
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    scheduleNotification,
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
    showNotice,
    listDisplayedIds: async () =>
      (await notifee.getDisplayedNotifications()).flatMap(({ id }) => id ?? []),
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
  };
}
