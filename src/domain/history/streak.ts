import { z } from 'zod';

import { MIN_LOGGED_SEC } from '../session/progress';
import type { DailySeconds } from './daily-totals';
import type { DayIndex, DayRange } from './local-day';

/** Returns every run of consecutive days with at least `MIN_LOGGED_SEC` each, oldest first. */
export function listStreaks(dailySeconds: DailySeconds): DayRange[] {
  const days = [...dailySeconds.keys()]
    .filter((day) => (dailySeconds.get(day) ?? 0) >= MIN_LOGGED_SEC)
    .sort((left, right) => left - right);
  const streaks: DayRange[] = [];
  for (const day of days) {
    const lastStreak = streaks.at(-1);
    if (lastStreak?.lastDay === day - 1) lastStreak.lastDay = day;
    else streaks.push({ firstDay: day, lastDay: day });
  }
  return streaks;
}

/**
 * A streak is current until a whole day is missed, so it may end yesterday. After travel to the
 * west, the latest session can be dated tomorrow.
 */
export function countCurrentStreakDays(streaks: readonly DayRange[], today: DayIndex): number {
  const dayCounts = streaks
    .filter(({ lastDay }) => lastDay >= today - 1)
    .map(({ firstDay, lastDay }) => Math.min(lastDay, today + 1) - firstDay + 1);
  return Math.max(0, ...dayCounts);
}

export function getCurrentStreak(dailySeconds: DailySeconds, today: DayIndex): number {
  return countCurrentStreakDays(listStreaks(dailySeconds), today);
}

export function getLongestStreak(dailySeconds: DailySeconds): number {
  return listStreaks(dailySeconds).reduce(
    (maxDayCount, { firstDay, lastDay }) => Math.max(maxDayCount, lastDay - firstDay + 1),
    0,
  );
}

// A session that finishes without JavaScript can close the gap between the last two streaks.
const RECENT_STREAK_COUNT = 2;

export const recentStreaksSchema = z.object({
  streaks: z.array(z.object({ firstDay: z.int(), lastDay: z.int() })),
  dayStartHour: z.int(),
});

/** What a widget needs in order to count the current streak on any day ahead. */
export type RecentStreaks = z.infer<typeof recentStreaksSchema>;

export function buildRecentStreaks(
  dailySeconds: DailySeconds,
  dayStartHour: number,
): RecentStreaks {
  return { streaks: listStreaks(dailySeconds).slice(-RECENT_STREAK_COUNT), dayStartHour };
}
