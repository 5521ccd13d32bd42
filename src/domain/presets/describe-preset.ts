import { describeIntervalBells } from '../sound/meditation-bells';
import { formatCount } from '../text/format-text';
import {
  isDriftOff,
  type BreathePreset,
  type FocusPreset,
  type MeditatePreset,
  type Preset,
} from './preset';

function listFocusParts(preset: FocusPreset): string[] {
  if (preset.isOpenEnded) return ['Open-ended'];
  const parts = [`${preset.cycles} × ${preset.workMin} min`, `${preset.breakMin} min break`];
  if (preset.waitsBetweenPhases) parts.push('waits for you');
  return parts;
}

function listMeditateParts(preset: MeditatePreset): string[] {
  const { kind, durationMin } = preset;
  const parts = [kind === 'open' ? 'Open-ended' : `${durationMin} min`];
  const intervalText = describeIntervalBells(preset);
  if (intervalText) parts.push(`bell ${intervalText}`);
  if (isDriftOff(preset)) parts.push('drift-off');
  return parts;
}

/** Returns "In 4, hold 7, out 8". */
export function describeBreathSteps(preset: BreathePreset): string {
  const { inhale, secondInhale, hold1, exhale, hold2 } = preset;
  const steps = [
    secondInhale === undefined ? `In ${inhale}` : `In ${inhale} + ${secondInhale}`,
    hold1 > 0 && `hold ${hold1}`,
    `out ${exhale}`,
    hold2 > 0 && `hold ${hold2}`,
  ];
  return steps.filter(Boolean).join(', ');
}

function listBreatheParts(preset: BreathePreset): string[] {
  const { durationMin, cycles } = preset;
  const length = cycles === undefined ? `${durationMin} min` : formatCount(cycles, 'breath');
  return [describeBreathSteps(preset), length];
}

/** Returns one line for a list, such as "4 × 25 min · 5 min break". */
export function describePreset(preset: Preset): string {
  switch (preset.mode) {
    case 'focus':
      return listFocusParts(preset).join(' · ');
    case 'meditate':
      return listMeditateParts(preset).join(' · ');
    case 'breathe':
      return listBreatheParts(preset).join(' · ');
  }
}

export function getPresetLabel({ name, isEdited }: Preset): string {
  return isEdited ? `${name} (edited)` : name;
}
