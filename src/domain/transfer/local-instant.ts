import { MINUTE_MS } from '../time/units';
import type { ZonedTime } from '../time/utc-offset';

// The form of a time in this app's CSV: "2026-03-14T09:00:00.000-04:00".
const LOCAL_INSTANT =
  /^([12]\d\d\d-(?:0[1-9]|1[0-2])-(\d\d)T\d\d:[0-5]\d:[0-5]\d\.\d\d\d)[+-](?:0\d|1[0-7]):[0-5]\d$/;

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "+05:30" for 330. */
function formatUtcOffset(utcOffsetMin: number): string {
  const absoluteMin = Math.abs(utcOffsetMin);
  const sign = utcOffsetMin < 0 ? '-' : '+';
  return `${sign}${padTwoDigits(Math.floor(absoluteMin / 60))}:${padTwoDigits(absoluteMin % 60)}`;
}

export function formatLocalInstant(instant: string, utcOffsetMin: number): string {
  const localTime = new Date(Date.parse(instant) + utcOffsetMin * MINUTE_MS);
  return localTime.toISOString().replace('Z', formatUtcOffset(utcOffsetMin));
}

/** Returns undefined for any text that `formatLocalInstant` does not write. */
export function parseLocalInstant(text: string): ZonedTime | undefined {
  const match = LOCAL_INSTANT.exec(text);
  if (!match) return undefined;
  const localTime = new Date(`${match[1]}Z`);
  // `Date` turns 30 February and the hour 24 into a later day.
  if (localTime.getUTCDate() !== Number(match[2])) return undefined;
  const timestampMs = Date.parse(text);
  return { timestampMs, utcOffsetMin: (localTime.getTime() - timestampMs) / MINUTE_MS };
}
