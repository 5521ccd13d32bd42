import { SECOND_MS } from '../time/units';
import { getTimeline, type ActiveSession } from './active-session';
import { isPractice, type Phase } from './timeline';

export interface Progress {
  /** The last phase once the session is over. */
  phase: Phase;
  /** The offset on the timeline. */
  elapsedMs: number;
  /** The time left in the phase. `Infinity` in an `open` phase. */
  remainingMs: number;
  /** Practice so far, without pauses, breaks and settle-in. */
  actualSec: number;
  /** Undefined when the last phase is `open`. */
  plannedSec: number | undefined;
  finishedRoundCount: number;
  isOver: boolean;
}

function sumPracticeSec(timeline: Phase[], elapsedMs: number): number {
  const practiceMs = timeline
    .filter((phase) => isPractice(phase) && phase.startMs < elapsedMs)
    .reduce((sumMs, { startMs, endMs }) => sumMs + Math.min(endMs, elapsedMs) - startMs, 0);
  return Math.floor(practiceMs / SECOND_MS);
}

export function getProgress(session: ActiveSession, nowMs: number): Progress {
  const timeline = getTimeline(session);
  const lastPhase = timeline.at(-1);
  if (!lastPhase) throw new RangeError(`the timeline of session ${session.id} has no phase`);

  // A wall clock that was set back never moves the session before its anchor.
  const runningMs = session.status === 'running' ? Math.max(0, nowMs - session.anchorAtMs) : 0;
  const elapsedMs = Math.min(session.anchorElapsedMs + runningMs, lastPhase.endMs);
  const phase = timeline.find(({ endMs }) => endMs > elapsedMs) ?? lastPhase;
  const finishedRounds = timeline.filter(
    ({ kind, endMs }) => kind === 'work' && endMs <= elapsedMs,
  );

  return {
    phase,
    elapsedMs,
    remainingMs: phase.endMs - elapsedMs,
    actualSec: sumPracticeSec(timeline, elapsedMs),
    plannedSec: lastPhase.end === 'open' ? undefined : sumPracticeSec(timeline, lastPhase.endMs),
    finishedRoundCount: finishedRounds.length,
    isOver: session.status === 'ended' || elapsedMs === lastPhase.endMs,
  };
}
