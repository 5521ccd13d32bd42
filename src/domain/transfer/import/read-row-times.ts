import { DAY_MS, SECOND_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import type { ParsedTime } from './parse-date-time';
import { parseLogTime, parseTimeOfDay, splitTimeRange } from './parse-log-time';
import { resolveTime } from './resolve-time';
import { getOptionalText, hasText, type RowReader } from './row-reader';

const TWELVE_HOUR_TIME = /^(?:[1-9]|1[0-2])(?:[:.]\d\d){0,2}$/;

/** A column of ranges, such as "9:00-9:45", is both `startTime` and `end`. */
export interface TimeColumns {
  /** A date, with or without a time. */
  start?: string;
  /** A time of day, which replaces the time in `start`. */
  startTime?: string;
  /** A date and time, or a time of day. */
  end?: string;
  /** The date of a time of day in `end`. */
  endDate?: string;
}

export function readDate(row: RowReader, columnName: string): ParsedTime {
  return row.readValue(
    columnName,
    (text) => parseLogTime(text, row.context.dateOrder),
    'invalid-date',
  );
}

function readStart(
  row: RowReader,
  { start, startTime }: TimeColumns,
  dateRow: RowReader,
): ParsedTime | undefined {
  if (start === undefined) return undefined;
  const date = readDate(dateRow, start);
  if (!hasText(row, startTime)) return date;
  return row.readValue(
    startTime,
    (text) => parseTimeOfDay(splitTimeRange(text)?.start ?? text, date),
    'invalid-time-of-day',
  );
}

/** False once an end has an hour of 0 or above 12, a leading zero, or AM or PM. */
export function detect12HourEnds(endTexts: string[]): boolean {
  return endTexts
    .filter((text) => /^\d/.test(text))
    .every((text) => TWELVE_HOUR_TIME.test(splitTimeRange(text)?.end ?? text));
}

/** Returns undefined unless the row states the time of its end. */
function findEnd(
  row: RowReader,
  columns: TimeColumns,
  start: ParsedTime | undefined,
): ParsedTime | undefined {
  const { dateOrder, has12HourEnds } = row.context;
  const text = getOptionalText(row, columns.end);
  const endDate = parseLogTime(getOptionalText(row, columns.endDate), dateOrder);
  const date = endDate ?? start;
  const time = date && parseTimeOfDay(splitTimeRange(text)?.end ?? text, date);
  if (!time) {
    const end = parseLogTime(text, dateOrder);
    return end?.isDateOnly ? undefined : end;
  }
  if (endDate || date.isDateOnly || time.localMs >= date.localMs) return time;
  // The end is the first time after the start at which the clock shows `time`.
  const cycleMs = has12HourEnds ? DAY_MS / 2 : DAY_MS;
  const cycleCount = Math.ceil((date.localMs - time.localMs) / cycleMs);
  return { ...time, localMs: time.localMs + cycleCount * cycleMs };
}

interface RowTimes {
  start: ZonedTime | undefined;
  hasStartTime: boolean;
  end: ParsedTime | undefined;
  /** Undefined unless the row states the times of both its start and its end. */
  elapsedSec?: number;
}

/** `dateRow` is the row that states the date of `row`. */
export function readRowTimes(row: RowReader, columns: TimeColumns, dateRow = row): RowTimes {
  const { getUtcOffsetMin } = row.context;
  const parsedStart = readStart(row, columns, dateRow);
  const start = parsedStart && resolveTime(parsedStart, getUtcOffsetMin);
  const end = findEnd(row, columns, parsedStart);
  const hasStartTime = start !== undefined && !parsedStart?.isDateOnly;
  if (!hasStartTime || !end) return { start, hasStartTime, end };
  const elapsedMs = resolveTime(end, getUtcOffsetMin).timestampMs - start.timestampMs;
  return { start, hasStartTime, end, elapsedSec: elapsedMs / SECOND_MS };
}
