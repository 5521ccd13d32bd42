import type { AlertText } from '../notifications/phase-notifications';
import { getTimeline, type ActiveSession } from '../session/active-session';
import type { QueuedCommand } from '../session/command';
import { getClockSec, getProgress } from '../session/progress';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import type { Mode } from '../session/session';
import type { Phase } from '../session/timeline';
import { SECOND_MS } from '../time/units';

/** What a widget draws. Kotlin receives these entries, and Swift derives the same ones. */
export interface WidgetEntry {
  mode: Mode;
  title: string;
  detail: string;
  /** What the widget's button queues. */
  command: QueuedCommand['type'];
  /** The session that `command` is for. Absent for a start. */
  sessionId?: string;
  /** A running clock counts down to `clockEndsAtMs` if it has one, and otherwise up from here. */
  clockStartsAtMs?: number;
  clockEndsAtMs?: number;
  /** What a clock that is not running shows. */
  stoppedClockSec?: number;
  /** When the next entry replaces this one. Absent if only a command can. */
  expiresAtMs?: number;
}

/** Supplies the text of entries and snapshots, in the active language. */
export interface WidgetText {
  getPlanName: (session: ActiveSession) => string;
  getPhaseTitle: (session: ActiveSession, phase: Phase) => string;
  getPhaseDetail: (session: ActiveSession, phase: Phase) => string;
  getPausedTitle: () => string;
  getWaitTitle: (nextPhase: Phase) => string;
  getIdleDetail: (streakDayCount: number) => string;
  getAlertText: (session: ActiveSession, phase: Phase) => AlertText;
}

function buildPausedEntry(session: ActiveSession, text: WidgetText): WidgetEntry {
  const progress = getProgress(session, session.anchorAtMs);
  return {
    mode: session.preset.mode,
    title: text.getPausedTitle(),
    detail: text.getPhaseDetail(session, progress.phase),
    command: 'resume',
    sessionId: session.id,
    stoppedClockSec: getClockSec(progress),
  };
}

function buildRunningEntry(
  session: ActiveSession,
  phase: ScheduledPhase,
  text: WidgetText,
): WidgetEntry {
  const endAtMs = phase.end === 'open' ? undefined : phase.endAtMs;
  return {
    mode: session.preset.mode,
    title: text.getPhaseTitle(session, phase),
    detail: text.getPhaseDetail(session, phase),
    command: 'pause',
    sessionId: session.id,
    clockStartsAtMs: phase.startAtMs,
    clockEndsAtMs: endAtMs,
    expiresAtMs: endAtMs,
  };
}

function buildWaitingEntry(
  session: ActiveSession,
  nextPhase: Phase,
  text: WidgetText,
): WidgetEntry {
  return {
    mode: session.preset.mode,
    title: text.getWaitTitle(nextPhase),
    detail: text.getPhaseDetail(session, nextPhase),
    command: 'resume',
    sessionId: session.id,
    stoppedClockSec: nextPhase.durationMs / SECOND_MS,
  };
}

/** Returns the entries from the session's last command on. */
export function listSessionEntries(session: ActiveSession, text: WidgetText): WidgetEntry[] {
  if (session.status === 'paused') return [buildPausedEntry(session, text)];
  return buildSchedule(session).flatMap((phase) => {
    const entry = buildRunningEntry(session, phase, text);
    const nextPhase = phase.end === 'hold' && getTimeline(session)[phase.index + 1];
    return nextPhase ? [entry, buildWaitingEntry(session, nextPhase, text)] : [entry];
  });
}

export function findCurrentEntry(entries: WidgetEntry[], nowMs: number): WidgetEntry | undefined {
  return entries.find(({ expiresAtMs = Infinity }) => expiresAtMs > nowMs);
}
