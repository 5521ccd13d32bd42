import { DEFAULT_PRESETS } from '../../src/domain/presets/built-in-presets';
import type {
  BreathePreset,
  FocusPreset,
  MeditatePreset,
  Preset,
} from '../../src/domain/presets/preset';
import type { ActiveSession } from '../../src/domain/session/active-session';
import { createActiveSession, type QueuedCommand } from '../../src/domain/session/command';
import type { Session } from '../../src/domain/session/session';
import type { SessionContext } from '../../src/domain/session/session-state';
import type { MixRecipe } from '../../src/domain/sound/mix-recipe';

const CUSTOM_RECORD = { name: 'Custom', builtIn: false, updatedAt: '2026-01-01T00:00:00.000Z' };

let nextUuidIndex = 1;

export function buildUuid(index = nextUuidIndex++) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function buildFocusPreset(fields: Partial<FocusPreset> = {}): FocusPreset {
  return { ...DEFAULT_PRESETS.focus, ...CUSTOM_RECORD, id: buildUuid(), order: 10, ...fields };
}

export function buildMeditatePreset(fields: Partial<MeditatePreset> = {}): MeditatePreset {
  return {
    ...DEFAULT_PRESETS.meditate,
    ...CUSTOM_RECORD,
    id: buildUuid(),
    order: 10,
    settleSec: 0,
    ...fields,
  };
}

export function buildBreathePreset(fields: Partial<BreathePreset> = {}): BreathePreset {
  return { ...DEFAULT_PRESETS.breathe, ...CUSTOM_RECORD, id: buildUuid(), order: 10, ...fields };
}

/** Every stem is off unless `fields` sets it. */
export function buildMix(fields: Partial<MixRecipe> = {}): MixRecipe {
  return {
    ...CUSTOM_RECORD,
    id: buildUuid(),
    beat: { kind: 'off', carrierHz: 200, vol: 50 },
    ambience: { kind: 'off', vol: 50 },
    accent: { kind: 'off', rate: 'medium', vol: 50 },
    ...fields,
  };
}

/** A completed focus session. `endedAt` follows from `startedAt` and `actualSec`. */
export function buildSession(fields: Partial<Session> = {}): Session {
  const { startedAt = '2026-06-15T13:00:00.000Z', actualSec = 1500 } = fields;
  const endedAt = new Date(Date.parse(startedAt) + actualSec * 1000).toISOString();
  return {
    id: buildUuid(),
    mode: 'focus',
    startedAt,
    endedAt,
    utcOffsetMin: 0,
    actualSec,
    status: 'completed',
    note: '',
    device: 'phone',
    updatedAt: endedAt,
    ...fields,
  };
}

export function buildActiveSession(preset: Preset, startedAtMs = 0): ActiveSession {
  return createActiveSession(
    { type: 'start', sessionId: buildUuid(), preset, device: 'phone', utcOffsetMin: 0 },
    startedAtMs,
  );
}

export const SESSION_CONTEXT: SessionContext = {
  createSessionId: buildUuid,
  getUtcOffsetMin: () => 0,
};

export function buildQueuedCommand(
  type: QueuedCommand['type'],
  timestampMs: number,
  sessionId = buildUuid(),
): QueuedCommand {
  return { id: buildUuid(), type, sessionId, timestampMs };
}

export function buildTimedBellFields(...offsetsMin: number[]): Partial<MeditatePreset> {
  return {
    usesTimedBells: true,
    timedBells: offsetsMin.map((offsetMin) => ({ offsetMin, bell: 'gong' })),
  };
}
