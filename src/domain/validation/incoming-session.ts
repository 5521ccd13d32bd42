import { MIN_LOGGED_SEC } from '../session/progress';
import { sessionSchema, type Session } from '../session/session';
import { formatSessionTimes, parseSessionTimes, type SessionTimes } from '../session/session-times';
import { MINUTE_MS, SECOND_MS } from '../time/units';

// A session within these limits round-trips through CSV. A new session outside them is
// rejected. One that version 1 stored still loads, and a restore or an export clamps it.

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;
const MIN_LOCAL_MS = Date.UTC(MIN_YEAR, 0);
const MAX_LOCAL_MS = Date.UTC(MAX_YEAR + 1, 0) - 1;
const MAX_ACTUAL_SEC = Math.floor((MAX_LOCAL_MS - MIN_LOCAL_MS) / SECOND_MS);
const MAX_UTC_OFFSET_MIN = 17 * 60 + 59;
// A spreadsheet drops the seconds of both times.
const ROUNDING_TOLERANCE_MS = MINUTE_MS;

export function isInSupportedYears(timestampMs: number, utcOffsetMin: number): boolean {
  const localMs = timestampMs + utcOffsetMin * MINUTE_MS;
  return localMs >= MIN_LOCAL_MS && localMs <= MAX_LOCAL_MS;
}

export type SessionTimesErrorCode =
  | 'invalid-utc-offset'
  | 'unsupported-year'
  | 'ends-before-start'
  | 'too-short'
  | 'exceeds-elapsed-time';

/** Returns the reason to reject a session, or undefined for a valid one. */
export function getSessionTimesError(times: SessionTimes): SessionTimesErrorCode | undefined {
  const { startedAtMs, endedAtMs, utcOffsetMin, actualSec } = times;
  if (Math.abs(utcOffsetMin) > MAX_UTC_OFFSET_MIN) return 'invalid-utc-offset';
  if (
    !isInSupportedYears(startedAtMs, utcOffsetMin) ||
    !isInSupportedYears(endedAtMs, utcOffsetMin)
  ) {
    return 'unsupported-year';
  }
  if (endedAtMs < startedAtMs) return 'ends-before-start';
  if (actualSec < MIN_LOGGED_SEC) return 'too-short';
  if (actualSec * SECOND_MS > endedAtMs - startedAtMs + ROUNDING_TOLERANCE_MS) {
    return 'exceeds-elapsed-time';
  }
  return undefined;
}

export const incomingSessionSchema = sessionSchema.superRefine((session, context) => {
  const message = getSessionTimesError(parseSessionTimes(session));
  if (message !== undefined) context.addIssue({ code: 'custom', message });
});

function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns `session` if it is within the limits, or else a copy with the nearest times that are. */
export function clampSessionTimes(session: Session): Session {
  const times = parseSessionTimes(session);
  if (getSessionTimesError(times) === undefined) return session;
  const utcOffsetMin = clampNumber(times.utcOffsetMin, -MAX_UTC_OFFSET_MIN, MAX_UTC_OFFSET_MIN);
  const actualSec = clampNumber(times.actualSec, MIN_LOGGED_SEC, MAX_ACTUAL_SEC);
  const minMs = MIN_LOCAL_MS - utcOffsetMin * MINUTE_MS;
  const maxMs = MAX_LOCAL_MS - utcOffsetMin * MINUTE_MS;
  const startedAtMs = clampNumber(times.startedAtMs, minMs, maxMs - actualSec * SECOND_MS);
  const endedAtMs = clampNumber(times.endedAtMs, startedAtMs + actualSec * SECOND_MS, maxMs);
  return { ...session, ...formatSessionTimes({ startedAtMs, endedAtMs, utcOffsetMin, actualSec }) };
}
