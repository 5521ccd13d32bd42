import type { ActiveSession } from '../session/active-session';
import { canExtendPhase, EXTENSION_MIN } from '../session/command';
import { getProgress } from '../session/progress';
import { isBreak } from '../session/timeline';
import { formatTimer } from '../time/format-duration';
import { findCurrentEntry, listSessionEntries, type WidgetEntry } from '../widgets/widget-entry';

export const NOTIFICATION_ACTIONS = [
  'pause',
  'resume',
  'skipBreak',
  'extend',
  'takeBreak',
  'stopPlayback',
] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

export const NOTIFICATION_ACTION_LABELS: Record<NotificationAction, string> = {
  pause: 'Pause',
  resume: 'Resume',
  skipBreak: 'Skip break',
  extend: `+${EXTENSION_MIN} min`,
  takeBreak: 'Take break',
  stopPlayback: 'Stop',
};

type RunningClock = Pick<WidgetEntry, 'clockStartsAtMs' | 'clockEndsAtMs'>;

export interface SessionNotificationContent extends RunningClock {
  title: string;
  body?: string;
  actions: NotificationAction[];
  isUsingAudio: boolean;
}

function listActions(session: ActiveSession, nowMs: number): NotificationAction[] {
  if (session.kind === 'playback')
    return [session.status === 'paused' ? 'resume' : 'pause', 'stopPlayback'];
  if (session.status === 'paused') return ['resume'];
  const { phase, isWaiting, canTakeBreak } = getProgress(session, nowMs);
  if (isWaiting) return isBreak(phase) ? ['resume', 'skipBreak'] : ['resume'];
  if (canTakeBreak) return ['pause', 'takeBreak'];
  if (isBreak(phase)) return ['pause', 'skipBreak'];
  return canExtendPhase(phase) ? ['pause', 'extend'] : ['pause'];
}

/** Returns undefined when no notification is needed. */
export function getSessionNotificationContent(
  session: ActiveSession | undefined,
  nowMs: number,
  isUsingAudio: boolean,
): SessionNotificationContent | undefined {
  const entry = session && findCurrentEntry(listSessionEntries(session), nowMs);
  if (!entry) {
    // The end bell rings out after the session, and needs the foreground service until it is silent.
    return isUsingAudio ? { title: 'Session ended', actions: [], isUsingAudio } : undefined;
  }
  const { title, detail, clockStartsAtMs, clockEndsAtMs, stoppedClockSec } = entry;
  return {
    title,
    body: stoppedClockSec === undefined ? detail : `${formatTimer(stoppedClockSec)} · ${detail}`,
    clockStartsAtMs,
    clockEndsAtMs,
    actions: listActions(session, nowMs),
    isUsingAudio,
  };
}
