import { DAY_MS, HOUR_MS, SECOND_MS } from '../../time/units';
import { normalizeCell, convertToNumber } from './parse-cell';
import {
  createClockTimeParser,
  normalizeTime,
  type ParsedTime,
  type TimeParser,
} from './parse-clock-time';
import type { DateOrder } from './parse-date';
import {
  createPartParsers,
  parseCommonDateTime,
  parseDateTime,
  type PartParsers,
} from './parse-date-time';

// The forms that only a file of no known format can have.

const NOON_MS = 12 * HOUR_MS;
// Both cover the years 2001 to 2286.
const UNIX_SECONDS = /^\d{10}(?:[.,]\d+)?$/;
const UNIX_MILLISECONDS = /^\d{13}(?:[.,]\d+)?$/;
const WHOLE_SERIAL_NUMBER = /^\d{5}$/;
const GROUPED_DIGITS = /^\d\d?(?:[,. ]\d{3}){2,}$/;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?:[.,]0+$|(?!\d))/;
const COMPACT_TIME = /^(\d{8})[t _-]?(\d\d)(\d\d)(\d\d)(?!\d)/;
const UTC_ZONE_NAMES = ['z', 'utc'];

const STARTS_WITH_DATE = /^(?:\d{4}[\d./-]|\d\d?[./-]\d\d?[./-]\d{4})/;
const CLOCK_SUFFIX = / ?uhr$|分$/;
const WHOLE_HOUR = /^(\d\d?)(?: ?h|時)?(?= ?[ap]\.?m|$)/;
const CLOCK_WITHOUT_SEPARATOR = /^(\d\d?)[h時]?(\d\d)$/;
const END_OF_DAY = /^24:00(?::00)?$/;
const RANGE_BOUND = /(\d\d?:\d\d(?:\s?[ap]\.?\s?m\.?|\s?uhr)?)/.source;
const TIME_RANGE = new RegExp(String.raw`^${RANGE_BOUND}\s?[-–~〜～]\s?${RANGE_BOUND}$`, 'i');

function buildUtcInstant(timestampMs: number): ParsedTime {
  return { localMs: Math.round(timestampMs), utcOffsetMin: undefined, isUtcInstant: true };
}

export function buildNoon(midnightMs: number): ParsedTime {
  return { localMs: midnightMs + NOON_MS, utcOffsetMin: undefined, isDateOnly: true };
}

export function getMidnightMs(localMs: number): number {
  return Math.floor(localMs / DAY_MS) * DAY_MS;
}

export function isMidnight({ localMs }: ParsedTime): boolean {
  return localMs % DAY_MS === 0;
}

/** A spreadsheet can take 20250314 for a number, and save it as 20,250,314. */
function removeDigitGrouping(cell: string): string {
  return GROUPED_DIGITS.test(cell) ? cell.replace(/\D/g, '') : cell;
}

function addSeparators(cell: string): string {
  return cell.replace(COMPACT_TIME, '$1 $2:$3:$4').replace(COMPACT_DATE, '$1-$2-$3');
}

function parseUncommonTime(text: string, parsers: PartParsers): ParsedTime | undefined {
  const cell = removeDigitGrouping(normalizeCell(text));
  if (UNIX_SECONDS.test(cell)) return buildUtcInstant(convertToNumber(cell) * SECOND_MS);
  if (UNIX_MILLISECONDS.test(cell)) return buildUtcInstant(convertToNumber(cell));

  const separatedText = addSeparators(cell);
  const midnightMs = parsers.parseDate(separatedText);
  if (midnightMs !== undefined) return buildNoon(midnightMs);
  const time = parseDateTime(separatedText, parsers);
  return time && WHOLE_SERIAL_NUMBER.test(cell) ? buildNoon(time.localMs) : time;
}

/**
 * The parser reads what `parseDateTime` does, Unix times, "20250314T090000Z", and a date alone as
 * its noon.
 */
export function createLogTimeParser(dateOrder: DateOrder): TimeParser {
  const parsers = createPartParsers(dateOrder);
  return (text) => {
    const time = parseCommonDateTime(text, parsers) ?? parseUncommonTime(text, parsers);
    if (time?.zoneName === undefined || time.utcOffsetMin !== undefined) return time;
    return UTC_ZONE_NAMES.includes(time.zoneName) ? buildUtcInstant(time.localMs) : time;
  };
}

/** Writes "9", "9 pm", "0930", "9h30", "9時30分" and "9.30 Uhr" with a colon. */
function normalizeTimeOfDay(text: string): string {
  const cell = normalizeCell(text)
    .replace(CLOCK_SUFFIX, '')
    .replace(WHOLE_HOUR, '$1:00')
    .replace(CLOCK_WITHOUT_SEPARATOR, '$1:$2');
  return normalizeTime(` ${cell}`).trim();
}

/** The `localMs` that the parser returns counts from midnight. */
export function createTimeOfDayParser(): TimeParser {
  const parseClockTime = createClockTimeParser();
  return (text) => {
    const time = parseClockTime(text, 0);
    // An end column can hold a date in every row, which is slow to normalize.
    if (time || STARTS_WITH_DATE.test(text)) return time;
    const clock = normalizeTimeOfDay(text);
    return END_OF_DAY.test(clock) ? parseClockTime('0:00', DAY_MS) : parseClockTime(clock, 0);
  };
}

/** Returns `time` on the day of `date`, whose zone applies if `time` states none. */
export function combineDateAndTime(date: ParsedTime, time: ParsedTime): ParsedTime {
  return {
    localMs: getMidnightMs(date.localMs) + time.localMs,
    utcOffsetMin: time.utcOffsetMin ?? date.utcOffsetMin,
    zoneName: time.zoneName ?? date.zoneName,
    meridiem: time.meridiem,
  };
}

/** Splits "9:00-9:45", which would otherwise parse as a time with an offset. */
export function splitTimeRange(text: string): { start: string; end: string } | undefined {
  const match = TIME_RANGE.exec(text);
  if (!match) return undefined;
  const [, start = '', end = ''] = match;
  return { start, end };
}
