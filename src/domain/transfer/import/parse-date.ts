import { MAX_YEAR, MIN_YEAR } from '../../validation/incoming-session';
import { normalizeCell } from './parse-cell';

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
function getMidnightMs(year: number, month: number, day: number): number | undefined {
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
 * Returns midnight UTC of a date without a time. `dateOrder` applies only when the date neither
 * starts with its year nor names its month.
 */
export function parseDateMs(text: string, dateOrder: DateOrder): number | undefined {
  const tokens = (normalizeCell(text).match(TOKEN) ?? []).filter(isDateToken);
  if (tokens.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = tokens;
  if (parseMonthName(first) > 0) return parseTokens(third, first, second);
  if (first.length === 4) return parseTokens(first, second, third);
  return parseMonthName(second) > 0 || dateOrder === 'day-first'
    ? parseTokens(third, second, first)
    : parseTokens(third, first, second);
}
