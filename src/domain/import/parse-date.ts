export type DateOrder = 'day-first' | 'month-first';

const MIN_YEAR = 1900;
const MAX_YEAR = 2199;
const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const TOKEN = /\d+|[^\d\s,./-]+/g;
// Weekdays, ordinal suffixes, and the words that join a date to its time.
const IGNORED_TOKEN = /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|t|at)$/;

function isMonthName(token: string): boolean {
  return MONTH_PREFIXES.includes(token.slice(0, 3));
}

function getMidnightMs(
  yearToken: string,
  monthToken: string,
  dayToken: string,
): number | undefined {
  const year = Number(yearToken) + (yearToken.length === 2 ? 2000 : 0);
  const monthIndex = isMonthName(monthToken)
    ? MONTH_PREFIXES.indexOf(monthToken.slice(0, 3))
    : Number(monthToken) - 1;
  const day = Number(dayToken);
  const date = new Date(Date.UTC(year, monthIndex, day));
  // Date.UTC turns 30 February into a day of March.
  const isOnCalendar = date.getUTCMonth() === monthIndex && date.getUTCDate() === day;
  return isOnCalendar && year >= MIN_YEAR && year <= MAX_YEAR ? date.getTime() : undefined;
}

/**
 * Returns midnight UTC of a lowercase date without a time. `dateOrder` applies only when the date
 * neither starts with its year nor names its month.
 */
export function parseDateMs(text: string, dateOrder: DateOrder): number | undefined {
  const tokens = (text.match(TOKEN) ?? []).filter((token) => !IGNORED_TOKEN.test(token));
  if (tokens.length !== 3) return undefined;
  const [first = '', second = '', third = ''] = tokens;
  if (isMonthName(first)) return getMidnightMs(third, first, second);
  if (first.length === 4) return getMidnightMs(first, second, third);
  return isMonthName(second) || dateOrder === 'day-first'
    ? getMidnightMs(third, second, first)
    : getMidnightMs(third, first, second);
}
