import type { DayIndex } from '../../domain/history/local-day';
import { getPeriod, type Period } from '../../domain/history/period';
import { i18n } from '../../i18n/i18n';
import { formatDay } from '../time/format-day';

const RELATIVE_NAMES = {
  week: { current: () => i18n.t('This week'), previous: () => i18n.t('Last week') },
  month: { current: () => i18n.t('This month'), previous: () => i18n.t('Last month') },
  year: { current: () => i18n.t('This year'), previous: () => i18n.t('Last year') },
};

/** Returns "This week", "Last month", "Jun 1 – Jun 7", "April 2026" or "2024". */
export function formatPeriod(period: Period, today: DayIndex, firstWeekday: number): string {
  const { unit, firstDay, lastDay } = period;
  const currentFirstDay = getPeriod(unit, today, firstWeekday).firstDay;
  if (firstDay === currentFirstDay) return RELATIVE_NAMES[unit].current();
  if (lastDay === currentFirstDay - 1) return RELATIVE_NAMES[unit].previous();
  if (unit === 'year') return formatDay(firstDay, 'year');
  if (unit === 'month') return formatDay(firstDay, 'monthAndYear');
  const isCurrentYear = formatDay(lastDay, 'year') === formatDay(today, 'year');
  const lastDate = formatDay(lastDay, isCurrentYear ? 'monthAndDay' : 'date');
  return i18n.t('{firstDate} – {lastDate}', {
    firstDate: formatDay(firstDay, 'monthAndDay'),
    lastDate,
  });
}
