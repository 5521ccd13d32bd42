import { buildFocusPreset } from '../../../test/builders/records';
import { DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import type { Preset } from '../../domain/presets/preset';
import { activateLocale, i18n } from '../../i18n/i18n';
import { getPresetLabel, getStoredPresetName } from './preset-names';

const SHORT_SIT = DEFAULT_PRESETS.meditate;

beforeAll(() => {
  i18n.load('de', { 'Short Sit': 'Kurz', 'Deep Work': 'Vertieft', 'Custom (preset)': 'Eigene' });
  activateLocale(['de-DE']);
});

test.each<[string, Preset, string]>([
  ['a built-in preset', SHORT_SIT, 'Kurz'],
  ['a renamed built-in preset', { ...SHORT_SIT, name: 'Deep Work' }, 'Deep Work'],
  ["a user's preset", buildFocusPreset({ name: 'Short Sit' }), 'Short Sit'],
  ['an edited copy of version 1', { ...SHORT_SIT, name: 'Custom' }, 'Eigene'],
])('labels %s in German', (_description, preset, expectedLabel) => {
  expect(getPresetLabel(preset)).toBe(expectedLabel);
});

test.each([
  ['Kurz', 'Short Sit'],
  ['Morgens', 'Morgens'],
])("stores a built-in preset's name %j as %j", (name, expectedName) => {
  expect(getStoredPresetName({ ...SHORT_SIT, name })).toBe(expectedName);
});
