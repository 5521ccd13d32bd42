import type { Preset } from '../presets/preset';
import type { MixRecipe } from '../sound/mix-recipe';
import type { DeviceKind } from './session';
import {
  buildFinalBreakTimeline,
  buildTimeline,
  type DurationOverrides,
  type Phase,
} from './timeline';

/**
 * The stored record of the session in progress. It changes only when a command is applied:
 * every deadline follows from the anchor, so nothing counts ticks.
 */
export interface ActiveSession {
  id: string;
  startedAtMs: number;
  utcOffsetMin: number;
  device: DeviceKind;
  /** Copies, so that editing or deleting the originals does not affect the session. */
  preset: Preset;
  mix?: MixRecipe;
  isSoundscapeMuted: boolean;
  preClarity?: number;
  /** True for the unlogged break that follows a focus session. */
  isFinalBreak: boolean;
  durationOverrides: DurationOverrides;
  /** An `ended` record is logged and cleared in the transaction that ends it. */
  status: 'running' | 'paused' | 'ended';
  /** The anchor: the session was `anchorElapsedMs` into its timeline at the instant `anchorAtMs`. */
  anchorAtMs: number;
  anchorElapsedMs: number;
}

export function getTimeline({ preset, isFinalBreak, durationOverrides }: ActiveSession): Phase[] {
  return isFinalBreak && preset.mode === 'focus'
    ? buildFinalBreakTimeline(preset, durationOverrides)
    : buildTimeline(preset, durationOverrides);
}

/** Moves the session's instants back with the wall clock, so that its progress stays the same. */
export function applyClockSetback(session: ActiveSession, setbackMs: number): ActiveSession {
  if (setbackMs === 0) return session;
  return {
    ...session,
    startedAtMs: session.startedAtMs - setbackMs,
    anchorAtMs: session.anchorAtMs - setbackMs,
  };
}

/** Returns the wall-clock time at which a running session reaches `elapsedMs` on its timeline. */
export function getTimestampMs(session: ActiveSession, elapsedMs: number): number {
  return session.anchorAtMs + elapsedMs - session.anchorElapsedMs;
}
