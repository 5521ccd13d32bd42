import { MIN_LOGGED_SEC } from '../session/outcome';
import { sessionSchema, type Session } from '../session/session';
import { MINUTE_MS, SECOND_MS } from '../time/units';

// A session within these limits survives CSV export and import. They apply to new sessions only,
// because stored rows and backups can hold anything that `sessionSchema` accepts.

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
const MAX_UTC_OFFSET_MIN = 17 * 60 + 59;
// A spreadsheet drops the seconds of both times.
const ROUNDING_TOLERANCE_MS = MINUTE_MS;

interface SessionTimes extends Pick<Session, 'utcOffsetMin' | 'actualSec'> {
  startedAtMs: number;
  endedAtMs: number;
}

export function isInSupportedYears(timestampMs: number, utcOffsetMin: number): boolean {
  const localMs = timestampMs + utcOffsetMin * MINUTE_MS;
  return localMs >= Date.UTC(MIN_YEAR, 0) && localMs < Date.UTC(MAX_YEAR + 1, 0);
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
  if (actualSec * SECOND_MS > endedAtMs - startedAtMs + ROUNDING_TOLERANCE_MS) {
    return '“actualSec” is longer than the time from start to end';
  }
  return undefined;
}

export const incomingSessionSchema = sessionSchema.superRefine(
  ({ startedAt, endedAt, utcOffsetMin, actualSec }, context) => {
    const message = getSessionTimesError({
      startedAtMs: Date.parse(startedAt),
      endedAtMs: Date.parse(endedAt),
      utcOffsetMin,
      actualSec,
    });
    if (message !== undefined) context.addIssue({ code: 'custom', message });
  },
);
