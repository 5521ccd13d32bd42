import { DAY_MS } from '../time/units';
import { DAYS_PER_WEEK, getWeekStart, type DayIndex, type DayRange } from './local-day';

export type PeriodUnit = 'week' | 'month' | 'year';

/** A whole calendar week, month or year. */
export interface Period extends DayRange {
  unit: PeriodUnit;
}

const MONTHS_PER_YEAR = 12;

/** Returns the first day of the month `monthIndex`, counted from January of the year of `day`. */
function getMonthStart(day: DayIndex, monthIndex: number): DayIndex {
  return new Date(day * DAY_MS).setUTCMonth(monthIndex, 1) / DAY_MS;
}

function getMonthRange(day: DayIndex, monthIndex: number, monthCount: number): DayRange {
  return {
    firstDay: getMonthStart(day, monthIndex),
    lastDay: getMonthStart(day, monthIndex + monthCount) - 1,
  };
}

/** Returns the period that holds `day`. */
export function getPeriod(unit: PeriodUnit, day: DayIndex, firstWeekday: number): Period {
  switch (unit) {
    case 'week': {
      const firstDay = getWeekStart(day, firstWeekday);
      return { unit, firstDay, lastDay: firstDay + DAYS_PER_WEEK - 1 };
    }
    case 'month':
      return { unit, ...getMonthRange(day, new Date(day * DAY_MS).getUTCMonth(), 1) };
    case 'year':
      return { unit, ...getMonthRange(day, 0, MONTHS_PER_YEAR) };
  }
}

/** Returns the days of a week or a month, or the months of a year. */
export function splitPeriod({ unit, firstDay, lastDay }: Period): DayRange[] {
  if (unit === 'year') {
    return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => getMonthRange(firstDay, index, 1));
  }
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
    firstDay: firstDay + index,
    lastDay: firstDay + index,
  }));
}

export function isDayInRange(day: DayIndex, { firstDay, lastDay }: DayRange): boolean {
  return day >= firstDay && day <= lastDay;
}
