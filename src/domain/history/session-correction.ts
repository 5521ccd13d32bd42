import type { z } from 'zod';

import { getOutcome, MIN_LOGGED_SEC } from '../session/progress';
import { sessionIdentitySchema, type Session } from '../session/session';
import { formatSessionTimes } from '../session/session-times';
import { SECOND_MS } from '../time/units';

/** What really happened in a logged session. An absent field is unchanged. */
export interface SessionCorrection extends Partial<z.infer<typeof sessionIdentitySchema>> {
  /** Completes an abandoned session. */
  isKept?: boolean;
}

export function canKeepSession({ status, actualSec }: Session): boolean {
  return status === 'abandoned' && actualSec >= MIN_LOGGED_SEC;
}

/**
 * The end follows the start and the length, so pauses and breaks keep their duration. A session
 * that would end after `nowMs` loses those first, and then starts earlier.
 */
function correctTimes(session: Session, correction: SessionCorrection, nowMs: number): Session {
  const {
    startedAt = session.startedAt,
    utcOffsetMin = session.utcOffsetMin,
    actualSec = session.actualSec,
  } = correction;
  const actualMs = actualSec * SECOND_MS;
  const spanMs = Date.parse(session.endedAt) - Date.parse(session.startedAt);
  const idleMs = Math.max(0, spanMs - session.actualSec * SECOND_MS);
  // The stored end is after `nowMs` when the wall clock was set back.
  const latestEndMs = Math.max(nowMs, Date.parse(session.endedAt));
  const endedAtMs = Math.min(Date.parse(startedAt) + actualMs + idleMs, latestEndMs);
  const startedAtMs = Math.min(Date.parse(startedAt), endedAtMs - actualMs);
  return { ...session, ...formatSessionTimes({ startedAtMs, endedAtMs, utcOffsetMin, actualSec }) };
}

/** A correction never abandons a session: under 90%, the plan is shortened instead. */
function correctStatus(session: Session, isKept: boolean): Session {
  const { status, actualSec, plannedSec } = session;
  const isPlanMet = plannedSec !== undefined && getOutcome(actualSec, plannedSec) === 'completed';
  if (isPlanMet) return { ...session, status: 'completed' };
  if (status === 'abandoned' && !isKept) return session;
  return { ...session, status: 'completed', plannedSec: plannedSec && actualSec };
}

/** Returns `session` itself for an empty `correction`. */
export function applyCorrection(
  session: Session,
  { isKept = false, ...fields }: SessionCorrection,
  nowMs: number,
): Session {
  if (Object.values<unknown>(fields).every((value) => value === undefined)) {
    return isKept ? correctStatus(session, true) : session;
  }
  const { mode = session.mode } = fields;
  return {
    ...correctStatus(correctTimes(session, fields, nowMs), isKept),
    mode,
    presetId: mode === session.mode ? session.presetId : undefined,
    original: session.original ?? sessionIdentitySchema.parse(session),
  };
}
