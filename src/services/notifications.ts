import type { PhaseNotification } from '../domain/session/phase-notifications';

/** `inexact` means that Android allows notifications but not exact alarms. */
export type NotificationAccess = 'granted' | 'denied' | 'inexact';

/** A message about the timer itself, such as that it has paused. */
export interface Notice {
  id: string;
  title: string;
  body: string;
}

export interface Notifications {
  getAccess: () => Promise<NotificationAccess>;
  /** Shows the system prompt, if the system still allows it. */
  requestAccess: () => Promise<void>;
  /** Opens the system page on which the user can grant the missing access. */
  openSettings: () => Promise<void>;
  listPendingIds: () => Promise<string[]>;
  /** Replaces a pending notification with the same id. Rejects a `timestampMs` in the past. */
  scheduleNotification: (notification: PhaseNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Displays `notice` now, with the system's sound, in place of one with the same id. */
  showNotice: (notice: Notice) => Promise<void>;
  /** The delivered notifications that the system still displays. */
  listDisplayedIds: () => Promise<string[]>;
  /** Removes a displayed alert or notice. An unknown `id` is ignored. */
  dismissNotification: (id: string) => Promise<void>;
}
