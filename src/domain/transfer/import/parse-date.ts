import { MAX_YEAR, MIN_YEAR } from '../../validation/incoming-session';

export type DateOrder = 'day-first' | 'month-first';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const TOKEN = /\d+|[^\d\s,./-]+/g;
// Weekdays, ordinal and year suffixes, and the words that join a date to its time.
const IGNORED_TOKEN = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|г|t|at|klo?)$/;

function isMonthName(token: string): boolean {
  return MONTH_PREFIXES.includes(token.slice(0, 3));
}

/** `month` is 1 for January. Returns undefined for a date that is not on the calendar. */
export function getMidnightMs(year: number, month: number, day: number): number | undefined {
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && day >= 1;
  const midnightMs = Date.UTC(year, month - 1, day);
  // Date.UTC turns 30 February into a day of March.
  return isInRange && midnightMs < Date.UTC(year, month, 1) ? midnightMs : undefined;
}

function parseTokens(yearToken: string, monthToken: string, dayToken: string): number | undefined {
  const year = Number(yearToken) + (yearToken.length === 2 ? 2000 : 0);
  const month = isMonthName(monthToken)
    ? MONTH_PREFIXES.indexOf(monthToken.slice(0, 3)) + 1
    : Number(monthToken);
  return getMidnightMs(year, month, Number(dayToken));
}

/**
 * Returns midnight UTC of a lowercase date without a time. `dateOrder` applies only when the date
 * neither starts with its year nor names its month.
 */
export function parseDateMs(text: string, dateOrder: DateOrder): number | undefined {
  const tokens = (text.match(TOKEN) ?? []).filter((token) => !IGNORED_TOKEN.test(token));
  if (tokens.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = tokens;
  if (isMonthName(first)) return parseTokens(third, first, second);
  if (first.length === 4) return parseTokens(first, second, third);
  return isMonthName(second) || dateOrder === 'day-first'
    ? parseTokens(third, second, first)
    : parseTokens(third, first, second);
}
