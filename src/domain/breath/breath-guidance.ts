import type { BreathePreset, Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import type { Progress } from '../session/progress';
import { buildSchedule, findScheduledPhase } from '../session/schedule';
import { isPractice } from '../session/timeline';
import { getBreathStep, type BreathLoop, type BreathStep } from './breath-steps';

interface RunningBreathwork {
  sessionId: string;
  preset: BreathePreset;
  /** The wall-clock time from which the offsets of breath steps and pulses count. */
  startAtMs: number;
  durationMs: number;
}

export function hasHapticGuidance(preset: Preset): boolean {
  return preset.mode === 'breathe' && preset.guidance === 'haptic';
}

/** A session that is followed by touch has a dim, black screen. */
export function usesHaptics(preset: Preset): boolean {
  return preset.mode === 'meditate' ? preset.vibratesWithBells === true : hasHapticGuidance(preset);
}

/** Returns undefined for another mode, and for a session that is paused or over. */
export function getRunningBreathwork(
  session: ActiveSession | undefined,
  nowMs: number,
): RunningBreathwork | undefined {
  if (session?.preset.mode !== 'breathe') return undefined;
  const phase = findScheduledPhase(buildSchedule(session).filter(isPractice), nowMs);
  if (!phase) return undefined;
  const { startAtMs, durationMs } = phase;
  return { sessionId: session.id, preset: session.preset, startAtMs, durationMs };
}

/** Returns undefined during the lead-in, and the last step once the session is over. */
export function getCurrentBreathStep(
  loop: BreathLoop,
  { phase, elapsedMs }: Progress,
): BreathStep | undefined {
  if (!isPractice(phase)) return undefined;
  return getBreathStep(loop, Math.min(elapsedMs - phase.startMs, phase.durationMs - 1));
}
