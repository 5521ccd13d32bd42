import { limitInterval, type PresetChanges } from '../../domain/presets/preset-changes';
import type { Mode } from '../../domain/session/mode';
import type { Core } from '../core';
import { updateSetup } from './setups';

/** Changes what the screen of `mode` will start. The stored preset stays as it is. */
export function adjustSetup(core: Core, mode: Mode, changes: PresetChanges): Promise<void> {
  return updateSetup(core, mode, (setup) => ({
    ...setup,
    preset: limitInterval({ ...setup.preset, ...changes }),
  }));
}
