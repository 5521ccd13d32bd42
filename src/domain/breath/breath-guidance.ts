import type { BreathePreset, Preset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import { getProgress } from '../session/progress';

export function hasHapticGuidance(preset: Preset): boolean {
  return preset.mode === 'breathe' && preset.guidance === 'haptic';
}

/** Returns the preset of breathwork that is neither paused nor over. */
export function getRunningBreathePreset(
  session: ActiveSession | undefined,
  nowMs: number,
): BreathePreset | undefined {
  if (session?.status !== 'running' || session.preset.mode !== 'breathe') return undefined;
  return getProgress(session, nowMs).isOver ? undefined : session.preset;
}
