import { canAddCustomRecord } from '../../domain/entitlement/free-limit';
import type { Preset } from '../../domain/presets/preset';
import { listPresets } from '../../domain/presets/preset-order';
import type { Mode } from '../../domain/session/mode';
import { findMixByName } from '../../domain/sound/mix-list';
import type { Core } from '../core';

export function canAddPreset({ store }: Core, mode: Mode): boolean {
  const presets = listPresets(store.getRecords('presets'), mode);
  return canAddCustomRecord(store.getValue('entitlement'), presets);
}

/** An edit of a stored preset is allowed even over the limit. */
export function canSavePreset(core: Core, { id, mode }: Preset): boolean {
  return core.store.getRecord('presets', id) !== undefined || canAddPreset(core, mode);
}

/** Replacing the saved mix of that name is allowed even over the limit. */
export function canSaveMix({ store }: Core, name: string): boolean {
  const customRecipes = store.getRecords('mixes').filter(({ builtIn }) => !builtIn);
  if (findMixByName(customRecipes, name)) return true;
  return canAddCustomRecord(store.getValue('entitlement'), customRecipes);
}
