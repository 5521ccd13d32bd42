import isEqual from 'fast-deep-equal';

import { arePresetsEqual } from '../../presets/preset-changes';
import { resolveSetup, type Setup, type StoredSetup } from '../../presets/setup';
import { MODES, type Mode, type SelectedLabels } from '../../session/session';
import type { BackupData } from './backup-payload';

// A mode screen is the setup and the selected label of one mode. A restore takes both or neither.

/** The device's side of a restore. Its setups can be version 1 rows. */
export interface DeviceData extends Omit<BackupData, 'setups'> {
  setups?: readonly StoredSetup[];
}

export interface ModeScreensPlan {
  /** Merge writes these over the table. Replace empties the table first. */
  setups: Setup[];
  selectedLabels: SelectedLabels;
  /** `isReset` is true where the backup has no screen for `mode`. */
  changes: { mode: Mode; isReset: boolean }[];
}

function hasModeScreen({ setups = [], selectedLabels }: DeviceData, mode: Mode): boolean {
  return setups.some(({ id }) => id === mode) || selectedLabels?.[mode] !== undefined;
}

function hasSameModeScreen(left: DeviceData, right: DeviceData, mode: Mode): boolean {
  const leftSetup = resolveSetup(mode, left);
  const rightSetup = resolveSetup(mode, right);
  return (
    arePresetsEqual(leftSetup.preset, rightSetup.preset) &&
    isEqual(leftSetup.sound, rightSetup.sound) &&
    isEqual(leftSetup.unsavedMix, rightSetup.unsavedMix) &&
    left.selectedLabels?.[mode] === right.selectedLabels?.[mode]
  );
}

/** A mode screen has no `updatedAt`, so Merge only adds those that the device lacks. */
export function planModeScreens(
  storedData: DeviceData,
  backup: BackupData,
  restoreMode: 'merge' | 'replace',
): ModeScreensPlan {
  const restoredModes = MODES.filter((mode) =>
    hasModeScreen(storedData, mode) ? restoreMode === 'replace' : hasModeScreen(backup, mode),
  );
  const selectedLabels = { ...storedData.selectedLabels };
  for (const mode of restoredModes) selectedLabels[mode] = backup.selectedLabels?.[mode];
  return {
    setups: (backup.setups ?? []).filter(({ id }) => restoredModes.includes(id)),
    selectedLabels,
    changes: restoredModes
      .filter((mode) => !hasSameModeScreen(storedData, backup, mode))
      .map((mode) => ({ mode, isReset: !hasModeScreen(backup, mode) })),
  };
}
