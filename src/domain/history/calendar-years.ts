import { DAY_MS } from '../time/units';
import type { DailySeconds } from './daily-totals';
import type { DayIndex, DayRange } from './local-day';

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
