import { MINUTE_MS } from '../time/units';
import type { ActiveSession } from './active-session';

/** After a longer interruption the user has probably left the session, so it stays paused. */
export const AUTO_RESUME_WINDOW_MS = 2 * MINUTE_MS;

/** Returns how much longer the end of an interruption would resume `session`, or 0. */
export function getAutoResumeRemainingMs(
  session: ActiveSession | undefined,
  nowMs: number,
): number {
  if (session?.interruptedAtMs === undefined) return 0;
  return Math.max(0, session.interruptedAtMs + AUTO_RESUME_WINDOW_MS - nowMs);
}
