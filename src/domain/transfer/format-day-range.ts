import { formatDay } from '../history/format-day';
import type { DayRange } from '../history/local-day';

/** Returns "Jun 1, 2026 – Jun 15, 2026", or one date for a range of one day. */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const firstDate = formatDay(firstDay, 'date');
  return firstDay === lastDay ? firstDate : `${firstDate} – ${formatDay(lastDay, 'date')}`;
}
