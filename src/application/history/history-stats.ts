import { evaluateBadges, type Badge } from '../../domain/badges/evaluate-badges';
import { sumDailySeconds, type DailySeconds } from '../../domain/history/daily-totals';
import { sumSessionsByMode, type SessionTotals } from '../../domain/history/session-totals';
import { getLongestStreak } from '../../domain/history/streak';
import type { Mode } from '../../domain/session/mode';
import type { Session } from '../../domain/session/session';
import type { Core } from '../core';

/** Everything that is derived from the whole history. None of it is stored. */
export interface HistoryStats {
  sessions: readonly Session[];
  dayStartHour: number;
  dailySeconds: DailySeconds;
  longestStreak: number;
  modeTotals: Record<Mode, SessionTotals>;
  badges: readonly Badge[];
}

// The store returns the same array until the sessions change.
const statsCache = new WeakMap<readonly Session[], HistoryStats>();

/** Returns the same object for the same `sessions` array and `dayStartHour`. */
export function getHistoryStats(sessions: readonly Session[], dayStartHour: number): HistoryStats {
  const cachedStats = statsCache.get(sessions);
  if (cachedStats?.dayStartHour === dayStartHour) return cachedStats;

  const dailySeconds = sumDailySeconds(sessions, dayStartHour);
  const stats = {
    sessions,
    dayStartHour,
    dailySeconds,
    longestStreak: getLongestStreak(dailySeconds),
    modeTotals: sumSessionsByMode(sessions),
    badges: evaluateBadges(sessions, dayStartHour),
  };
  statsCache.set(sessions, stats);
  return stats;
}

/** Waits for the whole history, and rejects when it cannot be loaded. */
export async function loadHistoryStats({ storage }: Core): Promise<HistoryStats> {
  await storage.loadHistory();
  return getHistoryStats(storage.getRecords('sessions'), storage.getValue('settings').dayStartHour);
}
