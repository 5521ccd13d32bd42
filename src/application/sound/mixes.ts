import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import { findMix, findMixByName, findReplacedMix } from '../../domain/sound/mix-list';
import { mixRecipeSchema, type MixRecipe } from '../../domain/sound/mix-recipe';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import { getMixLibrary, refreshSetups } from '../presets/setups';
import { canSaveMix } from '../purchases/free-limits';
import { getCurrentSound, updateSound, type SoundTarget } from './current-sound';

function getCustomMix({ storage }: Core, mixId: string): MixRecipe {
  const recipe = storage.getRecord('mixes', mixId);
  if (!recipe || recipe.builtIn) throw new RangeError(`mixId ${mixId} is not a custom mix`);
  return recipe;
}

function assertUniqueName(otherRecipes: readonly MixRecipe[], name: string): void {
  const recipe = findMixByName(otherRecipes, name);
  if (recipe) throw new RangeError(`name must be unique, but mix ${recipe.id} has it`);
}

/** Returns the record that saves `mix` as `name`. It replaces the result of `findReplacedMix`. */
export function buildRecipe(core: Core, mix: MixRecipe, name: string): MixRecipe {
  const { storage, services } = core;
  if (!canSaveMix(core, name)) throw new RangeError(`mix "${name}" exceeds the free limit`);
  const recipes = storage.getRecords('mixes');
  const replacedRecipe = findReplacedMix(recipes, mix.id, name);
  if (!replacedRecipe) assertUniqueName(recipes, name);
  return mixRecipeSchema.parse({
    ...mix,
    id: replacedRecipe?.id ?? services.device.createUuid(),
    name,
    builtIn: false,
    isUnsaved: undefined,
    updatedAt: getNextUpdatedAt(replacedRecipe, services.clock.getNowMs()),
  });
}

/** Saves the target's mix as a recipe and selects it. */
export async function saveMix(core: Core, target: SoundTarget, name: string): Promise<void> {
  const savedRecipe = await core.storage.runTransaction((transaction) => {
    const recipe = buildRecipe(core, getCurrentSound(core, target).mix ?? SILENT_MIX, name);
    transaction.putRecords('mixes', [recipe]);
    refreshSetups(core, transaction, { mixes: [recipe] });
    return recipe;
  });
  await updateSound(core, target, ({ sound, unsavedMix }) => ({
    sound: { type: 'mix', mixId: savedRecipe.id },
    unsavedMix: sound.type === 'unsaved' ? undefined : unsavedMix,
  }));
}

export function renameMix(core: Core, mixId: string, name: string): Promise<void> {
  return core.storage.runTransaction((transaction) => {
    const recipe = getCustomMix(core, mixId);
    const otherRecipes = core.storage.getRecords('mixes').filter(({ id }) => id !== mixId);
    assertUniqueName(otherRecipes, name);
    const updatedAt = getNextUpdatedAt(recipe, core.services.clock.getNowMs());
    transaction.putRecords('mixes', [mixRecipeSchema.parse({ ...recipe, name, updatedAt })]);
  });
}

/** Each mode or session that plays the mix unedited changes to the default mix. */
export async function deleteMix(core: Core, mixId: string): Promise<void> {
  const { storage, services, sessionController } = core;
  await storage.runTransaction((transaction) => {
    transaction.deleteRecords('mixes', [getCustomMix(core, mixId).id]);
    refreshSetups(core, transaction, {}, (setup) =>
      setup.sound.type === 'mix' && setup.sound.mixId === mixId
        ? { ...setup, sound: { type: 'default' } }
        : setup,
    );
    const { defaultMixId, ...settings } = storage.getValue('settings');
    if (defaultMixId === mixId) {
      const updatedAt = getNextUpdatedAt(settings, services.clock.getNowMs());
      transaction.setValue('settings', { ...settings, updatedAt });
    }
  });

  const sessionMix = storage.getValue('activeSession')?.mix;
  if (sessionMix?.id !== mixId || sessionMix.isUnsaved) return;
  const { recipes, defaultMixId } = getMixLibrary(core);
  await sessionController.dispatchAction({ type: 'setMix', mix: findMix(recipes, defaultMixId) });
}
