import { scaleThreshold } from 'd3-scale';

import { DAY_MS } from '../time/units';
import type { DailySeconds } from './daily-totals';
import { DAYS_PER_WEEK, getWeekStart, type DayIndex, type DayRange } from './local-day';

/** The last minute of each bin. One more bin holds the longer days. */
export const BIN_MAX_MINUTES = [0, 10, 30, 60] as const;

const getBinIndex = scaleThreshold<number, number>(
  BIN_MAX_MINUTES.map((maxMinutes) => maxMinutes + 1),
  [0, 1, 2, 3, 4],
);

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
