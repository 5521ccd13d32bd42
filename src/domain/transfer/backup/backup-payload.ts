import { z } from 'zod';

import {
  mapBatches,
  mapItems,
  scaleProgress,
  visitItems,
  type BatchedTask,
} from '../../../primitives/batched-task';
import type { Badge } from '../../badges/evaluate-badges';
import { BUILT_IN_PRESETS, storedPresetSchema } from '../../presets/built-in-presets';
import type { Preset } from '../../presets/preset';
import { setupSchema, type Setup } from '../../presets/setup';
import {
  selectedLabelsSchema,
  sessionSchema,
  type SelectedLabels,
  type Session,
} from '../../session/session';
import { recoverSettings, settingsSchema, type Settings } from '../../settings/settings';
import { mixRecipeSchema, type MixRecipe } from '../../sound/mix-recipe';
import { instantSchema } from '../../validation/field-schemas';
import { clampSessionTimes } from '../../validation/incoming-session';
import { TransferError } from '../transfer-error';
import { concatenateBytes, decodeUtf8, encodeUtf8 } from '../utf-8';
import { createNewerVersionError } from './backup-file';

const SCHEMA_VERSION = 2;

/** What a backup restores. Badges follow from the sessions. */
export interface UserData {
  sessions: readonly Session[];
  presets: readonly Preset[];
  mixes: readonly MixRecipe[];
  settings: Settings;
}

export interface BackupData extends UserData {
  /** The mode screens that the user has changed. A version 1 backup has none. */
  setups?: readonly Setup[];
  selectedLabels?: SelectedLabels;
}

export interface Backup extends BackupData {
  createdAt?: string;
  /** The records that were left out, because they are invalid or repeat an id. */
  skippedCounts: Record<Exclude<keyof UserData, 'settings'>, number>;
  /** The sessions whose times `clampSessionTimes` changed. */
  clampedSessionCount: number;
  /** An invalid setting holds its fallback value. Invalid setups and selected labels are left out. */
  hasInvalidSettings: boolean;
}

const versionSchema = z.object({ schemaVersion: z.int().positive() });

// The records are validated one at a time, so that an invalid one does not block the others.
const envelopeSchema = z.object({
  createdAt: instantSchema.optional().catch(undefined),
  sessions: z.array(z.unknown()),
  presets: z.array(z.unknown()),
  mixes: z.array(z.unknown()),
  settings: z.unknown().optional(),
  setups: z.array(z.unknown()).catch([]),
  selectedLabels: z.unknown().default({}),
});

// Each mode's screen falls back to a built-in preset, which it finds by id.
const restoredPresetSchema = storedPresetSchema.refine(
  ({ id, mode }) => BUILT_IN_PRESETS.every((preset) => preset.id !== id || preset.mode === mode),
  { path: ['mode'] },
);

const restoredSetupSchema = setupSchema.refine(({ id, preset }) => id === preset.mode);

function parsePayload<Value>(schema: z.ZodType<Value>, payload: unknown): Value {
  const result = schema.safeParse(payload);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw new TransferError(
    fieldPath ? { code: 'invalid-payload-field', fieldPath } : { code: 'invalid-payload' },
  );
}

function* parseValidRecords<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  values: unknown[],
): BatchedTask<Item[]> {
  const recordsById = new Map<string, Item>();
  yield* visitItems(values, (value) => {
    const record = schema.safeParse(value).data;
    if (record && !recordsById.has(record.id)) recordsById.set(record.id, record);
  });
  return [...recordsById.values()];
}

function* parseJson(bytes: Uint8Array): BatchedTask<unknown> {
  try {
    return JSON.parse(yield* decodeUtf8(bytes)) as unknown;
  } catch {
    throw new TransferError({ code: 'invalid-json' });
  }
}

/** Returns the JSON of an object or an array without its outer braces or brackets. */
function formatJsonMembers(value: object): string {
  return JSON.stringify(value).slice(1, -1);
}

export function* encodeBackupPayload(
  { sessions, ...userData }: BackupData,
  badges: readonly Badge[],
  nowMs: number,
): BatchedTask<Uint8Array> {
  const otherFields = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date(nowMs).toISOString(),
    ...userData,
    badges: badges.map(({ id, unlockedAt }) => ({ id, unlockedAt })),
  };
  const batches = yield* mapBatches(sessions, (batch) => encodeUtf8(formatJsonMembers(batch)));
  return concatenateBytes([
    encodeUtf8(`{${formatJsonMembers(otherFields)},"sessions":[`),
    ...batches.flatMap((batch, index) => (index === 0 ? [batch] : [encodeUtf8(','), batch])),
    encodeUtf8(']}'),
  ]);
}

/** Skips invalid records, and drops the keys that this version does not know. */
export function* decodeBackupPayload(bytes: Uint8Array): BatchedTask<Backup> {
  const payload = yield* scaleProgress(0, 0.4, parseJson(bytes));
  const { schemaVersion } = parsePayload(versionSchema, payload);
  if (schemaVersion > SCHEMA_VERSION) throw createNewerVersionError();
  const envelope = parsePayload(envelopeSchema, payload);
  // These are the schemas of stored rows. A stricter one would skip a record that the app holds.
  const validation = parseValidRecords(z.compile(sessionSchema), envelope.sessions);
  const validSessions = yield* scaleProgress(0.4, 0.9, validation);
  const sessions = yield* scaleProgress(0.9, 1, mapItems(validSessions, clampSessionTimes));
  const clampedSessions = sessions.filter((session, index) => session !== validSessions[index]);
  const presets = yield* parseValidRecords(restoredPresetSchema, envelope.presets);
  const mixes = yield* parseValidRecords(mixRecipeSchema, envelope.mixes);
  const setups = yield* parseValidRecords(restoredSetupSchema, envelope.setups);
  const selectedLabels = selectedLabelsSchema.safeParse(envelope.selectedLabels);
  return {
    createdAt: envelope.createdAt,
    sessions,
    presets,
    mixes,
    settings: recoverSettings(envelope.settings),
    setups,
    selectedLabels: selectedLabels.data ?? {},
    skippedCounts: {
      sessions: envelope.sessions.length - sessions.length,
      presets: envelope.presets.length - presets.length,
      mixes: envelope.mixes.length - mixes.length,
    },
    clampedSessionCount: clampedSessions.length,
    hasInvalidSettings:
      !settingsSchema.safeParse(envelope.settings).success ||
      setups.length < envelope.setups.length ||
      !selectedLabels.success,
  };
}
