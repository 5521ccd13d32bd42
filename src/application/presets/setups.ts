import { DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import { presetSchema, type Preset } from '../../domain/presets/preset';
import { CUSTOM_PRESET_NAME, matchesStoredPreset } from '../../domain/presets/preset-changes';
import type { Setup } from '../../domain/presets/setup';
import type { Mode } from '../../domain/session/mode';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import type { Core } from '../core';

export function getSetup({ store }: Pick<Core, 'store'>, mode: Mode): Setup {
  const defaultPreset = DEFAULT_PRESETS[mode];
  const preset = store.getRecord('presets', defaultPreset.id) ?? defaultPreset;
  return store.getRecord('setups', mode) ?? { id: mode, preset };
}

/** Returns what Start runs. A session does not take the name of a preset that it differs from. */
export function getStartPreset({ store }: Core, { preset }: Setup): Preset {
  const storedPreset = store.getRecord('presets', preset.id) ?? preset;
  return matchesStoredPreset(preset, storedPreset)
    ? preset
    : { ...preset, name: CUSTOM_PRESET_NAME };
}

/** Returns the mix left in the mixer, else the preset's mix, else the default mix. */
export function getSetupMix({ store }: Pick<Core, 'store'>, setup: Setup): MixRecipe | undefined {
  const findMix = (mixId?: string): MixRecipe | undefined =>
    mixId === undefined ? undefined : store.getRecord('mixes', mixId);
  return (
    setup.mix ?? findMix(setup.preset.mixId) ?? findMix(store.getValue('settings').defaultMixId)
  );
}

export function updateSetup(
  core: Core,
  mode: Mode,
  changeSetup: (setup: Setup) => Setup,
): Promise<void> {
  return core.store.runTransaction((transaction) => {
    const setup = changeSetup(getSetup(core, mode));
    transaction.putRecords('setups', [{ ...setup, preset: presetSchema.parse(setup.preset) }]);
  });
}
