import { z } from 'zod';

import {
  createRangeSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from '../validation/field-schemas';

export const VOLUME_RANGE = { min: 0, max: 100, step: 1 };
export const CARRIER_HZ_RANGE = { min: 100, max: 500, step: 1 };
export const SOLFEGGIO_FREQUENCIES_HZ = [174, 285, 396, 417, 528, 639, 741, 852, 963] as const;

const BEAT_KINDS = ['binaural', 'solfeggio'] as const;
export const AMBIENCE_KINDS = [
  'rain',
  'surf',
  'thunder',
  'wind',
  'white',
  'pink',
  'brown',
] as const;
const ACCENT_KINDS = ['bowl', 'chime'] as const;

const volumeSchema = createRangeSchema(VOLUME_RANGE);

/** While a stem is off, its `lastKind` holds the kind that switching it on restores. */
export const mixRecipeSchema = z.object({
  id: idSchema,
  name: nameSchema,
  builtIn: z.boolean(),
  beat: z.object({
    kind: z.enum([...BEAT_KINDS, 'off']),
    lastKind: z.enum(BEAT_KINDS).optional(),
    band: z.enum(['alpha', 'theta', 'delta', 'gamma']).optional(),
    solfeggioHz: z.literal(SOLFEGGIO_FREQUENCIES_HZ).optional(),
    carrierHz: createRangeSchema(CARRIER_HZ_RANGE),
    vol: volumeSchema,
  }),
  ambience: z.object({
    kind: z.enum([...AMBIENCE_KINDS, 'off']),
    lastKind: z.enum(AMBIENCE_KINDS).optional(),
    vol: volumeSchema,
  }),
  accent: z.object({
    kind: z.enum([...ACCENT_KINDS, 'off']),
    lastKind: z.enum(ACCENT_KINDS).optional(),
    rate: z.enum(['sparse', 'medium', 'frequent']),
    vol: volumeSchema,
  }),
  updatedAt: instantSchema,
});

export type MixRecipe = z.infer<typeof mixRecipeSchema>;

/** The part of a recipe that is heard. */
export type Mix = Pick<MixRecipe, 'beat' | 'ambience' | 'accent'>;
