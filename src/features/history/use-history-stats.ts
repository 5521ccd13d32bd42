import { getHistoryStats, type HistoryStats } from '../../application/history/history-stats';
import { useSessions, useValue } from '../../application/react/storage-hooks';

/** Returns undefined until the whole history has loaded. */
export function useHistoryStats(): HistoryStats | undefined {
  const sessions = useSessions();
  const { dayStartHour } = useValue('settings');
  return sessions && getHistoryStats(sessions, dayStartHour);
}
