import { z } from 'zod';

import { sessionSchema, type Session } from '../session/session';
import { DAY_MS } from '../time/units';
import { recentStreaksSchema } from './streak';

// No older session counts for today, in any time zone and with any `dayStartHour`.
const RECENT_DURATION_MS = 3 * DAY_MS;

/** What widgets and reminders need of the history, small enough to load at every launch. */
export const historyDigestSchema = z.object({
  recentStreaks: recentStreaksSchema,
  recentSessions: z.array(sessionSchema),
});

export function selectRecentSessions(sessions: readonly Session[], nowMs: number): Session[] {
  // Comparing ISO strings avoids parsing the dates of the whole history.
  const earliestStart = new Date(nowMs - RECENT_DURATION_MS).toISOString();
  return sessions.filter((session) => session.startedAt >= earliestStart);
}
