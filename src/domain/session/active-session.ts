import { z } from 'zod';

import { presetSchema } from '../presets/preset';
import { mixRecipeSchema } from '../sound/mix-recipe';
import { MINUTE_MS } from '../time/units';
import { createRangeSchema, idSchema, timestampMsSchema } from '../validation/field-schemas';
import { MODES, sessionSchema } from './session';
import {
  buildFinalBreakTimeline,
  buildPlaybackTimeline,
  buildTimeline,
  openPhase,
  type Phase,
} from './timeline';

/** The fields that pass unchanged from the start action to the logged session. */
export const startFieldsSchema = sessionSchema.pick({
  utcOffsetMin: true,
  device: true,
  preClarity: true,
  label: true,
});

const PLAYBACK_MINUTES_RANGE = { min: 15, max: 600, step: 1 };

export const playbackSchema = z.object({
  /** The mode whose sound plays, and the preset that was selected in it. */
  mode: z.enum(MODES),
  presetId: idSchema,
  /** Without it, the sound plays until it is stopped. */
  durationMin: createRangeSchema(PLAYBACK_MINUTES_RANGE).optional(),
});

/**
 * The stored record of the session in progress. It changes only when a command is applied:
 * every deadline follows from the anchor, so nothing counts ticks.
 */
const currentSchema = z.object({
  ...startFieldsSchema.shape,
  id: idSchema,
  startedAtMs: timestampMsSchema,
  /** Copies, so that editing or deleting the originals does not affect the session. */
  preset: presetSchema,
  mix: mixRecipeSchema.optional(),
  isSoundscapeMuted: z.boolean(),
  /** Only `practice` is logged. `finalBreak` is the countdown that follows a focus session. */
  kind: z.enum(['practice', 'finalBreak', 'playback']),
  /** Set when `kind` is `playback`: a soundscape without a timer. */
  playback: playbackSchema.optional(),
  durationOverrides: z.partialRecord(z.int().nonnegative(), z.number().nonnegative()),
  /** The work block that counts up from `keepWorking` until `takeBreak`. */
  openPhaseIndex: z.int().nonnegative().optional(),
  /** While the anchor is in a break: when the work block before that break ended. */
  workEndedAtMs: timestampMsSchema.optional(),
  /** The offset at `startedAtMs`, if the timeline up to it was logged as a session of its own. */
  startElapsedMs: z.number().nonnegative().optional(),
  /** The practice of those earlier sessions, which this one no longer plans. */
  loggedSec: z.int().nonnegative().optional(),
  /** An `ended` record is logged and cleared in the transaction that ends it. */
  status: z.enum(['running', 'paused', 'ended']),
  /** Set when the user chose the outcome of an `ended` session. */
  endChoice: z.enum(['keep', 'discard']).optional(),
  /** Set while the session is paused by an audio interruption and not by the user. */
  interruptedAtMs: timestampMsSchema.optional(),
  /** The anchor: the session was `anchorElapsedMs` into its timeline at the instant `anchorAtMs`. */
  anchorAtMs: timestampMsSchema,
  anchorElapsedMs: z.number().nonnegative(),
});

export type ActiveSession = z.infer<typeof currentSchema>;

const version1Schema = currentSchema
  .omit({ kind: true })
  .extend({ isFinalBreak: z.boolean() })
  .transform(({ isFinalBreak, ...fields }): ActiveSession => ({
    ...fields,
    kind: isFinalBreak ? 'finalBreak' : 'practice',
    // Version 1 had no lead-in, which is the first phase of breathwork.
    durationOverrides: fields.preset.mode === 'breathe' ? { 0: 0 } : fields.durationOverrides,
  }));

export const activeSessionSchema = z.union([currentSchema, version1Schema]);

export function getTimeline(session: ActiveSession): Phase[] {
  const { preset, kind, durationOverrides, openPhaseIndex } = session;
  if (kind === 'playback') return buildPlaybackTimeline(session.playback?.durationMin);
  if (kind === 'finalBreak' && preset.mode === 'focus')
    return buildFinalBreakTimeline(preset, durationOverrides);
  const timeline = buildTimeline(preset, durationOverrides);
  return openPhaseIndex === undefined ? timeline : openPhase(timeline, openPhaseIndex);
}

/** Returns the offset at which a running session next waits for a command, or `Infinity`. */
export function getNextHoldMs(timeline: Phase[], { anchorElapsedMs }: ActiveSession): number {
  const heldPhase = timeline.find(({ end, endMs }) => end === 'hold' && endMs > anchorElapsedMs);
  return heldPhase?.endMs ?? Infinity;
}

/** Returns the wall-clock time at which a running session reaches `elapsedMs` on its timeline. */
export function getTimestampMs(session: ActiveSession, elapsedMs: number): number {
  return session.anchorAtMs + elapsedMs - session.anchorElapsedMs;
}

/** After a longer interruption the user has probably left the session, so it stays paused. */
export const AUTO_RESUME_WINDOW_MS = 2 * MINUTE_MS;

/** Returns how much longer the end of an interruption would resume `session`, or 0. */
export function getAutoResumeRemainingMs(
  session: ActiveSession | undefined,
  nowMs: number,
): number {
  if (session?.interruptedAtMs === undefined) return 0;
  return Math.max(0, session.interruptedAtMs + AUTO_RESUME_WINDOW_MS - nowMs);
}
