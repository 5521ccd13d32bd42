import type { ActiveSession } from './active-session';
import { applyClockSetback } from './clock-setback';
import { applyCommand, type Command, type QueuedCommand, type StartAction } from './command';
import { getProgress, LONG_STOP_THRESHOLD_MS } from './progress';
import { getSessionResult, type SessionResult } from './session-result';

export type SessionEvent =
  | { type: 'started'; session: ActiveSession }
  | { type: 'finished'; session: ActiveSession; result: SessionResult };

/** The active session, with the starts and finishes that led to it since it was last stored. */
export interface SessionState {
  activeSession: ActiveSession | undefined;
  events: SessionEvent[];
}

function buildFinishEvent(session: ActiveSession, nowMs: number): SessionEvent {
  return { type: 'finished', session, result: getSessionResult(session, nowMs) };
}

/** Finishes a session that is over at `nowMs`. */
export function advanceState(state: SessionState, nowMs: number): SessionState {
  const { activeSession: session, events } = state;
  if (!session) return state;
  if (getProgress(session, nowMs).isOver)
    return { activeSession: undefined, events: [...events, buildFinishEvent(session, nowMs)] };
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

/** Ends `session` where its practice stopped, or at the length that `command` states. */
function keepPractice(session: ActiveSession, command: Command): ActiveSession | undefined {
  const { timestampMs } = command;
  const actualSec = 'actualSec' in command ? command.actualSec : undefined;
  return actualSec === undefined
    ? applyCommand(session, { type: 'endAndKeep', timestampMs })
    : applyCommand(session, { type: 'endWithLength', actualSec, timestampMs });
}

/**
 * After a long stop, logs the earlier practice on its own day, and continues the timeline as a new
 * session. The new session inherits the id, which queued commands may still refer to.
 */
function splitAtLongStop(
  stoppedSession: ActiveSession,
  resumedSession: ActiveSession,
  command: Command,
  context: SessionContext,
): SessionState {
  const { timestampMs } = command;
  const keptSession = keepPractice(stoppedSession, command);
  if (!keptSession || timestampMs - keptSession.anchorAtMs <= LONG_STOP_THRESHOLD_MS)
    return { activeSession: resumedSession, events: [] };

  const finishEvent = buildFinishEvent(
    { ...keptSession, id: context.createSessionId() },
    timestampMs,
  );
  const { phase, elapsedMs } = getProgress(resumedSession, timestampMs);
  // A count-up starts again at zero, so that every clock and bell follows the new session.
  const startElapsedMs = phase.end === 'open' ? phase.startMs : elapsedMs;
  const session = {
    ...resumedSession,
    startedAtMs: timestampMs,
    startElapsedMs,
    anchorElapsedMs: startElapsedMs,
    loggedSec: (resumedSession.loggedSec ?? 0) + getProgress(keptSession, timestampMs).actualSec,
    utcOffsetMin: command.utcOffsetMin ?? context.getUtcOffsetMin(timestampMs),
    preClarity: undefined,
  };
  return { activeSession: session, events: [finishEvent, { type: 'started', session }] };
}

function getNextState(
  session: ActiveSession | undefined,
  command: Command,
  context: SessionContext,
): SessionState {
  const activeSession = applyCommand(session, command);
  if (!activeSession) return { activeSession, events: [] };
  if (activeSession.id !== session?.id)
    return { activeSession, events: [{ type: 'started', session: activeSession }] };
  const { kind, status, anchorAtMs } = activeSession;
  const runsFromCommand = status === 'running' && anchorAtMs === command.timestampMs;
  return kind === 'practice' && runsFromCommand
    ? splitAtLongStop(session, activeSession, command, context)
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
  command: QueuedCommand,
  startOptions: Omit<StartAction, 'type' | 'sessionId' | 'utcOffsetMin'>,
  context: SessionContext,
): SessionState {
  const { activeSession } = state;
  const { type, sessionId, timestampMs } = command;
  if (activeSession && timestampMs < activeSession.anchorAtMs) return state;

  const isForActiveSession = sessionId === activeSession?.id;
  const utcOffsetMin = command.utcOffsetMin ?? context.getUtcOffsetMin(timestampMs);
  const zonedTime = { timestampMs, utcOffsetMin };
  if (type !== 'start')
    return isForActiveSession ? runCommand(state, { ...zonedTime, type }, context) : state;
  if (isForActiveSession) return state;
  return runCommand(state, { ...startOptions, ...zonedTime, type, sessionId }, context);
}
