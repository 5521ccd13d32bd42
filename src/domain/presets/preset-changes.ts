import isEqual from 'fast-deep-equal';

import { countBreaths, getBreatheDurationMs } from '../breath/breath-steps';
import { getMeditationLengthMin } from '../sound/meditation-bells';
import { MINUTE_MS } from '../time/units';
import {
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

/** The interval is at most the countdown's length, and grows back with it to the chosen one. */
export function applyPresetChanges(previous: Preset, changes: PresetChanges): Preset {
  const preset: Preset = { ...previous, ...changes };
  if (preset.mode !== 'meditate') return preset;
  const wasLimited = previous.mode === 'meditate' && previous.intervalMin === previous.durationMin;
  const keepsChoice = wasLimited && !('intervalMin' in changes);
  const chosenMin = keepsChoice
    ? (preset.chosenIntervalMin ?? preset.intervalMin)
    : preset.intervalMin;
  const lengthMin = getMeditationLengthMin(preset);
  return chosenMin !== undefined && chosenMin > lengthMin
    ? { ...preset, intervalMin: lengthMin, chosenIntervalMin: chosenMin }
    : { ...preset, intervalMin: chosenMin, chosenIntervalMin: undefined };
}

function getWholeMinutes(preset: BreathePreset): number {
  // Rounding down undoes the rounding up to a whole breath.
  const minutes = Math.floor(getBreatheDurationMs(preset) / MINUTE_MS);
  return Math.min(Math.max(minutes, BREATHE_MINUTES_RANGE.min), BREATHE_MINUTES_RANGE.max);
}

/** Returns the changes that express the length in `unit`. Converting back restores the length. */
export function convertBreatheLength(preset: BreathePreset, unit: LengthUnit): PresetChanges {
  const { durationMin, cycles, chosenCycles } = preset;
  if (unit === 'minutes') {
    return {
      durationMin: durationMin ?? getWholeMinutes(preset),
      cycles: undefined,
      chosenCycles: cycles ?? chosenCycles,
    };
  }
  const areMinutesUnchanged =
    chosenCycles !== undefined &&
    getWholeMinutes({ ...preset, cycles: chosenCycles }) === durationMin;
  return {
    durationMin: undefined,
    cycles: areMinutesUnchanged ? chosenCycles : countBreaths(preset),
    chosenCycles: undefined,
  };
}

// The user neither sees nor sets these fields. The last two only serve to undo a change.
const UNCOMPARED_FIELDS = ['order', 'updatedAt', 'chosenCycles', 'chosenIntervalMin'];

/** A missing field equals an undefined one. */
export function arePresetsEqual(left: Preset, right: Preset): boolean {
  const fieldNames = Object.keys({ ...left, ...right }) as (keyof Preset)[];
  return fieldNames
    .filter((fieldName) => !UNCOMPARED_FIELDS.includes(fieldName))
    .every((fieldName) => isEqual(left[fieldName], right[fieldName]));
}
