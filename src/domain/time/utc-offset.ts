import { DAY_MS, MINUTE_MS } from './units';

/** Returns a zone's offset from UTC at `timestampMs`. East is positive. */
export type GetUtcOffsetMin = (timestampMs: number) => number;

export interface TimeZone {
  getUtcOffsetMin: GetUtcOffsetMin;
}

/** A date and a time as a local clock shows them, in milliseconds since it showed 1970-01-01 00:00. */
export type LocalMs = number;

export function convertToLocalMs(timestampMs: number, timeZone: TimeZone): LocalMs {
  return timestampMs + timeZone.getUtcOffsetMin(timestampMs) * MINUTE_MS;
}

export interface ZonedTime {
  timestampMs: number;
  utcOffsetMin: number;
}

export function applyOffset(localMs: LocalMs, utcOffsetMin: number): ZonedTime {
  return { timestampMs: localMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/**
 * Returns when the clocks showed `localMs`. `first` and `last` differ only in the hour that repeats
 * when the clocks go back. A skipped time takes the offset from before the change.
 */
export function findOccurrences(
  localMs: LocalMs,
  timeZone: TimeZone,
): { first: ZonedTime; last: ZonedTime } {
  const beforeChange = applyOffset(localMs, timeZone.getUtcOffsetMin(localMs - DAY_MS));
  const laterOffsetMin = timeZone.getUtcOffsetMin(localMs + DAY_MS);
  if (beforeChange.utcOffsetMin === laterOffsetMin) {
    return { first: beforeChange, last: beforeChange };
  }

  const afterChange = applyOffset(localMs, laterOffsetMin);
  const [first = beforeChange, last = first] = [beforeChange, afterChange].filter(
    ({ timestampMs, utcOffsetMin }) => timeZone.getUtcOffsetMin(timestampMs) === utcOffsetMin,
  );
  return { first, last };
}
