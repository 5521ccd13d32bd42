import isEqual from 'fast-deep-equal';
import { z } from 'zod';

import { hasHapticGuidance } from '../breath/breath-guidance';
import { MODES, type Mode } from '../session/session';
import { findMix } from '../sound/mix-list';
import { hasStemOn, isSameSound, mixRecipeSchema, type MixRecipe } from '../sound/mix-recipe';
import { soundStateSchema, type SoundChoice, type SoundState } from '../sound/sound-choice';
import { DEFAULT_PRESETS } from './built-in-presets';
import { NO_MIX_ID, presetSchema, type Preset } from './preset';
import { arePresetsEqual } from './preset-changes';

const commonFields = {
  id: z.enum(MODES),
  /** A copy of the selected preset, with the changes made on the screen. */
  preset: presetSchema,
};

export const setupSchema = z.object({ ...commonFields, ...soundStateSchema.shape });

/** What a mode's screen shows, and what its Start button runs. */
export type Setup = z.infer<typeof setupSchema>;

/** Version 1 played `mix`, else the preset's mix, else the default mix. */
const version1Schema = z.object({ ...commonFields, mix: mixRecipeSchema.optional() });

export const storedSetupSchema = z.union([setupSchema, version1Schema]);

export type StoredSetup = z.infer<typeof storedSetupSchema>;

/** Returns undefined for a preset that leaves the sound alone, as it does once its mix is deleted. */
function getPresetSound({ mixId }: Preset, recipes: readonly MixRecipe[]): SoundChoice | undefined {
  if (mixId === NO_MIX_ID) return { type: 'off' };
  const mix = findMix(recipes, mixId);
  return mix && { type: 'mix', mixId: mix.id };
}

function migrateSound(
  { preset, mix }: z.infer<typeof version1Schema>,
  recipes: readonly MixRecipe[],
): SoundState {
  if (!mix) return { sound: getPresetSound(preset, recipes) ?? { type: 'default' } };
  if (!hasStemOn(mix)) return { sound: { type: 'off' } };
  const recipe = findMix(recipes, mix.id);
  if (recipe && isSameSound(recipe, mix)) return { sound: { type: 'mix', mixId: mix.id } };
  return { sound: { type: 'unsaved', wasDefault: false }, unsavedMix: { ...mix, isUnsaved: true } };
}

interface SetupTables {
  setups?: readonly StoredSetup[];
  presets: readonly Preset[];
  mixes: readonly MixRecipe[];
}

/**
 * A mode without a row has its default preset. A version 1 row needs `mixes` to migrate, so its
 * schema cannot do that at load.
 */
export function resolveSetup(mode: Mode, { setups = [], presets, mixes }: SetupTables): Setup {
  const defaultPreset = DEFAULT_PRESETS[mode];
  const row = setups.find(({ id }) => id === mode) ?? {
    id: mode,
    preset: presets.find(({ id }) => id === defaultPreset.id) ?? defaultPreset,
  };
  return 'sound' in row ? row : { id: mode, preset: row.preset, ...migrateSound(row, mixes) };
}

export function applyPresetSound(
  setup: Setup,
  preset: Preset,
  recipes: readonly MixRecipe[],
): Setup {
  return { ...setup, sound: getPresetSound(preset, recipes) ?? setup.sound };
}

/** Selects `preset` with its sound. Haptic guidance stays on from one built-in pattern to the next. */
export function applyPreset(setup: Setup, preset: Preset, recipes: readonly MixRecipe[]): Setup {
  const staysHaptic =
    hasHapticGuidance(setup.preset) && preset.mode === 'breathe' && preset.builtIn;
  return {
    ...applyPresetSound(setup, preset, recipes),
    preset: staysHaptic ? { ...preset, guidance: 'haptic' } : preset,
  };
}

/** Ignores the name, the sound, and the guidance, which `applyPreset` carries over. */
function hasSameValues(copy: Preset, original: Preset): boolean {
  const { name, mixId, isEdited } = original;
  const guidance = original.mode === 'breathe' && { guidance: original.guidance };
  return arePresetsEqual({ ...copy, name, mixId, isEdited, ...guidance }, original);
}

/** True when the values differ from `original`, or the sound differs from one that it names. */
export function isSetupEdited(
  setup: Setup,
  original: Preset,
  recipes: readonly MixRecipe[],
): boolean {
  const presetSound = getPresetSound(original, recipes) ?? setup.sound;
  return !hasSameValues(setup.preset, original) || !isEqual(setup.sound, presetSound);
}

/** Returns `copy` after `savedPreset` has replaced its `original`. Values that the user changed stay. */
export function refreshPresetCopy(copy: Preset, original: Preset, savedPreset: Preset): Preset {
  if (!hasSameValues(copy, original))
    return { ...copy, name: savedPreset.name, mixId: savedPreset.mixId };
  const hasOwnGuidance = hasHapticGuidance(copy) !== hasHapticGuidance(original);
  return hasOwnGuidance && copy.mode === 'breathe' && savedPreset.mode === 'breathe'
    ? { ...savedPreset, guidance: copy.guidance }
    : savedPreset;
}
