import type {
  NotificationAction,
  SessionNotificationContent,
} from '../domain/notifications/session-notification-content';

/** `action` is undefined when a phase-end notification was delivered. */
export type NotificationEventListener = (action?: NotificationAction) => Promise<void>;

/** Android's one ongoing notification. It is also the foreground service while audio plays. */
export interface SessionNotification {
  /** Undefined removes the notification. */
  setContent: (content: SessionNotificationContent | undefined) => Promise<void>;
  /** An app in the background is kept running until the listener's promise resolves. */
  setEventListener: (listener: NotificationEventListener) => void;
}
