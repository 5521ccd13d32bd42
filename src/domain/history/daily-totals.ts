import type { Session } from '../session/session';
import type { DayIndex } from './local-day';
import { dateSessions, type DatedSession } from './session-list';

/** The completed seconds of each day that has a completed session, in no particular order. */
export type DailySeconds = ReadonlyMap<DayIndex, number>;

export function sumDailySeconds(
  sessions: readonly Session[],
  dayStartHour: number,
): Map<DayIndex, number> {
  return sumDatedSessionsByDay(dateSessions(sessions, dayStartHour));
}

export function sumDatedSessionsByDay(
  datedSessions: readonly DatedSession[],
): Map<DayIndex, number> {
  const dailySeconds = new Map<DayIndex, number>();
  for (const { session, day } of datedSessions) {
    if (session.status !== 'completed') continue;
    dailySeconds.set(day, (dailySeconds.get(day) ?? 0) + session.actualSec);
  }
  return dailySeconds;
}
