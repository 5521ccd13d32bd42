import { getPhaseLabel } from '../../text/session/session-labels';
import { getPresetLabel } from '../presets/describe-preset';
import { getTimeline, type ActiveSession } from '../session/active-session';
import type { QueuedCommand } from '../session/command';
import { getProgress } from '../session/progress';
import { buildSchedule, type ScheduledPhase } from '../session/schedule';
import type { Mode } from '../session/session';
import {
  describeRound,
  describeWait,
  getRoundCount,
  isPractice,
  type Phase,
} from '../session/timeline';
import { replaceUnpairedSurrogates } from '../text/format-text';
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

/** The session's label titles its practice phases. */
export function getPhaseTitle({ label }: ActiveSession, phase: Phase): string {
  return label !== undefined && isPractice(phase)
    ? replaceUnpairedSurrogates(label)
    : getPhaseLabel(phase.kind);
}

/** Returns the round of a session that has several, or the name of the preset or of playback's mix. */
export function getPhaseDetail({ preset, kind, mix }: ActiveSession, phase: Phase): string {
  if (kind === 'playback' && mix) return replaceUnpairedSurrogates(mix.name);
  const hasRounds = kind === 'practice' && preset.mode === 'focus' && getRoundCount(preset) > 1;
  return hasRounds
    ? describeRound(phase, preset)
    : replaceUnpairedSurrogates(getPresetLabel(preset));
}

function buildPausedEntry(session: ActiveSession): WidgetEntry {
  const { phase, elapsedMs, remainingMs } = getProgress(session, session.anchorAtMs);
  return {
    mode: session.preset.mode,
    title: 'Paused',
    detail: getPhaseDetail(session, phase),
    command: 'resume',
    sessionId: session.id,
    stoppedClockSec:
      phase.end === 'open'
        ? Math.floor((elapsedMs - phase.startMs) / SECOND_MS)
        : Math.ceil(remainingMs / SECOND_MS),
  };
}

function buildRunningEntry(session: ActiveSession, phase: ScheduledPhase): WidgetEntry {
  const endAtMs = phase.end === 'open' ? undefined : phase.endAtMs;
  return {
    mode: session.preset.mode,
    title: getPhaseTitle(session, phase),
    detail: getPhaseDetail(session, phase),
    command: 'pause',
    sessionId: session.id,
    clockStartsAtMs: phase.startAtMs,
    clockEndsAtMs: endAtMs,
    expiresAtMs: endAtMs,
  };
}

function buildWaitingEntry(session: ActiveSession, nextPhase: Phase): WidgetEntry {
  return {
    mode: session.preset.mode,
    title: describeWait(nextPhase),
    detail: getPhaseDetail(session, nextPhase),
    command: 'resume',
    sessionId: session.id,
    stoppedClockSec: nextPhase.durationMs / SECOND_MS,
  };
}

/** Returns the entries from the session's last command on. */
export function listSessionEntries(session: ActiveSession): WidgetEntry[] {
  if (session.status === 'paused') return [buildPausedEntry(session)];
  return buildSchedule(session).flatMap((phase) => {
    const entry = buildRunningEntry(session, phase);
    const nextPhase = phase.end === 'hold' && getTimeline(session)[phase.index + 1];
    return nextPhase ? [entry, buildWaitingEntry(session, nextPhase)] : [entry];
  });
}

export function findCurrentEntry(entries: WidgetEntry[], nowMs: number): WidgetEntry | undefined {
  return entries.find(({ expiresAtMs = Infinity }) => expiresAtMs > nowMs);
}
