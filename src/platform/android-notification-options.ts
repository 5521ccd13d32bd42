import type * as NotifyKit from 'react-native-notify-kit';

/** What every Android notification has: the app's icon, and a tap that opens the session. */
export const ANDROID_NOTIFICATION_OPTIONS: NotifyKit.NotificationAndroid = {
  smallIcon: 'notification_icon',
  pressAction: { id: 'open-session', launchActivity: 'focustimer.surfaces.OpenSessionActivity' },
};
