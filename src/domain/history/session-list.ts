import type { Mode, Session } from '../session/session';
import { getDayIndex, type DayIndex } from './local-day';

export interface SessionFilter {
  mode: Mode | 'all';
  /** Sessions of a later day are left out. */
  lastDay?: DayIndex;
}

export interface DayHeading {
  type: 'day';
  day: DayIndex;
  completedSec: number;
}

export type SessionListItem = DayHeading | { type: 'session'; session: Session };

/** Returns the matching sessions, newest first, with a heading before each day. */
export function buildSessionList(
  sessions: readonly Session[],
  { mode, lastDay = Infinity }: SessionFilter,
  dayStartHour: number,
): SessionListItem[] {
  // Across time zones a later session can belong to an earlier day, so the day sorts first.
  const entries = sessions
    .filter((session) => mode === 'all' || session.mode === mode)
    .map((session) => {
      const startedAtMs = Date.parse(session.startedAt);
      const day = getDayIndex(startedAtMs, session.utcOffsetMin, dayStartHour);
      return { session, startedAtMs, day };
    })
    .filter(({ day }) => day <= lastDay)
    .sort((left, right) => right.day - left.day || right.startedAtMs - left.startedAtMs);

  const items: SessionListItem[] = [];
  let heading: DayHeading | undefined;
  for (const { session, day } of entries) {
    if (heading?.day !== day) {
      heading = { type: 'day', day, completedSec: 0 };
      items.push(heading);
    }
    if (session.status === 'completed') heading.completedSec += session.actualSec;
    items.push({ type: 'session', session });
  }
  return items;
}
