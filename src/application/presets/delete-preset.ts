import { listPresets } from '../../domain/presets/preset-order';
import type { Core } from '../core';
import { replaceSetupPreset } from './select-preset';
import { getSetup } from './setups';

/** The first preset of its mode replaces it on the mode's screen and on the widgets. */
export function deletePreset(core: Core, presetId: string): Promise<void> {
  const { store } = core;
  return store.runTransaction((transaction) => {
    const preset = store.getRecord('presets', presetId);
    if (!preset) return;
    if (preset.builtIn) throw new Error(`presetId ${presetId} is built in and cannot be deleted`);
    transaction.deleteRecords('presets', [presetId]);

    const setup = getSetup(core, preset.mode);
    const firstPreset = listPresets(store.getRecords('presets'), preset.mode).find(
      ({ id }) => id !== presetId,
    );
    if (!firstPreset) return;
    if (setup.preset.id === presetId) {
      transaction.putRecords('setups', [replaceSetupPreset(setup, firstPreset)]);
    }
    if (store.getValue('lastPreset').id === presetId) {
      transaction.setValue('lastPreset', firstPreset);
    }
  });
}
