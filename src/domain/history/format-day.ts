import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';

import { DAY_MS, MINUTE_MS } from '../time/units';
import type { LocalMs } from '../time/utc-offset';
import type { DayIndex, DayRange } from './local-day';

const DAY_PATTERNS = {
  /** Mon, Jun 15, 2026 */
  full: 'EEE, MMM d, yyyy',
  /** Jun 15, 2026 */
  date: 'MMM d, yyyy',
  /** Mon, Jun 15 */
  withoutYear: 'EEE, MMM d',
  /** June 2026 */
  monthAndYear: 'MMMM yyyy',
  /** 2026-06-15 */
  iso: 'yyyy-MM-dd',
  year: 'yyyy',
  month: 'MMM',
  dayOfMonth: 'd',
  weekday: 'EEE',
};

// With a plain Date, date-fns would apply the JavaScript engine's time zone.
function formatLocalTime(localMs: LocalMs, pattern: string): string {
  return format(new UTCDateMini(localMs), pattern);
}

export function formatDay(day: DayIndex, style: keyof typeof DAY_PATTERNS): string {
  return formatLocalTime(day * DAY_MS, DAY_PATTERNS[style]);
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
  return formatLocalTime(minuteOfDay * MINUTE_MS, uses24HourClock ? 'HH:mm' : 'h:mm a');
}
