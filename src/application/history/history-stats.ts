import { evaluateBadges, type Badge } from '../../domain/badges/evaluate-badges';
import { sumDailySeconds, type DailySeconds } from '../../domain/history/daily-totals';
import { getSessionDay } from '../../domain/history/local-day';
import { getLongestStreak } from '../../domain/history/streak';
import type { Session } from '../../domain/session/session';
import type { Storage } from '../storage/storage';

/**
 * The app's only cache of daily totals. A write updates it in place, so that the widgets and the
 * watch need not read the whole history. Create it before the history loads, and call the returned
 * getter only after.
 */
export function trackDailySeconds(storage: Storage): () => DailySeconds {
  let dailySeconds = new Map<number, number>();
  let trackedStartHour: number | undefined;

  function countSession(session: Session | undefined, sign: 1 | -1): void {
    if (session?.status !== 'completed') return;
    trackedStartHour ??= storage.getValue('settings').dayStartHour;
    const day = getSessionDay(session, trackedStartHour);
    const totalSec = (dailySeconds.get(day) ?? 0) + sign * session.actualSec;
    if (totalSec > 0) dailySeconds.set(day, totalSec);
    else dailySeconds.delete(day);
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
  badges: readonly Badge[];
}

interface HistorySource {
  storage: Storage;
  getDailySeconds: () => DailySeconds;
}

export function buildHistoryStats(
  sessions: readonly Session[],
  dayStartHour: number,
  dailySeconds: DailySeconds,
): HistoryStats {
  return {
    sessions,
    dayStartHour,
    dailySeconds,
    longestStreak: getLongestStreak(dailySeconds),
    badges: evaluateBadges(sessions, dayStartHour),
  };
}

// `getRecords` returns the same array until the sessions change.
const statsCache = new WeakMap<readonly Session[], HistoryStats>();

/** Returns the same object until a session or `dayStartHour` changes. The history must be loaded. */
export function getHistoryStats({ storage, getDailySeconds }: HistorySource): HistoryStats {
  const sessions = storage.getRecords('sessions');
  const { dayStartHour } = storage.getValue('settings');
  const cachedStats = statsCache.get(sessions);
  if (cachedStats?.dayStartHour === dayStartHour) return cachedStats;

  // The copy keeps a later write from mutating this result.
  const stats = buildHistoryStats(sessions, dayStartHour, new Map(getDailySeconds()));
  statsCache.set(sessions, stats);
  return stats;
}

/** Waits for the whole history, and rejects when it cannot be loaded. */
export async function loadHistoryStats(source: HistorySource): Promise<HistoryStats> {
  await source.storage.loadHistory();
  return getHistoryStats(source);
}
