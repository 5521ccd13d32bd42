import { getDayIndex, getMinuteOfDay, type DayIndex } from '../history/local-day';
import type { Mode } from '../session/mode';
import type { Session } from '../session/session';
import { getDayPeriod, type DayPeriod } from './day-period';

/** A completed session with the values that badges count. */
interface Completion {
  session: Session;
  mode: Mode;
  actualSec: number;
  day: DayIndex;
  dayPeriod: DayPeriod;
  endedAtMs: number;
}

// The offset breaks a tie, so that the input order cannot change the local date of a badge.
function compareCompletions(left: Completion, right: Completion): number {
  return left.endedAtMs - right.endedAtMs || left.session.utcOffsetMin - right.session.utcOffsetMin;
}

/** Returns the completed sessions in the order in which they ended. */
export function listCompletions(sessions: readonly Session[], dayStartHour: number): Completion[] {
  const completions: Completion[] = [];
  // Each session is read before the sort, because reads in sorted order miss the CPU cache.
  for (const session of sessions) {
    if (session.status !== 'completed') continue;
    const startedAtMs = Date.parse(session.startedAt);
    completions.push({
      session,
      mode: session.mode,
      actualSec: session.actualSec,
      day: getDayIndex(startedAtMs, session.utcOffsetMin, dayStartHour),
      dayPeriod: getDayPeriod(getMinuteOfDay(startedAtMs, session.utcOffsetMin)),
      endedAtMs: Date.parse(session.endedAt),
    });
  }
  return completions.sort(compareCompletions);
}
