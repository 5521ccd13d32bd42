import { z } from 'zod';

import { idSchema } from '../validation/field-schemas';
import { findMix } from './mix-list';
import { hasStemOn, mixRecipeSchema, type MixRecipe } from './mix-recipe';

const soundChoiceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('default') }),
  z.object({ type: z.literal('off') }),
  z.object({ type: z.literal('mix'), mixId: idSchema }),
  /** Plays `unsavedMix`. `wasDefault` tells whether the edits began from `default`. */
  z.object({ type: z.literal('unsaved'), wasDefault: z.boolean() }),
]);

export const soundStateSchema = z.object({
  sound: soundChoiceSchema,
  /** The last mix that was edited and not saved. It outlasts the choice of another sound. */
  unsavedMix: mixRecipeSchema.optional(),
});

export type SoundChoice = z.infer<typeof soundChoiceSchema>;
export type SoundState = z.infer<typeof soundStateSchema>;

/** The records that a `SoundChoice` refers to. */
export interface MixLibrary {
  recipes: readonly MixRecipe[];
  defaultMixId?: string;
}

/** Returns undefined when no mix plays. */
export function resolveMix(
  { sound, unsavedMix }: SoundState,
  { recipes, defaultMixId }: MixLibrary,
): MixRecipe | undefined {
  switch (sound.type) {
    case 'default':
      return findMix(recipes, defaultMixId);
    case 'off':
      return undefined;
    case 'mix':
      return findMix(recipes, sound.mixId);
    case 'unsaved':
      return unsavedMix;
  }
}

/** Returns the choice that a session's copy of a mix stands for. */
export function getMixChoice(mix: MixRecipe | undefined): SoundChoice {
  if (!mix) return { type: 'off' };
  return mix.isUnsaved ? { type: 'unsaved', wasDefault: false } : { type: 'mix', mixId: mix.id };
}

/**
 * Makes `mix` the unsaved mix. Switching its last stem off selects `off` instead, or `default` if
 * the edits began there and no default mix would start playing.
 */
export function applyMixEdit(
  { sound, unsavedMix }: SoundState,
  mix: MixRecipe,
  { recipes, defaultMixId }: MixLibrary,
): SoundState {
  const wasDefault = sound.type === 'unsaved' ? sound.wasDefault : sound.type === 'default';
  if (hasStemOn(mix)) {
    return { sound: { type: 'unsaved', wasDefault }, unsavedMix: { ...mix, isUnsaved: true } };
  }
  const returnsToDefault = wasDefault && !findMix(recipes, defaultMixId);
  return { sound: { type: returnsToDefault ? 'default' : 'off' }, unsavedMix };
}
