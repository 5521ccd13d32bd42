import { evaluateBadges, type Badge } from '../../domain/badges/evaluate-badges';
import { sumDailySeconds, type DailySeconds } from '../../domain/history/daily-totals';
import { getSessionDay } from '../../domain/history/local-day';
import { sumSessionsByMode, type SessionTotals } from '../../domain/history/session-totals';
import { getLongestStreak } from '../../domain/history/streak';
import type { Mode } from '../../domain/session/mode';
import type { Session } from '../../domain/session/session';
import type { Core } from '../core';
import type { Storage } from '../storage/storage';

/**
 * Returns a getter for the outputs that show a streak, so that a save does not make them read the
 * whole history. Create it before the history loads, and call the getter only after. Its map is
 * updated in place, and keeps a day whose sessions were all deleted, with 0 seconds.
 */
export function trackDailySeconds(storage: Storage): () => DailySeconds {
  let dailySeconds = new Map<number, number>();
  let trackedStartHour: number | undefined;

  function countSession(session: Session | undefined, sign: 1 | -1): void {
    if (session?.status !== 'completed') return;
    trackedStartHour ??= storage.getValue('settings').dayStartHour;
    const day = getSessionDay(session, trackedStartHour);
    dailySeconds.set(day, (dailySeconds.get(day) ?? 0) + sign * session.actualSec);
  }

  storage.subscribeToSessionChanges(({ previous, current }) => {
    countSession(previous, -1);
    countSession(current, 1);
  });

  return () => {
    const { dayStartHour } = storage.getValue('settings');
    if (dayStartHour !== trackedStartHour) {
      dailySeconds = sumDailySeconds(storage.getRecords('sessions'), dayStartHour);
      trackedStartHour = dayStartHour;
    }
    return dailySeconds;
  };
}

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
