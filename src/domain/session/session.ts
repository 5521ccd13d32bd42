import { z } from 'zod';

import type { FieldErrorCode } from '../validation/field-errors';
import { createRangeSchema, idSchema, instantSchema } from '../validation/field-schemas';

export const MODES = ['focus', 'meditate', 'breathe'] as const;
export type Mode = (typeof MODES)[number];

export const CLARITY_RANGE = { min: 1, max: 10, step: 1 };
export const MAX_NOTE_LENGTH = 500;
export const MAX_LABEL_LENGTH = 40;
const MAX_UTC_OFFSET_MIN = 18 * 60;

const sessionFieldsSchema = z.object({
  id: idSchema,
  mode: z.enum(MODES),
  presetId: idSchema.optional(),
  mixId: idSchema.optional(),
  startedAt: instantSchema,
  endedAt: instantSchema,
  /** The local offset from UTC at `startedAt`. East is positive. */
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN),
  plannedSec: z.int().positive().optional(),
  actualSec: z.int().nonnegative(),
  status: z.enum(['completed', 'abandoned']),
  preClarity: createRangeSchema(CLARITY_RANGE).optional(),
  postClarity: createRangeSchema(CLARITY_RANGE).optional(),
  note: z.string().max(MAX_NOTE_LENGTH, 'noteTooLong' satisfies FieldErrorCode),
  /** Compare labels with `areLabelsEqual`. */
  label: z.string().trim().min(1).max(MAX_LABEL_LENGTH).optional(),
  device: z.enum(['phone', 'tablet', 'watch']),
  updatedAt: instantSchema,
});

/** The fields by which an import recognizes a session that has no id. */
export const sessionIdentitySchema = sessionFieldsSchema.pick({
  mode: true,
  startedAt: true,
  utcOffsetMin: true,
  actualSec: true,
});

export const sessionSchema = sessionFieldsSchema.extend({
  /** The values before the user first corrected one of them. */
  original: sessionIdentitySchema.optional(),
});

/** A logged session. One that is running or paused is an `ActiveSession`. */
export type Session = z.infer<typeof sessionSchema>;

export function getClarityShift({ preClarity, postClarity }: Session): number | undefined {
  if (preClarity === undefined || postClarity === undefined) return undefined;
  return postClarity - preClarity;
}

export const selectedLabelsSchema = z.partialRecord(z.enum(MODES), sessionSchema.shape.label);

/** The label that each mode's next session gets. */
export type SelectedLabels = z.infer<typeof selectedLabelsSchema>;
