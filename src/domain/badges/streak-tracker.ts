import type { DayIndex } from '../history/local-day';

interface StreakTracker {
  /** Returns the longest streak among the days added so far. Days may arrive in any order. */
  addDay: (day: DayIndex) => number;
}

export function createStreakTracker(): StreakTracker {
  // A length is kept current only on the first and the last day of its streak.
  const streakLengths = new Map<DayIndex, number>();
  let longestStreak = 0;

  function addDay(day: DayIndex): number {
    if (streakLengths.has(day)) return longestStreak;
    const daysBefore = streakLengths.get(day - 1) ?? 0;
    const daysAfter = streakLengths.get(day + 1) ?? 0;
    const length = daysBefore + 1 + daysAfter;
    streakLengths.set(day, length);
    streakLengths.set(day - daysBefore, length);
    streakLengths.set(day + daysAfter, length);
    longestStreak = Math.max(longestStreak, length);
    return longestStreak;
  }

  return { addDay };
}
