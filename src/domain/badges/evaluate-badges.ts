import { getDayIndex, getMinuteOfDay } from '../history/local-day';
import { MIN_LOGGED_SEC } from '../session/outcome';
import type { Session } from '../session/session';
import { BADGE_DEFINITIONS, type BadgeDefinition } from './badge-definitions';
import { BADGE_TABLES, type BadgeMetric } from './badge-tables';
import { getDayPeriod } from './day-period';
import { createStreakTracker } from './streak-tracker';

export interface Badge extends BadgeDefinition {
  /** The `endedAt` of the session that earned the badge. Undefined while it is locked. */
  unlockedAt: string | undefined;
  /** The value of the metric, at most `threshold`. */
  progress: number;
}

interface MetricCounter {
  value: number;
  thresholds: number[];
  /** One instant for each threshold that has been reached. */
  unlockInstants: string[];
}

function createCounters(): Record<BadgeMetric, MetricCounter> {
  const entries = BADGE_TABLES.map(({ metric, rows }): [BadgeMetric, MetricCounter] => [
    metric,
    { value: 0, thresholds: rows.map(([, threshold]) => threshold), unlockInstants: [] },
  ]);
  return Object.fromEntries(entries) as Record<BadgeMetric, MetricCounter>;
}

function raiseCounter(counter: MetricCounter, value: number, endedAt: string): void {
  const { thresholds, unlockInstants } = counter;
  counter.value = value;
  while (value >= (thresholds[unlockInstants.length] ?? Infinity)) unlockInstants.push(endedAt);
}

/** Replays the completed sessions in the order in which they ended. Returns all 108 in id order. */
export function evaluateBadges(sessions: readonly Session[], dayStartHour: number): Badge[] {
  const completions = sessions
    .filter(({ status }) => status === 'completed')
    .map((session) => ({ session, endedAtMs: Date.parse(session.endedAt) }))
    .sort((left, right) => left.endedAtMs - right.endedAtMs);
  const counters = createCounters();
  const streakTracker = createStreakTracker();
  let totalSec = 0;

  for (const { session } of completions) {
    const { actualSec, endedAt, mode, utcOffsetMin } = session;
    const startedAtMs = Date.parse(session.startedAt);
    const dayPeriod = getDayPeriod(getMinuteOfDay(startedAtMs, utcOffsetMin));
    totalSec += actualSec;
    raiseCounter(counters.hours, Math.floor(totalSec / 3600), endedAt);
    raiseCounter(counters[mode], counters[mode].value + 1, endedAt);
    raiseCounter(counters[dayPeriod], counters[dayPeriod].value + 1, endedAt);
    if (actualSec >= MIN_LOGGED_SEC) {
      const day = getDayIndex(startedAtMs, utcOffsetMin, dayStartHour);
      raiseCounter(counters.streak, streakTracker.addDay(day), endedAt);
    }
  }

  return BADGE_DEFINITIONS.map((definition) => {
    const { value, unlockInstants } = counters[definition.metric];
    return {
      ...definition,
      unlockedAt: unlockInstants[definition.level - 1],
      progress: Math.min(value, definition.threshold),
    };
  });
}
