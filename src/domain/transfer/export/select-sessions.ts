import { getSessionDay, type DayRange } from '../../history/local-day';
import type { Session } from '../../session/session';

/** Returns the sessions of the days in `range`, or all of them without one. */
export function selectSessions(
  sessions: readonly Session[],
  range: DayRange | undefined,
  dayStartHour: number,
): readonly Session[] {
  if (!range) return sessions;
  return sessions.filter((session) => {
    const day = getSessionDay(session, dayStartHour);
    return day >= range.firstDay && day <= range.lastDay;
  });
}

export function sortOldestFirst(sessions: readonly Session[]): Session[] {
  return sessions
    .map((session) => ({ session, startedAtMs: Date.parse(session.startedAt) }))
    .sort((left, right) => left.startedAtMs - right.startedAtMs)
    .map(({ session }) => session);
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
