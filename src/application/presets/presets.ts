import { presetSchema, type Preset } from '../../domain/presets/preset';
import { getNextOrder, listPresets, reorderPresets } from '../../domain/presets/preset-order';
import type { Mode } from '../../domain/session/session';
import { findUneditedRecipe } from '../../domain/sound/mix-list';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import { canSavePreset } from '../purchases/free-limits';
import { getSetup, replaceSetupPreset } from './setups';

/** Returns an unsaved and unnamed copy of what the screen of `mode` shows. */
export function createPresetDraft(core: Core, mode: Mode): Preset {
  const { preset, mix } = getSetup(core, mode);
  const mixId = mix ? findUneditedRecipe(mix, core.storage.getRecords('mixes'))?.id : preset.mixId;
  return { ...preset, id: core.services.device.createUuid(), name: '', builtIn: false, mixId };
}

/** A new preset goes last and is selected. An edit of the selected preset updates its mode's setup. */
export function savePreset(core: Core, draft: Preset): Promise<void> {
  const { storage, services } = core;
  return storage.runTransaction((transaction) => {
    if (!canSavePreset(core, draft))
      throw new RangeError(`preset ${draft.id} exceeds the free limit`);
    const storedPreset = storage.getRecord('presets', draft.id);
    const preset = presetSchema.parse({
      ...draft,
      order: storedPreset?.order ?? getNextOrder(storage.getRecords('presets'), draft.mode),
      updatedAt: getNextUpdatedAt(storedPreset, services.clock.getNowMs()),
    });
    transaction.putRecords('presets', [preset]);
    if (storage.getValue('lastPreset').id === preset.id) transaction.setValue('lastPreset', preset);

    const setup = getSetup(core, preset.mode);
    if (storedPreset && setup.preset.id !== preset.id) return;
    // `setup.mix` would override the preset's new `mixId`.
    const mix = preset.mixId === storedPreset?.mixId ? setup.mix : undefined;
    transaction.putRecords('setups', [{ ...setup, preset, mix }]);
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
      transaction.putRecords('setups', [replaceSetupPreset(setup, firstPreset)]);
    }
    if (storage.getValue('lastPreset').id === presetId) {
      transaction.setValue('lastPreset', firstPreset);
    }
  });
}
