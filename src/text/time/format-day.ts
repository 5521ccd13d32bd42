import type { DayIndex, DayRange } from '../../domain/history/local-day';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units';
import { createDateFormatter, formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';

/** A chart has room for the names in the catalogs' languages, but not for one such as "Tháng 10". */
function createChartLabelFormatter(
  options: Intl.DateTimeFormatOptions,
): (localMs: number) => string {
  return createDateFormatter(options, () => i18n.locale);
}

// The examples are for en-US.
const DAY_FORMATTERS = {
  /** Mon, Jun 15, 2026 */
  full: createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric', year: 'numeric' }),
  /** Jun 15, 2026 */
  date: createDateFormatter({ month: 'short', day: 'numeric', year: 'numeric' }),
  /** Mon, Jun 15 */
  withoutYear: createDateFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
  /** June 2026 */
  monthAndYear: createDateFormatter({ month: 'long', year: 'numeric' }),
  /** 2026-06-15, in every locale */
  iso: (localMs) => new Date(localMs).toISOString().slice(0, 10),
  year: createDateFormatter({ year: 'numeric' }),
  month: createChartLabelFormatter({ month: 'short' }),
  narrowMonth: createChartLabelFormatter({ month: 'narrow' }),
  monthAndDay: createDateFormatter({ month: 'short', day: 'numeric' }),
  /** The bare number of a calendar cell, without a suffix such as 日 */
  dayOfMonth: (localMs) => formatNumber(new Date(localMs).getUTCDate()),
  weekday: createChartLabelFormatter({ weekday: 'short' }),
} satisfies Record<string, (localMs: number) => string>;

const format12HourTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h12',
});
// Japanese counts the hours of each half of the day from 0 to 11.
const formatJapanese12HourTime = createDateFormatter({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: 'h11',
});
const format24HourTime = createDateFormatter({
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

export function formatDay(day: DayIndex, style: keyof typeof DAY_FORMATTERS): string {
  return DAY_FORMATTERS[style](day * DAY_MS);
}

/** Returns "Jun 1, 2026 – Jun 15, 2026", or one date for a range of one day. */
export function formatDayRange({ firstDay, lastDay }: DayRange): string {
  const firstDate = formatDay(firstDay, 'date');
  if (firstDay === lastDay) return firstDate;
  return i18n.t('{firstDate} – {lastDate}', { firstDate, lastDate: formatDay(lastDay, 'date') });
}

/** Returns "Today", "Yesterday" or the date, with the year when it is not the current one. */
export function formatRelativeDay(day: DayIndex, today: DayIndex): string {
  if (day === today) return i18n.t('Today');
  if (day === today - 1) return i18n.t('Yesterday');
  const isCurrentYear = formatDay(day, 'year') === formatDay(today, 'year');
  return formatDay(day, isCurrentYear ? 'withoutYear' : 'full');
}

/** Returns "21:05" or "9:05 PM". */
export function formatMinuteOfDay(minuteOfDay: number, uses24HourClock: boolean): string {
  const localMs = minuteOfDay * MINUTE_MS;
  if (uses24HourClock) return format24HourTime(localMs);
  const formatLanguage = i18n.locales?.[0]?.split('-')[0];
  return formatLanguage === 'ja' ? formatJapanese12HourTime(localMs) : format12HourTime(localMs);
}
