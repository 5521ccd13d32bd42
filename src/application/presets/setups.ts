import isEqual from 'fast-deep-equal';

import { presetSchema, type Preset } from '../../domain/presets/preset';
import { applyPresetChanges, type PresetChanges } from '../../domain/presets/preset-changes';
import {
  applyPreset,
  applyPresetSound,
  isSetupEdited,
  refreshPresetCopy,
  resolveSetup,
  type Setup,
} from '../../domain/presets/setup';
import type { ActiveSession } from '../../domain/session/active-session';
import { MODES, type Mode } from '../../domain/session/session';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { resolveMix, type MixLibrary } from '../../domain/sound/sound-choice';
import type { Core } from '../core';
import type { Transaction } from '../storage/transaction';

type StorageCore = Pick<Core, 'storage'>;

export function getMixLibrary({ storage }: StorageCore): MixLibrary {
  const { defaultMixId } = storage.getValue('settings');
  return { recipes: storage.getRecords('mixes'), defaultMixId };
}

export function getSetup({ storage }: StorageCore, mode: Mode): Setup {
  return resolveSetup(mode, {
    setups: storage.getRecords('setups'),
    presets: storage.getRecords('presets'),
    mixes: storage.getRecords('mixes'),
  });
}

/** Returns the preset that Start runs, with `isEdited` if `setup` differs from the stored preset. */
export function getStartPreset(core: StorageCore, setup: Setup): Preset {
  const storedPreset = core.storage.getRecord('presets', setup.preset.id) ?? setup.preset;
  return isSetupEdited(setup, storedPreset, core.storage.getRecords('mixes'))
    ? { ...setup.preset, isEdited: true }
    : setup.preset;
}

export function getSetupMix(core: StorageCore, setup: Setup): MixRecipe | undefined {
  return resolveMix(setup, getMixLibrary(core));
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

export function selectPreset(core: Core, preset: Preset): Promise<void> {
  return updateSetup(core, preset.mode, (setup) =>
    applyPreset(setup, preset, core.storage.getRecords('mixes')),
  );
}

/**
 * Call it in each transaction that writes `presets` or `mixes`. A setup or `lastPreset` follows its
 * preset where the user has not changed it. A version 1 setup is migrated before its mix changes.
 */
export function refreshSetups(
  core: StorageCore,
  transaction: Transaction,
  { presets = [], mixes = [] }: { presets?: readonly Preset[]; mixes?: readonly MixRecipe[] },
  changeSetup: (setup: Setup) => Setup = (setup) => setup,
): void {
  const { storage } = core;
  const recipes = storage.getRecords('mixes');

  function refreshPreset(copy: Preset): Preset {
    const original = storage.getRecord('presets', copy.id);
    const savedPreset = presets.find(({ id, mode }) => id === copy.id && mode === copy.mode);
    return original && savedPreset ? refreshPresetCopy(copy, original, savedPreset) : copy;
  }

  function refreshSetup(setup: Setup): Setup {
    const preset = refreshPreset(setup.preset);
    if (preset === setup.preset || getStartPreset(core, setup).isEdited)
      return { ...setup, preset };
    return applyPresetSound({ ...setup, preset }, preset, [...mixes, ...recipes]);
  }

  for (const mode of MODES) {
    const previousSetup = getSetup(core, mode);
    const setup = changeSetup(refreshSetup(previousSetup));
    // An untouched mode gets no row, because Merge restores only the setups that have none.
    const isUntouched = !storage.getRecord('setups', mode) && isEqual(setup, previousSetup);
    if (!isUntouched) transaction.putRecords('setups', [setup]);
  }
  transaction.setValue('lastPreset', refreshPreset(storage.getValue('lastPreset')));
}

/** Returns the last preset, with the mix that it would play now on its mode's screen. */
export function getWidgetStart(core: Pick<Core, 'storage'>): Pick<ActiveSession, 'preset' | 'mix'> {
  const preset = core.storage.getValue('lastPreset');
  const setup = getSetup(core, preset.mode);
  const startSetup =
    setup.preset.id === preset.id
      ? setup
      : applyPresetSound(setup, preset, core.storage.getRecords('mixes'));
  return { preset, mix: getSetupMix(core, startSetup) };
}
