import { mapItems, scaleProgress, type BatchedTask } from '../../../primitives/batched-task';
import { get30DayRange } from '../../history/heatmap';
import { createFilterPredicate, type HistoryFilter } from '../../history/labels';
import {
  DAYS_PER_WEEK,
  getSessionDay,
  getWeekStart,
  type DayIndex,
  type DayRange,
} from '../../history/local-day';
import { isDayInRange } from '../../history/period';
import type { Session } from '../../session/session';

export type NamedRange = 'all' | 'this-week' | 'last-week' | '30-days';

/** A named range becomes dates only when it is used, so that it cannot go stale. */
export type ExportRange = NamedRange | DayRange;

/** Returns undefined for the whole history. */
export function resolveRange(
  range: ExportRange,
  today: DayIndex,
  firstWeekday: number,
): DayRange | undefined {
  const weekStart = getWeekStart(today, firstWeekday);
  switch (range) {
    case 'all':
      return undefined;
    case 'this-week':
      return { firstDay: weekStart, lastDay: today };
    case 'last-week':
      return { firstDay: weekStart - DAYS_PER_WEEK, lastDay: weekStart - 1 };
    case '30-days':
      return get30DayRange(today);
    default:
      return range;
  }
}

/** Returns the sessions that match `filter` on the days of `range`, or on any day without one. */
export function selectSessions(
  sessions: readonly Session[],
  range: DayRange | undefined,
  filter: HistoryFilter,
  dayStartHour: number,
): readonly Session[] {
  const matches = sessions.filter(createFilterPredicate(filter));
  if (!range) return matches;
  return matches.filter((session) => isDayInRange(getSessionDay(session, dayStartHour), range));
}

export function* sortOldestFirst(sessions: readonly Session[]): BatchedTask<Session[]> {
  const entries = yield* scaleProgress(
    0,
    0.8,
    mapItems(sessions, (session) => ({ session, startedAtMs: Date.parse(session.startedAt) })),
  );
  entries.sort((left, right) => left.startedAtMs - right.startedAtMs);
  return yield* scaleProgress(
    0.8,
    1,
    mapItems(entries, ({ session }) => session),
  );
}

/** `sessions` must not be empty. */
export function getCoveredRange(sessions: readonly Session[], dayStartHour: number): DayRange {
  const range = { firstDay: Infinity, lastDay: -Infinity };
  for (const session of sessions) {
    const day = getSessionDay(session, dayStartHour);
    range.firstDay = Math.min(range.firstDay, day);
    range.lastDay = Math.max(range.lastDay, day);
  }
  return range;
}
