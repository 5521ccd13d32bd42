import type { DailySeconds } from './daily-totals';
import type { DayRange } from './local-day';
import { isStreakDay } from './streak';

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
