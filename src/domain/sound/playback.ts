import type { MeditatePreset } from '../presets/preset';
import type { ActiveSession } from '../session/active-session';
import type { Mode } from '../session/session';
import { EPOCH_ISO } from '../time/updated-at';

/** The lengths that Play offers. */
export const PLAYBACK_MINUTES = [15, 30, 45, 60, 120, 240, 360, 480, 600];

/**
 * The preset of each `playback` session: a fade, and no bell, tone or vibration. The session's
 * length is in `playback.durationMin`.
 */
export const PLAYBACK_PRESET: MeditatePreset = {
  id: '9b1e54d7-3a68-4c2f-8e90-f7a2c4d6b013',
  mode: 'meditate',
  name: 'playback',
  builtIn: true,
  order: 0,
  kind: 'countdown',
  durationMin: 1,
  settleSec: 0,
  startBell: 'none',
  endBell: 'none',
  intervalBell: 'none',
  fadeSec: 60,
  updatedAt: EPOCH_ISO,
};

/** Playback does not count, because a timer can start during it. */
export function isTimerActive(session: ActiveSession | undefined): boolean {
  return session !== undefined && session.kind !== 'playback';
}

/** Returns the screen that `session` took its sound from, and the preset that was selected there. */
export function getSoundSource({ playback, preset }: ActiveSession): {
  mode: Mode;
  presetId: string;
} {
  return playback ?? { mode: preset.mode, presetId: preset.id };
}
