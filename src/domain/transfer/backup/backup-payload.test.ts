import { buildMeditatePreset, buildSession } from '../../../../test/builders/records';
import { describeThrownError } from '../../../../test/harness/transfer-text';
import { DEFAULT_PRESETS } from '../../presets/built-in-presets';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import { runSynchronously } from '../../../primitives/batched-task';
import { decodeBackupPayload } from './backup-payload';

const SESSION = buildSession();

function decodePayload(fields: object) {
  const payload = {
    schemaVersion: 1,
    sessions: [],
    presets: [],
    mixes: [],
    settings: DEFAULT_SETTINGS,
    ...fields,
  };
  return runSynchronously(decodeBackupPayload(new TextEncoder().encode(JSON.stringify(payload))));
}

test.each([
  ['a newer version of the app', { schemaVersion: 3, sessions: 'another shape' }],
  ['its content has no valid “schemaVersion”', { schemaVersion: undefined }],
  ['its content has no valid “sessions”', { sessions: undefined }],
])('names the cause: %s', (message, fields) => {
  expect(describeThrownError(() => decodePayload(fields))).toContain(message);
});

test('rejects a payload that is not JSON', () => {
  expect(
    describeThrownError(() => runSynchronously(decodeBackupPayload(new TextEncoder().encode('{')))),
  ).toContain('not JSON');
});

test('drops unknown keys', () => {
  expect(decodePayload({ entitlement: { lifetime: true } })).not.toHaveProperty('entitlement');
});

test.each([
  ['has an invalid field', buildSession({ actualSec: -1 })],
  ['repeats an id', { ...SESSION, note: 'Second copy' }],
  ['is not an object', null],
])('skips and counts a session that %s', (_case, invalidSession) => {
  const lastSession = buildSession();

  expect(decodePayload({ sessions: [SESSION, invalidSession, lastSession] })).toMatchObject({
    sessions: [SESSION, lastSession],
    skippedCounts: { sessions: 1, presets: 0, mixes: 0 },
  });
});

test('counts only the sessions whose times it clamps', () => {
  const skippedSession = buildSession({ actualSec: -1 });
  const sessions = [skippedSession, SESSION, { ...buildSession(), actualSec: 0 }];

  expect(decodePayload({ sessions })).toMatchObject({
    sessions: [SESSION, { actualSec: 60 }],
    clampedSessionCount: 1,
  });
});

test('skips and counts an invalid mix', () => {
  expect(decodePayload({ mixes: [{}] })).toMatchObject({ mixes: [], skippedCounts: { mixes: 1 } });
});

test('skips a preset with the id of another mode’s built-in preset', () => {
  const presets = [buildMeditatePreset({ id: DEFAULT_PRESETS.focus.id })];

  expect(decodePayload({ presets })).toMatchObject({ presets: [], skippedCounts: { presets: 1 } });
});

test('skips a setup with the preset of another mode', () => {
  const setups = [{ id: 'focus', preset: DEFAULT_PRESETS.meditate, sound: { type: 'off' } }];

  expect(decodePayload({ setups }).setups).toEqual([]);
});

test.each([
  ['setup', { setups: [{}] }],
  ['selected label', { selectedLabels: { focus: 1 } }],
])('reports an invalid %s as invalid settings', (_case, fields) => {
  expect(decodePayload(fields).hasInvalidSettings).toBe(true);
});

test('reports no invalid settings for a payload without setups and selected labels', () => {
  expect(decodePayload({}).hasInvalidSettings).toBe(false);
});

test('an invalid setting falls back alone', () => {
  const settings = { ...DEFAULT_SETTINGS, theme: 'pink', dayStartHour: 4 };

  expect(decodePayload({ settings })).toMatchObject({
    settings: { theme: 'system', dayStartHour: 4 },
    hasInvalidSettings: true,
  });
});

test.each([{ createdAt: 'yesterday' }, { settings: undefined }])(
  'restores the sessions of a payload with %p',
  (fields) => {
    expect(decodePayload({ ...fields, sessions: [SESSION] }).sessions).toEqual([SESSION]);
  },
);
