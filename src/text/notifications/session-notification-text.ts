import {
  listNotificationActions,
  type NotificationAction,
  type SessionNotificationContent,
} from '../../domain/notifications/session-notification-content';
import type { ActiveSession } from '../../domain/session/active-session';
import { EXTENSION_MIN } from '../../domain/session/command';
import { findCurrentEntry, listSessionEntries } from '../../domain/widgets/widget-entry';
import { i18n } from '../../i18n/i18n';
import { formatTimer } from '../time/format-duration';
import { WIDGET_TEXT } from '../widgets/widget-text';

const ACTION_LABELS: Record<NotificationAction, () => string> = {
  pause: () => i18n.t('Pause'),
  resume: () => i18n.t('Resume'),
  skipBreak: () => i18n.t('Skip break'),
  extend: () => i18n.t('+{minutes, number} min', { minutes: EXTENSION_MIN }),
  takeBreak: () => i18n.t('Take break'),
  stopPlayback: () => i18n.t('Stop'),
};

export function getNotificationActionLabel(action: NotificationAction): string {
  return ACTION_LABELS[action]();
}

/** Returns undefined when no notification is needed. */
export function getSessionNotificationContent(
  session: ActiveSession | undefined,
  nowMs: number,
  isUsingAudio: boolean,
): SessionNotificationContent | undefined {
  const entry = session && findCurrentEntry(listSessionEntries(session, WIDGET_TEXT), nowMs);
  if (!entry) {
    // The end bell rings out after the session, and needs the foreground service until it is silent.
    return isUsingAudio ? { title: i18n.t('Session ended'), actions: [], isUsingAudio } : undefined;
  }
  const { title, detail, clockStartsAtMs, clockEndsAtMs, stoppedClockSec } = entry;
  return {
    title,
    body: stoppedClockSec === undefined ? detail : `${formatTimer(stoppedClockSec)} · ${detail}`,
    clockStartsAtMs,
    clockEndsAtMs,
    actions: listNotificationActions(session, nowMs),
    isUsingAudio,
  };
}
