import type { ActiveSession } from './active-session';
import { applyClockSetback } from './clock-setback';
import { applyCommand, type Command, type QueuedCommand, type StartAction } from './command';
import { getEndOptions, getProgress } from './progress';
import { getSessionResult, type SessionResult } from './session-result';

export type SessionEvent =
  | { type: 'started'; session: ActiveSession }
  | { type: 'finished'; session: ActiveSession; result: SessionResult };

/** The active session, with the starts and finishes that led to it since it was last stored. */
export interface SessionState {
  activeSession: ActiveSession | undefined;
  events: SessionEvent[];
}

/** Finishes a session that is over at `nowMs`. */
export function advanceState(state: SessionState, nowMs: number): SessionState {
  const { activeSession: session, events } = state;
  if (!session) return state;
  if (getProgress(session, nowMs).isOver) {
    const result = getSessionResult(session, nowMs);
    return { activeSession: undefined, events: [...events, { type: 'finished', session, result }] };
  }
  // After a setback that no process measured, the timer would stop until `anchorAtMs`.
  if (nowMs < session.anchorAtMs) {
    const movedSession = applyClockSetback(session, session.anchorAtMs - nowMs);
    return { activeSession: { ...movedSession, startedAtMs: session.startedAtMs }, events };
  }
  return state;
}

/** Supplies the values that a new session needs and a command does not carry. */
export interface SessionContext {
  createSessionId: () => string;
  getUtcOffsetMin: (timestampMs: number) => number;
}

/** A forgotten timer stays whole, because its length is unknown until the user states it. */
function needsSplit(session: ActiveSession, nextSession: ActiveSession, nowMs: number): boolean {
  const progress = getProgress(session, nowMs);
  if (session.kind !== 'practice' || getEndOptions(progress).isTimerForgotten) return false;
  const { isLongStop, isOver } = getProgress(nextSession, nowMs);
  return progress.isLongStop && !isLongStop && !isOver;
}

/**
 * Keeps the practice before a long stop on its own day, and starts the rest of the timeline as a
 * new session. The new session inherits the id, which queued commands may still refer to.
 */
function splitSession(
  stoppedSession: ActiveSession,
  resumedSession: ActiveSession,
  { createSessionId, getUtcOffsetMin }: SessionContext,
): SessionState {
  const { anchorAtMs: timestampMs, anchorElapsedMs } = resumedSession;
  const keptSession = applyCommand(
    { ...stoppedSession, id: createSessionId() },
    { type: 'endAndKeep', timestampMs },
  );
  const { events } = advanceState({ activeSession: keptSession, events: [] }, timestampMs);
  const session = {
    ...resumedSession,
    startedAtMs: timestampMs,
    startElapsedMs: anchorElapsedMs,
    utcOffsetMin: getUtcOffsetMin(timestampMs),
    preClarity: undefined,
  };
  return { activeSession: session, events: [...events, { type: 'started', session }] };
}

function getNextState(
  session: ActiveSession | undefined,
  command: Command,
  context: SessionContext,
): SessionState {
  const activeSession = applyCommand(session, command);
  if (!activeSession) return { activeSession, events: [] };
  if (!session) return { activeSession, events: [{ type: 'started', session: activeSession }] };
  return needsSplit(session, activeSession, command.timestampMs)
    ? splitSession(session, activeSession, context)
    : { activeSession, events: [] };
}

export function runCommand(
  state: SessionState,
  command: Command,
  context: SessionContext,
): SessionState {
  const previousState = advanceState(state, command.timestampMs);
  const nextState = getNextState(previousState.activeSession, command, context);
  const events = [...previousState.events, ...nextState.events];
  return advanceState({ ...nextState, events }, command.timestampMs);
}

/** Ignores a command that is older than the session's last one, or is for another session. */
export function replayQueuedCommand(
  state: SessionState,
  { type, sessionId, timestampMs }: QueuedCommand,
  startOptions: Omit<StartAction, 'type' | 'sessionId' | 'utcOffsetMin'>,
  context: SessionContext,
): SessionState {
  const { activeSession } = state;
  if (activeSession && timestampMs < activeSession.anchorAtMs) return state;

  const isForActiveSession = sessionId === activeSession?.id;
  if (type !== 'start')
    return isForActiveSession ? runCommand(state, { type, timestampMs }, context) : state;
  if (isForActiveSession) return state;
  const utcOffsetMin = context.getUtcOffsetMin(timestampMs);
  return runCommand(
    state,
    { ...startOptions, type, sessionId, utcOffsetMin, timestampMs },
    context,
  );
}
