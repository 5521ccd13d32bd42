import { FREE_ENTITLEMENT, type Entitlement } from '../../domain/entitlement/entitlement';
import { BUILT_IN_PRESETS, DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import type { Preset } from '../../domain/presets/preset';
import type { Setup } from '../../domain/presets/setup';
import type { ActiveSession } from '../../domain/session/active-session';
import type { Mode } from '../../domain/session/mode';
import type { Session } from '../../domain/session/session';
import type { SessionResult } from '../../domain/session/session-result';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/settings';
import { BUILT_IN_MIXES } from '../../domain/sound/built-in-mixes';
import type { MixRecipe } from '../../domain/sound/mix-recipe';
import type { EventBatch } from '../../services/analytics';
import { DEFAULT_FLAGS, type Flags } from '../../services/feature-flags';

// These names and record types are the device database's format. Changing one needs a migration.

/** The record type of each table. */
export interface Tables {
  sessions: Session;
  presets: Preset;
  mixes: MixRecipe;
  setups: Setup;
  /** Never reset, so that a redelivery cannot restore a session that the user deleted. */
  receivedWatchIds: { id: string };
}

export type TableName = keyof Tables;

/** A table's records before any write. A stored record replaces the one with its id. */
export const DEFAULT_RECORDS: { [Name in TableName]: Tables[Name][] } = {
  sessions: [],
  presets: BUILT_IN_PRESETS,
  mixes: BUILT_IN_MIXES,
  setups: [],
  receivedWatchIds: [],
};

/** Single values. Each is one row of the table `VALUES_TABLE_NAME`. */
export interface Values {
  settings: Settings;
  activeSession: ActiveSession | undefined;
  sessionResult: SessionResult | undefined;
  /** The tab that the app opens on. */
  lastMode: Mode;
  /** What a widget's Start button runs. */
  lastPreset: Preset;
  hasRequestedNotifications: boolean;
  replayedCommandIds: string[];
  /** The latest of `receivedWatchIds`, which each context acknowledges to the watch. */
  acknowledgedWatchIds: string[];
  entitlement: Entitlement;
  /** Tells a purchase that is verified late from a restored one. */
  hasUnverifiedPurchase: boolean;
  completedCountSinceAd: number;
  /** The last flags that the backend served. */
  flags: Flags;
  /** The unsent analytics events. Resetting it also discards the install id. */
  eventQueue: EventBatch | undefined;
}

export type ValueName = keyof Values;

export const VALUES_TABLE_NAME = 'values';

export const DEFAULT_VALUES: Values = {
  settings: DEFAULT_SETTINGS,
  activeSession: undefined,
  sessionResult: undefined,
  lastMode: 'focus',
  lastPreset: DEFAULT_PRESETS.focus,
  hasRequestedNotifications: false,
  replayedCommandIds: [],
  acknowledgedWatchIds: [],
  entitlement: FREE_ENTITLEMENT,
  hasUnverifiedPurchase: false,
  completedCountSinceAd: 0,
  flags: DEFAULT_FLAGS,
  eventQueue: undefined,
};
