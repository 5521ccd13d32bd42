import { SECOND_MS } from '../time/units';
import type { ActiveSession } from './active-session';

// A smaller difference is drift between the wall clock and the monotonic clock.
const MIN_SETBACK_MS = SECOND_MS;

interface SetbackState {
  /** The wall clock minus the monotonic clock. Sleep increases it, and only a setback decreases it. */
  clockOffsetMs: number;
  /** How far the wall clock was set back since the session was last stored. */
  setbackMs: number;
  /** True when queued commands were read at the last measurement, and are not yet stored. */
  hasUnsavedCommands: boolean;
}

/** Returns the state at launch, and after each write of the session. */
export function createSetbackState(clockOffsetMs: number): SetbackState {
  return { clockOffsetMs, setbackMs: 0, hasUnsavedCommands: false };
}

export function measureSetback(
  previous: SetbackState,
  current: Omit<SetbackState, 'setbackMs'>,
): SetbackState {
  const decreaseMs = previous.clockOffsetMs - current.clockOffsetMs;
  // A command from before the setback has a timestamp that fits only the uncorrected session.
  const needsCorrection = decreaseMs >= MIN_SETBACK_MS && !previous.hasUnsavedCommands;
  return { ...current, setbackMs: previous.setbackMs + (needsCorrection ? decreaseMs : 0) };
}

/** Moves the session's instants back with the wall clock, so that its progress stays the same. */
export function applyClockSetback(session: ActiveSession, setbackMs: number): ActiveSession {
  if (setbackMs === 0) return session;
  return {
    ...session,
    startedAtMs: session.startedAtMs - setbackMs,
    anchorAtMs: session.anchorAtMs - setbackMs,
    workEndedAtMs: session.workEndedAtMs && session.workEndedAtMs - setbackMs,
    interruptedAtMs: session.interruptedAtMs && session.interruptedAtMs - setbackMs,
  };
}
