import type * as NotifyKit from 'react-native-notify-kit';

import type { AlertSound } from '../../domain/notifications/phase-notifications';
import { BELLS } from '../../domain/sound/bell';
import { i18n } from '../../i18n/i18n';
import type { Notice } from '../../services/notifications';
import { getBellLabel } from '../../text/sound/sound-names';

/** What every Android notification has: the app's icon, and a tap that opens the session. */
export function getAndroidOptions(notificationId: string): NotifyKit.NotificationAndroid {
  return {
    smallIcon: 'notification_icon',
    pressAction: { id: 'open-session', launchActivity: 'focustimer.surfaces.OpenSessionActivity' },
    // Android 16 groups the notifications that have no group, and can silence the later ones.
    groupId: notificationId,
  };
}

// Android fixes a channel's sound when the channel is created, so each sound has its own.
const CHANNEL_ID_PREFIX = 'phase-end';
const SILENT_CHANNEL_ID = `${CHANNEL_ID_PREFIX}-silent`;

export const SESSION_CHANNEL_ID = 'session';

// Pairs of a delay and a pulse.
const VIBRATION_PATTERN_MS = [1, 400, 200, 400];

/** `default` is the system's notification sound. */
type NotificationSound = AlertSound | 'default';

export type AlertEnums = Pick<
  typeof NotifyKit,
  'AndroidCategory' | 'AndroidDefaults' | 'AndroidImportance' | 'AndroidVisibility'
>;

/** Names a file of assets/alert-sounds, without its extension. */
function getSoundName(sound: AlertSound): string {
  return `alert_${sound}`;
}

export function buildChannel(
  sound: NotificationSound,
  { AndroidImportance }: AlertEnums,
): NotifyKit.AndroidChannel {
  if (sound === 'silent') {
    return {
      id: SILENT_CHANNEL_ID,
      name: i18n.t('Silent timer alerts'),
      importance: AndroidImportance.LOW,
      vibration: false,
      lights: false,
    };
  }
  const channel = {
    id: `${CHANNEL_ID_PREFIX}-${sound}`,
    importance: AndroidImportance.HIGH,
    vibration: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  };
  if (sound === 'default')
    return { ...channel, id: CHANNEL_ID_PREFIX, name: i18n.t('Timer warnings'), sound };
  if (sound === 'vibration') return { ...channel, name: i18n.t('Timer alerts: Vibration only') };
  const name = i18n.t('Timer alerts: {bellName}', { bellName: getBellLabel(sound) });
  return { ...channel, name, sound: getSoundName(sound) };
}

/** Whether the user has turned off or silenced a channel that the app created to alert. */
export function isAlertChannelMuted(
  { id, importance }: NotifyKit.AndroidChannel,
  { AndroidImportance }: AlertEnums,
): boolean {
  const isAlertChannel = id.startsWith(CHANNEL_ID_PREFIX) && id !== SILENT_CHANNEL_ID;
  return isAlertChannel && importance !== undefined && importance < AndroidImportance.DEFAULT;
}

/** iOS vibrates only together with a sound, so the file for `vibration` holds silence. */
function getIosOptions(sound: NotificationSound): NotifyKit.NotificationIOS {
  if (sound === 'silent') return { interruptionLevel: 'passive' };
  return {
    interruptionLevel: 'timeSensitive',
    sound: sound === 'default' ? sound : `${getSoundName(sound)}.wav`,
  };
}

export function buildAlert(
  { id, title, body }: Notice,
  sound: NotificationSound,
  enums: AlertEnums,
): NotifyKit.Notification {
  const channel = buildChannel(sound, enums);
  return {
    id,
    title,
    body,
    // Our patch of the library reads this on iOS, so that a time zone change does not move the alert.
    data: { iosTrigger: 'interval' },
    android: {
      ...getAndroidOptions(id),
      channelId: channel.id,
      category: enums.AndroidCategory.ALARM,
      visibility: enums.AndroidVisibility.PUBLIC,
      showTimestamp: true,
      // Android 7 has no channels, and reads these four instead.
      importance: channel.importance,
      sound: channel.sound,
      vibrationPattern: channel.vibrationPattern,
      defaults: [enums.AndroidDefaults.LIGHTS],
    },
    ios: getIosOptions(sound),
  };
}

export function buildReminderChannel({ AndroidImportance }: AlertEnums): NotifyKit.AndroidChannel {
  return {
    id: 'reminders',
    name: i18n.t('Reminders'),
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  };
}

/** A lock screen hides notifications of low importance. Without `sound` the channel is silent. */
export function buildSessionChannel({
  AndroidImportance,
}: Pick<AlertEnums, 'AndroidImportance'>): NotifyKit.AndroidChannel {
  return {
    id: SESSION_CHANNEL_ID,
    name: i18n.t(
      'Running session',
      {},
      { comment: 'A notification channel: the session in progress' },
    ),
    importance: AndroidImportance.DEFAULT,
    badge: false,
    lights: false,
    vibration: false,
  };
}

export function buildAllChannels(enums: AlertEnums): NotifyKit.AndroidChannel[] {
  const sounds = [...BELLS, 'vibration', 'silent', 'default'] as const;
  return [
    ...sounds.map((sound) => buildChannel(sound, enums)),
    buildReminderChannel(enums),
    buildSessionChannel(enums),
  ];
}

/** Unlike an alert, a reminder respects Do Not Disturb, and its tap does not open the session. */
export function buildReminder(
  { id, title, body }: Notice,
  enums: AlertEnums,
): NotifyKit.Notification {
  return {
    id,
    title,
    body,
    android: {
      ...getAndroidOptions(id),
      pressAction: { id: 'default', launchActivity: 'default' },
      channelId: buildReminderChannel(enums).id,
      category: enums.AndroidCategory.REMINDER,
    },
    ios: { interruptionLevel: 'active', sound: 'default' },
  };
}
