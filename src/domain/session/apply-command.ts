import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getAutoResumeRemainingMs, type ActiveSession } from './active-session';
import type { Command, StartAction } from './command';
import { getProgress, type Progress } from './progress';
import { isBreak, type Phase } from './timeline';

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
