import { presetSchema, type Preset } from '../../domain/presets/preset';
import { getNextOrder } from '../../domain/presets/preset-order';
import type { Mode } from '../../domain/session/mode';
import { findUneditedRecipe } from '../../domain/sound/mix-list';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';
import { canSavePreset } from '../purchases/free-limits';
import { getSetup } from './setups';

/** Returns an unsaved and unnamed copy of what the screen of `mode` shows. */
export function createPresetDraft(core: Core, mode: Mode): Preset {
  const { preset, mix } = getSetup(core, mode);
  const mixId = mix ? findUneditedRecipe(mix, core.store.getRecords('mixes'))?.id : preset.mixId;
  return { ...preset, id: core.services.device.createUuid(), name: '', builtIn: false, mixId };
}

/** A new preset goes last and is selected. An edit of the selected preset updates its mode's setup. */
export function savePreset(core: Core, draft: Preset): Promise<void> {
  const { store, services } = core;
  return store.runTransaction((transaction) => {
    if (!canSavePreset(core, draft))
      throw new RangeError(`preset ${draft.id} exceeds the free limit`);
    const storedPreset = store.getRecord('presets', draft.id);
    const preset = presetSchema.parse({
      ...draft,
      order: storedPreset?.order ?? getNextOrder(store.getRecords('presets'), draft.mode),
      updatedAt: getNextUpdatedAt(storedPreset, services.clock.getNowMs()),
    });
    transaction.putRecords('presets', [preset]);
    if (store.getValue('lastPreset').id === preset.id) transaction.setValue('lastPreset', preset);

    const setup = getSetup(core, preset.mode);
    if (storedPreset && setup.preset.id !== preset.id) return;
    // A mix left in the mixer would override the mix that the preset now names.
    const mix = preset.mixId === storedPreset?.mixId ? setup.mix : undefined;
    transaction.putRecords('setups', [{ ...setup, preset, mix }]);
  });
}
