import type { Session } from '../session/session';
import { DAYS_PER_WEEK, getSessionDay, getWeekStart, type DayIndex } from './local-day';

/** The completed seconds of each day that has a completed session, in no particular order. */
export type DailySeconds = ReadonlyMap<DayIndex, number>;

export function sumDailySeconds(
  sessions: readonly Session[],
  dayStartHour: number,
): Map<DayIndex, number> {
  const dailySeconds = new Map<DayIndex, number>();
  for (const session of sessions) {
    if (session.status !== 'completed') continue;
    const day = getSessionDay(session, dayStartHour);
    dailySeconds.set(day, (dailySeconds.get(day) ?? 0) + session.actualSec);
  }
  return dailySeconds;
}

/** Sums the calendar week that holds `day`. */
export function sumWeekSeconds(
  dailySeconds: DailySeconds,
  day: DayIndex,
  firstWeekday: number,
): number {
  const weekStart = getWeekStart(day, firstWeekday);
  let totalSec = 0;
  for (let dayOffset = 0; dayOffset < DAYS_PER_WEEK; dayOffset++) {
    totalSec += dailySeconds.get(weekStart + dayOffset) ?? 0;
  }
  return totalSec;
}
