import type { Session } from './session';

type TimeFields = Pick<Session, 'startedAt' | 'endedAt' | 'utcOffsetMin' | 'actualSec'>;

/** A session's time fields, with timestamps in place of ISO 8601 strings. */
export interface SessionTimes extends Pick<Session, 'utcOffsetMin' | 'actualSec'> {
  startedAtMs: number;
  endedAtMs: number;
}

export function parseSessionTimes(fields: TimeFields): SessionTimes {
  return {
    startedAtMs: Date.parse(fields.startedAt),
    endedAtMs: Date.parse(fields.endedAt),
    utcOffsetMin: fields.utcOffsetMin,
    actualSec: fields.actualSec,
  };
}

export function formatSessionTimes(times: SessionTimes): TimeFields {
  return {
    startedAt: new Date(times.startedAtMs).toISOString(),
    endedAt: new Date(times.endedAtMs).toISOString(),
    utcOffsetMin: times.utcOffsetMin,
    actualSec: times.actualSec,
  };
}
