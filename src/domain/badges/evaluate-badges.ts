import { getDayIndex, getMinuteOfDay, type DayIndex } from '../history/local-day';
import { MIN_LOGGED_SEC } from '../session/progress';
import type { Mode, Session } from '../session/session';
import {
  BADGE_DEFINITIONS,
  BADGE_TABLES,
  getDayPeriod,
  type BadgeDefinition,
  type BadgeMetric,
  type DayPeriod,
} from './badge-definitions';

/** A completed session with the values that badges count. */
interface Completion {
  session: Session;
  mode: Mode;
  actualSec: number;
  day: DayIndex;
  dayPeriod: DayPeriod;
  endedAtMs: number;
}

// The offset breaks a tie, so that the input order cannot change the local date of a badge.
function compareCompletions(left: Completion, right: Completion): number {
  return left.endedAtMs - right.endedAtMs || left.session.utcOffsetMin - right.session.utcOffsetMin;
}

/** Returns the completed sessions in the order in which they ended. */
function listCompletions(sessions: readonly Session[], dayStartHour: number): Completion[] {
  const completions: Completion[] = [];
  // Each session is read before the sort, because reads in sorted order miss the CPU cache.
  for (const session of sessions) {
    if (session.status !== 'completed') continue;
    const startedAtMs = Date.parse(session.startedAt);
    completions.push({
      session,
      mode: session.mode,
      actualSec: session.actualSec,
      day: getDayIndex(startedAtMs, session.utcOffsetMin, dayStartHour),
      dayPeriod: getDayPeriod(getMinuteOfDay(startedAtMs, session.utcOffsetMin)),
      endedAtMs: Date.parse(session.endedAt),
    });
  }
  return completions.sort(compareCompletions);
}

/**
 * Adds `day` to `streakLengths`, and returns the length of the streak that now holds it. Days may be
 * added in any order. A length is up to date only on the first and the last day of its streak.
 */
function addStreakDay(streakLengths: Map<DayIndex, number>, day: DayIndex): number {
  const daysBefore = streakLengths.get(day - 1) ?? 0;
  const daysAfter = streakLengths.get(day + 1) ?? 0;
  const length = daysBefore + 1 + daysAfter;
  streakLengths.set(day, length);
  streakLengths.set(day - daysBefore, length);
  streakLengths.set(day + daysAfter, length);
  return length;
}

export interface Badge extends BadgeDefinition {
  /** The `endedAt` of the session that earned the badge. Undefined while it is locked. */
  unlockedAt: string | undefined;
  /** The date of `unlockedAt` where that session took place. */
  unlockedDay: DayIndex | undefined;
  /** The value of the metric, at most `threshold`. Hours have a fraction. */
  progress: number;
}

interface MetricCounter {
  value: number;
  thresholds: number[];
  /** The session that reached each threshold, as far as they have been reached. */
  unlockSessions: Session[];
}

function createCounters(): Record<BadgeMetric, MetricCounter> {
  const entries = BADGE_TABLES.map(([metric, rows]): [BadgeMetric, MetricCounter] => [
    metric,
    { value: 0, thresholds: rows.map(([, threshold]) => threshold), unlockSessions: [] },
  ]);
  return Object.fromEntries(entries) as Record<BadgeMetric, MetricCounter>;
}

function updateCounter(counter: MetricCounter, value: number, session: Session): void {
  const { thresholds, unlockSessions } = counter;
  counter.value = value;
  while (value >= (thresholds[unlockSessions.length] ?? Infinity)) unlockSessions.push(session);
}

/** Replays the completed sessions in the order in which they ended. Returns all 108 in id order. */
export function evaluateBadges(sessions: readonly Session[], dayStartHour: number): Badge[] {
  const completions = listCompletions(sessions, dayStartHour);
  const counters = createCounters();
  const streakLengths = new Map<DayIndex, number>();
  let totalSec = 0;

  for (const { session, mode, actualSec, day, dayPeriod } of completions) {
    totalSec += actualSec;
    updateCounter(counters.hours, totalSec / 3600, session);
    updateCounter(counters[mode], counters[mode].value + 1, session);
    updateCounter(counters[dayPeriod], counters[dayPeriod].value + 1, session);
    if (actualSec >= MIN_LOGGED_SEC && !streakLengths.has(day)) {
      const longestStreak = Math.max(counters.streak.value, addStreakDay(streakLengths, day));
      updateCounter(counters.streak, longestStreak, session);
    }
  }

  return BADGE_DEFINITIONS.map((definition) => {
    const { value, unlockSessions } = counters[definition.metric];
    const session = unlockSessions[definition.level - 1];
    return {
      ...definition,
      unlockedAt: session?.endedAt,
      unlockedDay: session && getDayIndex(Date.parse(session.endedAt), session.utcOffsetMin, 0),
      progress: Math.min(value, definition.threshold),
    };
  });
}
