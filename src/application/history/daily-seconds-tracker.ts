import { sumDailySeconds, type DailySeconds } from '../../domain/history/daily-totals';
import { getSessionDay } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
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
