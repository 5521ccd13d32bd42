import isEqual from 'fast-deep-equal';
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
  /** Marks a copy that was changed in the mixer. It keeps the `id` of its original. */
  isUnsaved: z.literal(true).optional(),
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

const STEM_NAMES = ['beat', 'ambience', 'accent'] as const;
export type StemName = (typeof STEM_NAMES)[number];

/** What the mixer offers for a field that a recipe leaves out. */
export const STEM_DEFAULTS = {
  beat: { kind: 'binaural', band: 'alpha', solfeggioHz: 528 },
  ambience: { kind: 'rain' },
  accent: { kind: 'bowl' },
} as const;

export function isMixSilent(mix: Mix | undefined): boolean {
  return !mix || STEM_NAMES.every((name) => mix[name].kind === 'off' || mix[name].vol === 0);
}

export function hasStemOn(mix: Mix): boolean {
  return STEM_NAMES.some((name) => mix[name].kind !== 'off');
}

export function updateStem<Name extends StemName>(
  mix: MixRecipe,
  stemName: Name,
  changes: Partial<Mix[Name]>,
): MixRecipe {
  return { ...mix, [stemName]: { ...mix[stemName], ...changes } };
}

/** A stem that is switched on again has the type that it had before. */
export function switchStem(mix: MixRecipe, stemName: StemName, isOn: boolean): MixRecipe {
  const { lastKind, ...stem } = mix[stemName];
  if (isOn === (stem.kind !== 'off')) return mix;
  const defaults = STEM_DEFAULTS[stemName];
  return {
    ...mix,
    [stemName]: isOn
      ? { ...defaults, ...stem, kind: lastKind ?? defaults.kind }
      : { ...stem, kind: 'off', lastKind: stem.kind },
  };
}

function listAudibleValues({ beat, ambience, accent }: Mix): unknown[] {
  return [
    beat.kind === 'binaural' && [beat.band, beat.carrierHz, beat.vol],
    beat.kind === 'solfeggio' && [beat.solfeggioHz, beat.vol],
    ambience.kind !== 'off' && [ambience.kind, ambience.vol],
    accent.kind !== 'off' && [accent.kind, accent.rate, accent.vol],
  ];
}

/** Ignores the fields that are not heard, such as the volume of a stem that is off. */
export function isSameSound(left: Mix, right: Mix): boolean {
  return isEqual(listAudibleValues(left), listAudibleValues(right));
}
