import type { Session } from '../session/session';
import { buildClarityReport, type ClarityReport } from './clarity-report';
import { sumDatedSessionsByDay, type DailySeconds } from './daily-totals';
import { createFilterPredicate, type HistoryFilter } from './labels';
import { dateSessions, sumCompletedSeconds, type DatedSession } from './session-list';

/** The figures of the sessions that a filter selects, over all time. */
export interface FilteredHistory {
  datedSessions: DatedSession[];
  completedSec: number;
  dailySeconds: DailySeconds;
  clarityReport: ClarityReport;
}

export function filterHistory(
  sessions: readonly Session[],
  filter: HistoryFilter,
  dayStartHour: number,
): FilteredHistory {
  const datedSessions = dateSessions(sessions.filter(createFilterPredicate(filter)), dayStartHour);
  return {
    datedSessions,
    completedSec: sumCompletedSeconds(datedSessions),
    dailySeconds: sumDatedSessionsByDay(datedSessions),
    clarityReport: buildClarityReport(datedSessions),
  };
}
