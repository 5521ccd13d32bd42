import { buildMeditatePreset, buildSession } from '../../../test/builders/records';
import { DEFAULT_PRESETS } from '../presets/built-in-presets';
import { DEFAULT_SETTINGS } from '../settings/settings';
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
  return decodeBackupPayload(new TextEncoder().encode(JSON.stringify(payload)));
}

test.each([
  ['a newer version of the app', { schemaVersion: 2, sessions: 'another shape' }],
  ['its content has no valid “schemaVersion”', { schemaVersion: undefined }],
  ['its content has no valid “sessions”', { sessions: undefined }],
  [
    'its content has no valid “settings.theme”',
    { settings: { ...DEFAULT_SETTINGS, theme: 'pink' } },
  ],
  ['session 2 has no valid “actualSec”', { sessions: [SESSION, buildSession({ actualSec: -1 })] }],
  ['session 2 repeats an earlier id', { sessions: [SESSION, SESSION] }],
  ['mix 1 is not valid', { mixes: [null] }],
  [
    'preset 1 has no valid “mode”',
    { presets: [buildMeditatePreset({ id: DEFAULT_PRESETS.focus.id })] },
  ],
])('names the cause: %s', (message, fields) => {
  expect(() => decodePayload(fields)).toThrow(message);
});

test('refuses a payload that is not JSON', () => {
  expect(() => decodeBackupPayload(new TextEncoder().encode('{'))).toThrow('not JSON');
});

test('drops unknown keys', () => {
  expect(decodePayload({ entitlement: { lifetime: true } })).not.toHaveProperty('entitlement');
});
