import type { ActiveSession } from '../session/active-session';
import { canExtendPhase } from '../session/command';
import { getProgress } from '../session/progress';
import { isBreak } from '../session/timeline';
import type { WidgetEntry } from '../widgets/widget-entry';

export const NOTIFICATION_ACTIONS = [
  'pause',
  'resume',
  'skipBreak',
  'extend',
  'takeBreak',
  'stopPlayback',
] as const;
export type NotificationAction = (typeof NOTIFICATION_ACTIONS)[number];

type RunningClock = Pick<WidgetEntry, 'clockStartsAtMs' | 'clockEndsAtMs'>;

export interface SessionNotificationContent extends RunningClock {
  title: string;
  body?: string;
  actions: NotificationAction[];
  isUsingAudio: boolean;
}

export function listNotificationActions(
  session: ActiveSession,
  nowMs: number,
): NotificationAction[] {
  if (session.kind === 'playback')
    return [session.status === 'paused' ? 'resume' : 'pause', 'stopPlayback'];
  if (session.status === 'paused') return ['resume'];
  const { phase, isWaiting, canTakeBreak } = getProgress(session, nowMs);
  if (isWaiting) return isBreak(phase) ? ['resume', 'skipBreak'] : ['resume'];
  if (canTakeBreak) return ['pause', 'takeBreak'];
  if (isBreak(phase)) return ['pause', 'skipBreak'];
  return canExtendPhase(phase) ? ['pause', 'extend'] : ['pause'];
}
