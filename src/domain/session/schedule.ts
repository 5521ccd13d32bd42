import { getNextHoldMs, getTimeline, getTimestampMs, type ActiveSession } from './active-session';
import type { Phase } from './timeline';

/** A phase on the wall clock. */
export interface ScheduledPhase extends Phase {
  /** A pause during the phase moves this too, so it is always `durationMs` before the end. */
  startAtMs: number;
  /** `Infinity` when `end` is `open`. */
  endAtMs: number;
}

/**
 * Returns the phases that run without a further command: the one in progress at the last command,
 * and those after it up to the next hold. A session that is not running has none.
 */
export function buildSchedule(session: ActiveSession): ScheduledPhase[] {
  if (session.status !== 'running') return [];
  const timeline = getTimeline(session);
  const holdMs = getNextHoldMs(timeline, session);
  return timeline
    .filter(({ endMs }) => endMs > session.anchorElapsedMs && endMs <= holdMs)
    .map((phase) => ({
      ...phase,
      startAtMs: getTimestampMs(session, phase.startMs),
      endAtMs: getTimestampMs(session, phase.endMs),
    }));
}

/** Returns the phase in progress at `nowMs`, or undefined after the last one. */
export function findScheduledPhase(
  schedule: ScheduledPhase[],
  nowMs: number,
): ScheduledPhase | undefined {
  return schedule.find(({ endAtMs }) => endAtMs > nowMs);
}
