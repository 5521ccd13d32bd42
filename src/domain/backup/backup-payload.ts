import { z } from 'zod';

import type { Badge } from '../badges/evaluate-badges';
import { BUILT_IN_PRESETS } from '../presets/built-in-presets';
import { presetSchema, type Preset } from '../presets/preset';
import { sessionSchema, type Session } from '../session/session';
import { settingsSchema, type Settings } from '../settings/settings';
import { mixRecipeSchema, type MixRecipe } from '../sound/mix-recipe';
import { TransferError } from '../transfer/transfer-error';
import { instantSchema } from '../validation/field-schemas';
import { createNewerVersionError } from './backup-file';

const SCHEMA_VERSION = 1;

/** What a backup restores. Badges follow from the sessions. */
export interface UserData {
  sessions: readonly Session[];
  presets: readonly Preset[];
  mixes: readonly MixRecipe[];
  settings: Settings;
}

export interface Backup extends UserData {
  createdAt?: string;
}

const versionSchema = z.object({ schemaVersion: z.int().positive() });

// The records are validated one at a time, which stops at the first invalid one.
const envelopeSchema = z.object({
  createdAt: instantSchema.optional(),
  sessions: z.array(z.unknown()),
  presets: z.array(z.unknown()),
  mixes: z.array(z.unknown()),
  settings: settingsSchema,
});

// Each mode's screen falls back to a built-in preset, which it finds by id.
const restoredPresetSchema = presetSchema.refine(
  ({ id, mode }) => BUILT_IN_PRESETS.every((preset) => preset.id !== id || preset.mode === mode),
  { path: ['mode'] },
);

function createPayloadError(cause: string): TransferError {
  return new TransferError('invalid-payload', `This backup cannot be restored: ${cause}.`);
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, ownerName: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fieldPath = result.error.issues[0]?.path.join('.');
  throw createPayloadError(
    fieldPath ? `${ownerName} has no valid “${fieldPath}”` : `${ownerName} is not valid`,
  );
}

function parseRecords<Item extends { id: string }>(
  schema: z.ZodType<Item>,
  values: unknown[],
  noun: string,
): Item[] {
  const ids = new Set<string>();
  return values.map((value, index) => {
    const recordName = `${noun} ${index + 1}`;
    const record = parseValue(schema, value, recordName);
    if (ids.has(record.id)) throw createPayloadError(`${recordName} repeats an earlier id`);
    ids.add(record.id);
    return record;
  });
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw createPayloadError('its content is not JSON in UTF-8');
  }
}

export function encodeBackupPayload(
  userData: UserData,
  badges: readonly Badge[],
  nowMs: number,
): Uint8Array {
  const payload = {
    schemaVersion: SCHEMA_VERSION,
    createdAt: new Date(nowMs).toISOString(),
    ...userData,
    badges: badges.map(({ id, unlockedAt }) => ({ id, unlockedAt })),
  };
  return new TextEncoder().encode(JSON.stringify(payload));
}

/** Validates every record, and drops the keys that this version does not know. */
export function decodeBackupPayload(bytes: Uint8Array): Backup {
  const payload = parseJson(bytes);
  const { schemaVersion } = parseValue(versionSchema, payload, 'its content');
  if (schemaVersion > SCHEMA_VERSION) throw createNewerVersionError();
  const envelope = parseValue(envelopeSchema, payload, 'its content');
  return {
    ...envelope,
    sessions: parseRecords(sessionSchema, envelope.sessions, 'session'),
    presets: parseRecords(restoredPresetSchema, envelope.presets, 'preset'),
    mixes: parseRecords(mixRecipeSchema, envelope.mixes, 'mix'),
  };
}
