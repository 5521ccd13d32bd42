import type { ActiveSession } from './active-session';
import { applyClockSetback } from './clock-setback';
import { applyCommand, type Command, type QueuedCommand, type StartAction } from './command';
import { getProgress } from './progress';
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

export function runCommand(state: SessionState, command: Command): SessionState {
  const previousState = advanceState(state, command.timestampMs);
  const activeSession = applyCommand(previousState.activeSession, command);
  const events = [...previousState.events];
  if (activeSession && !previousState.activeSession)
    events.push({ type: 'started', session: activeSession });
  return advanceState({ activeSession, events }, command.timestampMs);
}

/** Ignores a command that is older than the session's last one, or is for another session. */
export function replayQueuedCommand(
  state: SessionState,
  { type, sessionId, timestampMs }: QueuedCommand,
  startOptions: Omit<StartAction, 'type' | 'sessionId'>,
): SessionState {
  const { activeSession } = state;
  if (activeSession && timestampMs < activeSession.anchorAtMs) return state;

  const isForActiveSession = sessionId === activeSession?.id;
  if (type === 'start') {
    return isForActiveSession
      ? state
      : runCommand(state, { ...startOptions, type, sessionId, timestampMs });
  }
  return isForActiveSession ? runCommand(state, { type, timestampMs }) : state;
}
