import isDeepEqual from 'fast-deep-equal';

import { BUILT_IN_PRESETS } from '../../presets/built-in-presets';
import type { Preset } from '../../presets/preset';
import type { Session } from '../../session/session';
import type { Settings } from '../../settings/settings';
import { BUILT_IN_MIXES } from '../../sound/built-in-mixes';
import type { MixRecipe } from '../../sound/mix-recipe';
import { getEditTimeMs, type Versioned } from '../../time/updated-at';
import type { UserData } from './backup-payload';
import { assignUniqueMixNames, type MixRename } from './unique-mix-names';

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
}

function isNewer(restored: Versioned, stored: Versioned | undefined, nowMs: number): boolean {
  return !stored || getEditTimeMs(restored, nowMs) > getEditTimeMs(stored, nowMs);
}

function hasSameContent(left: Versioned, right: Versioned): boolean {
  return isDeepEqual({ ...left, updatedAt: right.updatedAt }, right);
}

function indexById<Item extends StoredRecord>(records: readonly Item[]): Map<string, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Replace resets each of `builtInRecords` that the backup lacks. */
function selectRecordsToWrite<Item extends StoredRecord>(
  stored: readonly Item[],
  restored: readonly Item[],
  mode: RestoreMode,
  nowMs: number,
  builtInRecords: readonly Item[] = [],
): Item[] {
  if (mode === 'replace') return [...indexById(builtInRecords.concat(restored)).values()];
  const storedById = indexById(stored);
  return restored.filter((record) => isNewer(record, storedById.get(record.id), nowMs));
}

function excludeRecords<Item extends StoredRecord>(
  records: readonly Item[],
  excludedRecords: readonly Item[],
): Item[] {
  const excludedById = indexById(excludedRecords);
  return records.filter(({ id }) => !excludedById.has(id));
}

function planTable<Item extends StoredRecord>(
  stored: readonly Item[],
  records: readonly Item[],
  mode: RestoreMode,
): TablePlan<Item> {
  const unmatchedById = indexById(stored);
  const changes: ChangedRecord<Item>[] = [];
  let addedCount = 0;
  for (const after of records) {
    const before = unmatchedById.get(after.id);
    unmatchedById.delete(after.id);
    if (!before) addedCount += 1;
    else if (!hasSameContent(before, after)) changes.push({ before, after });
  }
  return { records, addedCount, changes, removedCount: mode === 'merge' ? 0 : unmatchedById.size };
}

function planMixes(
  stored: readonly MixRecipe[],
  restored: readonly MixRecipe[],
  mode: RestoreMode,
  nowMs: number,
): RestorePlan['mixes'] {
  const writtenMixes = selectRecordsToWrite(stored, restored, mode, nowMs, BUILT_IN_MIXES);
  const keptMixes = mode === 'merge' ? excludeRecords(stored, writtenMixes) : [];
  const { mixes, renames } = assignUniqueMixNames(writtenMixes, keptMixes);
  return { ...planTable(stored, mixes, mode), renames };
}

function planSettings(
  stored: Settings,
  restored: Settings,
  mode: RestoreMode,
  nowMs: number,
  choices: MergeChoices,
): SettingsPlan {
  const backupWins = mode === 'replace' || isNewer(restored, stored, nowMs);
  const usesBackupSettings = mode === 'replace' || (choices.usesBackupSettings ?? backupWins);
  const backupSettings = {
    ...restored,
    // A restore can turn analytics off, and never on.
    analyticsOn: restored.analyticsOn && stored.analyticsOn,
    updatedAt: (backupWins ? restored : stored).updatedAt,
  };
  return {
    settings: usesBackupSettings ? backupSettings : stored,
    hasDifferentSettings: !hasSameContent(stored, backupSettings),
    usesBackupSettings,
  };
}

/** The preview shows this plan, and the restore writes it. */
export function planRestore(
  stored: UserData,
  restored: UserData,
  mode: RestoreMode,
  nowMs: number,
  choices: MergeChoices = {},
): RestorePlan {
  const sessions =
    mode === 'merge' && choices.keepsStoredSessions
      ? excludeRecords(restored.sessions, stored.sessions)
      : selectRecordsToWrite(stored.sessions, restored.sessions, mode, nowMs);
  const presets = selectRecordsToWrite(
    stored.presets,
    restored.presets,
    mode,
    nowMs,
    BUILT_IN_PRESETS,
  );
  return {
    sessions: planTable(stored.sessions, sessions, mode),
    presets: planTable(stored.presets, presets, mode),
    mixes: planMixes(stored.mixes, restored.mixes, mode, nowMs),
    ...planSettings(stored.settings, restored.settings, mode, nowMs, choices),
  };
}
