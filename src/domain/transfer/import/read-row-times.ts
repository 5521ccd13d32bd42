import { memoizeFunction } from '../../../primitives/memoize';
import { DAY_MS, SECOND_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import { findEntryTimeOnDate, readEntryDate } from './entry-time';
import { inferEndMeridiem, inferStartMeridiem } from './infer-meridiem';
import type { ParsedTime, TimeParser } from './parse-clock-time';
import type { DateOrder } from './parse-date';
import {
  buildNoon,
  combineDateAndTime,
  createLogTimeParser,
  createTimeOfDayParser,
  isMidnight,
  splitTimeRange,
} from './parse-log-time';
import { alignDateZone, resolveEndMs, resolveTime } from './resolve-time';
import type { RowReader } from './row-reader';

// An hour from 1 to 12, with no leading zero and neither AM nor PM.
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
  /** A form's timestamp: the date of a row without one, and the start of a row entered on its date. */
  entryTime?: string;
}

/** How one file writes its times. The parsers are memoized, because dates and times of day repeat. */
export interface TimeFormat {
  columns: TimeColumns;
  parseDate: TimeParser;
  parseStartTime: TimeParser;
  parseEndTime: TimeParser;
  parseEntryTime: TimeParser;
  /** The time after which the clock shows an ambiguous end time again: 12 or 24 hours. */
  clockCycleMs: number;
}

function getEndText(text: string): string {
  return splitTimeRange(text)?.end ?? text;
}

export function listDateColumns({ start, end, endDate, entryTime }: TimeColumns): string[] {
  return [start, endDate ?? end, entryTime].filter((name) => name !== undefined);
}

/** A database writes a date as its midnight. If all of `sampledDates` do, midnight is no time. */
function createDateParser(dateOrder: DateOrder, sampledDates: string[]): TimeParser {
  const parseTime = createLogTimeParser(dateOrder);
  const hasTimes = sampledDates.map(parseTime).some((time) => time && !isMidnight(time));
  if (hasTimes) return parseTime;
  return (text) => {
    const time = parseTime(text);
    if (!time || !isMidnight(time)) return time;
    return { ...buildNoon(time.localMs), utcOffsetMin: time.utcOffsetMin, zoneName: time.zoneName };
  };
}

export function createTimeFormat(
  columns: TimeColumns,
  dateOrder: DateOrder,
  sampledRows: RowReader[],
): TimeFormat {
  const sampleColumn = (columnName: string | undefined): string[] =>
    sampledRows.map((row) => row.getOptionalText(columnName));
  // An entry time does not show whether the dates have times.
  const sampledDates = listDateColumns({ ...columns, entryTime: undefined }).flatMap(sampleColumn);
  const parseTimeOfDay = createTimeOfDayParser();
  const is12HourClock = sampleColumn(columns.end)
    .map(getEndText)
    .every((text) => {
      const time = parseTimeOfDay(text);
      return !time || time.meridiem === 'stated' || TWELVE_HOUR_TIME.test(text);
    });
  return {
    columns,
    parseDate: memoizeFunction(createDateParser(dateOrder, sampledDates)),
    parseStartTime: memoizeFunction((text) => parseTimeOfDay(splitTimeRange(text)?.start ?? text)),
    parseEndTime: memoizeFunction((text) => parseTimeOfDay(getEndText(text))),
    parseEntryTime: memoizeFunction(createLogTimeParser(dateOrder)),
    clockCycleMs: is12HourClock ? DAY_MS / 2 : DAY_MS,
  };
}

export function readDate(row: RowReader, columnName: string, format: TimeFormat): ParsedTime {
  return row.readValue(columnName, format.parseDate, 'invalid-date');
}

function readStart(row: RowReader, format: TimeFormat, dateRow: RowReader): ParsedTime | undefined {
  const { start, startTime, entryTime } = format.columns;
  if (start === undefined) return undefined;
  const date =
    row.hasText(entryTime) && !row.hasText(start)
      ? readEntryDate(row, entryTime, format.parseEntryTime)
      : readDate(dateRow, start, format);
  if (!row.hasText(startTime)) return date;
  const time = row.readValue(startTime, format.parseStartTime, 'invalid-time-of-day');
  return combineDateAndTime(alignDateZone(date, time, row.context.getUtcOffsetMin), time);
}

function findDateWithTime(text: string, { parseDate }: TimeFormat): ParsedTime | undefined {
  const date = parseDate(text);
  return date?.isDateOnly ? undefined : date;
}

/** Puts `time`, the time of day of an end, on the row's end date or else after `start`. */
function addEndDate(
  row: RowReader,
  { columns, parseDate, clockCycleMs }: TimeFormat,
  start: ParsedTime | undefined,
  time: ParsedTime,
): ParsedTime | undefined {
  const endDate = parseDate(row.getOptionalText(columns.endDate));
  const statedDate = endDate ?? start;
  if (!statedDate) return undefined;
  const { getUtcOffsetMin } = row.context;
  const date = alignDateZone(statedDate, time, getUtcOffsetMin);
  const end = combineDateAndTime(date, time);
  if (endDate || date.isDateOnly || end.localMs >= date.localMs) return end;
  // The end shows an earlier time than the start: the clocks went back, or a cycle has passed.
  const zonedStart = resolveTime(statedDate, getUtcOffsetMin);
  if (resolveEndMs(end, zonedStart, getUtcOffsetMin) > zonedStart.timestampMs) return end;
  const cycleMs = time.meridiem === 'ambiguous' ? clockCycleMs : DAY_MS;
  const cycleCount = Math.ceil((date.localMs - end.localMs) / cycleMs);
  return { ...end, localMs: end.localMs + cycleCount * cycleMs };
}

interface RowTimes {
  start: ZonedTime | undefined;
  hasStartTime: boolean;
  /** Undefined unless the row states the time of its end. */
  end: ParsedTime | undefined;
  /** Undefined unless the row states the times of both its start and its end. */
  elapsedSec?: number;
  /** Undefined unless the row states no time of day, and was entered on its date. */
  entryTime?: ZonedTime;
}

/** `dateRow` is the row that states the date of `row`. */
export function readRowTimes(row: RowReader, format: TimeFormat, dateRow = row): RowTimes {
  const { getUtcOffsetMin } = row.context;
  const statedStart = readStart(row, format, dateRow);
  const endText = row.getOptionalText(format.columns.end);
  const endTimeOfDay = format.parseEndTime(endText);
  const statedEnd = endTimeOfDay ?? findDateWithTime(endText, format);
  const parsedStart = statedStart && inferStartMeridiem(statedStart, statedEnd);
  const parsedEnd = statedEnd && inferEndMeridiem(statedStart, statedEnd);
  const start = parsedStart && resolveTime(parsedStart, getUtcOffsetMin);
  const end =
    parsedEnd && endTimeOfDay ? addEndDate(row, format, parsedStart, parsedEnd) : parsedEnd;
  const hasStartTime = start !== undefined && !parsedStart?.isDateOnly;
  if (parsedStart?.isDateOnly && !end) {
    const { columns, parseEntryTime } = format;
    const entryTime = findEntryTimeOnDate(row, columns.entryTime, parseEntryTime, parsedStart);
    return { start, hasStartTime, end, entryTime };
  }
  if (!hasStartTime || !end) return { start, hasStartTime, end };
  const elapsedMs = resolveEndMs(end, start, getUtcOffsetMin) - start.timestampMs;
  return { start, hasStartTime, end, elapsedSec: elapsedMs / SECOND_MS };
}
