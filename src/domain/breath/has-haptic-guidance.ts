import type { Preset } from '../presets/preset';

export function hasHapticGuidance(preset: Preset): boolean {
  return preset.mode === 'breathe' && preset.guidance === 'haptic';
}
