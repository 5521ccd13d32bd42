import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { MAX_YEAR, MIN_YEAR } from '../../validation/incoming-session';
import { convertTo24Hour, normalizeCell, convertToNumber } from './parse-cell';

export type DateOrder = 'day-first' | 'month-first';

// English, German and Spanish.
const MONTH_NAMES = [
  /^(?:jan|ene)/,
  /^feb/,
  /^(?:m[aä]r|mrz)/,
  /^a[pb]r/,
  /^ma[yi]/,
  /^jun/,
  /^jul/,
  /^(?:aug|ago)/,
  /^sep/,
  /^o[ck]t/,
  /^nov/,
  /^(?:de[cz]|dic)/,
];

const TOKEN = /\d+|[^\d\s,./-]+/g;
const WEEKDAY_TOKEN =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|(?:mon|diens|donners|frei|sams|sonn)tag|mittwoch|lunes|martes|miércoles|jueves|viernes|sábado|domingo|日?\(.\))$/;
// Suffixes of ordinals and years, and the words that join the parts of a date and a time.
const FILLER_TOKEN = /^(?:st|nd|rd|th|г|t|at|klo?|um|uhr|de|[年月日])$/;
const DIGITS = /^\d+$/;

// "21.10.05" in Danish, Finnish and Indonesian, "21 h 10 min 05 s" in Canadian French, and
// "-21-10" in older versions of Goodtime.
const CLOCK_WITHOUT_COLONS = /[ -](\d\d?)(?:[.-]| h )(\d\d)(?:(?:\.| min )(\d\d)(?: s)?)?$/;

// Chinese, Japanese, Korean and Greek.
const MERIDIEM_WORDS = [
  { suffix: 'am', pattern: /凌晨|清晨|上午|午前|오전|π\.?μ\.?/ },
  { suffix: 'pm', pattern: /中午|下午|晚上|午後|오후|μ\.?μ\.?/ },
];

const CLOCK = /(?<!\d)(\d{1,2}):([0-5]?\d)(?::([0-5]?\d(?:[.,]\d+)?))?(?!\d)/;
const MERIDIEM = /(?: ?([ap])\.? ?m\b\.?)?/;
const ZONE_NAME = /(?: ?(z|utc|msk|wib|wita|[a-z]{2,4}t)\b)?/;
const OFFSET = /(?: ?([+-])(1[0-7]|0?\d)(?::?([0-5]\d))?(?!\d))?/;
export const TIME = new RegExp(CLOCK.source + MERIDIEM.source + ZONE_NAME.source + OFFSET.source);
const TIME_GROUP_COUNT = 8;
export const ISO_DATE = /^(\d{4})-(\d\d)-(\d\d)/;
const ISO_DATE_TIME = new RegExp(`${ISO_DATE.source}[T ]${TIME.source}$`);
const NUMERIC_DATE = /^(\d\d?)[./](\d\d?)[./](\d{4})/;
const NUMERIC_DATE_TIME = new RegExp(`${NUMERIC_DATE.source} ${TIME.source}$`);

// A spreadsheet's serial number counts days from this date.
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

/** Returns 1 for January, and 0 for a token that is not the name of a month. */
function parseMonthName(token: string): number {
  return DIGITS.test(token) ? 0 : MONTH_NAMES.findIndex((name) => name.test(token)) + 1;
}

export function isWeekdayName(text: string): boolean {
  return WEEKDAY_TOKEN.test(text.toLowerCase());
}

function isDateToken(token: string): boolean {
  return !WEEKDAY_TOKEN.test(token) && !FILLER_TOKEN.test(token);
}

/** `month` is 1 for January. Returns undefined for a date that is not on the calendar. */
export function getMidnightMs(year: number, month: number, day: number): number | undefined {
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && day >= 1;
  const midnightMs = Date.UTC(year, month - 1, day);
  // Date.UTC turns 30 February into a day of March.
  return isInRange && (day <= 28 || midnightMs < Date.UTC(year, month, 1)) ? midnightMs : undefined;
}

function parseTokens(yearToken: string, monthToken: string, dayToken: string): number | undefined {
  const year = Number(yearToken) + (yearToken.length === 2 ? 2000 : 0);
  const month = parseMonthName(monthToken) || Number(monthToken);
  return getMidnightMs(year, month, Number(dayToken));
}

/**
 * Returns midnight UTC of a lowercase date without a time. `dateOrder` applies only when the date
 * neither starts with its year nor names its month.
 */
export function parseDateMs(text: string, dateOrder: DateOrder): number | undefined {
  const tokens = (text.match(TOKEN) ?? []).filter(isDateToken);
  if (tokens.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = tokens;
  if (parseMonthName(first) > 0) return parseTokens(third, first, second);
  if (first.length === 4) return parseTokens(first, second, third);
  return parseMonthName(second) > 0 || dateOrder === 'day-first'
    ? parseTokens(third, second, first)
    : parseTokens(third, first, second);
}

/** Rewrites the time at the end of a lowercase `cell` with colons, and with "am" or "pm". */
export function normalizeTime(cell: string): string {
  const meridiem = MERIDIEM_WORDS.find(({ pattern }) => pattern.test(cell));
  if (meridiem) return `${cell.replace(meridiem.pattern, ' ').trim()} ${meridiem.suffix}`;
  const match = cell.includes(':') ? null : CLOCK_WITHOUT_COLONS.exec(cell);
  if (!match) return cell;
  const [, hours, minutes, seconds = '00'] = match;
  return `${cell.slice(0, match.index)} ${hours}:${minutes}:${seconds}`;
}

export interface ParsedTime {
  /** The date and time on the wall clock, counted as if that clock were in UTC. */
  localMs: number;
  /** Undefined when the text states no offset. */
  utcOffsetMin: number | undefined;
  /** In lowercase, such as "cet". */
  zoneName?: string;
  /** The text states no time of day, and `localMs` is its noon. */
  isDateOnly?: boolean;
  /** `localMs` is in UTC, which says nothing about where the user was. */
  isUtcInstant?: boolean;
}

function parseSerialNumber(text: string): ParsedTime {
  const elapsedSec = Math.round((convertToNumber(text) * DAY_MS) / SECOND_MS);
  return { localMs: SERIAL_EPOCH_MS + elapsedSec * SECOND_MS, utcOffsetMin: undefined };
}

function parseOffsetMin(sign: string, hours: string | undefined, minutes = '0'): number {
  const absoluteMin = Number(hours) * 60 + Number(minutes);
  return sign === '-' ? 0 - absoluteMin : absoluteMin;
}

/**
 * `match` ends with the capture groups of `TIME`. They are read by index, because destructuring an
 * array runs its iterator, which is slow without a JIT compiler.
 */
export function addTimeOfDay(
  midnightMs: number | undefined,
  match: RegExpExecArray,
): ParsedTime | undefined {
  const groups = match.slice(-TIME_GROUP_COUNT);
  const hour = convertTo24Hour(Number(groups[0]), groups[3]);
  if (midnightMs === undefined || hour > 23) return undefined;

  const minute = Number(groups[1]);
  const secondsMs =
    groups[2] === undefined ? 0 : Math.round(convertToNumber(groups[2]) * SECOND_MS);
  const offsetSign = groups[5];
  return {
    localMs: midnightMs + hour * HOUR_MS + minute * MINUTE_MS + secondsMs,
    utcOffsetMin: offsetSign ? parseOffsetMin(offsetSign, groups[6], groups[7]) : undefined,
    zoneName: groups[4],
  };
}

/** Returns undefined unless `text` holds both a date and a time of day. */
export function parseDateTime(text: string, dateOrder: DateOrder): ParsedTime | undefined {
  // Most exports use one of these two forms, which need no normalization and no search.
  const isoMatch = ISO_DATE_TIME.exec(text);
  if (isoMatch) {
    const midnightMs = getMidnightMs(Number(isoMatch[1]), Number(isoMatch[2]), Number(isoMatch[3]));
    return addTimeOfDay(midnightMs, isoMatch);
  }
  const numericMatch = NUMERIC_DATE_TIME.exec(text);
  if (numericMatch) {
    const month = Number(numericMatch[dateOrder === 'month-first' ? 1 : 2]);
    const day = Number(numericMatch[dateOrder === 'month-first' ? 2 : 1]);
    return addTimeOfDay(getMidnightMs(Number(numericMatch[3]), month, day), numericMatch);
  }

  const cell = normalizeTime(normalizeCell(text));
  if (SERIAL_NUMBER.test(cell)) return parseSerialNumber(cell);
  const timeMatch = TIME.exec(cell);
  if (!timeMatch) return undefined;
  return addTimeOfDay(parseDateMs(cell.replace(timeMatch[0], ' '), dateOrder), timeMatch);
}
