import { getDayIndex, type DayIndex } from '../history/local-day';
import { MIN_LOGGED_SEC } from '../session/outcome';
import type { Session } from '../session/session';
import { BADGE_DEFINITIONS, type BadgeDefinition } from './badge-definitions';
import { BADGE_TABLES, type BadgeMetric } from './badge-tables';
import { listCompletions } from './completions';
import { createStreakTracker } from './streak-tracker';

export interface Badge extends BadgeDefinition {
  /** The `endedAt` of the session that earned the badge. Undefined while it is locked. */
  unlockedAt: string | undefined;
  /** The date of `unlockedAt` where that session took place. */
  unlockedDay: DayIndex | undefined;
  /** The value of the metric, at most `threshold`. */
  progress: number;
}

interface MetricCounter {
  value: number;
  thresholds: number[];
  /** The session that reached each threshold, as far as they have been reached. */
  unlockSessions: Session[];
}

function createCounters(): Record<BadgeMetric, MetricCounter> {
  const entries = BADGE_TABLES.map(({ metric, rows }): [BadgeMetric, MetricCounter] => [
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
  const streakTracker = createStreakTracker();
  let totalSec = 0;

  for (const { session, mode, actualSec, day, dayPeriod } of completions) {
    totalSec += actualSec;
    updateCounter(counters.hours, Math.floor(totalSec / 3600), session);
    updateCounter(counters[mode], counters[mode].value + 1, session);
    updateCounter(counters[dayPeriod], counters[dayPeriod].value + 1, session);
    if (actualSec >= MIN_LOGGED_SEC) {
      updateCounter(counters.streak, streakTracker.addDay(day), session);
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
