import { DAY_MS, MINUTE_MS } from '../time/units';
import type { WrittenTime } from './parse-date-time';

/** Returns a zone's offset from UTC at `timestampMs`. East is positive. */
export type GetUtcOffsetMin = (timestampMs: number) => number;

export function getSystemUtcOffsetMin(timestampMs: number): number {
  // Subtraction gives 0 in UTC, where negation would give -0.
  return 0 - Math.round(new Date(timestampMs).getTimezoneOffset());
}

/**
 * A time without an offset is in the zone of `getUtcOffsetMin`. Where the clocks change, a repeated
 * time is its first occurrence, and a skipped time moves forward.
 */
export function resolveTimestampMs(
  { localMs, utcOffsetMin }: WrittenTime,
  getUtcOffsetMin: GetUtcOffsetMin,
): number {
  const applyOffset = (offsetMin: number): number => localMs - offsetMin * MINUTE_MS;
  const isInEffect = (offsetMin: number): boolean =>
    getUtcOffsetMin(applyOffset(offsetMin)) === offsetMin;
  if (utcOffsetMin !== undefined) return applyOffset(utcOffsetMin);

  const earlierOffsetMin = getUtcOffsetMin(localMs - DAY_MS);
  if (isInEffect(earlierOffsetMin)) return applyOffset(earlierOffsetMin);
  const laterOffsetMin = getUtcOffsetMin(localMs + DAY_MS);
  return applyOffset(isInEffect(laterOffsetMin) ? laterOffsetMin : earlierOffsetMin);
}
