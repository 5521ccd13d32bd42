import { z } from 'zod';

import type { Preset } from '../presets/preset';
import type { MixRecipe } from '../sound/mix-recipe';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { idSchema } from '../validation/field-schemas';
import {
  getAutoResumeRemainingMs,
  type ActiveSession,
  type startFieldsSchema,
} from './active-session';
import { getProgress, type Progress } from './progress';
import { isBreak, type Phase } from './timeline';

export interface StartAction extends z.infer<typeof startFieldsSchema> {
  type: 'start';
  sessionId: string;
  preset: Preset;
  mix?: MixRecipe;
  /** The default is `practice`. */
  kind?: ActiveSession['kind'];
}

export type SessionAction =
  | StartAction
  | { type: 'pause' }
  | { type: 'resume' }
  /** Pauses for a call, an alarm or a voice assistant. */
  | { type: 'beginInterruption' }
  /** Resumes a session that `beginInterruption` paused a short time ago. */
  | { type: 'endInterruption' }
  | { type: 'skipBreak' }
  | { type: 'extend' }
  | { type: 'setMix'; mix: MixRecipe }
  | { type: 'setLabel'; label: string | undefined }
  | { type: 'setSoundscapeMuted'; isMuted: boolean }
  | { type: 'end' }
  /** Ends a focus session with its plan shortened to the finished work blocks. */
  | { type: 'endWithFinishedRounds' }
  /** Ends the session in an `open` phase, whose length the user states as `actualSec`. */
  | { type: 'endWithLength'; actualSec: number };

export type Command = SessionAction & { timestampMs: number };

export const queuedCommandSchema = z.object({
  id: z.string().min(1),
  /** `start` runs the last preset as a new session with the id `sessionId`. */
  type: z.enum(['start', 'pause', 'resume']),
  sessionId: idSchema,
  timestampMs: z.int(),
});

/** A command from a widget or a control. Native code queues it, and the controller replays it. */
export type QueuedCommand = z.infer<typeof queuedCommandSchema>;

export const EXTENSION_MIN = 5;

export function canExtendPhase({ kind, end }: Phase): boolean {
  return end === 'timed' && (kind === 'work' || kind === 'meditate');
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

function endWithFinishedRounds(session: ActiveSession, progress: Progress): ActiveSession {
  const { preset } = session;
  const cycles = progress.finishedRoundCount;
  if (preset.mode !== 'focus' || cycles === 0) return { ...session, status: 'ended' };
  return { ...session, status: 'ended', preset: { ...preset, cycles } };
}

function endWithLength(session: ActiveSession, phase: Phase, actualSec: number): ActiveSession {
  const elapsedMs = session.anchorElapsedMs;
  const excessMs = Math.max(0, elapsedMs - phase.startMs - actualSec * SECOND_MS);
  return {
    ...session,
    status: 'ended',
    anchorAtMs: session.anchorAtMs - excessMs,
    anchorElapsedMs: elapsedMs - excessMs,
  };
}

/** Returns `session` itself when the command does not apply to it. */
export function applyCommand(
  session: ActiveSession | undefined,
  { timestampMs, ...action }: Command,
): ActiveSession | undefined {
  if (action.type === 'start') return session ?? createActiveSession(action, timestampMs);
  if (!session) return undefined;

  const progress = getProgress(session, timestampMs);
  if (progress.isOver) return session;

  const { phase, elapsedMs } = progress;
  const anchoredSession = { ...session, anchorAtMs: timestampMs, anchorElapsedMs: elapsedMs };

  switch (action.type) {
    case 'pause':
      // The user's pause replaces that of an interruption, and so is never resumed automatically.
      if (session.interruptedAtMs !== undefined) return { ...session, interruptedAtMs: undefined };
      return session.status === 'running' ? { ...anchoredSession, status: 'paused' } : session;
    case 'resume':
      return session.status === 'paused' ? resumeSession(anchoredSession) : session;
    case 'beginInterruption':
      if (session.status !== 'running') return session;
      return { ...anchoredSession, status: 'paused', interruptedAtMs: timestampMs };
    case 'endInterruption':
      if (getAutoResumeRemainingMs(session, timestampMs) === 0) return session;
      return resumeSession(anchoredSession);
    case 'skipBreak':
      if (!isBreak(phase)) return session;
      return setPhaseDuration(anchoredSession, phase, elapsedMs - phase.startMs);
    case 'extend':
      if (!canExtendPhase(phase)) return session;
      return setPhaseDuration(anchoredSession, phase, phase.durationMs + EXTENSION_MIN * MINUTE_MS);
    case 'setMix':
      return { ...session, mix: action.mix };
    case 'setLabel':
      return { ...session, label: action.label };
    case 'setSoundscapeMuted':
      return { ...session, isSoundscapeMuted: action.isMuted };
    case 'end':
      return { ...anchoredSession, status: 'ended' };
    case 'endWithFinishedRounds':
      return endWithFinishedRounds(anchoredSession, progress);
    case 'endWithLength':
      return endWithLength(anchoredSession, phase, action.actualSec);
  }
}
