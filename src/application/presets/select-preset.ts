import type { Preset } from '../../domain/presets/preset';
import type { Setup } from '../../domain/presets/setup';
import type { Core } from '../core';
import { updateSetup } from './setups';

/** A preset that names no mix keeps the mix that was left in the mixer. */
export function replaceSetupPreset(setup: Setup, preset: Preset): Setup {
  return { ...setup, preset, mix: preset.mixId === undefined ? setup.mix : undefined };
}

/** Haptic guidance stays on from one built-in pattern to the next. */
function keepHapticGuidance(previous: Preset, next: Preset): Preset {
  const wasHaptic = previous.mode === 'breathe' && previous.guidance === 'haptic';
  return wasHaptic && next.mode === 'breathe' && next.builtIn
    ? { ...next, guidance: 'haptic' }
    : next;
}

export function selectPreset(core: Core, preset: Preset): Promise<void> {
  return updateSetup(core, preset.mode, (setup) =>
    replaceSetupPreset(setup, keepHapticGuidance(setup.preset, preset)),
  );
}
