import { buildSession } from '../../../test/builders/records';
import { BUILT_IN_PRESETS } from '../presets/built-in-presets';
import { DEFAULT_SETTINGS, type Settings } from '../settings/settings';
import type { UserData } from './backup-payload';
import { planRestore } from './plan-restore';

const EARLIER = '2026-07-01T10:00:00Z';
const LATER = '2026-07-01T10:00:00.500Z';

function buildData(fields: Partial<UserData> = {}): UserData {
  return { sessions: [], presets: [], mixes: [], settings: DEFAULT_SETTINGS, ...fields };
}

function buildSettingsData(fields: Partial<Settings>) {
  return buildData({ settings: { ...DEFAULT_SETTINGS, ...fields } });
}

test.each([
  ['writes a newer', EARLIER, LATER, 1],
  ['ignores an older', LATER, EARLIER, 0],
  ['ignores an equally old', LATER, LATER, 0],
])('Merge %s copy of a stored record', (_case, storedAt, restoredAt, expectedCount) => {
  const session = buildSession({ updatedAt: storedAt });
  const backup = buildData({ sessions: [{ ...session, updatedAt: restoredAt }] });

  const plan = planRestore(buildData({ sessions: [session] }), backup, 'merge');

  expect(plan.sessions.records).toHaveLength(expectedCount);
});

test.each([
  ['merge', { addedCount: 2, changedCount: 0, removedCount: 0 }],
  ['replace', { addedCount: 2, changedCount: 1, removedCount: 1 }],
] as const)('counts the changes of %s', (mode, expected) => {
  const session = buildSession({ updatedAt: LATER });
  const stored = buildData({ sessions: [session, buildSession()] });
  const backup = buildData({
    sessions: [{ ...session, updatedAt: EARLIER }, buildSession(), buildSession()],
  });

  expect(planRestore(stored, backup, mode).sessions).toMatchObject(expected);
});

test('Replace does not count a built-in preset as removed', () => {
  const plan = planRestore(buildData({ presets: BUILT_IN_PRESETS }), buildData(), 'replace');

  expect(plan.presets.removedCount).toBe(0);
});

test.each([
  ['merge', 'light'],
  ['replace', 'black'],
] as const)('%s with older settings gives the theme %s', (mode, expected) => {
  const stored = buildSettingsData({ theme: 'light', updatedAt: LATER });
  const backup = buildSettingsData({ theme: 'black', updatedAt: EARLIER });

  expect(planRestore(stored, backup, mode).settings.theme).toBe(expected);
});

test.each(['merge', 'replace'] as const)('%s never turns analytics on', (mode) => {
  const stored = buildSettingsData({ analyticsOn: false });
  const backup = buildSettingsData({ analyticsOn: true, updatedAt: LATER });

  expect(planRestore(stored, backup, mode).settings.analyticsOn).toBe(false);
});
