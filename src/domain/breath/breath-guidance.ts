import type { BreathePreset, Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { buildSchedule, findScheduledPhase } from '../session/schedule';

interface RunningBreathwork {
  sessionId: string;
  preset: BreathePreset;
  /** The wall-clock time from which the offsets of breath steps and pulses count. */
  startAtMs: number;
}

export function hasHapticGuidance(preset: Preset): boolean {
  return preset.mode === 'breathe' && preset.guidance === 'haptic';
}

/** Returns undefined for another mode, and for a session that is paused or over. */
export function getRunningBreathwork(
  session: ActiveSession | undefined,
  nowMs: number,
): RunningBreathwork | undefined {
  if (session?.preset.mode !== 'breathe') return undefined;
  const phase = findScheduledPhase(buildSchedule(session), nowMs);
  return phase && { sessionId: session.id, preset: session.preset, startAtMs: phase.startAtMs };
}
