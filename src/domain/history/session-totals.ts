import { getClarityShift, type Mode, type Session } from '../session/session';

export interface SessionTotals {
  completedCount: number;
  completedSec: number;
  /** The sessions that have both check-ins, abandoned ones included. */
  clarityShiftCount: number;
  /** Undefined when `clarityShiftCount` is 0. */
  averageClarityShift: number | undefined;
}

export function sumSessions(sessions: readonly Session[]): SessionTotals {
  let completedCount = 0;
  let completedSec = 0;
  let clarityShiftCount = 0;
  let clarityShiftSum = 0;
  for (const session of sessions) {
    if (session.status === 'completed') {
      completedCount++;
      completedSec += session.actualSec;
    }
    const clarityShift = getClarityShift(session);
    if (clarityShift !== undefined) {
      clarityShiftCount++;
      clarityShiftSum += clarityShift;
    }
  }
  const averageClarityShift =
    clarityShiftCount > 0 ? clarityShiftSum / clarityShiftCount : undefined;
  return { completedCount, completedSec, clarityShiftCount, averageClarityShift };
}

export function sumSessionsByMode(sessions: readonly Session[]): Record<Mode, SessionTotals> {
  const groups: Record<Mode, Session[]> = { focus: [], meditate: [], breathe: [] };
  for (const session of sessions) groups[session.mode].push(session);
  return {
    focus: sumSessions(groups.focus),
    meditate: sumSessions(groups.meditate),
    breathe: sumSessions(groups.breathe),
  };
}
