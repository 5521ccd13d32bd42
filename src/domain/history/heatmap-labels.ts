import { formatDay } from './format-day';
import type { Heatmap } from './heatmap';
import { DAYS_PER_WEEK, isFirstDayOfMonth } from './local-day';

// The week columns that a month label needs in order not to touch the next one.
const MONTH_LABEL_WEEK_COUNT = 3;

interface MonthLabel {
  weekIndex: number;
  text: string;
}

/** Returns "Mon" to "Sun" or the locale's equivalent order, by weekday index. */
export function getWeekdayLabels({ firstWeekStart }: Heatmap): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) =>
    formatDay(firstWeekStart + weekdayIndex, 'weekday'),
  );
}

/** Labels each week in which a month begins, and the first week if there is room. */
export function getMonthLabels({ cells }: Heatmap): MonthLabel[] {
  const labels = cells
    .filter(({ day }, cellIndex) => cellIndex === 0 || isFirstDayOfMonth(day))
    .map(({ day, weekIndex }) => ({ weekIndex, text: formatDay(day, 'month') }));
  const secondWeekIndex = labels[1]?.weekIndex ?? Infinity;
  return secondWeekIndex < MONTH_LABEL_WEEK_COUNT ? labels.slice(1) : labels;
}
