import { BIN_MAX_MINUTES, type Heatmap, type HeatmapCell } from '../../domain/history/heatmap';
import { DAYS_PER_WEEK, isFirstDayOfMonth } from '../../domain/history/local-day';
import { formatNumber } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { formatDay } from '../time/format-day';
import { formatTotalDuration } from '../time/format-duration';

// The week columns that a month label needs in order not to overlap the next one.
const MONTH_LABEL_WEEK_COUNT = 3;

/** Returns "0", "1–10" and so on to "over 60 min", by bin index. */
export function getBinLabels(): string[] {
  const rangeLabels = BIN_MAX_MINUTES.map((maxMinutes, binIndex) => {
    const previousMaxMinutes = BIN_MAX_MINUTES[binIndex - 1];
    if (previousMaxMinutes === undefined) return formatNumber(maxMinutes);
    return `${formatNumber(previousMaxMinutes + 1)}–${formatNumber(maxMinutes)}`;
  });
  const minutes = BIN_MAX_MINUTES.at(-1);
  return [...rangeLabels, i18n.t('over {minutes, number} min', { minutes })];
}

/** Returns "Mon" to "Sun" or the locale's equivalent order, by weekday index. */
export function getWeekdayLabels({ firstWeekStart }: Heatmap): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    formatDay(firstWeekStart + weekdayIndex, 'weekday'),
  );
}

/** Labels each week in which a month begins, and the first week if there is room. */
export function getMonthLabels({ cells }: Heatmap): { weekIndex: number; text: string }[] {
  const labels = cells
    .filter(({ day }, cellIndex) => cellIndex === 0 || isFirstDayOfMonth(day))
    .map(({ day, weekIndex }) => ({ weekIndex, text: formatDay(day, 'month') }));
  const secondWeekIndex = labels[1]?.weekIndex ?? Infinity;
  return secondWeekIndex < MONTH_LABEL_WEEK_COUNT ? labels.slice(1) : labels;
}

/** Returns "12 of 30 days, 6 h 40 min". */
export function describeCells(cells: readonly HeatmapCell[]): string {
  const activeCells = cells.filter(({ minutes }) => minutes > 0);
  const totalSec = cells.reduce((sum, { completedSec }) => sum + completedSec, 0);
  return i18n.t(
    '{activeCount, number} of {dayCount, plural, one {# day} other {# days}}, {duration}',
    {
      activeCount: activeCells.length,
      dayCount: cells.length,
      duration: formatTotalDuration(totalSec),
    },
  );
}

export function formatCellMinutes({ minutes }: HeatmapCell): string {
  return i18n.t('{minutes, plural, one {# minute} other {# minutes}}', { minutes });
}

/** Returns "Mon, Jun 15, 2026: 25 minutes". */
export function describeCell(cell: HeatmapCell): string {
  return `${formatDay(cell.day, 'full')}: ${formatCellMinutes(cell)}`;
}

/** Returns one line for each month of `cells`, such as "June 2026: 12 of 30 days, 6 h 40 min". */
export function describeMonths(cells: readonly HeatmapCell[]): string[] {
  const months: { name: string; cells: HeatmapCell[] }[] = [];
  for (const cell of cells) {
    if (months.length === 0 || isFirstDayOfMonth(cell.day)) {
      months.push({ name: formatDay(cell.day, 'monthAndYear'), cells: [] });
    }
    months.at(-1)?.cells.push(cell);
  }
  return months.map((month) => `${month.name}: ${describeCells(month.cells)}`);
}
