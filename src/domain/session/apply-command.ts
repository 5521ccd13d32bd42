import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getAutoResumeRemainingMs, type ActiveSession } from './active-session';
import type { Command, StartAction } from './command';
import { getProgress, type Progress } from './progress';
import { isBreak, type Phase } from './timeline';

export const EXTENSION_MIN = 5;

export function canExtendPhase({ kind, end }: Phase): boolean {
  return end === 'timed' && (kind === 'work' || kind === 'meditate');
}

export function createActiveSession(action: StartAction, timestampMs: number): ActiveSession {
  return {
    id: action.sessionId,
    startedAtMs: timestampMs,
    utcOffsetMin: action.utcOffsetMin,
    device: action.device,
    preset: action.preset,
    mix: action.mix,
    isSoundscapeMuted: false,
    preClarity: action.preClarity,
    kind: action.kind ?? 'practice',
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

function endWithLength(
  session: ActiveSession,
  progress: Progress,
  actualSec: number,
): ActiveSession {
  const { phase, elapsedMs } = progress;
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
  command: Command,
): ActiveSession | undefined {
  if (command.type === 'start') return session ?? createActiveSession(command, command.timestampMs);
  if (!session) return undefined;

  const progress = getProgress(session, command.timestampMs);
  if (progress.isOver) return session;

  const { phase, elapsedMs } = progress;
  const anchored = { ...session, anchorAtMs: command.timestampMs, anchorElapsedMs: elapsedMs };

  switch (command.type) {
    case 'pause':
      // The user's pause replaces that of an interruption, and so is never resumed automatically.
      if (session.interruptedAtMs !== undefined) return { ...session, interruptedAtMs: undefined };
      return session.status === 'running' ? { ...anchored, status: 'paused' } : session;
    case 'resume':
      return session.status === 'paused' ? resumeSession(anchored) : session;
    case 'beginInterruption':
      if (session.status !== 'running') return session;
      return { ...anchored, status: 'paused', interruptedAtMs: command.timestampMs };
    case 'endInterruption':
      if (getAutoResumeRemainingMs(session, command.timestampMs) === 0) return session;
      return resumeSession(anchored);
    case 'skipBreak':
      if (!isBreak(phase)) return session;
      return setPhaseDuration(anchored, phase, elapsedMs - phase.startMs);
    case 'extend':
      if (!canExtendPhase(phase)) return session;
      return setPhaseDuration(anchored, phase, phase.durationMs + EXTENSION_MIN * MINUTE_MS);
    case 'setMix':
      return { ...session, mix: command.mix };
    case 'setSoundscapeMuted':
      return { ...session, isSoundscapeMuted: command.isMuted };
    case 'end':
      return { ...anchored, status: 'ended' };
    case 'endWithFinishedRounds':
      return endWithFinishedRounds(anchored, progress);
    case 'endWithLength':
      return endWithLength(anchored, progress, command.actualSec);
  }
}
