import { MIN_LOGGED_SEC } from '../session/outcome';
import { sessionSchema, type Session } from '../session/session';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/units';

// A record within these limits survives CSV export and import, and can be edited. They apply where
// a record enters the app, and not at load, because the stored schemas accept more.

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
const MAX_UTC_OFFSET_MIN = 17 * 60 + 59;
// A spreadsheet drops the seconds of both times.
const ROUNDING_TOLERANCE_MS = MINUTE_MS;

export const EXCESS_LENGTH_MESSAGE = '“actualSec” is longer than the time from start to end';

export interface SessionTimes extends Pick<Session, 'utcOffsetMin' | 'actualSec'> {
  startedAtMs: number;
  endedAtMs: number;
}

export function isInSupportedYears(timestampMs: number, utcOffsetMin: number): boolean {
  const localMs = timestampMs + utcOffsetMin * MINUTE_MS;
  return localMs >= Date.UTC(MIN_YEAR, 0) && localMs < Date.UTC(MAX_YEAR + 1, 0);
}

export function exceedsElapsedTime({ actualSec, startedAtMs, endedAtMs }: SessionTimes): boolean {
  return actualSec * SECOND_MS > endedAtMs - startedAtMs + ROUNDING_TOLERANCE_MS;
}

/** Returns the reason to reject a session, written for the user, or undefined for a valid one. */
export function getSessionTimesError(times: SessionTimes): string | undefined {
  const { startedAtMs, endedAtMs, utcOffsetMin, actualSec } = times;
  if (Math.abs(utcOffsetMin) > MAX_UTC_OFFSET_MIN) return 'In a time zone that does not exist';
  if (![startedAtMs, endedAtMs].every((timeMs) => isInSupportedYears(timeMs, utcOffsetMin))) {
    return `Outside the years ${MIN_YEAR} to ${MAX_YEAR}`;
  }
  if (endedAtMs < startedAtMs) return 'Ends before it starts';
  if (actualSec < MIN_LOGGED_SEC) return 'Shorter than 1 minute';
  // Version 1 imported any `actualSec` up to 24 hours, and its backups must restore whole.
  if (actualSec * SECOND_MS > DAY_MS && exceedsElapsedTime(times)) return EXCESS_LENGTH_MESSAGE;
  return undefined;
}

/** Each edit increases `updatedAt`, and an instant after the year 9999 fails `instantSchema`. */
export function hasSupportedUpdatedAt({ updatedAt }: { updatedAt: string }): boolean {
  // A session that ends in `MAX_YEAR` in local time can end a year later in UTC.
  return new Date(updatedAt).getUTCFullYear() <= MAX_YEAR + 1;
}

/** A session from a backup or from the watch. */
export const incomingSessionSchema = sessionSchema
  .refine(hasSupportedUpdatedAt, { path: ['updatedAt'], message: `After the year ${MAX_YEAR}` })
  .superRefine(({ startedAt, endedAt, utcOffsetMin, actualSec }, context) => {
    const message = getSessionTimesError({
      startedAtMs: Date.parse(startedAt),
      endedAtMs: Date.parse(endedAt),
      utcOffsetMin,
      actualSec,
    });
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  });
