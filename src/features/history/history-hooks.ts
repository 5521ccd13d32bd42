import { useCallback, useSyncExternalStore } from 'react';

import { getHistoryStats, type HistoryStats } from '../../application/history/history-stats';
import { getToday, subscribeToToday } from '../../application/history/today';
import { useApplication, useSelector, useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { getSessionDay, type DayIndex } from '../../domain/history/local-day';
import type { Session } from '../../domain/session/session';
import { formatCommaList } from '../../i18n/formatters';
import { formatSessionTime, getSessionTitle } from '../../text/history/describe-session';
import { formatRelativeDay } from '../../text/time/format-day';
import { formatDuration } from '../../text/time/format-duration';

/** Returns undefined until the whole history has loaded. */
export function useHistoryStats(): HistoryStats | undefined {
  return useSelector((application) =>
    application.storage.historyStatus.get() === 'loaded' ? getHistoryStats(application) : undefined,
  );
}

export function useToday(): DayIndex {
  const application = useApplication();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToToday(application, listener),
    [application],
  );
  return useSyncExternalStore(subscribe, () => getToday(application));
}

/** Identifies a session outside the list: "Focus, 25 min" and "Today, 7:00 AM". */
export function useSessionName(session: Session): { name: string; startText: string } {
  const { uses24HourClock } = useLocale();
  const { dayStartHour } = useValue('settings');
  const day = formatRelativeDay(getSessionDay(session, dayStartHour), useToday());
  const time = formatSessionTime(session, 'startedAt', uses24HourClock);
  return {
    name: formatCommaList([getSessionTitle(session), formatDuration(session.actualSec)]),
    startText: formatCommaList([day, time]),
  };
}
