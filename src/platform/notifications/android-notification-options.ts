import type * as NotifyKit from 'react-native-notify-kit';

/** What every Android notification has: the app's icon, and a tap that opens the session. */
export function getAndroidOptions(notificationId: string): NotifyKit.NotificationAndroid {
  return {
    smallIcon: 'notification_icon',
    pressAction: { id: 'open-session', launchActivity: 'focustimer.surfaces.OpenSessionActivity' },
    // Android 16 groups the notifications that have no group, and can silence the later ones.
    groupId: notificationId,
  };
}
