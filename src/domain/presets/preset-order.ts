import type { Mode } from '../session/session';
import type { Preset } from './preset';

/** A merged backup can give two presets one `order`, so the id breaks ties. */
export function listPresets(presets: readonly Preset[], mode: Mode): Preset[] {
  return presets
    .filter((preset) => preset.mode === mode)
    .sort((left, right) => left.order - right.order || (left.id < right.id ? -1 : 1));
}

export function getNextOrder(presets: readonly Preset[], mode: Mode): number {
  return (listPresets(presets, mode).at(-1)?.order ?? -1) + 1;
}

/** Moves `preset` by `offset` positions within its mode. Returns the presets whose `order` changes. */
export function reorderPresets(
  presets: readonly Preset[],
  preset: Preset,
  offset: number,
): Preset[] {
  const modePresets = listPresets(presets, preset.mode);
  const index = modePresets.findIndex(({ id }) => id === preset.id);
  modePresets.splice(index, 1);
  modePresets.splice(Math.max(0, index + offset), 0, preset);
  return modePresets.flatMap((modePreset, order) =>
    modePreset.order === order ? [] : [{ ...modePreset, order }],
  );
}
