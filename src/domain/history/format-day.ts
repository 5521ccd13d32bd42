import { padTwoDigits } from '../time/format-duration';
import { DAY_MS } from '../time/units';
import type { DayIndex, DayRange } from './local-day';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const formatWeekday = (date: Date): string => WEEKDAY_NAMES[date.getUTCDay()]!;
const formatLongMonth = (date: Date): string => MONTH_NAMES[date.getUTCMonth()]!;
const formatMonth = (date: Date): string => formatLongMonth(date).slice(0, 3);
const formatMonthAndDay = (date: Date): string => `${formatMonth(date)} ${date.getUTCDate()}`;

const DAY_FORMATTERS = {
  /** Mon, Jun 15, 2026 */
  full: (date) => `${formatWeekday(date)}, ${formatMonthAndDay(date)}, ${date.getUTCFullYear()}`,
  /** Jun 15, 2026 */
  date: (date) => `${formatMonthAndDay(date)}, ${date.getUTCFullYear()}`,
  /** Mon, Jun 15 */
  withoutYear: (date) => `${formatWeekday(date)}, ${formatMonthAndDay(date)}`,
  /** June 2026 */
  monthAndYear: (date) => `${formatLongMonth(date)} ${date.getUTCFullYear()}`,
  /** 2026-06-15 */
  iso: (date) => date.toISOString().slice(0, 10),
  year: (date) => String(date.getUTCFullYear()),
  month: formatMonth,
  monthAndDay: formatMonthAndDay,
  dayOfMonth: (date) => String(date.getUTCDate()),
  weekday: formatWeekday,
} satisfies Record<string, (date: Date) => string>;

export function formatDay(day: DayIndex, style: keyof typeof DAY_FORMATTERS): string {
  return DAY_FORMATTERS[style](new Date(day * DAY_MS));
}

/** Returns "Jun 1, 2026 – Jun 15, 2026", or one date for a range of one day. */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const firstDate = formatDay(firstDay, 'date');
  return firstDay === lastDay ? firstDate : `${firstDate} – ${formatDay(lastDay, 'date')}`;
}

/** Returns "Today", "Yesterday" or the date, with the year when it is not the current one. */
export function formatRelativeDay(day: DayIndex, today: DayIndex): string {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  const isCurrentYear = formatDay(day, 'year') === formatDay(today, 'year');
  return formatDay(day, isCurrentYear ? 'withoutYear' : 'full');
}

/** Returns "21:05" or "9:05 PM". */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minuteText = padTwoDigits(minuteOfDay % 60);
  if (uses24HourClock) return `${padTwoDigits(hour)}:${minuteText}`;
  return `${hour % 12 || 12}:${minuteText} ${hour < 12 ? 'AM' : 'PM'}`;
}
