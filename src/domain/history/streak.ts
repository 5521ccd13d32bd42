import { MIN_LOGGED_SEC } from '../session/outcome';
import type { DailySeconds } from './daily-totals';
import type { DayIndex, DayRange } from './local-day';

export function isStreakDay(dailySeconds: DailySeconds, day: DayIndex): boolean {
  return (dailySeconds.get(day) ?? 0) >= MIN_LOGGED_SEC;
}

function countDaysEndingOn(dailySeconds: DailySeconds, lastDay: DayIndex): number {
  let dayCount = 0;
  while (isStreakDay(dailySeconds, lastDay - dayCount)) dayCount++;
  return dayCount;
}

/**
 * A streak holds until a whole day is missed, so it may end yesterday. After travel to the west,
 * the latest session can be dated tomorrow.
 */
export function getCurrentStreak(dailySeconds: DailySeconds, today: DayIndex): number {
  const lastDays = [today - 1, today, today + 1];
  return Math.max(...lastDays.map((lastDay) => countDaysEndingOn(dailySeconds, lastDay)));
}

export function getLongestStreak(dailySeconds: DailySeconds): number {
  let longestStreak = 0;
  for (const day of dailySeconds.keys()) {
    // Counting only from the last day of each streak keeps this linear.
    if (isStreakDay(dailySeconds, day + 1)) continue;
    longestStreak = Math.max(longestStreak, countDaysEndingOn(dailySeconds, day));
  }
  return longestStreak;
}

/** Returns every streak, oldest first. */
export function listStreaks(dailySeconds: DailySeconds): DayRange[] {
  const days = [...dailySeconds.keys()]
    .filter((day) => isStreakDay(dailySeconds, day))
    .sort((left, right) => left - right);
  const streaks: DayRange[] = [];
  for (const day of days) {
    const lastStreak = streaks.at(-1);
    if (lastStreak?.lastDay === day - 1) lastStreak.lastDay = day;
    else streaks.push({ firstDay: day, lastDay: day });
  }
  return streaks;
}
