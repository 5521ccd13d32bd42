import type { Preset } from '../presets/preset';
import type { Session } from '../session/session';
import { settingsSchema, type Settings } from '../settings/settings';
import type { MixRecipe } from '../sound/mix-recipe';
import type { UserData } from './backup-payload';

export type RestoreMode = 'merge' | 'replace';

interface Versioned {
  updatedAt: string;
}

interface StoredRecord extends Versioned {
  id: string;
  builtIn?: boolean;
}

export interface ChangeCounts {
  addedCount: number;
  changedCount: number;
  removedCount: number;
}

interface TablePlan<Item> extends ChangeCounts {
  /** Merge writes these over the table. Replace empties the table first. */
  records: readonly Item[];
}

export interface RestorePlan {
  sessions: TablePlan<Session>;
  presets: TablePlan<Preset>;
  mixes: TablePlan<MixRecipe>;
  settings: Settings;
  changesSettings: boolean;
}

const SETTING_NAMES = settingsSchema.omit({ updatedAt: true }).keyof().options;

function shouldOverwriteRecord(restored: Versioned, stored: Versioned, mode: RestoreMode): boolean {
  const differenceMs = Date.parse(restored.updatedAt) - Date.parse(stored.updatedAt);
  return mode === 'merge' ? differenceMs > 0 : differenceMs !== 0;
}

function planTable<Item extends StoredRecord>(
  storedRecords: readonly Item[],
  restoredRecords: readonly Item[],
  mode: RestoreMode,
): TablePlan<Item> {
  const unmatchedById = new Map(storedRecords.map((record) => [record.id, record]));
  const addedRecords: Item[] = [];
  const changedRecords: Item[] = [];
  for (const record of restoredRecords) {
    const storedRecord = unmatchedById.get(record.id);
    unmatchedById.delete(record.id);
    if (!storedRecord) addedRecords.push(record);
    else if (shouldOverwriteRecord(record, storedRecord, mode)) changedRecords.push(record);
  }

  const counts = { addedCount: addedRecords.length, changedCount: changedRecords.length };
  if (mode === 'merge') {
    return { ...counts, removedCount: 0, records: addedRecords.concat(changedRecords) };
  }
  const removedCount = [...unmatchedById.values()].filter(({ builtIn }) => !builtIn).length;
  return { ...counts, removedCount, records: restoredRecords };
}

function planSettings(stored: Settings, restored: Settings, mode: RestoreMode): Settings {
  if (mode === 'merge' && !shouldOverwriteRecord(restored, stored, mode)) return stored;
  // A restore can turn analytics off, and never on.
  return { ...restored, analyticsOn: restored.analyticsOn && stored.analyticsOn };
}

export function planRestore(stored: UserData, restored: UserData, mode: RestoreMode): RestorePlan {
  const settings = planSettings(stored.settings, restored.settings, mode);
  return {
    sessions: planTable(stored.sessions, restored.sessions, mode),
    presets: planTable(stored.presets, restored.presets, mode),
    mixes: planTable(stored.mixes, restored.mixes, mode),
    settings,
    changesSettings: SETTING_NAMES.some((name) => settings[name] !== stored.settings[name]),
  };
}
