import {
  isDriftOff,
  NO_MIX_ID,
  type BreathePreset,
  type FocusPreset,
  type MeditatePreset,
  type Preset,
} from '../../domain/presets/preset';
import { findMix } from '../../domain/sound/mix-list';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import { formatCommaList } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getSoundLabel } from '../sound/sound-names';
import { formatMinutes } from '../time/format-duration';
import { describeIntervalBells } from './describe-bells';

function listFocusParts(preset: FocusPreset): string[] {
  const { cycles, workMin, breakMin } = preset;
  if (preset.isOpenEnded) return [i18n.t('Open-ended')];
  const parts = [
    i18n.t('{cycles, number} × {workMin, number} min', { cycles, workMin }),
    i18n.t('{breakMin, number} min break', { breakMin }),
  ];
  if (preset.waitsBetweenPhases) parts.push(i18n.t('waits for you'));
  return parts;
}

function listMeditateParts(preset: MeditatePreset): string[] {
  const { kind, durationMin = 0 } = preset;
  const parts = [kind === 'open' ? i18n.t('Open-ended') : formatMinutes(durationMin)];
  const intervalText = describeIntervalBells(preset);
  if (intervalText) parts.push(intervalText.withSubject);
  if (isDriftOff(preset)) parts.push(i18n.t('drift-off', {}, { comment: 'The sound fades out' }));
  return parts;
}

/** Returns "In 4, hold 7, out 8". */
export function describeBreathSteps(preset: BreathePreset): string {
  const { inhale, secondInhale, hold1, exhale, hold2 } = preset;
  const listHold = (hold: number): string[] =>
    hold > 0 ? [i18n.t('hold {hold, number}', { hold }, { comment: 'In 4, hold 7, out 8' })] : [];
  return formatCommaList([
    secondInhale === undefined
      ? i18n.t('In {inhale, number}', { inhale }, { comment: 'Seconds: In 4, hold 7, out 8' })
      : i18n.t('In {inhale, number} + {secondInhale, number}', { inhale, secondInhale }),
    ...listHold(hold1),
    i18n.t('out {exhale, number}', { exhale }, { comment: 'In 4, hold 7, out 8' }),
    ...listHold(hold2),
  ]);
}

function listBreatheParts(preset: BreathePreset): string[] {
  const { durationMin = 0, cycles: count } = preset;
  const length =
    count === undefined
      ? formatMinutes(durationMin)
      : i18n.t('{count, plural, one {# breath} other {# breaths}}', { count });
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

/** Adds the sound that selecting `preset` applies, if it has one. */
export function describePresetWithSound(preset: Preset, recipes: readonly MixRecipe[]): string {
  const mix = findMix(recipes, preset.mixId);
  if (!mix && preset.mixId !== NO_MIX_ID) return describePreset(preset);
  return [describePreset(preset), getSoundLabel(mix, recipes)].join(' · ');
}
