import { getDayIndex, type DayIndex, type DayRange } from '../history/local-day';
import type { QueuedCommand } from '../session/command';
import type { Mode } from '../session/mode';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import type { WidgetPhase, WidgetSession, WidgetSnapshot } from './widget-snapshot';

/** What a widget draws. Swift derives the same entries, and Kotlin receives them ready-made. */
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

function getPausedClockSec({ startMs, endMs }: WidgetPhase, elapsedMs: number): number {
  return endMs === undefined
    ? Math.floor((elapsedMs - startMs) / SECOND_MS)
    : Math.ceil((endMs - elapsedMs) / SECOND_MS);
}

/** Returns undefined once the session is over. */
export function getSessionEntry(session: WidgetSession, nowMs: number): WidgetEntry | undefined {
  const { id, plan, isPaused, anchorAtMs, anchorElapsedMs } = session;
  const elapsedMs = anchorElapsedMs + (isPaused ? 0 : Math.max(0, nowMs - anchorAtMs));
  const phase = plan.phases.find(({ endMs = Infinity }) => endMs > elapsedMs);
  if (!phase) return undefined;

  const commonFields = { mode: plan.mode, detail: phase.detail, sessionId: id };
  if (isPaused) {
    const stoppedClockSec = getPausedClockSec(phase, elapsedMs);
    return { ...commonFields, title: 'Paused', command: 'resume', stoppedClockSec };
  }
  const timelineOriginMs = anchorAtMs - anchorElapsedMs;
  const endsAtMs = phase.endMs === undefined ? undefined : timelineOriginMs + phase.endMs;
  return {
    ...commonFields,
    title: phase.label,
    command: 'pause',
    clockStartsAtMs: timelineOriginMs + phase.startMs,
    clockEndsAtMs: endsAtMs,
    expiresAtMs: endsAtMs,
  };
}

/** Gives the result of `getCurrentStreak` from day ranges. */
function countStreakDays(streaks: DayRange[], today: DayIndex): number {
  const dayCounts = streaks
    .filter(({ lastDay }) => lastDay >= today - 1)
    .map(({ firstDay, lastDay }) => Math.min(lastDay, today + 1) - firstDay + 1);
  return Math.max(0, ...dayCounts);
}

function getIdleEntry(
  { lastPlan, streakHistory }: WidgetSnapshot,
  nowMs: number,
  utcOffsetMin: number,
): WidgetEntry | undefined {
  if (!lastPlan) return undefined;
  const { streaks = [], dayStartHour = 0 } = streakHistory ?? {};
  const today = getDayIndex(nowMs, utcOffsetMin, dayStartHour);
  const dayCount = countStreakDays(streaks, today);
  const nextDayAtMs = (today + 1) * DAY_MS + dayStartHour * HOUR_MS - utcOffsetMin * MINUTE_MS;
  return {
    mode: lastPlan.mode,
    title: lastPlan.name,
    detail: dayCount > 0 ? `${dayCount}-day streak` : 'Ready',
    command: 'start',
    stoppedClockSec: lastPlan.firstPracticeSec,
    expiresAtMs: dayCount > 0 ? nextDayAtMs : undefined,
  };
}

/** Returns the entry at `nowMs`, then each one that follows it without a command. */
export function listWidgetEntries(
  snapshot: WidgetSnapshot,
  nowMs: number,
  utcOffsetMin: number,
): WidgetEntry[] {
  const sessionEntry = snapshot.session && getSessionEntry(snapshot.session, nowMs);
  const entry = sessionEntry ?? getIdleEntry(snapshot, nowMs, utcOffsetMin);
  if (!entry) return [];
  if (entry.expiresAtMs === undefined) return [entry];
  return [entry, ...listWidgetEntries(snapshot, entry.expiresAtMs, utcOffsetMin)];
}
