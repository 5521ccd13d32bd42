import { hasHapticGuidance } from '../../domain/breath/breath-guidance';
import { DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import { presetSchema, type Preset, type Setup } from '../../domain/presets/preset';
import {
  arePresetsEqual,
  CUSTOM_PRESET_NAME,
  applyPresetChanges,
  matchesStoredPreset,
  type PresetChanges,
} from '../../domain/presets/preset-changes';
import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/session';
import { findUneditedRecipe } from '../../domain/sound/mix-list';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import type { Core } from '../core';
import type { Storage, Transaction } from '../storage/storage';

export function getSetup({ storage }: Pick<Core, 'storage'>, mode: Mode): Setup {
  const defaultPreset = DEFAULT_PRESETS[mode];
  const preset = storage.getRecord('presets', defaultPreset.id) ?? defaultPreset;
  return storage.getRecord('setups', mode) ?? { id: mode, preset };
}

/** Returns the preset that Start runs, renamed if it differs from the stored preset. */
export function getStartPreset({ storage }: Core, { preset }: Setup): Preset {
  const storedPreset = storage.getRecord('presets', preset.id) ?? preset;
  return matchesStoredPreset(preset, storedPreset)
    ? preset
    : { ...preset, name: CUSTOM_PRESET_NAME };
}

/** Returns `setup.mix`, else the preset's mix, else the default mix. */
export function getSetupMix(
  { storage }: Pick<Core, 'storage'>,
  setup: Setup,
): MixRecipe | undefined {
  const findMix = (mixId?: string): MixRecipe | undefined =>
    mixId === undefined ? undefined : storage.getRecord('mixes', mixId);
  return (
    setup.mix ?? findMix(setup.preset.mixId) ?? findMix(storage.getValue('settings').defaultMixId)
  );
}

export function updateSetup(
  core: Core,
  mode: Mode,
  changeSetup: (setup: Setup) => Setup,
): Promise<void> {
  return core.storage.runTransaction((transaction) => {
    const setup = changeSetup(getSetup(core, mode));
    transaction.putRecords('setups', [{ ...setup, preset: presetSchema.parse(setup.preset) }]);
  });
}

/** Changes what the screen of `mode` will start. The stored preset stays as it is. */
export function adjustSetup(core: Core, mode: Mode, changes: PresetChanges): Promise<void> {
  return updateSetup(core, mode, (setup) => ({
    ...setup,
    preset: applyPresetChanges(setup.preset, changes),
  }));
}

/** Keeps `setup.mix` unless `preset` has a `mixId`. */
export function replaceSetupPreset(setup: Setup, preset: Preset): Setup {
  return { ...setup, preset, mix: preset.mixId === undefined ? setup.mix : undefined };
}

/** Haptic guidance stays on from one built-in pattern to the next. */
function keepHapticGuidance(previous: Preset, next: Preset): Preset {
  const staysHaptic = hasHapticGuidance(previous) && next.mode === 'breathe' && next.builtIn;
  return staysHaptic ? { ...next, guidance: 'haptic' } : next;
}

export function selectPreset(core: Core, preset: Preset): Promise<void> {
  return updateSetup(core, preset.mode, (setup) =>
    replaceSetupPreset(setup, keepHapticGuidance(setup.preset, preset)),
  );
}

/**
 * The setups and `lastPreset` hold copies of records. A copy that the user has not changed follows
 * the record that `transaction` writes over its original.
 */
export function refreshSetups(
  storage: Storage,
  transaction: Transaction,
  { presets = [], mixes }: { presets?: readonly Preset[]; mixes: readonly MixRecipe[] },
): void {
  function refreshPreset(copy: Preset): Preset {
    const original = storage.getRecord('presets', copy.id);
    if (!original || !arePresetsEqual(copy, original)) return copy;
    return presets.find(({ id, mode }) => id === copy.id && mode === copy.mode) ?? copy;
  }

  function refreshMix(copy: MixRecipe): MixRecipe {
    if (!findUneditedRecipe(copy, storage.getRecords('mixes'))) return copy;
    return mixes.find(({ id }) => id === copy.id) ?? copy;
  }

  const setups = storage.getRecords('setups').map((setup) => ({
    ...setup,
    preset: refreshPreset(setup.preset),
    mix: setup.mix && refreshMix(setup.mix),
  }));
  transaction.putRecords('setups', setups);
  transaction.setValue('lastPreset', refreshPreset(storage.getValue('lastPreset')));
}

/** Returns the last preset, with the mix that it would play now on its mode's screen. */
export function getWidgetStart(core: Pick<Core, 'storage'>): Pick<ActiveSession, 'preset' | 'mix'> {
  const preset = core.storage.getValue('lastPreset');
  const setup = getSetup(core, preset.mode);
  const isSelected = setup.preset.id === preset.id;
  return { preset, mix: getSetupMix(core, isSelected ? setup : replaceSetupPreset(setup, preset)) };
}
