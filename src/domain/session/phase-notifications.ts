import { isDriftOff } from '../presets/preset';
import { formatDuration } from '../time/format-duration';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getTimeline, getTimestampMs, type ActiveSession } from './active-session';
import type { Mode } from './mode';
import { describeRound, isBreak, type Phase } from './timeline';

const ID_PREFIX = 'phase-end';
const ID_SEPARATOR = '_';

// The app can reach a phase end a moment before the system delivers its notification.
const DELIVERY_GRACE_MS = MINUTE_MS;

// Android stops the sound of a notification that is dismissed.
const ALERT_SOUND_MS = 5 * SECOND_MS;

const COMPLETION_TITLES: Record<Mode, string> = {
  focus: 'Focus complete',
  meditate: 'Meditation complete',
  breathe: 'Breathwork complete',
};

interface AlertText {
  title: string;
  body: string;
}

export interface PhaseAlert extends AlertText {
  /** A silent notification has no sound or vibration, and does not wake the screen. */
  isSilent: boolean;
}

export interface PhaseNotification extends PhaseAlert {
  /** Starts with `phase-end_<timestampMs>_`. Two notifications with one id are identical. */
  id: string;
  timestampMs: number;
}

function getAlertText({ preset, isFinalBreak }: ActiveSession, nextPhase?: Phase): AlertText {
  if (isFinalBreak) return { title: 'Break over', body: 'Start again when you are ready.' };
  if (!nextPhase) return { title: COMPLETION_TITLES[preset.mode], body: 'Your session has ended.' };
  if (preset.mode !== 'focus') return { title: 'Meditation begins', body: 'Settle-in is over.' };

  const length = formatDuration(nextPhase.durationMs / SECOND_MS);
  const round = describeRound(nextPhase, preset);
  return isBreak(nextPhase)
    ? { title: 'Time for a break', body: `${round} is done. Rest for ${length}.` }
    : { title: 'Back to focus', body: `${round}, ${length}.` };
}

/** Returns the alert that marks the end of `phase`. */
export function getPhaseAlert(session: ActiveSession, phase: Phase): PhaseAlert {
  const nextPhase = getTimeline(session)[phase.index + 1];
  return {
    ...getAlertText(session, nextPhase),
    isSilent: !nextPhase && isDriftOff(session.preset),
  };
}

/** `bellAtMs` is a phase end at which the app rings the bell itself. Its notification is silent. */
export function planNotifications(
  session: ActiveSession | undefined,
  nowMs: number,
  bellAtMs?: number,
): PhaseNotification[] {
  if (session?.status !== 'running') return [];
  return getTimeline(session)
    .filter(({ endMs }) => endMs !== Infinity && endMs > session.anchorElapsedMs)
    .map((phase) => {
      const timestampMs = getTimestampMs(session, phase.endMs);
      const alert = getPhaseAlert(session, phase);
      const isSilent = alert.isSilent || timestampMs === bellAtMs;
      const idParts = [
        ID_PREFIX,
        timestampMs,
        session.id,
        phase.index,
        isSilent ? 'silent' : 'sound',
      ];
      return { ...alert, isSilent, timestampMs, id: idParts.join(ID_SEPARATOR) };
    })
    .filter(({ timestampMs }) => timestampMs > nowMs);
}

function parseTimestampMs(notificationId: string): number {
  return Number(notificationId.split(ID_SEPARATOR)[1]);
}

/** Cancelling a notification that has only just become due would lose its alert. */
export function isAwaitingDelivery(notificationId: string, nowMs: number): boolean {
  const overdueMs = nowMs - parseTimestampMs(notificationId);
  return overdueMs >= 0 && overdueMs < DELIVERY_GRACE_MS;
}

/** The system displays the latest alert alone, and only until the user opens the app. */
export function listStaleAlertIds(
  displayedIds: string[],
  nowMs: number,
  isForeground: boolean,
): string[] {
  const alertIds = displayedIds.filter((id) => id.startsWith(ID_PREFIX));
  const latestMs = Math.max(...alertIds.map(parseTimestampMs));
  if (isForeground && nowMs - latestMs >= ALERT_SOUND_MS) return alertIds;
  return alertIds.filter((id) => parseTimestampMs(id) < latestMs);
}
