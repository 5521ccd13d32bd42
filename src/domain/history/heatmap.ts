import { scaleThreshold } from 'd3-scale';

import { formatCount } from '../text/format-text';
import { formatTotalDuration } from '../time/format-duration';
import { DAY_MS } from '../time/units';
import type { DailySeconds } from './daily-totals';
import { formatDay } from './format-day';
import {
  DAYS_PER_WEEK,
  getWeekStart,
  isFirstDayOfMonth,
  type DayIndex,
  type DayRange,
} from './local-day';

/** The minutes of each bin, by bin index. */
export const HEATMAP_BIN_LABELS = ['0', '1–10', '11–30', '31–60', 'over 60'];

const getBinIndex = scaleThreshold<number, number>([1, 11, 31, 61], [0, 1, 2, 3, 4]);

// The week columns that a month label needs in order not to overlap the next one.
const MONTH_LABEL_WEEK_COUNT = 3;

export interface HeatmapCell {
  day: DayIndex;
  completedSec: number;
  /** `completedSec`, rounded down. */
  minutes: number;
  binIndex: number;
  /** 0 for the week that holds the first day. */
  weekIndex: number;
  /** 0 for the locale's first day of the week. */
  weekdayIndex: number;
}

export interface Heatmap {
  /** One cell for each day of the range, in date order. */
  cells: HeatmapCell[];
  firstWeekStart: DayIndex;
  weekCount: number;
}

export function get30DayRange(lastDay: DayIndex): DayRange {
  return { firstDay: lastDay - 29, lastDay };
}

/** Returns 51 whole weeks and the part of the last week up to `lastDay`. */
export function get52WeekRange(lastDay: DayIndex, firstWeekday: number): DayRange {
  return { firstDay: getWeekStart(lastDay, firstWeekday) - 51 * DAYS_PER_WEEK, lastDay };
}

export function buildHeatmap(
  dailySeconds: DailySeconds,
  { firstDay, lastDay }: DayRange,
  firstWeekday: number,
): Heatmap {
  const firstWeekStart = getWeekStart(firstDay, firstWeekday);
  const cells: HeatmapCell[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const completedSec = dailySeconds.get(day) ?? 0;
    const minutes = Math.floor(completedSec / 60);
    cells.push({
      day,
      completedSec,
      minutes,
      binIndex: getBinIndex(minutes),
      weekIndex: Math.floor((day - firstWeekStart) / DAYS_PER_WEEK),
      weekdayIndex: (day - firstWeekStart) % DAYS_PER_WEEK,
    });
  }
  const weekCount = Math.ceil((lastDay + 1 - firstWeekStart) / DAYS_PER_WEEK);
  return { cells, firstWeekStart, weekCount };
}

/** Splits `range` at the start of a week. The first half has the odd week, if there is one. */
export function splitRange(
  { firstDay, lastDay }: DayRange,
  firstWeekday: number,
): [DayRange, DayRange] {
  const middleDay =
    (getWeekStart(firstDay, firstWeekday) + getWeekStart(lastDay, firstWeekday)) / 2;
  const splitDay = getWeekStart(middleDay, firstWeekday) + DAYS_PER_WEEK;
  return [
    { firstDay, lastDay: splitDay - 1 },
    { firstDay: splitDay, lastDay },
  ];
}

/** Returns each calendar year that has a completed session before `day`, latest first. */
export function getEarlierYears(dailySeconds: DailySeconds, day: DayIndex): number[] {
  const years = [...dailySeconds.keys()]
    .filter((activeDay) => activeDay < day)
    .map((activeDay) => new Date(activeDay * DAY_MS).getUTCFullYear());
  return [...new Set(years)].sort((left, right) => right - left);
}

export function getCalendarYearRange(year: number): DayRange {
  return { firstDay: Date.UTC(year, 0, 1) / DAY_MS, lastDay: Date.UTC(year, 11, 31) / DAY_MS };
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
