import type { PhaseNotification } from '../domain/notifications/phase-notifications';
import type {
  NotificationAction,
  SessionNotificationContent,
} from '../domain/notifications/session-notification-content';

/** `granted`, or the reason why an alert can be missed. */
export type NotificationAccess =
  | 'granted'
  // This device has not shown the permission prompt.
  | 'unrequested'
  | 'denied'
  // iOS has Sounds or Lock Screen turned off for the app.
  | 'soundOff'
  | 'lockScreenOff'
  // Android restricts battery use, has an alert channel off or silent, or denies exact alarms.
  | 'batteryRestricted'
  | 'channelMuted'
  | 'inexact';

/** iOS rejects every request without the permission. */
export function hasPermission(access: NotificationAccess): boolean {
  return access !== 'denied' && access !== 'unrequested';
}

/** A message about the timer itself, such as that it has paused. */
export interface Notice {
  id: string;
  title: string;
  body: string;
}

export interface ReminderNotification extends Notice {
  timestampMs: number;
}

export interface Notifications {
  getAccess: () => Promise<NotificationAccess>;
  /** Shows the system prompt, at most once per launch, until the user responds to it on this device. */
  requestAccess: () => Promise<void>;
  /** Opens the system page on which the user can grant the missing access. */
  openSettings: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects a `timestampMs` in the past. */
  scheduleNotification: (notification: PhaseNotification) => Promise<void>;
  /** Like `scheduleNotification`, with the system's sound. On iOS it keeps its local time after travel. */
  scheduleReminder: (reminder: ReminderNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Gives Android's existing channels their names in the active language. */
  renameChannels: () => Promise<void>;
  /** Displays `notice` now, with the system's sound, in place of one with the same id. */
  showNotice: (notice: Notice) => Promise<void>;
  /** The delivered notifications that the system still displays. */
  listDisplayedIds: () => Promise<string[]>;
  /** Removes a displayed alert or notice. An unknown `id` is ignored. */
  dismissNotification: (id: string) => Promise<void>;
  setPressListener: (listener: (notificationId: string) => void) => void;
  /** Returns the id of the notification whose tap launched the app, at most once. */
  getInitialNotificationId: () => Promise<string | undefined>;
}

/** `action` is undefined when a phase-end notification was delivered. */
export type NotificationEventListener = (action?: NotificationAction) => Promise<void>;

/** Android's one ongoing notification. It is also the foreground service while audio plays. */
export interface SessionNotification {
  /** Undefined removes the notification. */
  setContent: (content: SessionNotificationContent | undefined) => Promise<void>;
  /** An app in the background is kept running until the listener's promise resolves. */
  setEventListener: (listener: NotificationEventListener) => void;
}
