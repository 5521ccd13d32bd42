import type { Session } from '../session/session';
import { DAY_MS, MINUTE_MS, MINUTES_PER_DAY } from '../time/units';
import type { TimeZone } from '../time/utc-offset';

/** A calendar date, as the number of days since 1970-01-01. Consecutive dates differ by 1. */
export type DayIndex = number;

/** Both days are included. */
export interface DayRange {
  firstDay: DayIndex;
  lastDay: DayIndex;
}

export const DAYS_PER_WEEK = 7;

// 1970-01-01 was a Thursday, and 0 is Sunday.
const EPOCH_WEEKDAY = 4;

/** Returns the local date at `timestampMs`. A time before `dayStartHour` belongs to the day before. */
export function getDayIndex(
  timestampMs: number,
  utcOffsetMin: number,
  dayStartHour: number,
): DayIndex {
  const localMin = timestampMs / MINUTE_MS + utcOffsetMin;
  return Math.floor((localMin - dayStartHour * 60) / MINUTES_PER_DAY);
}

/** Without `dayStartHour`, returns the calendar date at `timestampMs`. */
export function getLocalDay(timestampMs: number, timeZone: TimeZone, dayStartHour = 0): DayIndex {
  return getDayIndex(timestampMs, timeZone.getUtcOffsetMin(timestampMs), dayStartHour);
}

/** Uses the session's own offset, so neither travel nor daylight saving time moves a session. */
export function getSessionDay(session: Session, dayStartHour: number): DayIndex {
  return getDayIndex(Date.parse(session.startedAt), session.utcOffsetMin, dayStartHour);
}

/** Returns the whole minutes since local midnight, from 0 to 1439. */
export function getMinuteOfDay(timestampMs: number, utcOffsetMin: number): number {
  const localMin = Math.floor(timestampMs / MINUTE_MS) + utcOffsetMin;
  return ((localMin % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** `firstWeekday` is 0 for Sunday and 6 for Saturday. */
export function getWeekStart(day: DayIndex, firstWeekday: number): DayIndex {
  const offsetDays = EPOCH_WEEKDAY - firstWeekday;
  return Math.floor((day + offsetDays) / DAYS_PER_WEEK) * DAYS_PER_WEEK - offsetDays;
}

export function isFirstDayOfMonth(day: DayIndex): boolean {
  return new Date(day * DAY_MS).getUTCDate() === 1;
}
