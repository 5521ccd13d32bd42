import type { Preset } from '../../domain/presets/preset';
import type { Setup } from '../../domain/presets/setup';
import type { Core } from '../core';
import { updateSetup } from './setups';

/** A preset that names no mix keeps the mix that was left in the mixer. */
export function replaceSetupPreset(setup: Setup, preset: Preset): Setup {
  return { ...setup, preset, mix: preset.mixId === undefined ? setup.mix : undefined };
}

export function selectPreset(core: Core, preset: Preset): Promise<void> {
  return updateSetup(core, preset.mode, (setup) => replaceSetupPreset(setup, preset));
}
