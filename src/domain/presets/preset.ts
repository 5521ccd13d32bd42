import { z } from 'zod';

import { bellChoiceSchema, BELLS } from '../sound/bell';
import type { FieldErrorCode } from '../validation/field-errors';
import {
  createRangeSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../validation/field-schemas';

export const FOCUS_MINUTES_RANGE = { min: 1, max: 180, step: 1 };
export const FOCUS_CYCLES_RANGE = { min: 1, max: 12, step: 1 };
export const MEDITATE_MINUTES_RANGE = { min: 1, max: 240, step: 1 };
export const SETTLE_SEC_RANGE = { min: 0, max: 300, step: 1 };
export const FADE_SEC_RANGE = { min: 0, max: 600, step: 1 };
const STRIKE_COUNT_RANGE = { min: 1, max: 3, step: 1 };
export const MAX_TIMED_BELL_COUNT = 12;
export const BREATH_SEC_RANGE = { min: 0.5, max: 20, step: 0.5 };
export const HOLD_SEC_RANGE = { min: 0, max: 20, step: 0.5 };
export const BREATHE_MINUTES_RANGE = { min: 1, max: 60, step: 1 };
/** It holds the longest length in minutes at the fastest pattern, which is 4,235 breaths. */
export const BREATHE_CYCLES_RANGE = { min: 1, max: 4500, step: 1 };

/** The `mixId` of a preset that turns the sound off. */
export const NO_MIX_ID = 'off';

/** Leaves the sound alone in a built-in preset, which gets its original's sound without a `mixId`. */
export const UNCHANGED_MIX_ID = 'unchanged';

const commonFields = {
  id: idSchema,
  name: nameSchema,
  builtIn: z.boolean(),
  order: z.int(),
  /** Without it, the preset leaves the mode's sound alone. */
  mixId: idSchema.or(z.literal([NO_MIX_ID, UNCHANGED_MIX_ID])).optional(),
  /** Marks the copy that a session runs, if it differs from the stored preset. */
  isEdited: z.literal(true).optional(),
  updatedAt: instantSchema,
};

const focusPresetSchema = z.object({
  ...commonFields,
  mode: z.literal('focus'),
  workMin: createRangeSchema(FOCUS_MINUTES_RANGE),
  breakMin: createRangeSchema(FOCUS_MINUTES_RANGE),
  /** Replaces every fourth break. */
  longBreakMin: createRangeSchema(FOCUS_MINUTES_RANGE).optional(),
  cycles: createRangeSchema(FOCUS_CYCLES_RANGE),
  /** Each break and each later round starts only when the user resumes. */
  waitsBetweenPhases: z.literal(true).optional(),
  /** One work block that counts up. The other focus fields are ignored. */
  isOpenEnded: z.literal(true).optional(),
});

const timedBellSchema = z.object({
  /** Counted from the end of the settle-in. */
  offsetMin: createRangeSchema(MEDITATE_MINUTES_RANGE),
  bell: z.enum(BELLS),
});

const meditatePresetSchema = z
  .object({
    ...commonFields,
    mode: z.literal('meditate'),
    kind: z.enum(['countdown', 'open']),
    /** An open-ended meditation ignores `durationMin` and `fadeSec`. */
    durationMin: createRangeSchema(MEDITATE_MINUTES_RANGE).optional(),
    settleSec: createRangeSchema(SETTLE_SEC_RANGE),
    startBell: bellChoiceSchema,
    endBell: bellChoiceSchema,
    /** The default of both counts is 1. */
    startStrikeCount: createRangeSchema(STRIKE_COUNT_RANGE).optional(),
    endStrikeCount: createRangeSchema(STRIKE_COUNT_RANGE).optional(),
    intervalMin: createRangeSchema(MEDITATE_MINUTES_RANGE).optional(),
    intervalBell: bellChoiceSchema,
    /** The interval that the user chose, while a shorter `durationMin` limits `intervalMin`. */
    chosenIntervalMin: createRangeSchema(MEDITATE_MINUTES_RANGE).optional(),
    /** Rings `timedBells` instead of a bell every `intervalMin`. */
    usesTimedBells: z.boolean().optional(),
    timedBells: z.array(timedBellSchema).max(MAX_TIMED_BELL_COUNT).optional(),
    vibratesWithBells: z.boolean().optional(),
    fadeSec: createRangeSchema(FADE_SEC_RANGE),
  })
  .refine(({ kind, durationMin }) => kind === 'open' || durationMin !== undefined, {
    path: ['durationMin'],
    error: 'lengthMissing' satisfies FieldErrorCode,
  })
  .refine(
    ({ kind, usesTimedBells, intervalMin = 0, durationMin = Infinity }) =>
      kind === 'open' || usesTimedBells === true || intervalMin <= durationMin,
    { path: ['intervalMin'], error: 'intervalTooLong' satisfies FieldErrorCode },
  );

/** Each duration is in seconds. */
export const breathPatternSchema = z.object({
  inhale: createRangeSchema(BREATH_SEC_RANGE),
  /** The short second inhale of the physiological sigh. */
  secondInhale: createRangeSchema(BREATH_SEC_RANGE).optional(),
  hold1: createRangeSchema(HOLD_SEC_RANGE),
  exhale: createRangeSchema(BREATH_SEC_RANGE),
  hold2: createRangeSchema(HOLD_SEC_RANGE),
  /** Cyclic alertness: the breaths get faster in stages, then the stages repeat. */
  accelerates: z.boolean().optional(),
});

const breathePresetSchema = z
  .object({
    ...commonFields,
    ...breathPatternSchema.shape,
    mode: z.literal('breathe'),
    durationMin: createRangeSchema(BREATHE_MINUTES_RANGE).optional(),
    cycles: createRangeSchema(BREATHE_CYCLES_RANGE).optional(),
    /** The breath count that `durationMin` was converted from. Converting back restores it. */
    chosenCycles: createRangeSchema(BREATHE_CYCLES_RANGE).optional(),
    guidance: z.enum(['visual', 'haptic']),
  })
  .refine(({ durationMin, cycles }) => (durationMin === undefined) !== (cycles === undefined), {
    path: ['durationMin'],
    error: 'lengthAmbiguous' satisfies FieldErrorCode,
  });

export const presetSchema = z.discriminatedUnion('mode', [
  focusPresetSchema,
  meditatePresetSchema,
  breathePresetSchema,
]);

export type FocusPreset = z.infer<typeof focusPresetSchema>;
export type TimedBell = z.infer<typeof timedBellSchema>;
export type MeditatePreset = z.infer<typeof meditatePresetSchema>;
export type BreathPattern = z.infer<typeof breathPatternSchema>;
export type BreathePreset = z.infer<typeof breathePresetSchema>;
export type Preset = z.infer<typeof presetSchema>;

/** A drift-off meditation fades out, and ends without a bell or a notification. */
export function isDriftOff(preset: Preset): boolean {
  return preset.mode === 'meditate' && preset.kind === 'countdown' && preset.fadeSec > 0;
}
