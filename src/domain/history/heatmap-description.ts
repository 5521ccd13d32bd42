import { formatCount } from '../text/format-count';
import { formatDay } from './format-day';
import { formatTotalDuration } from './format-total-duration';
import type { HeatmapCell } from './heatmap';
import { isFirstDayOfMonth } from './local-day';

/** Returns "12 of 30 days, 6 h 40 min". */
export function describeCells(cells: readonly HeatmapCell[]): string {
  const activeCells = cells.filter(({ minutes }) => minutes > 0);
  const totalSec = cells.reduce((sum, { completedSec }) => sum + completedSec, 0);
  return `${activeCells.length} of ${formatCount(cells.length, 'day')}, ${formatTotalDuration(totalSec)}`;
}

/** Returns "Mon, Jun 15, 2026: 25 minutes". */
export function describeCell({ day, minutes }: HeatmapCell): string {
  return `${formatDay(day, 'full')}: ${formatCount(minutes, 'minute')}`;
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
