import type { LinkingImpl, PlatformOSType } from 'react-native';
import type * as NotifyKit from 'react-native-notify-kit';

import type { PhaseNotification } from '../domain/session/phase-notifications';
import type { NotificationAccess, Notifications } from '../services/notifications';

// Android fixes a channel's sound when the channel is created. A new sound needs a new id.
const SOUND_CHANNEL_ID = 'phase-end';
const SILENT_CHANNEL_ID = 'phase-end-silent';

type NotifyKitFunction =
  | 'cancelTriggerNotification'
  | 'createChannel'
  | 'createTriggerNotification'
  | 'getNotificationSettings'
  | 'getTriggerNotificationIds'
  | 'isChannelBlocked'
  | 'openAlarmPermissionSettings'
  | 'openNotificationSettings'
  | 'requestPermission';

type NotifyKitEnum =
  | 'AlarmType'
  | 'AndroidCategory'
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
    const { id, title, body, isSilent, timestampMs } = notification;
    const channel = isSilent ? silentChannel : soundChannel;
    await notifee.createChannel(channel);
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        android: {
          channelId: channel.id,
          category: enums.AndroidCategory.ALARM,
          visibility: enums.AndroidVisibility.PUBLIC,
          smallIcon: 'notification_icon',
          pressAction: { id: 'default' },
        },
        ios: isSilent
          ? { interruptionLevel: 'passive' }
          : { interruptionLevel: 'timeSensitive', sound: 'default' },
      },
      {
        type: enums.TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        alarmManager: { type: enums.AlarmType.SET_ALARM_CLOCK },
      },
    );
  }

  return {
    getAccess,
    scheduleNotification,
    requestAccess: async () => {
      await notifee.requestPermission({ alert: true, sound: true, badge: false });
    },
    openSettings: async () => {
      if (os === 'ios') await linking.openSettings();
      else if ((await getAccess()) === 'inexact') await notifee.openAlarmPermissionSettings();
      else await notifee.openNotificationSettings();
    },
    listPendingIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: (id) => notifee.cancelTriggerNotification(id),
  };
}
