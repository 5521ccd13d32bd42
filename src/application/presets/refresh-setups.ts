import type { Preset } from '../../domain/presets/preset';
import { arePresetsEqual } from '../../domain/presets/preset-changes';
import { findUneditedRecipe } from '../../domain/sound/mix-list';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

interface WrittenRecords {
  presets?: readonly Preset[];
  mixes: readonly MixRecipe[];
}

/**
 * The setups and `lastPreset` hold copies of records. A copy that the user has not changed follows
 * the record that `transaction` writes over its original.
 */
export function refreshSetups(
  store: Store,
  transaction: Transaction,
  { presets = [], mixes }: WrittenRecords,
): void {
  function refreshPreset(copy: Preset): Preset {
    const original = store.getRecord('presets', copy.id);
    if (!original || !arePresetsEqual(copy, original)) return copy;
    return presets.find(({ id, mode }) => id === copy.id && mode === copy.mode) ?? copy;
  }

  function refreshMix(copy: MixRecipe): MixRecipe {
    if (!findUneditedRecipe(copy, store.getRecords('mixes'))) return copy;
    return mixes.find(({ id }) => id === copy.id) ?? copy;
  }

  const setups = store.getRecords('setups').map(({ id, preset, mix }) => ({
    id,
    preset: refreshPreset(preset),
    mix: mix && refreshMix(mix),
  }));
  transaction.putRecords('setups', setups);
  transaction.setValue('lastPreset', refreshPreset(store.getValue('lastPreset')));
}
