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

export function canAddMix({ storage }: Core): boolean {
  return canAddCustomRecord(storage.getValue('entitlement'), storage.getRecords('mixes'));
}

/** Replacing the saved mix of that name is allowed even over the limit. */
export function canSaveMix(core: Core, name: string): boolean {
  const customRecipes = core.storage.getRecords('mixes').filter(({ builtIn }) => !builtIn);
  return findMixByName(customRecipes, name) !== undefined || canAddMix(core);
}
