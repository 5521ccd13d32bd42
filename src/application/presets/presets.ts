import { findBuiltInPreset } from '../../domain/presets/built-in-presets';
import {
  NO_MIX_ID,
  presetSchema,
  UNCHANGED_MIX_ID,
  type Preset,
} from '../../domain/presets/preset';
import { getNextOrder, listPresets, reorderPresets } from '../../domain/presets/preset-order';
import { applyPreset, applyPresetSound, type Setup } from '../../domain/presets/setup';
import type { Mode } from '../../domain/session/session';
import { SILENT_MIX } from '../../domain/sound/built-in-mixes';
import { findMixByName, getUniqueName } from '../../domain/sound/mix-list';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import { isSameName } from '../../domain/validation/field-schemas';
import { getPresetName } from '../../text/presets/preset-names';
import type { Core } from '../core';
import { canAddMix, canSavePreset } from '../purchases/free-limits';
import { buildRecipe } from '../sound/mixes';
import { getSetup, getSetupMix, getStartPreset, refreshSetups } from './setups';

/** The `mixId` of a draft that `saveAndSelectPreset` saves together with the mode's unsaved mix. */
export const UNSAVED_MIX_ID = SILENT_MIX.id;

/** Returns an unnamed copy of the values on the screen of `mode`, which leaves the sound alone. */
export function createPresetDraft(core: Core, mode: Mode): Preset {
  const id = core.services.device.createUuid();
  return { ...getSetup(core, mode).preset, id, name: '', builtIn: false, mixId: undefined };
}

function getDraftMixId(core: Core, setup: Setup): string | undefined {
  if (setup.sound.type === 'off') return NO_MIX_ID;
  if (setup.sound.type === 'unsaved') return canAddMix(core) ? UNSAVED_MIX_ID : undefined;
  return getSetupMix(core, setup)?.id;
}

/** Like `createPresetDraft`, with the mode's sound, unless its mix would exceed the free limit. */
export function createSetupDraft(core: Core, mode: Mode): Preset {
  return { ...createPresetDraft(core, mode), mixId: getDraftMixId(core, getSetup(core, mode)) };
}

/** An unchanged name is never taken, because version 1 and a merged backup can repeat a name. */
export function isPresetNameTaken({ storage }: Core, { id, mode, name }: Preset): boolean {
  const matches = listPresets(storage.getRecords('presets'), mode).filter(
    (preset) => isSameName(preset.name, name) || isSameName(getPresetName(preset), name),
  );
  return matches.length > 0 && matches.every((preset) => preset.id !== id);
}

function buildPreset(core: Core, draft: Preset): Preset {
  const { storage, services } = core;
  if (!canSavePreset(core, draft))
    throw new RangeError(`preset ${draft.id} exceeds the free limit`);
  if (isPresetNameTaken(core, draft))
    throw new RangeError(`name must be unique in mode ${draft.mode}, received "${draft.name}"`);
  const storedPreset = storage.getRecord('presets', draft.id);
  const hasBuiltInSound = findBuiltInPreset(draft.id)?.mixId !== undefined;
  return presetSchema.parse({
    ...draft,
    mixId: draft.mixId ?? (hasBuiltInSound ? UNCHANGED_MIX_ID : undefined),
    order: storedPreset?.order ?? getNextOrder(storage.getRecords('presets'), draft.mode),
    updatedAt: getNextUpdatedAt(storedPreset, services.clock.getNowMs()),
  });
}

/**
 * Keeps the selection and the changes on the mode's screen. With `isSoundChosen`, a selected preset
 * applies its sound, even if it named that sound before.
 */
export function savePreset(core: Core, draft: Preset, isSoundChosen = false): Promise<void> {
  const { storage } = core;
  return storage.runTransaction((transaction) => {
    const preset = buildPreset(core, draft);
    const appliesSound =
      isSoundChosen || preset.mixId !== storage.getRecord('presets', preset.id)?.mixId;
    transaction.putRecords('presets', [preset]);
    refreshSetups(core, transaction, { presets: [preset] }, (setup) =>
      appliesSound && setup.preset.id === preset.id
        ? applyPresetSound(setup, preset, storage.getRecords('mixes'))
        : setup,
    );
  });
}

/** Saves a new preset. The mix that `UNSAVED_MIX_ID` stands for gets the preset's name. */
export function saveAndSelectPreset(core: Core, draft: Preset): Promise<void> {
  return core.storage.runTransaction((transaction) => {
    let preset = buildPreset(core, draft);
    let setup = getSetup(core, preset.mode);
    const recipes = [...core.storage.getRecords('mixes')];
    if (preset.mixId === UNSAVED_MIX_ID && setup.unsavedMix) {
      const name = getUniqueName(preset.name, (text) => findMixByName(recipes, text) !== undefined);
      const recipe = buildRecipe(core, setup.unsavedMix, name);
      transaction.putRecords('mixes', [recipe]);
      recipes.push(recipe);
      preset = { ...preset, mixId: recipe.id };
      setup = { ...setup, unsavedMix: undefined };
    }
    transaction.putRecords('presets', [preset]);
    transaction.putRecords('setups', [applyPreset(setup, preset, recipes)]);
  });
}

/** A negative `offset` moves the preset toward the top of its list. */
export function movePreset(
  { storage, services }: Core,
  presetId: string,
  offset: number,
): Promise<void> {
  return storage.runTransaction((transaction) => {
    const preset = storage.getRecord('presets', presetId);
    if (!preset) return;
    const nowMs = services.clock.getNowMs();
    const movedPresets = reorderPresets(storage.getRecords('presets'), preset, offset);
    transaction.putRecords(
      'presets',
      movedPresets.map((record) => ({ ...record, updatedAt: getNextUpdatedAt(record, nowMs) })),
    );
  });
}

/** An edited setup keeps its values and its sound, as an edit of `preset`. */
function replaceSetupPreset(core: Core, setup: Setup, preset: Preset): Setup {
  if (!getStartPreset(core, setup).isEdited)
    return applyPreset(setup, preset, core.storage.getRecords('mixes'));
  const { id, name, builtIn, mixId } = preset;
  return { ...setup, preset: { ...setup.preset, id, name, builtIn, mixId } };
}

/** The first preset of its mode replaces it on the mode's screen and on the widgets. */
export function deletePreset(core: Core, presetId: string): Promise<void> {
  const { storage } = core;
  return storage.runTransaction((transaction) => {
    const preset = storage.getRecord('presets', presetId);
    if (!preset) return;
    if (preset.builtIn) throw new Error(`presetId ${presetId} is built in and cannot be deleted`);
    transaction.deleteRecords('presets', [presetId]);

    const setup = getSetup(core, preset.mode);
    const firstPreset = listPresets(storage.getRecords('presets'), preset.mode).find(
      ({ id }) => id !== presetId,
    );
    if (!firstPreset) return;
    if (setup.preset.id === presetId) {
      transaction.putRecords('setups', [replaceSetupPreset(core, setup, firstPreset)]);
    }
    if (storage.getValue('lastPreset').id === presetId) {
      transaction.setValue('lastPreset', firstPreset);
    }
  });
}
