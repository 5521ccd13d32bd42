import { z } from 'zod';

import type { Preset } from '../presets/preset';
import type { MixRecipe } from '../sound/mix-recipe';
import { isTimerActive } from '../sound/playback';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { idSchema } from '../validation/field-schemas';
import {
  getAutoResumeRemainingMs,
  getTimestampMs,
  startFieldsSchema,
  type ActiveSession,
} from './active-session';
import { getEndOptions, getProgress, getWorkEndedAtMs, type Progress } from './progress';
import { isBreak, type Phase } from './timeline';

export interface StartAction extends z.infer<typeof startFieldsSchema> {
  type: 'start';
  sessionId: string;
  preset: Preset;
  mix?: MixRecipe;
  /** The default is `practice`. */
  kind?: ActiveSession['kind'];
  playback?: ActiveSession['playback'];
}

export type SessionAction =
  | StartAction
  | { type: 'pause' }
  /** Ends a pause or a wait. After a long stop, `actualSec` corrects the count-up before it. */
  | { type: 'resume'; actualSec?: number }
  /** Pauses for a call, an alarm or a voice assistant. */
  | { type: 'beginInterruption' }
  /** Resumes a session that `beginInterruption` paused a short time ago. */
  | { type: 'endInterruption' }
  | { type: 'skipBreak' }
  | { type: 'extend' }
  /** Turns the time since the last work block into practice, and lets that block count up. */
  | { type: 'keepWorking' }
  /** Ends that count-up. A forgotten timer needs `actualSec`, the block's length. */
  | { type: 'takeBreak'; actualSec?: number }
  | { type: 'setMix'; mix: MixRecipe | undefined }
  | { type: 'setLabel'; label: string | undefined }
  | { type: 'setSoundscapeMuted'; isMuted: boolean }
  /** Ends playback, and never a timer that has taken over from it. */
  | { type: 'stopPlayback' }
  | { type: 'end' }
  | { type: 'discard' }
  /** Ends the session with its plan shortened to the time practiced, which completes it. */
  | { type: 'endAndKeep' }
  /** Keeps the session in an `open` phase, whose length the user states as `actualSec`. */
  | { type: 'endWithLength'; actualSec: number };

/** Without `utcOffsetMin`, the command was given in the current time zone. */
export type Command = SessionAction & { timestampMs: number; utcOffsetMin?: number };

export const queuedCommandSchema = z.object({
  id: z.string().min(1),
  /** `start` runs the last preset as a new session with the id `sessionId`. */
  type: z.enum(['start', 'pause', 'resume', 'stopPlayback']),
  sessionId: idSchema,
  timestampMs: z.int(),
  /** Set on iOS, where the phone can change its time zone before the app next runs. */
  utcOffsetMin: startFieldsSchema.shape.utcOffsetMin.optional(),
});

/** A command from a widget or a control. Native code queues it, and the controller replays it. */
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;

// Longer than RefreshReceiver.kt waits for a launch, and shorter than any session that is logged.
const COMMAND_TIMEOUT_MS = 30 * SECOND_MS;

/** Unless native code has applied `command`, a late replay would log a timer that never showed. */
export function isCommandExpired({ timestampMs }: QueuedCommand, nowMs: number): boolean {
  // The wall clock can have been set back.
  return Math.abs(nowMs - timestampMs) > COMMAND_TIMEOUT_MS;
}

export const EXTENSION_MIN = 5;

export function canExtendPhase({ kind, end }: Phase): boolean {
  return end !== 'open' && (kind === 'work' || kind === 'meditate');
}

export function createActiveSession(
  { type, sessionId, kind = 'practice', ...fields }: StartAction,
  timestampMs: number,
): ActiveSession {
  return {
    ...fields,
    id: sessionId,
    kind,
    startedAtMs: timestampMs,
    isSoundscapeMuted: false,
    durationOverrides: {},
    status: 'running',
    anchorAtMs: timestampMs,
    anchorElapsedMs: 0,
  };
}

function resumeSession(session: ActiveSession): ActiveSession {
  return { ...session, status: 'running', interruptedAtMs: undefined };
}

function setPhaseDuration(session: ActiveSession, phase: Phase, durationMs: number): ActiveSession {
  return {
    ...session,
    durationOverrides: { ...session.durationOverrides, [phase.index]: durationMs },
  };
}

function moveAnchor(
  session: ActiveSession,
  { phase, elapsedMs }: Progress,
  anchorAtMs: number,
): ActiveSession {
  const workEndedAtMs = getWorkEndedAtMs(session, phase);
  return { ...session, anchorAtMs, anchorElapsedMs: elapsedMs, workEndedAtMs };
}

function keepWorking(
  session: ActiveSession,
  breakPhase: Phase,
  sinceBellSec: number,
): ActiveSession {
  return {
    ...resumeSession(session),
    openPhaseIndex: breakPhase.index - 1,
    anchorElapsedMs: breakPhase.startMs + sinceBellSec * SECOND_MS,
  };
}

/** Returns the time that the `open` phase has counted beyond the `actualSec` that the user states. */
function getExcessMs(session: ActiveSession, phase: Phase, actualSec = Infinity): number {
  const countUpStartMs = Math.max(phase.startMs, session.startElapsedMs ?? 0);
  return Math.max(0, session.anchorElapsedMs - countUpStartMs - actualSec * SECOND_MS);
}

function takeBreak(session: ActiveSession, phase: Phase, actualSec?: number): ActiveSession {
  const endMs = session.anchorElapsedMs - getExcessMs(session, phase, actualSec);
  return {
    ...setPhaseDuration(resumeSession(session), phase, endMs - phase.startMs),
    openPhaseIndex: undefined,
    anchorElapsedMs: endMs,
    workEndedAtMs: session.anchorAtMs,
  };
}

function endWithLength(session: ActiveSession, phase: Phase, actualSec: number): ActiveSession {
  const excessMs = getExcessMs(session, phase, actualSec);
  return {
    ...session,
    endChoice: 'keep',
    anchorAtMs: session.anchorAtMs - excessMs,
    anchorElapsedMs: session.anchorElapsedMs - excessMs,
  };
}

/** Returns `session` itself when the command does not apply to it. */
export function applyCommand(
  session: ActiveSession | undefined,
  { timestampMs, ...action }: Command,
): ActiveSession | undefined {
  if (action.type === 'start')
    return isTimerActive(session) ? session : createActiveSession(action, timestampMs);
  if (!session) return undefined;

  const progress = getProgress(session, timestampMs);
  if (progress.isOver) return session;

  const { phase, elapsedMs, sinceBellSec, isWaiting } = progress;
  const isPaused = session.status === 'paused';
  const isStopped = isPaused || isWaiting;
  const anchoredSession = moveAnchor(session, progress, timestampMs);
  // The anchor of a paused session stays at the start of the pause, which measures its length.
  const editedSession = isPaused ? session : anchoredSession;
  const endedAtMs = progress.isLongStop ? getTimestampMs(session, elapsedMs) : timestampMs;
  const endedSession: ActiveSession = {
    ...anchoredSession,
    status: 'ended',
    anchorAtMs: endedAtMs,
  };

  switch (action.type) {
    case 'pause':
      // The user's pause replaces that of an interruption, and so is never resumed automatically.
      if (session.interruptedAtMs !== undefined) return { ...session, interruptedAtMs: undefined };
      return isStopped ? session : { ...anchoredSession, status: 'paused' };
    case 'resume':
      return isStopped ? resumeSession(anchoredSession) : session;
    case 'beginInterruption':
      if (isStopped) return session;
      return { ...anchoredSession, status: 'paused', interruptedAtMs: timestampMs };
    case 'endInterruption':
      if (getAutoResumeRemainingMs(session, timestampMs) === 0) return session;
      return resumeSession(anchoredSession);
    case 'skipBreak':
      if (!isBreak(phase)) return session;
      return setPhaseDuration(editedSession, phase, elapsedMs - phase.startMs);
    case 'extend':
      if (isWaiting || !canExtendPhase(phase)) return session;
      return setPhaseDuration(editedSession, phase, phase.durationMs + EXTENSION_MIN * MINUTE_MS);
    case 'keepWorking':
      return sinceBellSec === undefined
        ? session
        : keepWorking(anchoredSession, phase, sinceBellSec);
    case 'takeBreak':
      if (!progress.canTakeBreak) return session;
      // A notification cannot ask for the length of a forgotten timer, so its button only pauses.
      if (action.actualSec === undefined && getEndOptions(progress).isTimerForgotten)
        return applyCommand(session, { type: 'pause', timestampMs });
      return takeBreak(anchoredSession, phase, action.actualSec);
    case 'setMix':
      if (session.kind === 'playback' && !action.mix) return endedSession;
      return { ...session, mix: action.mix };
    case 'setLabel':
      return { ...session, label: action.label };
    case 'setSoundscapeMuted':
      // Undoing a mute that was never stored must not need a write.
      if (!action.isMuted && !session.isSoundscapeMuted) return session;
      return { ...session, isSoundscapeMuted: action.isMuted };
    case 'stopPlayback':
      return session.kind === 'playback' ? endedSession : session;
    case 'end':
      return endedSession;
    case 'discard':
      return { ...endedSession, endChoice: 'discard' };
    case 'endAndKeep':
      return { ...endedSession, endChoice: 'keep' };
    case 'endWithLength':
      return endWithLength(endedSession, phase, action.actualSec);
  }
}
