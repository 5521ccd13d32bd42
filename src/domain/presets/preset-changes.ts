import isEqual from 'fast-deep-equal';

import { countBreaths, getBreatheDurationMs } from '../breath/breath-steps';
import { MINUTE_MS } from '../time/units';
import {
  BREATHE_CYCLES_RANGE,
  BREATHE_MINUTES_RANGE,
  type BreathePreset,
  type FocusPreset,
  type MeditatePreset,
  type Preset,
} from './preset';

export type PresetChanges = Partial<
  Omit<FocusPreset, 'mode'> & Omit<MeditatePreset, 'mode'> & Omit<BreathePreset, 'mode'>
>;

export type LengthUnit = 'minutes' | 'cycles';

/** Shortens an interval that is longer than the countdown. */
export function limitInterval(preset: Preset): Preset {
  if (preset.mode !== 'meditate' || preset.kind === 'open') return preset;
  const { intervalMin = 0, durationMin = Infinity } = preset;
  return intervalMin > durationMin ? { ...preset, intervalMin: durationMin } : preset;
}

/** Returns the changes that express about the same length in `unit`. */
export function convertBreatheLength(preset: BreathePreset, unit: LengthUnit): PresetChanges {
  if (unit === 'cycles') {
    return {
      durationMin: undefined,
      cycles: Math.min(countBreaths(preset), BREATHE_CYCLES_RANGE.max),
    };
  }
  // Rounding down undoes the rounding up to a whole breath.
  const wholeMinutes = preset.durationMin ?? Math.floor(getBreatheDurationMs(preset) / MINUTE_MS);
  const { min, max } = BREATHE_MINUTES_RANGE;
  return { durationMin: Math.min(Math.max(wholeMinutes, min), max), cycles: undefined };
}

/** Compares all fields but `order` and `updatedAt`. A missing field equals an undefined one. */
export function arePresetsEqual(left: Preset, right: Preset): boolean {
  const fieldNames = Object.keys({ ...left, ...right }) as (keyof Preset)[];
  return fieldNames
    .filter((fieldName) => fieldName !== 'order' && fieldName !== 'updatedAt')
    .every((fieldName) => isEqual(left[fieldName], right[fieldName]));
}

/** The name of a setup that differs from its stored preset. */
export const CUSTOM_PRESET_NAME = 'Custom';

/** Like `arePresetsEqual`, but ignores the length and the guidance of a breathe preset. */
export function matchesStoredPreset(preset: Preset, storedPreset: Preset): boolean {
  if (preset.mode !== 'breathe' || storedPreset.mode !== 'breathe')
    return arePresetsEqual(preset, storedPreset);
  const { durationMin, cycles, guidance } = storedPreset;
  return arePresetsEqual({ ...preset, durationMin, cycles, guidance }, storedPreset);
}
