import { z } from 'zod';

import { isDriftOff, presetSchema } from '../presets/preset';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { idSchema, timestampMsSchema } from '../validation/field-schemas';
import { getTimestampMs, startFieldsSchema, type ActiveSession } from './active-session';
import { getOutcome, getProgress, OUTCOMES } from './progress';
import { sessionSchema, type Session } from './session';

const MAX_RECENT_RESULT_AGE_MS = HOUR_MS;

/** How a session ended. It is stored until the user closes the summary. */
export const sessionResultSchema = z.object({
  ...sessionSchema.pick({ actualSec: true, plannedSec: true }).shape,
  /** The id of the logged session, unless the outcome is `discarded`. */
  sessionId: idSchema,
  preset: presetSchema,
  outcome: z.enum(OUTCOMES),
  endedAtMs: timestampMsSchema,
  /** True when the timeline ran out, and false when the user ended the session. */
  hasEndedAtBell: z.boolean().optional(),
  isCheckInAnswered: z.boolean().optional(),
});

export type SessionResult = z.infer<typeof sessionResultSchema>;

/** `session` must be over at `nowMs`. The result does not depend on how long ago it ended. */
export function getSessionResult(session: ActiveSession, nowMs: number): SessionResult {
  const { elapsedMs, actualSec, plannedSec } = getProgress(session, nowMs);
  // A wall clock that was set back must not put the end before the start.
  const earliestEndMs = session.startedAtMs + elapsedMs - (session.startElapsedMs ?? 0);
  const hasEndedAtBell = session.status !== 'ended';
  const isKept = hasEndedAtBell || session.endChoice === 'keep';
  const isShortened = isKept && getOutcome(actualSec, plannedSec) === 'abandoned';
  const finalPlannedSec = isShortened ? actualSec : plannedSec;
  return {
    sessionId: session.id,
    preset: session.preset,
    outcome: session.endChoice === 'discard' ? 'discarded' : getOutcome(actualSec, finalPlannedSec),
    actualSec,
    plannedSec: finalPlannedSec,
    hasEndedAtBell,
    endedAtMs: Math.max(getTimestampMs(session, elapsedMs), earliestEndMs),
  };
}

/** Returns the history record, or undefined when the session is discarded. */
export function buildLoggedSession(
  session: ActiveSession,
  result: SessionResult,
): Session | undefined {
  if (result.outcome === 'discarded') return undefined;
  const endedAt = new Date(result.endedAtMs).toISOString();
  return {
    ...startFieldsSchema.parse(session),
    id: session.id,
    mode: session.preset.mode,
    presetId: session.preset.id,
    mixId: session.mix?.id,
    startedAt: new Date(session.startedAtMs).toISOString(),
    endedAt,
    plannedSec: result.plannedSec,
    actualSec: result.actualSec,
    status: result.outcome,
    note: '',
    updatedAt: endedAt,
  };
}

/** A rating, added time and a break belong to a session only shortly after its end. */
export function isResultRecent({ endedAtMs }: SessionResult, nowMs: number): boolean {
  return nowMs - endedAtMs <= MAX_RECENT_RESULT_AGE_MS;
}

export function needsPostCheckIn(result: SessionResult, nowMs: number): boolean {
  if (result.outcome === 'discarded' || result.isCheckInAnswered) return false;
  return !isDriftOff(result.preset) && isResultRecent(result, nowMs);
}

/** Returns the whole minutes since the end bell, in seconds, or 0 when they cannot be added. */
export function getAddableSec(result: SessionResult, nowMs: number): number {
  if (!result.hasEndedAtBell || isDriftOff(result.preset) || !isResultRecent(result, nowMs))
    return 0;
  const sinceBellMs = Math.max(0, nowMs - result.endedAtMs);
  return Math.floor(sinceBellMs / MINUTE_MS) * 60;
}
