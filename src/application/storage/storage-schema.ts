import { z } from 'zod';

import { historyDigestSchema } from '../../domain/history/history-digest';
import {
  BUILT_IN_PRESETS,
  DEFAULT_PRESETS,
  storedPresetSchema,
} from '../../domain/presets/built-in-presets';
import { presetSchema } from '../../domain/presets/preset';
import { storedSetupSchema } from '../../domain/presets/setup';
import { entitlementSchema, FREE_ENTITLEMENT } from '../../domain/purchases/entitlement';
import { activeSessionSchema } from '../../domain/session/active-session';
import { MODES, selectedLabelsSchema, sessionSchema } from '../../domain/session/session';
import { sessionResultSchema } from '../../domain/session/session-result';
import { DEFAULT_SETTINGS, settingsSchema } from '../../domain/settings/settings';
import { BUILT_IN_MIXES } from '../../domain/sound/built-in-mixes';
import { mixRecipeSchema } from '../../domain/sound/mix-recipe';
import { DEFAULT_FLAGS, eventQueueSchema, flagsSchema } from '../../services/analytics';

// These names and schemas are the device database's format. Each row is parsed at load, so a new
// optional or defaulted field needs no migration. A stricter schema would hide stored rows.

export const TABLE_SCHEMAS = {
  sessions: sessionSchema,
  presets: storedPresetSchema,
  mixes: mixRecipeSchema,
  setups: storedSetupSchema,
  /** Never reset, so that a redelivery cannot restore a session that the user deleted. */
  receivedWatchIds: z.object({ id: z.string() }),
};

export type TableName = keyof typeof TABLE_SCHEMAS;

/** The record type of each table. */
export type Tables = { [Name in TableName]: z.infer<(typeof TABLE_SCHEMAS)[Name]> };

/** A table's records before any write. A stored record replaces the one with its id. */
export const DEFAULT_RECORDS: { [Name in TableName]: Tables[Name][] } = {
  sessions: [],
  presets: BUILT_IN_PRESETS,
  mixes: BUILT_IN_MIXES,
  setups: [],
  receivedWatchIds: [],
};

/** Single values. Each is one row of the table `VALUES_TABLE_NAME`. */
export const VALUE_SCHEMAS = {
  settings: settingsSchema,
  activeSession: activeSessionSchema.optional(),
  sessionResult: sessionResultSchema.optional(),
  /** The tab that the app opens on. */
  lastMode: z.enum(MODES),
  /** What a widget's Start button runs. */
  lastPreset: presetSchema,
  selectedLabels: selectedLabelsSchema,
  /** Derived from the sessions. Every transaction that writes to them resets it. */
  historyDigest: historyDigestSchema.optional(),
  hasRequestedNotifications: z.boolean(),
  /** True once a check-in has explained its purpose. */
  hasSeenCheckIn: z.boolean(),
  replayedCommandIds: z.array(z.string()),
  /** The latest of `receivedWatchIds`, which each context acknowledges to the watch. */
  acknowledgedWatchIds: z.array(z.string()),
  entitlement: entitlementSchema,
  /** Tells a purchase that is verified late from a restored one. */
  hasUnverifiedPurchase: z.boolean(),
  completedCountSinceAd: z.int().nonnegative(),
  /** The invalid rows whose notice the user has closed. */
  dismissedInvalidRowKeys: z.array(z.string()),
  /** The last flags that the backend served. */
  flags: flagsSchema,
  /** Not a setting, so that no backup can grant it. */
  hasAnalyticsConsent: z.boolean(),
  /** The one session whose summary asks for that consent. */
  consentQuestionSessionId: z.string().optional(),
  /** The unsent analytics events. Resetting it also discards the install id. */
  eventQueue: eventQueueSchema.optional(),
};

export type ValueName = keyof typeof VALUE_SCHEMAS;

export type Values = { [Name in ValueName]: z.infer<(typeof VALUE_SCHEMAS)[Name]> };

export const VALUES_TABLE_NAME = 'values';

export const DEFAULT_VALUES: Values = {
  settings: DEFAULT_SETTINGS,
  activeSession: undefined,
  sessionResult: undefined,
  lastMode: 'focus',
  lastPreset: DEFAULT_PRESETS.focus,
  selectedLabels: {},
  historyDigest: undefined,
  hasRequestedNotifications: false,
  hasSeenCheckIn: false,
  replayedCommandIds: [],
  acknowledgedWatchIds: [],
  entitlement: FREE_ENTITLEMENT,
  hasUnverifiedPurchase: false,
  completedCountSinceAd: 0,
  dismissedInvalidRowKeys: [],
  flags: DEFAULT_FLAGS,
  hasAnalyticsConsent: false,
  consentQuestionSessionId: undefined,
  eventQueue: undefined,
};
