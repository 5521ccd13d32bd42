import type { Session } from '../session/session';
import { getDayIndex, type DayIndex, type DayRange } from './local-day';
import { isDayInRange } from './period';

/** A session with its start parsed once, for the figures that each read it. */
export interface DatedSession {
  session: Session;
  startedAtMs: number;
  /** The day that the session counts for. */
  day: DayIndex;
}

export function dateSessions(sessions: readonly Session[], dayStartHour: number): DatedSession[] {
  return sessions.map((session) => {
    const startedAtMs = Date.parse(session.startedAt);
    const day = getDayIndex(startedAtMs, session.utcOffsetMin, dayStartHour);
    return { session, startedAtMs, day };
  });
}

export function selectDayRange(
  datedSessions: readonly DatedSession[],
  range: DayRange,
): DatedSession[] {
  return datedSessions.filter(({ day }) => isDayInRange(day, range));
}

export interface DayHeading {
  type: 'day';
  day: DayIndex;
  /** The total of the whole day, also when the list ends within it. */
  completedSec: number;
}

export type SessionListItem = DayHeading | { type: 'session'; session: Session };

function groupByDay(datedSessions: readonly DatedSession[]): Map<DayIndex, DatedSession[]> {
  const groups = new Map<DayIndex, DatedSession[]>();
  for (const datedSession of datedSessions) {
    const group = groups.get(datedSession.day);
    if (group) group.push(datedSession);
    else groups.set(datedSession.day, [datedSession]);
  }
  return groups;
}

export function sumCompletedSeconds(datedSessions: readonly DatedSession[]): number {
  return datedSessions.reduce(
    (totalSec, { session }) => totalSec + (session.status === 'completed' ? session.actualSec : 0),
    0,
  );
}

/** Returns the latest `maxSessionCount` sessions, newest first, with a heading before each day. */
export function buildSessionList(
  datedSessions: readonly DatedSession[],
  maxSessionCount = Infinity,
): SessionListItem[] {
  const groups = groupByDay(datedSessions);
  const items: SessionListItem[] = [];
  let remainingCount = maxSessionCount;
  // Across time zones a later session can belong to an earlier day, so the day sorts first.
  for (const day of Float64Array.from(groups.keys()).sort().reverse()) {
    if (remainingCount <= 0) break;
    const group = groups.get(day)!.sort((left, right) => right.startedAtMs - left.startedAtMs);
    items.push({ type: 'day', day, completedSec: sumCompletedSeconds(group) });
    for (const { session } of group.slice(0, remainingCount)) {
      items.push({ type: 'session', session });
    }
    remainingCount -= group.length;
  }
  return items;
}
