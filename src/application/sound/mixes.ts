import isEqual from 'fast-deep-equal';

import type { ActiveSession } from '../../domain/session/active-session';
import { getProgress } from '../../domain/session/progress';
import type { Mode } from '../../domain/session/session';
import { isBreak } from '../../domain/session/timeline';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import { findMixByName, findReplacedMix } from '../../domain/sound/mix-list';
import { mixRecipeSchema, type MixRecipe } from '../../domain/sound/mix-recipe';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import { getSetup, getSetupMix, refreshSetups, updateSetup } from '../presets/setups';
import { canSaveMix } from '../purchases/free-limits';

function getModeSession({ storage }: Core, mode: Mode): ActiveSession | undefined {
  const session = storage.getValue('activeSession');
  return session?.preset.mode === mode && session.kind !== 'finalBreak' ? session : undefined;
}

/** Returns the mix of the mode's active session, or else the one that its Start button plays. */
export function getModeMix(core: Core, mode: Mode): MixRecipe {
  const session = getModeSession(core, mode);
  return (session ? session.mix : getSetupMix(core, getSetup(core, mode))) ?? SILENT_MIX;
}

/** Changes the mix of the mode's next sessions, and of its active one. */
export async function setModeMix(core: Core, mode: Mode, newMix: MixRecipe): Promise<void> {
  const mix = mixRecipeSchema.parse(newMix);
  if (getModeSession(core, mode)) {
    await core.sessionController.dispatchAction({ type: 'setMix', mix });
  }
  await updateSetup(core, mode, (setup) => {
    // Selecting the preset's or the default mix makes the mode follow that setting again.
    const inheritingSetup = { ...setup, mix: undefined };
    const inheritedMix = mixRecipeSchema.parse(getSetupMix(core, inheritingSetup) ?? SILENT_MIX);
    return isEqual(mix, inheritedMix) ? inheritingSetup : { ...setup, mix };
  });
}

/** True while the session itself plays the mode's mix, so that a change needs no preview. */
export function isModeMixLive(core: Core, mode: Mode): boolean {
  const session = getModeSession(core, mode);
  if (session?.status !== 'running' || session.isSoundscapeMuted) return false;
  return !isBreak(getProgress(session, core.services.clock.getNowMs()).phase);
}

function getCustomMix({ storage }: Core, mixId: string): MixRecipe {
  const recipe = storage.getRecord('mixes', mixId);
  if (!recipe || recipe.builtIn) throw new RangeError(`mixId ${mixId} is not a custom mix`);
  return recipe;
}

function assertUniqueName(otherRecipes: readonly MixRecipe[], name: string): void {
  const recipe = findMixByName(otherRecipes, name);
  if (recipe) throw new RangeError(`name must be unique, but mix ${recipe.id} has it`);
}

/** Saves the mode's mix as a recipe and selects it. It replaces the result of `findReplacedMix`. */
export async function saveMix(core: Core, mode: Mode, name: string): Promise<void> {
  const { storage, services } = core;
  const savedRecipe = await storage.runTransaction((transaction) => {
    if (!canSaveMix(core, name)) throw new RangeError(`mix "${name}" exceeds the free limit`);
    const mix = getModeMix(core, mode);
    const recipes = storage.getRecords('mixes');
    const replacedRecipe = findReplacedMix(recipes, mix.id, name);
    if (!replacedRecipe) assertUniqueName(recipes, name);
    const recipe = mixRecipeSchema.parse({
      ...mix,
      id: replacedRecipe?.id ?? services.device.createUuid(),
      name,
      builtIn: false,
      updatedAt: getNextUpdatedAt(replacedRecipe, services.clock.getNowMs()),
    });
    transaction.putRecords('mixes', [recipe]);
    refreshSetups(storage, transaction, { mixes: [recipe] });
    return recipe;
  });
  await setModeMix(core, mode, savedRecipe);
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

/** A setup or a session that holds a copy keeps it. A preset that names it plays the default mix. */
export function deleteMix(core: Core, mixId: string): Promise<void> {
  return core.storage.runTransaction((transaction) => {
    transaction.deleteRecords('mixes', [getCustomMix(core, mixId).id]);
    const { defaultMixId, ...settings } = core.storage.getValue('settings');
    if (defaultMixId === mixId) {
      const updatedAt = getNextUpdatedAt(settings, core.services.clock.getNowMs());
      transaction.setValue('settings', { ...settings, updatedAt });
    }
  });
}
