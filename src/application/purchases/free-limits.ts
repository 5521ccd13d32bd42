import type { Preset } from '../../domain/presets/preset';
import { listPresets } from '../../domain/presets/preset-order';
import { canAddCustomRecord } from '../../domain/purchases/entitlement';
import type { Mode } from '../../domain/session/session';
import { findMixByName } from '../../domain/sound/mix-list';
import type { Core } from '../core';

export function canAddPreset({ storage }: Core, mode: Mode): boolean {
  const presets = listPresets(storage.getRecords('presets'), mode);
  return canAddCustomRecord(storage.getValue('entitlement'), presets);
}

/** An edit of a stored preset is allowed even over the limit. */
export function canSavePreset(core: Core, { id, mode }: Preset): boolean {
  return core.storage.getRecord('presets', id) !== undefined || canAddPreset(core, mode);
}

/** Replacing the saved mix of that name is allowed even over the limit. */
export function canSaveMix({ storage }: Core, name: string): boolean {
  const customRecipes = storage.getRecords('mixes').filter(({ builtIn }) => !builtIn);
  if (findMixByName(customRecipes, name)) return true;
  return canAddCustomRecord(storage.getValue('entitlement'), customRecipes);
}
