import { HOUR_MS } from '../../time/units';
import type { ParsedTime } from './parse-clock-time';
import { getMidnightMs } from './parse-log-time';

// If only one of a start and an end states AM or PM, the session lasts under 12 hours.

function getHour({ localMs }: ParsedTime): number {
  return Math.floor((localMs - getMidnightMs(localMs)) / HOUR_MS);
}

/** `hour` wraps around, so the date stays the same. */
function setHour(time: ParsedTime, hour: number): ParsedTime {
  return { ...time, localMs: time.localMs + (((hour + 24) % 24) - getHour(time)) * HOUR_MS };
}

/** Counts on a 12-hour clock, so the result is 0 to 11. */
function countHours(start: ParsedTime, end: ParsedTime): number {
  return (getHour(end) - getHour(start) + 24) % 12;
}

/** "9:30" to "9:15 PM" lasts almost 12 hours, unless the clocks went back, so neither time moves. */
function isEarlierInSameHour(start: ParsedTime, end: ParsedTime): boolean {
  return countHours(start, end) === 0 && end.localMs % HOUR_MS < start.localMs % HOUR_MS;
}

/** Before "3:30 PM", "2:00" is PM too, whereas "11:30" is AM. */
export function inferStartMeridiem(start: ParsedTime, end: ParsedTime | undefined): ParsedTime {
  if (start.meridiem !== 'ambiguous' || end?.meridiem !== 'stated') return start;
  if (isEarlierInSameHour(start, end)) return start;
  return setHour(start, getHour(end) - countHours(start, end));
}

/** After "11:00 PM", "11:30" is PM too, whereas "12:30" is AM. */
export function inferEndMeridiem(start: ParsedTime | undefined, end: ParsedTime): ParsedTime {
  if (end.meridiem !== 'ambiguous' || start?.meridiem !== 'stated') return end;
  if (isEarlierInSameHour(start, end)) return end;
  return setHour(end, getHour(start) + countHours(start, end));
}
