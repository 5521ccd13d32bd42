import { buildMix, buildSession } from '../../../../test/builders/records';
import { BUILT_IN_PRESETS } from '../../presets/built-in-presets';
import { DEFAULT_SETTINGS, type Settings } from '../../settings/settings';
import type { UserData } from './backup-payload';
import { runSynchronously } from '../../../primitives/batched-task';
import { planRestore } from './plan-restore';

const EARLIER = '2026-07-01T10:00:00Z';
const LATER = '2026-07-01T10:00:00.500Z';
const NOW_MS = Date.parse('2026-07-02T10:00:00Z');
const NEXT_MONTH = '2026-08-02T10:00:00Z';
const FAR_FUTURE = '9999-12-31T23:59:59.999Z';

function buildPlan(...parameters: Parameters<typeof planRestore>) {
  return runSynchronously(planRestore(...parameters));
}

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
  ['writes a slightly postdated', LATER, NEXT_MONTH, 1],
  ['ignores a far postdated', EARLIER, FAR_FUTURE, 0],
  ['replaces a far postdated', FAR_FUTURE, EARLIER, 1],
])('Merge %s copy of a stored record', (_case, storedAt, restoredAt, expectedCount) => {
  const session = buildSession({ updatedAt: storedAt });
  const backup = buildData({ sessions: [{ ...session, updatedAt: restoredAt }] });

  const plan = buildPlan(buildData({ sessions: [session] }), backup, 'merge', NOW_MS);

  expect(plan.sessions.records).toHaveLength(expectedCount);
});

test.each([
  ['merge', { addedCount: 2, changes: [], removedCount: 0 }],
  [
    'replace',
    {
      addedCount: 2,
      changes: [{ before: { note: '' }, after: { note: 'Calm' } }],
      removedCount: 1,
    },
  ],
] as const)('counts the changes of %s', (mode, expected) => {
  const session = buildSession({ updatedAt: LATER });
  const storedData = buildData({ sessions: [session, buildSession()] });
  const backup = buildData({
    sessions: [{ ...session, note: 'Calm', updatedAt: EARLIER }, buildSession(), buildSession()],
  });

  expect(buildPlan(storedData, backup, mode, NOW_MS).sessions).toMatchObject(expected);
});

test('Replace does not count a built-in preset as removed', () => {
  const plan = buildPlan(buildData({ presets: BUILT_IN_PRESETS }), buildData(), 'replace', NOW_MS);

  expect(plan.presets.removedCount).toBe(0);
});

test.each([
  ['merge', 'light'],
  ['replace', 'black'],
] as const)('%s with older settings gives the theme %s', (mode, expected) => {
  const storedData = buildSettingsData({ theme: 'light', updatedAt: LATER });
  const backup = buildSettingsData({ theme: 'black', updatedAt: EARLIER });

  expect(buildPlan(storedData, backup, mode, NOW_MS).settings.theme).toBe(expected);
});

test.each(['merge', 'replace'] as const)('%s never turns analytics on', (mode) => {
  const storedData = buildSettingsData({ analyticsOn: false });
  const backup = buildSettingsData({ analyticsOn: true, updatedAt: LATER });

  expect(buildPlan(storedData, backup, mode, NOW_MS).settings.analyticsOn).toBe(false);
});

test('Replace lists a session that differs in content and not in updatedAt', () => {
  const before = buildSession();
  const after = { ...before, status: 'abandoned' as const, note: 'Interrupted' };

  const plan = buildPlan(
    buildData({ sessions: [before] }),
    buildData({ sessions: [after] }),
    'replace',
    NOW_MS,
  );

  expect(plan.sessions.changes).toEqual([{ before, after }]);
});

test.each(['merge', 'replace'] as const)('%s lists no change for updatedAt alone', (mode) => {
  const session = buildSession({ updatedAt: EARLIER });
  const backup = buildData({ sessions: [{ ...session, updatedAt: LATER }] });

  expect(
    buildPlan(buildData({ sessions: [session] }), backup, mode, NOW_MS).sessions.changes,
  ).toEqual([]);
});

test('Replace lists an edited built-in preset that the backup lacks as changed', () => {
  const storedData = buildData({ presets: [{ ...BUILT_IN_PRESETS[0]!, order: 99 }] });

  expect(buildPlan(storedData, buildData(), 'replace', NOW_MS).presets.changes).toHaveLength(1);
});

test.each([
  ['merge', ['New']],
  ['replace', ['Edited', 'New']],
] as const)('%s with keepsStoredSessions writes the notes %j', (mode, expected) => {
  const session = buildSession({ updatedAt: EARLIER });
  const backup = buildData({
    sessions: [{ ...session, note: 'Edited', updatedAt: LATER }, buildSession({ note: 'New' })],
  });

  const plan = buildPlan(buildData({ sessions: [session] }), backup, mode, NOW_MS, {
    keepsStoredSessions: true,
  });

  expect(plan.sessions.records.map(({ note }) => note)).toEqual(expected);
});

test('Merge reports that older settings differ', () => {
  const storedData = buildSettingsData({ haptics: 1, updatedAt: LATER });
  const backup = buildSettingsData({ theme: 'black', updatedAt: EARLIER });

  expect(buildPlan(storedData, backup, 'merge', NOW_MS)).toMatchObject({
    hasDifferentSettings: true,
    usesBackupSettings: false,
  });
});

test.each([
  [true, LATER, EARLIER, 'black'],
  [false, EARLIER, LATER, 'light'],
])(
  'usesBackupSettings %s overrides updatedAt',
  (usesBackupSettings, storedAt, restoredAt, expected) => {
    const storedData = buildSettingsData({ theme: 'light', updatedAt: storedAt });
    const backup = buildSettingsData({ theme: 'black', updatedAt: restoredAt });

    expect(
      buildPlan(storedData, backup, 'merge', NOW_MS, { usesBackupSettings }).settings.theme,
    ).toBe(expected);
  },
);

describe('mix names', () => {
  function buildMixData(names: string[]) {
    return buildData({ mixes: names.map((name) => buildMix({ name })) });
  }

  test.each([
    [['M2'], ['m2'], ['m2 (2)']],
    [['M2'], ['M2', 'M2 (2)'], ['M2 (3)', 'M2 (2)']],
    [[], ['M2', 'M2', 'M2'], ['M2', 'M2 (2)', 'M2 (3)']],
    [['a'.repeat(40)], ['a'.repeat(40)], [`${'a'.repeat(35)}… (2)`]],
  ])('with %j stored, Merge writes %j as %j', (storedNames, restoredNames, expected) => {
    const plan = buildPlan(buildMixData(storedNames), buildMixData(restoredNames), 'merge', NOW_MS);

    expect(plan.mixes.records.map(({ name }) => name)).toEqual(expected);
  });

  test.each([
    ['merge', [{ oldName: 'M2', newName: 'M2 (2)' }]],
    ['replace', []],
  ] as const)('%s of a stored name reports the renames %j', (mode, expected) => {
    expect(
      buildPlan(buildMixData(['M2']), buildMixData(['M2']), mode, NOW_MS).mixes.renames,
    ).toEqual(expected);
  });

  test('Merge reuses the name of a stored mix that it renames', () => {
    const mix = buildMix({ name: 'M2', updatedAt: EARLIER });
    const backup = buildData({
      mixes: [buildMix({ name: 'M2' }), { ...mix, name: 'M1', updatedAt: LATER }],
    });

    expect(buildPlan(buildData({ mixes: [mix] }), backup, 'merge', NOW_MS).mixes.renames).toEqual(
      [],
    );
  });
});
