import type { ActiveSession } from '../session/active-session';
import type { SessionResult } from '../session/session-result';
import { listStrikeOffsetsMs, type BellRing } from '../sound/bell';
import { findNextMeditationBell, getEndRing } from '../sound/session-cues';
import { hasHapticGuidance } from './breath-guidance';

// Pulses this close together feel like one buzz, unlike those of a breath's train.
const BURST_OFFSETS_MS = [0, 50, 100, 150, 200, 250];
const BREATHWORK_END_OFFSETS_MS = [0, 700, 1400];

/** The offset of each strong pulse from the first one, in milliseconds. */
export type Vibration = number[];

function buildVibration(burstStartsMs: number[]): Vibration {
  return burstStartsMs.flatMap((startMs) => BURST_OFFSETS_MS.map((offsetMs) => startMs + offsetMs));
}

function buildBellVibration(ring: BellRing): Vibration {
  return buildVibration(listStrikeOffsetsMs(ring));
}

/** Returns the first start or interval bell after `afterMs`. It need not be audible. */
export function findNextBellVibration(
  session: ActiveSession | undefined,
  afterMs: number,
): { id: string; startMs: number; vibration: Vibration } | undefined {
  if (session?.preset.mode !== 'meditate' || !session.preset.vibratesWithBells) return undefined;
  const bell = findNextMeditationBell(session, afterMs);
  return bell && { id: bell.id, startMs: bell.startMs, vibration: buildBellVibration(bell) };
}

/** Returns an empty vibration for an end that has none. */
export function getEndVibration(result: SessionResult): Vibration {
  const { preset, hasEndedAtBell } = result;
  if (hasHapticGuidance(preset) && hasEndedAtBell) return buildVibration(BREATHWORK_END_OFFSETS_MS);
  const ring = preset.mode === 'meditate' && preset.vibratesWithBells && getEndRing(result);
  return ring ? buildBellVibration(ring) : [];
}
