import isEqual from 'fast-deep-equal';

import {
  filterItems,
  scaleProgress,
  visitItems,
  type BatchedTask,
} from '../../../primitives/batched-task';
import { BUILT_IN_PRESETS } from '../../presets/built-in-presets';
import type { Preset } from '../../presets/preset';
import type { Session } from '../../session/session';
import type { Settings } from '../../settings/settings';
import { BUILT_IN_MIXES } from '../../sound/built-in-mixes';
import { getUniqueName } from '../../sound/mix-list';
import type { MixRecipe } from '../../sound/mix-recipe';
import { getEditTimeMs, type Versioned } from '../../time/updated-at';
import type { BackupData } from './backup-payload';
import { planModeScreens, type DeviceData, type ModeScreensPlan } from './plan-mode-screens';

interface MixRename {
  oldName: string;
  newName: string;
}

/** Numbers each of `writtenMixes` whose name, in any letter case, a kept or earlier mix has. */
function assignUniqueMixNames(
  writtenMixes: readonly MixRecipe[],
  keptMixes: readonly MixRecipe[],
): { mixes: MixRecipe[]; renames: MixRename[] } {
  // A map keeps the last entry of a key, so after reversing it holds the first mix of each name.
  const idsByName = new Map(
    [...keptMixes, ...writtenMixes].reverse().map(({ id, name }) => [name.toLowerCase(), id]),
  );
  const renames: MixRename[] = [];
  const mixes = writtenMixes.map((mix) => {
    if (idsByName.get(mix.name.toLowerCase()) === mix.id) return mix;
    const name = getUniqueName(mix.name, (candidate) => idsByName.has(candidate.toLowerCase()));
    idsByName.set(name.toLowerCase(), mix.id);
    renames.push({ oldName: mix.name, newName: name });
    return { ...mix, name };
  });
  return { mixes, renames };
}

export type RestoreMode = 'merge' | 'replace';

/** Where a choice is undefined, the later `updatedAt` wins. Replace ignores the choices. */
export interface MergeChoices {
  keepsStoredSessions?: boolean;
  usesBackupSettings?: boolean;
}

interface StoredRecord extends Versioned {
  id: string;
}

export interface ChangedRecord<Item> {
  before: Item;
  after: Item;
}

export interface TablePlan<Item> {
  /** Merge writes these over the table. Replace empties the table first. */
  records: readonly Item[];
  addedCount: number;
  removedCount: number;
  changes: ChangedRecord<Item>[];
}

interface SettingsPlan {
  settings: Settings;
  hasDifferentSettings: boolean;
  usesBackupSettings: boolean;
}

export interface RestorePlan extends SettingsPlan {
  sessions: TablePlan<Session>;
  presets: TablePlan<Preset>;
  mixes: TablePlan<MixRecipe> & { renames: MixRename[] };
  modeScreens: ModeScreensPlan;
}

function isNewer(
  restoredRecord: Versioned,
  storedRecord: Versioned | undefined,
  nowMs: number,
): boolean {
  return !storedRecord || getEditTimeMs(restoredRecord, nowMs) > getEditTimeMs(storedRecord, nowMs);
}

function hasSameContent(left: Versioned, right: Versioned): boolean {
  return isEqual({ ...left, updatedAt: right.updatedAt }, right);
}

function indexById<Item extends StoredRecord>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

function excludeRecords<Item extends StoredRecord>(
  records: readonly Item[],
  excludedRecords: readonly Item[],
): Item[] {
  const excludedById = indexById(excludedRecords);
  return records.filter(({ id }) => !excludedById.has(id));
}

function* planTable<Item extends StoredRecord>(
  storedRecords: readonly Item[],
  records: readonly Item[],
  mode: RestoreMode,
): BatchedTask<TablePlan<Item>> {
  const unmatchedById = indexById(storedRecords);
  const changes: ChangedRecord<Item>[] = [];
  let addedCount = 0;
  yield* visitItems(records, (after) => {
    const before = unmatchedById.get(after.id);
    unmatchedById.delete(after.id);
    if (!before) addedCount += 1;
    else if (!hasSameContent(before, after)) changes.push({ before, after });
  });
  return { records, addedCount, changes, removedCount: mode === 'merge' ? 0 : unmatchedById.size };
}

function planSettings(
  storedSettings: Settings,
  restoredSettings: Settings,
  mode: RestoreMode,
  nowMs: number,
  choices: MergeChoices,
): SettingsPlan {
  const prefersBackup = mode === 'replace' || isNewer(restoredSettings, storedSettings, nowMs);
  const usesBackupSettings = mode === 'replace' || (choices.usesBackupSettings ?? prefersBackup);
  const backupSettings = {
    ...restoredSettings,
    // A restore can turn analytics off, and never on.
    analyticsOn: restoredSettings.analyticsOn && storedSettings.analyticsOn,
    updatedAt: (prefersBackup ? restoredSettings : storedSettings).updatedAt,
  };
  return {
    settings: usesBackupSettings ? backupSettings : storedSettings,
    hasDifferentSettings: !hasSameContent(storedSettings, backupSettings),
    usesBackupSettings,
  };
}

/** The preview shows this plan, and the restore writes it. */
export function* planRestore(
  storedData: DeviceData,
  restoredData: BackupData,
  mode: RestoreMode,
  nowMs: number,
  choices: MergeChoices = {},
): BatchedTask<RestorePlan> {
  /** Replace resets each of `builtInRecords` that the backup lacks. */
  function* selectRecordsToWrite<Item extends StoredRecord>(
    storedRecords: readonly Item[],
    restoredRecords: readonly Item[],
    builtInRecords: readonly Item[] = [],
  ): BatchedTask<Item[]> {
    if (mode === 'replace') return [...indexById(builtInRecords.concat(restoredRecords)).values()];
    const storedById = indexById(storedRecords);
    return yield* filterItems(restoredRecords, (record) =>
      isNewer(record, storedById.get(record.id), nowMs),
    );
  }

  const sessions =
    mode === 'merge' && choices.keepsStoredSessions
      ? excludeRecords(restoredData.sessions, storedData.sessions)
      : yield* scaleProgress(
          0,
          0.4,
          selectRecordsToWrite(storedData.sessions, restoredData.sessions),
        );
  const presets = yield* selectRecordsToWrite(
    storedData.presets,
    restoredData.presets,
    BUILT_IN_PRESETS,
  );
  const writtenMixes = yield* selectRecordsToWrite(
    storedData.mixes,
    restoredData.mixes,
    BUILT_IN_MIXES,
  );
  const keptMixes = mode === 'merge' ? excludeRecords(storedData.mixes, writtenMixes) : [];
  const { mixes, renames } = assignUniqueMixNames(writtenMixes, keptMixes);
  return {
    sessions: yield* scaleProgress(0.4, 1, planTable(storedData.sessions, sessions, mode)),
    presets: yield* planTable(storedData.presets, presets, mode),
    mixes: { ...(yield* planTable(storedData.mixes, mixes, mode)), renames },
    modeScreens: planModeScreens(storedData, restoredData, mode),
    ...planSettings(storedData.settings, restoredData.settings, mode, nowMs, choices),
  };
}
