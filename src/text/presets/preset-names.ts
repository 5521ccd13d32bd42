import { findBuiltInPreset, VERSION_1_EDITED_NAME } from '../../domain/presets/built-in-presets';
import type { Preset } from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';

/** The keys are the stored names. */
const BUILT_IN_NAMES: Partial<Record<string, () => string>> = {
  Pomodoro: () => i18n.t('Pomodoro', {}, { comment: 'A focus preset' }),
  'Long Focus': () => i18n.t('Long Focus', {}, { comment: 'A focus preset' }),
  'Deep Work': () => i18n.t('Deep Work', {}, { comment: 'A focus preset' }),
  'Short Sit': () => i18n.t('Short Sit', {}, { comment: 'A preset. A sit is a meditation.' }),
  'Interval Sit': () => i18n.t('Interval Sit', {}, { comment: 'A preset with interval bells' }),
  'Open Sit': () => i18n.t('Open Sit', {}, { comment: 'A preset: an open-ended meditation' }),
  'Drift Off': () => i18n.t('Drift Off', {}, { comment: 'A preset for falling asleep' }),
  Box: () => i18n.t('Box', {}, { comment: 'A pattern: box breathing' }),
  '4-7-8 Relax': () => i18n.t('4-7-8 Relax', {}, { comment: 'A breathing pattern' }),
  'Physiological Sigh': () => i18n.t('Physiological Sigh', {}, { comment: 'A breathing pattern' }),
  'Coherent Resonance': () => i18n.t('Coherent Resonance', {}, { comment: 'A breathing pattern' }),
  'Cyclic Alertness': () => i18n.t('Cyclic Alertness', {}, { comment: 'A breathing pattern' }),
};

/** A built-in preset's name follows the language until the user changes it. */
export function getPresetName({ id, name }: Pick<Preset, 'id' | 'name'>): string {
  if (name !== findBuiltInPreset(id)?.name) return name;
  return BUILT_IN_NAMES[name]?.() ?? name;
}

/** The inverse of `getPresetName`, so that no translated name is stored. */
export function getStoredPresetName({ id, name }: Pick<Preset, 'id' | 'name'>): string {
  const original = findBuiltInPreset(id);
  return original && getPresetName(original) === name.trim() ? original.name : name;
}

export function getEditedLabel(name: string): string {
  return i18n.t('{name} (edited)', { name }, { comment: 'A preset or a mix with unsaved changes' });
}

/** Names the copy of a preset that a session runs. */
export function getPresetLabel(preset: Preset): string {
  if (preset.builtIn && preset.name === VERSION_1_EDITED_NAME)
    return i18n.t('Custom (preset)', {}, { message: 'Custom' });
  return preset.isEdited ? getEditedLabel(getPresetName(preset)) : getPresetName(preset);
}
